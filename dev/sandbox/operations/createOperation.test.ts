import { DAY_MS, MINUTE_MS } from '@aljihu/contracts';
import {
  AMOUNT_KOBO,
  openCardForm,
  payCheckout,
  sendBill,
  sendChallengedCharge,
  sendCharge,
  sendOperation,
  sendRefund,
  sendTransfer,
} from '@aljihu/functions/src/partner/testing/contractBuilders';
import { expect, test } from 'vitest';
import {
  createCardNumber,
  createOutcomePhoneNumber,
  OUTCOME_DELAY_MS,
  type CardOutcome,
} from '../testData';
import { createSandboxFixture, type SandboxFixture } from '../testing/createSandboxFixture';

function buyAirtime(fixture: SandboxFixture, customerId: string) {
  return sendOperation(fixture, {
    kind: 'bill',
    billerSlug: 'mtn',
    customerId,
    planId: null,
    amountKobo: 50_000,
  });
}

async function addAndChargeCard(fixture: SandboxFixture, outcome: CardOutcome) {
  const { formUrl } = await openCardForm(fixture);
  const cardNumber = createCardNumber(outcome);
  const { cardToken } = await fixture.sandbox.completeCardForm(formUrl, { cardNumber });
  for (const kind of ['charge', 'card_activation', 'charge'] as const) {
    await sendOperation(fixture, { kind, cardToken, amountKobo: AMOUNT_KOBO });
  }
  return fixture.sandbox.listOperations({ target: cardNumber });
}

test.each([
  ['slow', 'pending', 'succeeded'],
  ['pending', 'pending', 'pending'],
  ['failsLate', 'pending', 'failed'],
  ['reversed', 'succeeded', 'reversed'],
  ['unavailable', 'failed', 'failed'],
] as const)('a number with outcome %s is %s, and later %s', async (outcome, first, later) => {
  const fixture = await createSandboxFixture();
  const { request, result } = await buyAirtime(fixture, createOutcomePhoneNumber(outcome));

  fixture.clock.skipTime(OUTCOME_DELAY_MS);

  const laterResult = await fixture.partner.money.getOperation(request);
  expect([result.status, laterResult.status]).toEqual([first, later]);
});

test.each([
  ['declinedAfterFee', ['succeeded', 'succeeded', 'failed']],
  ['challengeAfterFee', ['succeeded', 'succeeded', 'pending']],
  ['pendingAfterFee', ['succeeded', 'succeeded', 'pending']],
  ['activationFails', ['succeeded', 'failed', 'succeeded']],
] as const)(
  'a card with outcome %s has fee, activation and charge %j',
  async (outcome, expected) => {
    const operations = await addAndChargeCard(await createSandboxFixture(), outcome);

    expect(operations.map(({ status }) => status)).toEqual(expected);
  },
);

test.each([
  ['succeeds', 'succeeded'],
  ['refundFails', 'failed'],
] as const)('a refund to a card with outcome %s is %s after 3 days', async (outcome, status) => {
  const fixture = await createSandboxFixture();
  const [charge] = await addAndChargeCard(fixture, outcome);
  await sendRefund(fixture, charge.reference);

  fixture.clock.skipTime(3 * DAY_MS);

  expect(await fixture.sandbox.listRefunds()).toMatchObject([{ status }]);
});

test('refunds cannot exceed their charge', async () => {
  const fixture = await createSandboxFixture();
  const { reference } = (await sendCharge(fixture)).request;
  await sendRefund(fixture, reference);

  expect((await sendRefund(fixture, reference)).result.status).toBe('rejected');
});

test('a challenge expires after 10 minutes', async () => {
  const fixture = await createSandboxFixture();
  await sendChallengedCharge(fixture);

  fixture.clock.skipTime(10 * MINUTE_MS);

  expect(await fixture.sandbox.listCharges()).toMatchObject([
    { failureReason: 'challenge_expired' },
  ]);
});

test.each([
  [29_999, 'rejected'],
  [30_000, 'succeeded'],
])('a rejectsRepeat purchase after %i ms is %s', async (intervalMs, status) => {
  const fixture = await createSandboxFixture();
  const phoneNumber = createOutcomePhoneNumber('rejectsRepeat');
  await buyAirtime(fixture, phoneNumber);

  fixture.clock.skipTime(intervalMs);

  expect((await buyAirtime(fixture, phoneNumber)).result.status).toBe(status);
});

test('power below the minimum is rejected', async () => {
  const { result } = await sendBill(await createSandboxFixture(), 'prepaid', {
    amountKobo: 49_999,
  });

  expect(result).toEqual({ status: 'rejected', reason: 'amount_below_minimum' });
});

test('a changed price rejects the previous one', async () => {
  const fixture = await createSandboxFixture();
  await fixture.sandbox.setPlanPrice('mtn-1gb', 90_000);

  const { result } = await sendBill(fixture, 'phone', { planId: 'mtn-1gb', amountKobo: 80_000 });

  expect(result).toEqual({ status: 'rejected', reason: 'price_changed' });
});

test('a pending payment reserves its checkout link until it fails', async () => {
  const fixture = await createSandboxFixture();
  const { checkoutId } = await fixture.createCheckout(AMOUNT_KOBO);
  await fixture.sandbox.injectFault({ call: 'checkout_payment', effect: 'stay_pending' });
  const { request } = await payCheckout(fixture, checkoutId);

  const whilePending = await payCheckout(fixture, checkoutId);
  await fixture.sandbox.failOperation(request.reference);
  const afterFailure = await payCheckout(fixture, checkoutId);

  expect([whilePending.result.status, afterFailure.result.status]).toEqual(['failed', 'succeeded']);
});

test('the ledger records a charge, a transfer and its reversal, and no failure', async () => {
  const fixture = await createSandboxFixture();
  const bankAccount = `bank:000013:${fixture.accounts.succeeds.accountNumber}`;
  await sendCharge(fixture);
  await sendTransfer(fixture, 'fails');
  const { request } = await sendTransfer(fixture);

  await fixture.sandbox.reverseOperation(request.reference);

  expect(await fixture.sandbox.listLedgerEntries()).toMatchObject([
    { kind: 'charge', toAccount: 'wallet', amountKobo: AMOUNT_KOBO },
    { fromAccount: 'wallet', toAccount: bankAccount, isReversal: false },
    { fromAccount: bankAccount, toAccount: 'wallet', isReversal: true },
  ]);
});

test('an operation cannot be reversed twice', async () => {
  const fixture = await createSandboxFixture();
  const { reference } = (await sendTransfer(fixture)).request;
  await fixture.sandbox.reverseOperation(reference);

  await expect(fixture.sandbox.reverseOperation(reference)).rejects.toThrow('expected succeeded');
});
