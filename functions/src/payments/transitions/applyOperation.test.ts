import { getMoneyLocation, MINUTE_MS, SECOND_MS } from '@aljihu/contracts';
import { submitCard } from '@aljihu/dev/harness/builders/cards';
import {
  buyPower,
  fetchBalances,
  reloadTransaction,
  sendTransfer,
} from '@aljihu/dev/harness/builders/payments';
import { createAccountNumber, createCardNumber } from '@aljihu/dev/sandbox/testData';
import { describe, expect, test, vi } from 'vitest';
import { expectLedgers } from '../testing/expectLedgers';
import { startPaymentTest } from '../testing/startPaymentTest';
import { listCaseKinds } from '../testing/storedRecords';

test('a declined charge fails the payment and moves nothing', async () => {
  const { backend, user } = await startPaymentTest({ cardOutcome: 'declinedAfterFee' });

  const transfer = await sendTransfer(user);

  expect(transfer).toMatchObject({
    status: 'failed',
    failureReason: 'insufficient_funds',
    isFunded: false,
    refund: null,
  });
  await expectLedgers(backend, transfer, {});
});

describe('a fulfillment that fails', () => {
  test('returns the amount and the fee from a card to the Rail at once', async () => {
    const { backend, user } = await startPaymentTest({
      settings: { transferFeeBands: [{ minAmountKobo: 0, feeKobo: 2_500 }] },
    });

    const transfer = await sendTransfer(user, { accountNumber: createAccountNumber('fails') });

    expect(transfer).toMatchObject({ status: 'failed', refund: { destination: 'rail' } });
    await expectLedgers(backend, transfer, { cards: -202_500, rail: 202_500 });
  });

  test('restores the Rail that funded it', async () => {
    const { backend, user } = await startPaymentTest({ balanceKobo: 500_000 });
    const transfer = await sendTransfer(user, { accountNumber: createAccountNumber('failsLate') });

    await backend.advanceTime(MINUTE_MS);

    expect((await fetchBalances(user)).railKobo).toBe(500_000);
    await expectLedgers(backend, transfer, {});
  });
});

describe('a card activation that fails', () => {
  async function failCardActivation() {
    const context = await startPaymentTest();
    const cardNumber = createCardNumber('activationFails');
    const { transaction } = await submitCard(context.backend, context.user, { cardNumber });
    return { ...context, cardNumber, fee: transaction };
  }

  test('reverses the fee, and refunds it to the card', async () => {
    const { backend, sandbox, user, cardNumber, fee } = await failCardActivation();

    await sandbox.settleOperation(cardNumber);
    await backend.advanceTime(MINUTE_MS);

    expect(await reloadTransaction(user, fee)).toMatchObject({
      status: 'reversed',
      refund: { destination: 'card', status: 'completed' },
    });
    await expectLedgers(backend, fee, {});
  });

  test('credits the Rail when the refund fails too', async () => {
    const { backend, sandbox, user, cardNumber, fee } = await failCardActivation();

    await sandbox.failOperation(cardNumber);
    await backend.deliverWebhooks();

    expect(getMoneyLocation(await reloadTransaction(user, fee))).toBe('returned_to_rail');
    await expectLedgers(backend, fee, { cards: -10_000, rail: 10_000 });
  });

  test('credits the Rail when the completed refund is reversed', async () => {
    const { backend, sandbox, cardNumber, fee } = await failCardActivation();
    await sandbox.settleOperation(cardNumber);
    await backend.deliverWebhooks();

    await sandbox.reverseOperation(cardNumber);
    await backend.deliverWebhooks();

    await expectLedgers(backend, fee, { cards: -10_000, rail: 10_000 });
  });
});

describe('a contradiction changes nothing and opens one case', () => {
  test.each([
    ['wrong_amount', -200_100],
    ['wrong_currency', -200_000],
  ] as const)('a charge with %s', async (effect, chargedKobo) => {
    const { backend, sandbox, user } = await startPaymentTest();
    await sandbox.injectFault({ call: 'charge', effect });
    const transfer = await sendTransfer(user);

    await backend.deliverWebhooks();
    await backend.advanceTime(2 * MINUTE_MS);

    expect(await reloadTransaction(user, transfer)).toEqual({ ...transfer, status: 'pending' });
    expect(await listCaseKinds(backend)).toEqual(['amount_mismatch']);
    await expectLedgers(backend, transfer, {}, { cards: chargedKobo });
  });

  test('a success after a failure', async () => {
    const { backend, sandbox, user } = await startPaymentTest();
    const transfer = await sendTransfer(user, { accountNumber: createAccountNumber('fails') });

    await sandbox.settleOperation(transfer.target);
    await backend.deliverWebhooks();

    expect(await reloadTransaction(user, transfer)).toEqual(transfer);
    expect(await listCaseKinds(backend)).toEqual(['success_after_failure']);
    await expectLedgers(
      backend,
      transfer,
      { cards: -200_000, rail: 200_000 },
      { cards: -200_000, payees: 200_000 },
    );
  });
});

describe('prepaid power with a late token', () => {
  async function buyPowerWithLateToken() {
    const context = await startPaymentTest();
    await context.sandbox.injectFault({ call: 'bill', effect: 'late_token' });
    return { ...context, purchase: await buyPower(context.user) };
  }

  test('succeeds with its token pending', async () => {
    const { backend, purchase } = await buyPowerWithLateToken();

    expect(purchase).toMatchObject({ status: 'success', token: null, isTokenPending: true });
    await expectLedgers(backend, purchase, { cards: -100_000, payees: 100_000 });
  });

  test('has its token pending when the reply omits the power details', async () => {
    const { backend, user } = await startPaymentTest({ balanceKobo: 100_000 });
    vi.spyOn(backend.partner.money, 'sendOperation').mockResolvedValue({
      status: 'succeeded',
      amountKobo: 100_000,
      currency: 'NGN',
      sessionId: null,
      power: null,
    });

    expect(await buyPower(user)).toMatchObject({ status: 'success', isTokenPending: true });
  });

  test('is polled until the token arrives', async () => {
    const { backend, sandbox, user, purchase } = await buyPowerWithLateToken();
    await backend.advanceTime(90 * SECOND_MS);

    await sandbox.deliverPowerToken(purchase.target);
    await backend.advanceTime(10 * SECOND_MS);

    expect((await reloadTransaction(user, purchase)).token).toMatch(/^\d{20}$/);
    expect(backend.pollScheduler.tasks).toEqual([]);
  });

  test('gets its token from Check again', async () => {
    const { sandbox, user, purchase } = await buyPowerWithLateToken();
    await sandbox.deliverPowerToken(purchase.target);

    const { transaction } = await user.client.refreshTransaction({ transactionId: purchase.id });

    expect(transaction.isTokenPending).toBe(false);
    expect(transaction.token).toMatch(/^\d{20}$/);
  });
});
