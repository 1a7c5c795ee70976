import { formatPhoneNumber, MINUTE_MS } from '@aljihu/contracts';
import {
  createPendingDevice,
  createPhoneNumber,
  createUser,
  readLatestCode,
} from '@aljihu/dev/harness/builders/access';
import { startTestBackend } from '@aljihu/dev/harness/startTestBackend';
import { expect, test } from 'vitest';

async function startContactRecovery() {
  const backend = await startTestBackend();
  const user = await createUser(backend, { recoveryMethod: 'contact' });
  const { client, deviceId } = await createPendingDevice(backend, user);
  const requestCode = () => client.requestRecoveryCode({ deviceId });
  await requestCode();

  async function enterCodeSentTo(phoneNumber: string) {
    const code = await readLatestCode(backend, phoneNumber);
    return client.recoverWithContact({ deviceId, code });
  }
  return { backend, user, requestCode, enterCodeSentTo };
}

test("the contact's code moves the account to the new device", async () => {
  const { user, enterCodeSentTo } = await startContactRecovery();

  const { profile } = await enterCodeSentTo(user.contactPhone);

  expect(profile.id).toBe(user.userId);
  await expect(user.client.listDevices({})).rejects.toMatchObject({ code: 'device_revoked' });
});

test('the SMS tells the contact whose account it is', async () => {
  const { backend, user } = await startContactRecovery();

  const [message] = await backend.sandbox.listSms(user.contactPhone);

  expect(message?.text).toContain(formatPhoneNumber(user.phoneNumber));
});

test('the sign-in code is not a recovery code', async () => {
  const { user, enterCodeSentTo } = await startContactRecovery();

  await expect(enterCodeSentTo(user.phoneNumber)).rejects.toMatchObject({ code: 'code_invalid' });
});

test('a code is void once the owner has changed the contact', async () => {
  const { backend, user, enterCodeSentTo } = await startContactRecovery();
  backend.clock.skipTime(MINUTE_MS);

  await user.client.setRecoveryMethod({ method: 'contact', contactPhone: createPhoneNumber() });

  await expect(enterCodeSentTo(user.contactPhone)).rejects.toMatchObject({ code: 'code_invalid' });
});

test('a second code within 30 seconds is refused', async () => {
  const { requestCode } = await startContactRecovery();

  await expect(requestCode()).rejects.toMatchObject({ code: 'rate_limited' });
});

test('an account with a phrase has no contact code', async () => {
  const backend = await startTestBackend();
  const { client, deviceId } = await createPendingDevice(backend, await createUser(backend));

  await expect(client.requestRecoveryCode({ deviceId })).rejects.toMatchObject({
    code: 'recovery_method_unavailable',
  });
});
