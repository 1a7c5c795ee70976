import { formatPowerToken, MINUTE_MS } from '@aljihu/contracts';
import { createRecoveredDevice, registerPushToken } from '@aljihu/dev/harness/builders/access';
import {
  buyPower,
  reloadTransaction,
  sendPendingTransfer,
  sendTransfer,
} from '@aljihu/dev/harness/builders/payments';
import { createAccountNumber, createMeterNumber } from '@aljihu/dev/sandbox/testData';
import { expect, test, vi } from 'vitest';
import { refundTransaction } from '../testing/refundTransaction';
import { startPaymentTest } from '../testing/startPaymentTest';

const ACTIVITY_TOKEN = 'a1b2c3';

async function startNotificationTest() {
  const context = await startPaymentTest();
  await registerPushToken(context.user);
  return { ...context, ...context.backend.pushSender };
}

async function startLiveActivity() {
  const context = await startNotificationTest();
  const transfer = await sendPendingTransfer(context.user);
  await context.user.client.registerLiveActivity({
    transactionId: transfer.id,
    activityToken: ACTIVITY_TOKEN,
  });
  return { ...context, transfer };
}

test("the result is pushed once, in the user's language, and opens the receipt", async () => {
  const { backend, sandbox, user, pushes } = await startNotificationTest();
  await user.client.updateProfile({ language: 'yo' });
  const transfer = await sendPendingTransfer(user);

  await sandbox.settleOperation(transfer.target);
  await backend.deliverWebhooks();

  expect(pushes).toMatchObject([
    {
      body: `₦2,000.00 ti dé ọ̀dọ̀ ${transfer.targetName}.`,
      url: `aljihu://receipt/${transfer.id}`,
      collapseKey: transfer.id,
    },
  ]);
});

test('the push for a failure says where the money is', async () => {
  const { user, pushes } = await startNotificationTest();

  await sendTransfer(user, { accountNumber: createAccountNumber('fails') });

  expect(pushes).toMatchObject([
    { title: 'Transfer: Failed', body: '₦2,000.00 is back in your Rail.' },
  ]);
});

test('a completed card refund is pushed', async () => {
  const { backend, sandbox, user, pushes } = await startNotificationTest();
  await refundTransaction(backend, await sendTransfer(user));

  await sandbox.settleOperation(user.cardNumber);
  await backend.deliverWebhooks();

  expect(pushes.at(-1)?.body).toBe('₦2,000.00 was refunded to your card.');
});

test('the result ends the Live Activity', async () => {
  const { backend, sandbox, transfer, liveActivityUpdates } = await startLiveActivity();

  await sandbox.settleOperation(transfer.target);
  await backend.deliverWebhooks();

  expect(liveActivityUpdates).toMatchObject([
    { token: ACTIVITY_TOKEN, title: 'Transfer: Successful', progress: 1, isFinal: true },
  ]);
});

test('a revoked device receives no Live Activity update', async () => {
  const { backend, sandbox, user, transfer, liveActivityUpdates } = await startLiveActivity();
  await createRecoveredDevice(backend, user);

  await sandbox.settleOperation(transfer.target);
  await backend.deliverWebhooks();

  expect(liveActivityUpdates).toEqual([]);
});

test('"Still processing" is sent once, after the polling window', async () => {
  const { backend, pushes, liveActivityUpdates } = await startLiveActivity();
  backend.clock.skipTime(10 * MINUTE_MS);

  await backend.advanceTime(3 * MINUTE_MS);

  const title = 'Transfer: Still processing';
  expect(liveActivityUpdates).toMatchObject([{ title, isFinal: false }]);
  expect(pushes).toMatchObject([{ title }]);
});

test('a late token arrives by push and by SMS', async () => {
  const { backend, sandbox, user, pushes } = await startNotificationTest();
  const purchase = await buyPower(user, { customerId: createMeterNumber('lateToken') });

  await backend.advanceTime(MINUTE_MS);

  const { token } = await reloadTransaction(user, purchase);
  const expected = `Your token for meter ${purchase.target} is ${formatPowerToken(token ?? '')}`;
  expect(pushes.at(-1)?.body).toBe(expected);
  expect((await sandbox.listSms(user.phoneNumber)).at(-1)?.text).toBe(`Aljihu: ${expected}`);
});

test('key-change tokens are numbered in entry order', async () => {
  const { user, pushes } = await startNotificationTest();

  const { keyChangeTokens, token } = await buyPower(user, {
    customerId: createMeterNumber('keyChange'),
  });

  const [first, second, third] = [...keyChangeTokens, token ?? ''].map(formatPowerToken);
  expect(pushes[0]?.body).toContain(`(1) ${first} (2) ${second} (3) ${third}`);
});

test('failures of push, APNs and SMS do not affect the payment', async () => {
  const { backend, sandbox, user } = await startNotificationTest();
  const { id, target } = await buyPower(user, { customerId: createMeterNumber('pending') });
  await user.client.registerLiveActivity({ transactionId: id, activityToken: ACTIVITY_TOKEN });
  vi.spyOn(backend.pushSender, 'sendPush').mockRejectedValue(new Error('refused'));
  vi.spyOn(backend.pushSender, 'updateLiveActivity').mockRejectedValue(new Error('refused'));
  await sandbox.injectFault({ call: 'sendSms', effect: 'server_error' });
  await sandbox.settleOperation(target);

  const { transaction } = await user.client.refreshTransaction({ transactionId: id });

  expect(transaction.status).toBe('success');
  expect(backend.logger.entries.filter(({ level }) => level === 'warn')).toHaveLength(3);
});

test('an unanswered Live Activity update does not delay the next step', async () => {
  const { backend, sandbox, user } = await startPaymentTest({ cardOutcome: 'pendingAfterFee' });
  const { id } = await sendTransfer(user);
  await user.client.registerLiveActivity({ transactionId: id, activityToken: ACTIVITY_TOKEN });
  await sandbox.settleOperation(user.cardNumber);
  const sendOperation = vi.spyOn(backend.partner.money, 'sendOperation');
  // An update that times out before the transfer is sent rejects, which logs a warning.
  backend.pushSender.updateLiveActivity = () =>
    vi.waitFor(() => expect(sendOperation).toHaveBeenCalled());

  await backend.deliverWebhooks();

  expect(sendOperation).toHaveBeenCalledOnce();
  expect(backend.logger.entries).toEqual([]);
});
