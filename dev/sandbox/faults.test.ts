import {
  AMOUNT_KOBO,
  sendBill,
  sendCharge,
  sendTransfer,
} from '@aljihu/functions/src/partner/testing/contractBuilders';
import { expect, test } from 'vitest';
import { createCardNumber } from './testData';
import { createSandboxFixture } from './testing/createSandboxFixture';

test.each([
  ['reset_before', 0],
  ['server_error', 0],
  ['rate_limited', 0],
  ['reset_after', 1],
  ['server_error_after', 1],
  ['malformed', 1],
] as const)('%s gives an unknown result and %i ledger entries', async (effect, entryCount) => {
  const fixture = await createSandboxFixture();
  await fixture.sandbox.injectFault({ call: 'transfer', effect });

  const { result } = await sendTransfer(fixture);

  expect(result.status).toBe('unknown');
  expect(await fixture.sandbox.listLedgerEntries()).toHaveLength(entryCount);
});

test.each([
  ['timeout_before', 0],
  ['timeout_after', 1],
] as const)('%s withholds the response and leaves %i deliveries', async (effect, deliveryCount) => {
  const fixture = await createSandboxFixture(1000);
  await fixture.sandbox.injectFault({ call: 'transfer', effect });

  expect((await sendTransfer(fixture)).result.status).toBe('unknown');
  expect(await fixture.sandbox.listDeliveries()).toHaveLength(deliveryCount);
});

test.each([
  ['stay_pending', { status: 'pending', challengeUrl: null }],
  ['challenge', { status: 'pending', challengeUrl: expect.any(String) }],
  ['fail', { status: 'failed', reason: 'card_declined' }],
  ['reject', { status: 'rejected' }],
  ['rate_limited', { retryAfterMs: 30_000 }],
  ['wrong_amount', { status: 'succeeded', amountKobo: AMOUNT_KOBO + 100 }],
  ['wrong_currency', { status: 'succeeded', currency: 'USD' }],
] as const)('%s, scoped to a card number, changes its charge', async (effect, expected) => {
  const fixture = await createSandboxFixture();
  const target = createCardNumber('succeeds', { serial: 1 });
  await fixture.sandbox.injectFault({ call: 'charge', effect, target });

  expect((await sendCharge(fixture)).result).toMatchObject(expected);
});

test('late_token withholds the token of any prepaid meter', async () => {
  const fixture = await createSandboxFixture();
  await fixture.sandbox.injectFault({ call: 'bill', effect: 'late_token' });

  expect((await sendBill(fixture, 'prepaid')).result).toMatchObject({
    power: { isTokenPending: true },
  });
});

test('a fault affects count requests', async () => {
  const fixture = await createSandboxFixture();
  await fixture.sandbox.injectFault({ call: 'transfer', effect: 'fail', count: 2 });

  await Promise.all([sendTransfer(fixture), sendTransfer(fixture), sendTransfer(fixture)]);

  const deliveries = await fixture.sandbox.listDeliveries();
  expect(deliveries.map(({ status }) => status)).toEqual(['failed', 'failed', 'succeeded']);
  expect(await fixture.sandbox.countTriggeredFaults()).toEqual({ fail: 2 });
});

test('a fault with a target leaves other targets unaffected', async () => {
  const fixture = await createSandboxFixture();
  await fixture.sandbox.injectFault({ call: 'transfer', effect: 'fail', target: '1111111111' });

  expect((await sendTransfer(fixture)).result.status).toBe('succeeded');
});

test('a query fault matches the account number of the queried operation', async () => {
  const fixture = await createSandboxFixture();
  const target = fixture.accounts.succeeds.accountNumber;
  await fixture.sandbox.injectFault({ call: 'getOperation', effect: 'not_found', target });
  const { request } = await sendTransfer(fixture);

  expect(await fixture.partner.money.getOperation(request)).toEqual({ status: 'not_found' });
});

test('a fault on the reply combines with a fault on the outcome', async () => {
  const fixture = await createSandboxFixture();
  await fixture.sandbox.injectFault({ call: 'transfer', effect: 'reset_after' });
  await fixture.sandbox.injectFault({ call: 'transfer', effect: 'fail' });

  const { result } = await sendTransfer(fixture);

  expect(result.status).toBe('unknown');
  expect(await fixture.sandbox.listDeliveries()).toMatchObject([{ status: 'failed' }]);
});

test('a cleared fault has no effect', async () => {
  const fixture = await createSandboxFixture();
  await fixture.sandbox.injectFault({ call: 'transfer', effect: 'fail' });

  await fixture.sandbox.clearFaults();

  expect((await sendTransfer(fixture)).result.status).toBe('succeeded');
});
