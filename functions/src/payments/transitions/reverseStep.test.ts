import { MINUTE_MS } from '@aljihu/contracts';
import {
  buyAirtime,
  buyPower,
  fetchBalances,
  RAIL_SOURCE,
  reloadTransaction,
  sendPendingTransfer,
  sendTransfer,
  topUpRail,
} from '@aljihu/dev/harness/builders/payments';
import { createMeterNumber } from '@aljihu/dev/sandbox/testData';
import { describe, expect, test } from 'vitest';
import { expectLedgers } from '../testing/expectLedgers';
import { refundTransaction } from '../testing/refundTransaction';
import { startPaymentTest, type PaymentTest } from '../testing/startPaymentTest';
import { listCaseKinds } from '../testing/storedRecords';

describe('a reversed delivery', () => {
  test('credits the total to the Rail and takes the cashback back', async () => {
    const { backend, sandbox, user } = await startPaymentTest();
    const airtime = await buyAirtime(user);

    await sandbox.reverseOperation(airtime.target);
    await backend.deliverWebhooks();

    expect((await reloadTransaction(user, airtime)).status).toBe('reversed');
    expect(await fetchBalances(user)).toEqual({ railKobo: 50_000, points: 0 });
    await expectLedgers(backend, airtime, { cards: -50_000, rail: 50_000 });
  });

  test('is applied although its success was never seen', async () => {
    const { backend, sandbox, user } = await startPaymentTest();
    const transfer = await sendPendingTransfer(user);
    await sandbox.settleOperation(transfer.target);
    await sandbox.reverseOperation(transfer.target);

    await backend.advanceTime(MINUTE_MS);

    expect((await reloadTransaction(user, transfer)).status).toBe('reversed');
    await expectLedgers(backend, transfer, { cards: -200_000, rail: 200_000 });
  });

  test('ends the wait for a late token', async () => {
    const { backend, sandbox, user } = await startPaymentTest();
    const purchase = await buyPower(user, { customerId: createMeterNumber('lateToken') });

    await sandbox.reverseOperation(purchase.target);
    await backend.advanceTime(MINUTE_MS);

    expect(await reloadTransaction(user, purchase)).toMatchObject({
      status: 'reversed',
      isTokenPending: false,
    });
  });
});

describe('a reversed charge', () => {
  async function reverseCharge({ backend, sandbox, user }: PaymentTest) {
    const charge = (await sandbox.listCharges({ target: user.cardNumber })).at(-1);
    await sandbox.reverseOperation(charge?.reference ?? '');
    await backend.deliverWebhooks();
  }

  test('of a delivered payment is a loss, and opens a case', async () => {
    const context = await startPaymentTest();
    const transfer = await sendTransfer(context.user);

    await reverseCharge(context);

    expect(await listCaseKinds(context.backend)).toEqual(['reconciliation_difference']);
    await expectLedgers(context.backend, transfer, { dispute_losses: -200_000, payees: 200_000 });
  });

  test('of a top-up takes back what the Rail still holds', async () => {
    const context = await startPaymentTest();
    const topUp = await topUpRail(context.user, 500_000);
    await sendTransfer(context.user, { source: RAIL_SOURCE });

    await reverseCharge(context);

    expect((await fetchBalances(context.user)).railKobo).toBe(0);
    await expectLedgers(context.backend, topUp, { dispute_losses: -200_000, rail: 200_000 });
  });

  test('is the only refund when the transfer fails afterwards', async () => {
    const context = await startPaymentTest();
    const transfer = await sendPendingTransfer(context.user);
    await reverseCharge(context);

    await context.sandbox.failOperation(transfer.target);
    await context.backend.deliverWebhooks();

    await expectLedgers(context.backend, transfer, {});
  });

  test('stops the resend of a transfer that the partner never received', async () => {
    const context = await startPaymentTest();
    await context.sandbox.injectFault({ call: 'transfer', effect: 'server_error' });
    await sendTransfer(context.user);
    await reverseCharge(context);

    await context.backend.advanceTime(MINUTE_MS);

    expect(await context.sandbox.listDeliveries()).toEqual([]);
  });

  test('is the only refund when it makes a card refund fail', async () => {
    const context = await startPaymentTest();
    const topUp = await topUpRail(context.user, 500_000);
    await refundTransaction(context.backend, topUp);
    await reverseCharge(context);

    await context.sandbox.failOperation(context.user.cardNumber);
    await context.backend.deliverWebhooks();

    await expectLedgers(context.backend, topUp, {});
  });

  test('takes back the Rail credit of a card refund that failed before the reversal was known', async () => {
    const { backend, sandbox, user } = await startPaymentTest();
    const topUp = await topUpRail(user, 500_000);
    await sandbox.reverseOperation(user.cardNumber);
    await refundTransaction(backend, topUp);

    await backend.deliverWebhooks();

    await expectLedgers(backend, topUp, {});
  });
});
