import {
  createEscalatedDevice,
  createPhoneNumber,
  createRecoveredDevice,
  createRecoveryPhrase,
  createUser,
  pollApproval,
  readLatestCode,
  signInWithCode,
  type TestUser,
} from '@aljihu/dev/harness/builders/access';
import { addCard, createUserWithCard } from '@aljihu/dev/harness/builders/cards';
import { createTestDevice, type TestDevice } from '@aljihu/dev/harness/createTestDevice';
import { startTestBackend } from '@aljihu/dev/harness/startTestBackend';
import { describe, expect, test } from 'vitest';

const DEVICE_REVOKED = { code: 'device_revoked' };
const PHRASE_INCORRECT = { code: 'recovery_phrase_incorrect' };

function lockWithPhrase({ client }: TestDevice, user: TestUser) {
  return client.lockAccountWithPhrase({ phone: user.phoneNumber, phrase: user.recoveryPhrase });
}

async function failLockAttempts({ client }: TestDevice, phone: string, attemptCount: number) {
  for (let attemptIndex = 0; attemptIndex < attemptCount; attemptIndex += 1) {
    await expect(
      client.lockAccountWithPhrase({ phone, phrase: createRecoveryPhrase() }),
    ).rejects.toMatchObject(PHRASE_INCORRECT);
  }
}

describe('a lock by phrase', () => {
  test('revokes trusted devices and escalated requests', async () => {
    const backend = await startTestBackend();
    const user = await createUser(backend);
    const escalatedDevice = await createEscalatedDevice(backend, user);

    await lockWithPhrase(createTestDevice(backend), user);

    await expect(user.client.getProfile({})).rejects.toMatchObject(DEVICE_REVOKED);
    expect(await pollApproval(escalatedDevice)).toEqual({ status: 'rejected' });
  });

  test('freezes every card, and they stay frozen after recovery', async () => {
    const backend = await startTestBackend();
    const user = await createUserWithCard(backend);
    await addCard(backend, user);

    await lockWithPhrase(createTestDevice(backend), user);

    const { client } = await createRecoveredDevice(backend, user);
    expect((await client.listCards({})).cards).toMatchObject([{ frozen: true }, { frozen: true }]);
  });

  test('grants the locking device no trust', async () => {
    const backend = await startTestBackend();
    const user = await createUser(backend);
    const device = createTestDevice(backend);

    await lockWithPhrase(device, user);

    expect((await signInWithCode(backend, device, user.phoneNumber)).status).toBe('pending');
  });

  test("leaves the account of a borrowed phone's owner unchanged", async () => {
    const backend = await startTestBackend();
    const lender = await createUserWithCard(backend);

    await lockWithPhrase(lender, await createUser(backend));

    expect((await lender.client.listCards({})).cards).toMatchObject([{ frozen: false }]);
  });

  test('answers an unknown phone as it answers a wrong phrase', async () => {
    const { client } = createTestDevice(await startTestBackend());

    await expect(
      client.lockAccountWithPhrase({ phone: createPhoneNumber(), phrase: createRecoveryPhrase() }),
    ).rejects.toMatchObject(PHRASE_INCORRECT);
  });

  test('is refused from a key that has failed five times', async () => {
    const backend = await startTestBackend();
    const user = await createUser(backend);
    const device = createTestDevice(backend);
    await failLockAttempts(device, user.phoneNumber, 5);

    await expect(lockWithPhrase(device, user)).rejects.toMatchObject({ code: 'rate_limited' });
  });

  test("is not blocked by another key's failed attempts", async () => {
    const backend = await startTestBackend();
    const user = await createUser(backend);
    await failLockAttempts(createTestDevice(backend), user.phoneNumber, 5);

    await lockWithPhrase(createTestDevice(backend), user);

    await expect(user.client.getProfile({})).rejects.toMatchObject(DEVICE_REVOKED);
  });
});

describe('a lock by trusted contact', () => {
  async function createUserAndBorrowedPhone() {
    const backend = await startTestBackend();
    const user = await createUser(backend, { recoveryMethod: 'contact' });
    return { backend, user, phone: user.phoneNumber, client: createTestDevice(backend).client };
  }

  test("revokes the account's device with the contact's code", async () => {
    const { backend, user, phone, client } = await createUserAndBorrowedPhone();
    await client.requestAccountLockCode({ phone, contactPhone: user.contactPhone });

    const code = await readLatestCode(backend, user.contactPhone);
    await client.lockAccountWithContact({ phone, code });

    await expect(user.client.getProfile({})).rejects.toMatchObject(DEVICE_REVOKED);
  });

  test('is refused without a code from the contact', async () => {
    const { phone, client } = await createUserAndBorrowedPhone();

    await expect(client.lockAccountWithContact({ phone, code: '123456' })).rejects.toMatchObject({
      code: 'code_invalid',
    });
  });

  test('gives the same response and sends no SMS for a number that is not the contact', async () => {
    const { backend, user, phone, client } = await createUserAndBorrowedPhone();
    const otherPhone = createPhoneNumber();

    expect(await client.requestAccountLockCode({ phone, contactPhone: otherPhone })).toEqual(
      await client.requestAccountLockCode({ phone, contactPhone: user.contactPhone }),
    );
    expect(await backend.sandbox.listSms(otherPhone)).toEqual([]);
  });
});
