import { MAX_WAIT_TIMEOUT_MS, type Transaction } from '@aljihu/contracts';
import { sendPendingTransfer } from '@aljihu/dev/harness/builders/payments';
import { expect, test } from 'vitest';
import { startPaymentTest } from './testing/startPaymentTest';

function buildInput({ id, version }: Transaction, timeoutMs = MAX_WAIT_TIMEOUT_MS) {
  return { transactionId: id, knownVersion: version, timeoutMs };
}

test('returns when a webhook completes the payment, well before its timeout', async () => {
  const { backend, sandbox, user } = await startPaymentTest();
  const transfer = await sendPendingTransfer(user);
  const startedAt = performance.now();
  const result = user.client.waitForTransaction(buildInput(transfer));

  await sandbox.failOperation(transfer.target);
  await backend.deliverWebhooks();

  expect(await result).toMatchObject({
    transaction: { status: 'failed' },
    balances: { railKobo: 200_000 },
  });
  expect(performance.now() - startedAt).toBeLessThan(MAX_WAIT_TIMEOUT_MS);
});

test('returns a version that the caller has missed', async () => {
  const { user } = await startPaymentTest();
  const transfer = await sendPendingTransfer(user);

  const result = await user.client.waitForTransaction(buildInput({ ...transfer, version: 1 }));

  expect(result.transaction).toEqual(transfer);
});

test('returns the unchanged payment after timeoutMs', async () => {
  const { user } = await startPaymentTest();
  const transfer = await sendPendingTransfer(user);

  const result = await user.client.waitForTransaction(buildInput(transfer, 1));

  expect(result.transaction).toEqual(transfer);
});
