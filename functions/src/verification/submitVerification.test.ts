import { DAY_MS, MAX_SELFIE_BASE64_LENGTH } from '@aljihu/contracts';
import { createUser } from '@aljihu/dev/harness/builders/access';
import { submitVerification, verifyUser } from '@aljihu/dev/harness/builders/cards';
import { startTestBackend } from '@aljihu/dev/harness/startTestBackend';
import { createBvn, getHolderName } from '@aljihu/dev/sandbox/testData';
import { expect, test } from 'vitest';

async function createUserWithNoAttempts() {
  const backend = await startTestBackend();
  const user = await createUser(backend);
  for (let index = 0; index < 3; index += 1) {
    await submitVerification(user, createBvn('faceMismatch'));
  }
  return { backend, user };
}

test('a passed check verifies the user and replaces the sender name', async () => {
  const user = await createUser(await startTestBackend(), { name: 'Any Name' });
  const bvn = createBvn();

  await submitVerification(user, bvn);

  expect((await user.client.getHomeSummary({})).profile).toMatchObject({
    kycStatus: 'verified',
    name: getHolderName(bvn),
  });
});

test.each([
  ['notFound', 'bvn_not_found'],
  ['faceMismatch', 'face_mismatch'],
] as const)('the outcome %s fails with %s and uses one attempt', async (outcome, failureReason) => {
  const user = await createUser(await startTestBackend());

  expect(await submitVerification(user, createBvn(outcome))).toMatchObject({
    kycStatus: 'failed',
    failureReason,
    remainingAttemptCount: 2,
    verifiedName: null,
  });
});

test('a retry after a failure can pass', async () => {
  const user = await createUser(await startTestBackend());
  await submitVerification(user, createBvn('faceMismatch'));

  expect(await submitVerification(user, createBvn())).toMatchObject({
    kycStatus: 'verified',
    failureReason: null,
  });
});

test('refuses a fourth attempt within a day', async () => {
  const { backend, user } = await createUserWithNoAttempts();

  await expect(submitVerification(user, createBvn())).rejects.toMatchObject({
    code: 'verification_attempts_exhausted',
    parameters: { retryAt: backend.clock.now() + DAY_MS },
  });
});

test('restores the attempts a day after the last one', async () => {
  const { backend, user } = await createUserWithNoAttempts();

  backend.clock.skipTime(DAY_MS);

  expect(await submitVerification(user, createBvn('notFound'))).toMatchObject({
    remainingAttemptCount: 2,
  });
});

test('an unavailable identity service uses no attempt', async () => {
  const user = await createUser(await startTestBackend());

  expect(await submitVerification(user, createBvn('unavailable'))).toMatchObject({
    kycStatus: 'none',
    failureReason: 'service_unavailable',
    remainingAttemptCount: 3,
  });
});

test('a lost partner reply uses no attempt', async () => {
  const backend = await startTestBackend();
  const user = await createUser(backend);
  await backend.sandbox.injectFault({ call: 'submitCheck', effect: 'reset_after' });

  expect(await submitVerification(user, createBvn())).toMatchObject({
    failureReason: 'service_unavailable',
    remainingAttemptCount: 3,
  });
});

test('a BVN that verified one account fails for another', async () => {
  const backend = await startTestBackend();
  const bvn = createBvn();
  await verifyUser(await createUser(backend), bvn);

  expect(await submitVerification(await createUser(backend), bvn)).toMatchObject({
    kycStatus: 'failed',
    failureReason: 'bvn_in_use',
  });
});

test('one of two concurrent submissions of a BVN passes', async () => {
  const backend = await startTestBackend();
  const users = [await createUser(backend), await createUser(backend)];
  const bvn = createBvn();

  const results = await Promise.all(users.map((user) => submitVerification(user, bvn)));

  expect(results.map(({ kycStatus }) => kycStatus).sort()).toEqual(['failed', 'verified']);
});

test('a verified user cannot change identity', async () => {
  const user = await createUser(await startTestBackend());
  const firstResult = await submitVerification(user, createBvn('succeeds', 1));

  expect(await submitVerification(user, createBvn('succeeds', 2))).toEqual(firstResult);
});

test('a submission starts no second check while one is pending', async () => {
  const user = await createUser(await startTestBackend());
  await submitVerification(user, createBvn('pending'));

  expect(await submitVerification(user, createBvn())).toMatchObject({ kycStatus: 'pending' });
});

test.each([
  ['is not a JPEG', 'aGVsbG8='],
  ['is too large', '/9j/'.padEnd(MAX_SELFIE_BASE64_LENGTH + 4, 'A')],
])('refuses a selfie that %s', async (_description, selfieBase64) => {
  const { client } = await createUser(await startTestBackend());

  await expect(client.submitVerification({ bvn: createBvn(), selfieBase64 })).rejects.toMatchObject(
    { code: 'invalid_input', parameters: { field: 'input.selfieBase64' } },
  );
});
