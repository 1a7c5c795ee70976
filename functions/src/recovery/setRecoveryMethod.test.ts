import { DAY_MS } from '@aljihu/contracts';
import {
  createRecoveredDevice,
  createRecoveryPhrase,
  createUser,
  registerPushToken,
  type TestUser,
} from '@aljihu/dev/harness/builders/access';
import { startTestBackend } from '@aljihu/dev/harness/startTestBackend';
import { expect, test } from 'vitest';

function replacePhrase({ client }: TestUser) {
  return client.setRecoveryMethod({ method: 'phrase', phrase: createRecoveryPhrase() });
}

test('only a hash of the phrase is stored', async () => {
  const backend = await startTestBackend();

  const { userId } = await createUser(backend, { recoveryMethod: 'phrase' });

  expect((await backend.database.recoveryCredentials.doc(userId).get()).data()).toEqual({
    userId,
    method: 'phrase',
    phraseHash: expect.stringMatching(/^[0-9a-f]{64}$/),
    updatedAt: backend.clock.now(),
  });
});

test('twelve words with a wrong checksum are refused', async () => {
  const { client } = await createUser(await startTestBackend());
  const phrase = Array(12).fill('abandon').join(' ');

  await expect(client.setRecoveryMethod({ method: 'phrase', phrase })).rejects.toMatchObject({
    code: 'invalid_input',
  });
});

test('the status shows only the last four digits of the contact', async () => {
  const backend = await startTestBackend();
  const { client } = await createUser(backend);

  await client.setRecoveryMethod({ method: 'contact', contactPhone: '+2349051234567' });

  expect((await client.getRecoveryStatus({})).recovery).toEqual({
    method: 'contact',
    contactLast4: '4567',
    updatedAt: backend.clock.now(),
    restrictedUntil: null,
  });
});

test("the user's own number cannot be the contact", async () => {
  const { client, phoneNumber } = await createUser(await startTestBackend());

  await expect(
    client.setRecoveryMethod({ method: 'contact', contactPhone: phoneNumber }),
  ).rejects.toMatchObject({ code: 'recovery_contact_is_self' });
});

test('changing the method alerts the trusted devices', async () => {
  const backend = await startTestBackend();
  const user = await createUser(backend);
  await registerPushToken(user);

  await replacePhrase(user);

  expect(backend.pushSender.pushes).toMatchObject([{ title: 'Your recovery method changed' }]);
});

test('a replaced phrase no longer recovers the account', async () => {
  const backend = await startTestBackend();
  const user = await createUser(backend);

  await replacePhrase(user);

  await expect(createRecoveredDevice(backend, user)).rejects.toMatchObject({
    code: 'recovery_phrase_incorrect',
  });
});

test('a recovered device cannot change the method in its first 24 hours', async () => {
  const backend = await startTestBackend();
  const user = await createRecoveredDevice(backend, await createUser(backend));
  backend.clock.skipTime(DAY_MS - 1);

  await expect(replacePhrase(user)).rejects.toMatchObject({ code: 'device_restricted' });
});

test('a recovered device can change the method after 24 hours', async () => {
  const backend = await startTestBackend();
  const user = await createRecoveredDevice(backend, await createUser(backend));
  backend.clock.skipTime(DAY_MS);

  expect((await replacePhrase(user)).recovery.updatedAt).toBe(backend.clock.now());
});
