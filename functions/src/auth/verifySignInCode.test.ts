import { MINUTE_MS } from '@aljihu/contracts';
import {
  createPendingDevice,
  createPhoneNumber,
  createUser,
  enterSignInCode,
  readLatestCode,
  receiveSignInCode,
  registerPushToken,
  signInWithCode,
} from '@aljihu/dev/harness/builders/access';
import { createTestDevice } from '@aljihu/dev/harness/createTestDevice';
import { startTestBackend } from '@aljihu/dev/harness/startTestBackend';
import { describe, expect, test } from 'vitest';

const CODE_INVALID = { code: 'code_invalid' };

async function startSignIn() {
  const backend = await startTestBackend();
  const device = createTestDevice(backend);
  const phone = createPhoneNumber();
  const code = await receiveSignInCode(backend, device, phone);
  const enterCorrectCode = () => enterSignInCode(device, phone, code);
  const enterWrongCode = () =>
    enterSignInCode(device, phone, code === '000000' ? '111111' : '000000');

  async function failAttempts(attemptCount: number) {
    for (let attemptIndex = 0; attemptIndex < attemptCount; attemptIndex += 1) {
      await expect(enterWrongCode()).rejects.toMatchObject(CODE_INVALID);
    }
  }
  return { backend, device, phone, code, enterCorrectCode, enterWrongCode, failAttempts };
}

describe('the code', () => {
  test('is accepted on the fifth attempt', async () => {
    const { failAttempts, enterCorrectCode } = await startSignIn();
    await failAttempts(4);

    expect(await enterCorrectCode()).toMatchObject({ status: 'trusted' });
  });

  test('is refused after five wrong attempts', async () => {
    const { failAttempts, enterCorrectCode } = await startSignIn();
    await failAttempts(5);

    await expect(enterCorrectCode()).rejects.toMatchObject(CODE_INVALID);
  });

  test('counts each of two concurrent wrong attempts', async () => {
    const { failAttempts, enterWrongCode, enterCorrectCode } = await startSignIn();
    await failAttempts(3);
    await Promise.allSettled([enterWrongCode(), enterWrongCode()]);

    await expect(enterCorrectCode()).rejects.toMatchObject(CODE_INVALID);
  });

  test('expires after five minutes', async () => {
    const { backend, enterCorrectCode } = await startSignIn();
    backend.clock.skipTime(5 * MINUTE_MS);

    await expect(enterCorrectCode()).rejects.toMatchObject(CODE_INVALID);
  });

  test('is refused from a key that did not request it', async () => {
    const { backend, phone, code } = await startSignIn();

    await expect(enterSignInCode(createTestDevice(backend), phone, code)).rejects.toMatchObject(
      CODE_INVALID,
    );
  });

  test('is refused for another phone', async () => {
    const { device, code } = await startSignIn();

    await expect(enterSignInCode(device, createPhoneNumber(), code)).rejects.toMatchObject(
      CODE_INVALID,
    );
  });

  test('gives the same new account when retried after a lost response', async () => {
    const { backend, enterCorrectCode } = await startSignIn();
    const firstResponse = await enterCorrectCode();
    backend.clock.skipTime(MINUTE_MS);

    expect(await enterCorrectCode()).toEqual({ ...firstResponse, customToken: expect.any(String) });
  });

  test('cannot be reused once the device has used its token', async () => {
    const backend = await startTestBackend();
    const user = await createUser(backend);
    const code = await readLatestCode(backend, user.phoneNumber);
    await user.client.syncDevice({});

    await expect(enterSignInCode(user, user.phoneNumber, code)).rejects.toMatchObject(CODE_INVALID);
  });
});

describe('a new phone number', () => {
  test('gets an account in the language of the sign-in screens', async () => {
    const { device, phone, code } = await startSignIn();

    expect(await enterSignInCode(device, phone, code, { language: 'ha' })).toMatchObject({
      status: 'trusted',
      isNewUser: true,
      profile: {
        phone,
        language: 'ha',
        kycStatus: 'none',
        recoveryMethod: 'none',
        inviteCode: expect.stringMatching(/^[2-9A-HJKMNP-Z]{6}$/),
      },
    });
  });

  test('gets one account and one trusted device when two devices sign up at once', async () => {
    const { backend, phone, enterCorrectCode } = await startSignIn();
    backend.clock.skipTime(MINUTE_MS);
    const secondDevice = createTestDevice(backend);
    const secondCode = await receiveSignInCode(backend, secondDevice, phone);

    const responses = await Promise.all([
      enterCorrectCode(),
      enterSignInCode(secondDevice, phone, secondCode),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual(['pending', 'trusted']);
    expect((await backend.database.users.get()).size).toBe(1);
  });
});

describe('an existing account', () => {
  test('signs in on its trusted device and keeps its language', async () => {
    const backend = await startTestBackend();
    const user = await createUser(backend, { language: 'ig' });
    backend.clock.skipTime(MINUTE_MS);

    expect(await signInWithCode(backend, user, user.phoneNumber)).toMatchObject({
      status: 'trusted',
      isNewUser: false,
      profile: { id: user.userId, language: 'ig' },
    });
  });

  test('gives an unknown device a pending request, with no token or profile', async () => {
    const backend = await startTestBackend();
    const user = await createUser(backend);

    const response = await signInWithCode(backend, createTestDevice(backend), user.phoneNumber);

    expect(response.status).toBe('pending');
    expect(response).not.toHaveProperty('customToken');
    expect(response).not.toHaveProperty('profile');
  });

  test('pushes the device name and request ID to its trusted device', async () => {
    const backend = await startTestBackend();
    const user = await createUser(backend);
    const token = await registerPushToken(user);

    const { requestCode } = await createPendingDevice(backend, user, { deviceName: 'Itel A70' });

    expect(backend.pushSender.pushes).toMatchObject([
      { token, url: 'aljihu://devices', body: expect.stringMatching(`Itel A70.*${requestCode}`) },
    ]);
  });

  test('keeps one request and one push when the unknown device retries its code', async () => {
    const backend = await startTestBackend();
    const user = await createUser(backend);
    await registerPushToken(user);
    const device = await createPendingDevice(backend, user);
    const code = await readLatestCode(backend, user.phoneNumber);

    const response = await enterSignInCode(device, user.phoneNumber, code);

    expect(response).toMatchObject({ requestCode: device.requestCode });
    expect(backend.pushSender.pushes).toHaveLength(1);
  });
});
