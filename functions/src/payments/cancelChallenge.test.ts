import { MINUTE_MS, getMoneyLocation } from '@aljihu/contracts';
import { reloadTransaction, sendTransfer } from '@aljihu/dev/harness/builders/payments';
import { expect, test } from 'vitest';
import { pollTransaction } from './pollTransaction';
import { expectLedgers } from './testing/expectLedgers';
import { startPaymentTest } from './testing/startPaymentTest';

async function startChallengedTransfer() {
  const context = await startPaymentTest({ cardOutcome: 'challengeAfterFee' });
  const transfer = await sendTransfer(context.user);
  return { ...context, transfer, challengeUrl: transfer.challengeUrl ?? '' };
}

test('a challenged charge stays pending with its URL, and moves nothing', async () => {
  const { backend, transfer } = await startChallengedTransfer();

  expect(getMoneyLocation(transfer)).toBe('awaiting_challenge');
  await expectLedgers(backend, transfer, {});
});

test('an approved challenge completes the payment', async () => {
  const { backend, sandbox, user, transfer, challengeUrl } = await startChallengedTransfer();

  await sandbox.completeChallenge(challengeUrl);
  await backend.deliverWebhooks();

  expect(await reloadTransaction(user, transfer)).toMatchObject({
    status: 'success',
    challengeUrl: null,
  });
  await expectLedgers(backend, transfer, { cards: -200_000, payees: 200_000 });
});

test('a cancelled challenge fails the payment', async () => {
  const { backend, user, transfer } = await startChallengedTransfer();

  const { transaction } = await user.client.cancelChallenge({ transactionId: transfer.id });

  expect(transaction).toMatchObject({ status: 'failed', failureReason: 'challenge_cancelled' });
  await expectLedgers(backend, transfer, {});
});

test('a poll finds an expired challenge, which has no webhook', async () => {
  const { backend, user, transfer } = await startChallengedTransfer();

  backend.clock.skipTime(10 * MINUTE_MS);
  await pollTransaction(backend, transfer.id);

  expect((await reloadTransaction(user, transfer)).failureReason).toBe('challenge_expired');
  await expectLedgers(backend, transfer, {});
});

test('cancelling a challenge that has just passed completes the payment', async () => {
  const { backend, sandbox, user, transfer, challengeUrl } = await startChallengedTransfer();
  await sandbox.completeChallenge(challengeUrl);

  const { transaction } = await user.client.cancelChallenge({ transactionId: transfer.id });

  expect(transaction.status).toBe('success');
  await expectLedgers(backend, transfer, { cards: -200_000, payees: 200_000 });
});

test('a cancellation that the partner does not confirm leaves the payment pending', async () => {
  const { sandbox, user, transfer } = await startChallengedTransfer();
  await sandbox.injectFault({ call: 'cancelChallenge', effect: 'server_error' });

  await expect(user.client.cancelChallenge({ transactionId: transfer.id })).rejects.toMatchObject({
    code: 'partner_unavailable',
  });
  expect(await reloadTransaction(user, transfer)).toEqual(transfer);
});
