import { MINUTE_MS } from '@aljihu/contracts';
import {
  createEscalatedDevice,
  createPendingDevice,
  createRecoveredDevice,
  createRecoveryPhrase,
  createUser,
  pollApproval,
  registerPushToken,
} from '@aljihu/dev/harness/builders/access';
import { createTestDevice } from '@aljihu/dev/harness/createTestDevice';
import { startTestBackend } from '@aljihu/dev/harness/startTestBackend';
import { expect, test } from 'vitest';
import { deriveDeviceId } from '../devices/deriveDeviceId';

test('the phrase moves the account from the old device to the new one', async () => {
  const backend = await startTestBackend();
  const user = await createUser(backend);

  const { client } = await createRecoveredDevice(backend, user);

  expect((await client.getProfile({})).profile.id).toBe(user.userId);
  await expect(user.client.getProfile({})).rejects.toMatchObject({ code: 'device_revoked' });
});

test("recovery rejects another device's escalated request", async () => {
  const backend = await startTestBackend();
  const user = await createUser(backend);
  const escalatedDevice = await createEscalatedDevice(backend, user);
  backend.clock.skipTime(MINUTE_MS);

  await createRecoveredDevice(backend, user);

  expect(await pollApproval(escalatedDevice)).toEqual({ status: 'rejected' });
});

test('the old device is told of the recovery', async () => {
  const backend = await startTestBackend();
  const user = await createUser(backend);
  const token = await registerPushToken(user);

  await createRecoveredDevice(backend, user);

  expect(backend.pushSender.pushes.at(-1)).toMatchObject({
    token,
    title: 'Your account was recovered on another phone',
  });
});

test('the phrase gives no access without a sign-in code', async () => {
  const backend = await startTestBackend();
  const { phoneNumber, recoveryPhrase: phrase } = await createUser(backend);
  const { client, publicKey } = createTestDevice(backend);
  const deviceId = deriveDeviceId(phoneNumber, publicKey);

  await expect(client.recoverWithPhrase({ deviceId, phrase })).rejects.toMatchObject({
    code: 'not_found',
  });
});

test('the correct phrase is refused after five wrong ones', async () => {
  const backend = await startTestBackend();
  const user = await createUser(backend);
  const { client, deviceId } = await createPendingDevice(backend, user);
  for (let attemptIndex = 0; attemptIndex < 5; attemptIndex += 1) {
    await expect(
      client.recoverWithPhrase({ deviceId, phrase: createRecoveryPhrase() }),
    ).rejects.toMatchObject({ code: 'recovery_phrase_incorrect' });
  }

  await expect(
    client.recoverWithPhrase({ deviceId, phrase: user.recoveryPhrase }),
  ).rejects.toMatchObject({ code: 'rate_limited' });
});
