import {
  buildTransferRequest,
  fetchBalances,
  makePayment,
  sendTransfer,
} from '@aljihu/dev/harness/builders/payments';
import { createAccountNumber } from '@aljihu/dev/sandbox/testData';
import { expect, test } from 'vitest';
import { expectLedgers } from '../testing/expectLedgers';
import { refundTransaction } from '../testing/refundTransaction';
import { startPaymentTest } from '../testing/startPaymentTest';

async function startRefundTest(options?: Parameters<typeof startPaymentTest>[0]) {
  const context = await startPaymentTest(options);
  await context.sandbox.injectFault({ call: 'refund', effect: 'succeed' });
  return context;
}

const REFUNDED_AT_A_LOSS = { dispute_losses: -200_000, payees: 200_000 };

test.each([
  ['card', 0],
  ['rail', 200_000],
])('a payment from the %s is refunded there once', async (destination, balanceKobo) => {
  const { backend, user } = await startRefundTest({ balanceKobo });
  const transfer = await sendTransfer(user);

  await refundTransaction(backend, transfer);
  const refunded = await refundTransaction(backend, transfer);

  expect(refunded).toMatchObject({ status: 'reversed', refund: { destination } });
  await expectLedgers(backend, transfer, REFUNDED_AT_A_LOSS);
});

test.each([
  { type: 'top_up', amountKobo: 200_000 } as const,
  buildTransferRequest({ accountNumber: createAccountNumber('fails') }),
])('a $type whose money is in the Rail is refunded from the Rail', async (request) => {
  const { backend, user } = await startRefundTest();
  const payment = await makePayment(user, request);

  await refundTransaction(backend, payment);

  expect((await fetchBalances(user)).railKobo).toBe(0);
  await expectLedgers(backend, payment, {});
});

test('a returned payment whose card refund fails ends in the Rail once', async () => {
  const { backend, sandbox, user } = await startPaymentTest();
  const transfer = await sendTransfer(user, { accountNumber: createAccountNumber('fails') });
  await sandbox.injectFault({ call: 'refund', effect: 'fail' });

  await refundTransaction(backend, transfer);
  await refundTransaction(backend, transfer);

  await expectLedgers(backend, transfer, { cards: -200_000, rail: 200_000 });
});

test('a reversal after the refund recovers the loss, and credits the user nothing', async () => {
  const { backend, sandbox, user } = await startRefundTest();
  const transfer = await refundTransaction(backend, await sendTransfer(user));

  await sandbox.reverseOperation(transfer.target);
  await backend.deliverWebhooks();

  await expectLedgers(backend, transfer, {});
});

test('a refund that races a reversal returns the total once', async () => {
  const { backend, sandbox, user } = await startRefundTest();
  const transfer = await sendTransfer(user);
  await sandbox.takeWebhooks();
  await sandbox.reverseOperation(transfer.target);

  await Promise.all([backend.deliverWebhooks(), refundTransaction(backend, transfer)]);

  await expectLedgers(backend, transfer, {});
});

test.each([
  ['pendingAfterFee', 'transaction_not_final'],
  ['declinedAfterFee', 'transaction_not_refundable'],
] as const)('a payment by a card with outcome %s gives %s', async (cardOutcome, code) => {
  const { backend, user } = await startRefundTest({ cardOutcome });

  await expect(refundTransaction(backend, await sendTransfer(user))).rejects.toMatchObject({
    code,
  });
});
