import { MINUTE_MS } from '@aljihu/contracts';
import { createUserWithIssuedCard } from '@aljihu/dev/harness/builders/cards';
import { spendOnCard } from '@aljihu/dev/harness/builders/cardSpend';
import { fetchBalances, topUpRail } from '@aljihu/dev/harness/builders/payments';
import { startTestBackend } from '@aljihu/dev/harness/startTestBackend';
import { expect, test } from 'vitest';

test('a hold that the partner has acknowledged survives one "not found"', async () => {
  const backend = await startTestBackend();
  const user = await createUserWithIssuedCard(backend);
  await topUpRail(user, 500_000);
  await spendOnCard(backend, user.issuedCard, { amountKobo: 200_000 });
  await backend.advanceTime(MINUTE_MS);
  await backend.sandbox.injectFault({ call: 'getAuthorization', effect: 'not_found' });

  await backend.advanceTime(MINUTE_MS);

  expect(await backend.sandbox.countTriggeredFaults()).toEqual({ not_found: 1 });
  expect((await fetchBalances(user)).railKobo).toBe(300_000);
});
