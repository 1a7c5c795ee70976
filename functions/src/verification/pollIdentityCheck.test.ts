import { MINUTE_MS } from '@aljihu/contracts';
import { createUser, registerPushToken } from '@aljihu/dev/harness/builders/access';
import { submitVerification } from '@aljihu/dev/harness/builders/cards';
import { startTestBackend } from '@aljihu/dev/harness/startTestBackend';
import { createBvn } from '@aljihu/dev/sandbox/testData';
import { expect, test } from 'vitest';
import { pollPendingIdentityChecks } from './pollPendingIdentityChecks';

async function createPendingCheck() {
  const backend = await startTestBackend();
  const user = await createUser(backend);
  await registerPushToken(user);
  const bvn = createBvn('pending');
  await submitVerification(user, bvn);
  return { backend, user, bvn };
}

test.each([
  ['passed', 'You are verified'],
  ['face_mismatch', 'We could not verify you'],
] as const)('a duplicated webhook for the outcome %s pushes "%s" once', async (outcome, title) => {
  const { backend, bvn } = await createPendingCheck();
  await backend.sandbox.settleIdentityCheck(bvn, outcome);
  const [webhook] = await backend.sandbox.takeWebhooks();

  await backend.deliverWebhook(webhook!);
  await backend.deliverWebhook(webhook!);

  expect(backend.pushSender.pushes).toMatchObject([{ title, url: 'aljihu://verification' }]);
});

test('getVerification applies a result whose webhook was lost', async () => {
  const { backend, user, bvn } = await createPendingCheck();

  await backend.sandbox.settleIdentityCheck(bvn);

  expect(await user.client.getVerification({})).toMatchObject({ kycStatus: 'verified' });
});

test('the scheduled job pushes a result whose webhook was lost', async () => {
  const { backend, bvn } = await createPendingCheck();
  await backend.sandbox.settleIdentityCheck(bvn);

  await pollPendingIdentityChecks(backend);

  expect(backend.pushSender.pushes).toMatchObject([{ title: 'You are verified' }]);
});

test('the next run of the job repeats a query that failed', async () => {
  const { backend, user, bvn } = await createPendingCheck();
  await backend.sandbox.settleIdentityCheck(bvn);
  await backend.sandbox.injectFault({ call: 'getCheck', effect: 'server_error' });
  await pollPendingIdentityChecks(backend);

  await pollPendingIdentityChecks(backend);

  expect((await user.client.getProfile({})).profile.kycStatus).toBe('verified');
});

test('time alone does not fail a check that the partner accepted', async () => {
  const { backend, user } = await createPendingCheck();

  backend.clock.skipTime(60 * MINUTE_MS);

  expect(await user.client.getVerification({})).toMatchObject({ kycStatus: 'pending' });
});

test.each([
  [MINUTE_MS, 'pending'],
  [2 * MINUTE_MS, 'none'],
])('%d ms after an interrupted submission, kycStatus is %s', async (elapsedMs, kycStatus) => {
  const backend = await startTestBackend();
  const user = await createUser(backend);
  backend.partner.identity.submitCheck = () => Promise.reject(new Error('instance stopped'));
  await expect(submitVerification(user, createBvn())).rejects.toMatchObject({ code: 'internal' });

  backend.clock.skipTime(elapsedMs);

  expect(await user.client.getVerification({})).toMatchObject({
    kycStatus,
    remainingAttemptCount: 3,
  });
});
