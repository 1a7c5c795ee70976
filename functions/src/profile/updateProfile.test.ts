import {
  createPendingDevice,
  createUser,
  registerPushToken,
} from '@aljihu/dev/harness/builders/access';
import { startTestBackend } from '@aljihu/dev/harness/startTestBackend';
import { expect, test } from 'vitest';

test('the language is stored, and the other fields are kept', async () => {
  const { client } = await createUser(await startTestBackend());
  const { profile } = await client.getProfile({});

  await client.updateProfile({ language: 'yo' });

  expect(await client.getProfile({})).toEqual({ profile: { ...profile, language: 'yo' } });
});

test('changing one notification preference keeps the others', async () => {
  const { client } = await createUser(await startTestBackend());
  await client.updateProfile({ notificationPreferences: { points: false } });

  const { profile } = await client.updateProfile({ notificationPreferences: { cases: false } });

  expect(profile.notificationPreferences).toEqual({ payments: true, cases: false, points: false });
});

test('security alerts arrive with every preference off', async () => {
  const backend = await startTestBackend();
  const user = await createUser(backend);
  await registerPushToken(user);
  const notificationPreferences = { payments: false, cases: false, points: false };
  await user.client.updateProfile({ notificationPreferences });

  await createPendingDevice(backend, user);

  expect(backend.pushSender.pushes).toHaveLength(1);
});

test('a verified name cannot be changed', async () => {
  const backend = await startTestBackend();
  const { client, userId } = await createUser(backend);
  await backend.database.users.doc(userId).update({ kycStatus: 'verified' });

  await expect(client.updateProfile({ name: 'Another Name' })).rejects.toMatchObject({
    code: 'name_verified',
  });
});

test('server-written fields in the input are ignored', async () => {
  const { client } = await createUser(await startTestBackend(), { recoveryMethod: 'none' });
  const input = { name: 'Ada Obi', kycStatus: 'verified', recoveryMethod: 'phrase' };

  const { profile } = await client.updateProfile(input);

  expect(profile).toMatchObject({ name: 'Ada Obi', kycStatus: 'none', recoveryMethod: 'none' });
});
