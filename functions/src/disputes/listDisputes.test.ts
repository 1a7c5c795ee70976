import { MINUTE_MS } from '@aljihu/contracts';
import { buyAirtime } from '@aljihu/dev/harness/builders/payments';
import { createDisputedTransfer, openDispute } from '@aljihu/dev/harness/builders/support';
import { expect, test } from 'vitest';
import { startWithDispute, startWithEscalatedDevice } from '../support/testing/caseBuilders';

async function startWithTwoDisputes() {
  const { backend, user } = await startWithDispute({ kind: 'not_delivered' });
  backend.clock.skipTime(MINUTE_MS);
  const { dispute: airtimeDispute } = await openDispute(user, await buyAirtime(user));
  return { user, airtimeDispute };
}

test('disputes are listed newest first, each with its Transaction', async () => {
  const { user } = await startWithTwoDisputes();

  const { entries } = await user.client.listDisputes({});

  expect(entries.map(({ transaction }) => transaction.type)).toEqual(['airtime', 'transfer']);
});

test('a cursor continues with older disputes', async () => {
  const { user, airtimeDispute } = await startWithTwoDisputes();

  const page = await user.client.listDisputes({ cursor: airtimeDispute });

  expect(page).toMatchObject({
    entries: [{ transaction: { type: 'transfer' } }],
    nextCursor: null,
  });
});

test("internal cases and other users' disputes are not listed", async () => {
  const { backend, user } = await startWithEscalatedDevice();
  await createDisputedTransfer(backend);

  expect(await user.client.listDisputes({})).toEqual({ entries: [], nextCursor: null });
});
