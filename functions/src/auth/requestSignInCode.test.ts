import { HOUR_MS, SECOND_MS } from '@aljihu/contracts';
import {
  createPhoneNumber,
  createUser,
  receiveSignInCode,
} from '@aljihu/dev/harness/builders/access';
import { createTestDevice } from '@aljihu/dev/harness/createTestDevice';
import type { InProcessBackend } from '@aljihu/dev/harness/startInProcessBackend';
import { startTestBackend } from '@aljihu/dev/harness/startTestBackend';
import { expect, test } from 'vitest';

function requestCodeFromNewDevice(backend: InProcessBackend, phone: string) {
  return createTestDevice(backend).client.requestSignInCode({ phone, language: 'en' });
}

async function exhaustHourlyQuota(backend: InProcessBackend, phone: string) {
  for (let requestIndex = 0; requestIndex < 5; requestIndex += 1) {
    await requestCodeFromNewDevice(backend, phone);
    backend.clock.skipTime(30 * SECOND_MS);
  }
}

test('the SMS is in the requested language', async () => {
  const backend = await startTestBackend();
  const phone = createPhoneNumber();

  await createTestDevice(backend).client.requestSignInCode({ phone, language: 'yo' });

  const [message] = await backend.sandbox.listSms(phone);
  expect(message?.text).toMatch(/^\d{6} ni kóòdù ìwọlé Aljihu rẹ/);
});

test('the code is stored only as a hash', async () => {
  const backend = await startTestBackend();

  const code = await receiveSignInCode(backend, createTestDevice(backend), createPhoneNumber());

  const [snapshot] = (await backend.database.oneTimeCodes.get()).docs;
  expect(snapshot?.data().codeHash).toMatch(/^[0-9a-f]{64}$/);
  expect(Object.values(snapshot!.data())).not.toContain(code);
});

test('the response is the same with and without an account', async () => {
  const backend = await startTestBackend();
  const user = await createUser(backend);

  expect(await requestCodeFromNewDevice(backend, user.phoneNumber)).toEqual(
    await requestCodeFromNewDevice(backend, createPhoneNumber()),
  );
});

test('a second request for a phone within 30 seconds is refused', async () => {
  const backend = await startTestBackend();
  const phone = createPhoneNumber();
  await requestCodeFromNewDevice(backend, phone);
  backend.clock.skipTime(10 * SECOND_MS);

  await expect(requestCodeFromNewDevice(backend, phone)).rejects.toMatchObject({
    code: 'rate_limited',
    parameters: { retryAfterSeconds: 20 },
  });
  expect(await backend.sandbox.listSms(phone)).toHaveLength(1);
});

test('the 30 seconds count from the last code, at any time of the minute', async () => {
  const backend = await startTestBackend();
  const phone = createPhoneNumber();
  backend.clock.skipTime(29 * SECOND_MS);
  await requestCodeFromNewDevice(backend, phone);
  backend.clock.skipTime(2 * SECOND_MS);

  await expect(requestCodeFromNewDevice(backend, phone)).rejects.toMatchObject({
    parameters: { retryAfterSeconds: 28 },
  });
});

test('a sixth request for a phone in an hour is refused', async () => {
  const backend = await startTestBackend();
  const phone = createPhoneNumber();
  await exhaustHourlyQuota(backend, phone);

  await expect(requestCodeFromNewDevice(backend, phone)).rejects.toMatchObject({
    code: 'rate_limited',
  });
});

test('an eleventh request for a phone in a day is refused', async () => {
  const backend = await startTestBackend();
  const phone = createPhoneNumber();
  await exhaustHourlyQuota(backend, phone);
  backend.clock.skipTime(HOUR_MS);
  await exhaustHourlyQuota(backend, phone);
  backend.clock.skipTime(HOUR_MS);

  await expect(requestCodeFromNewDevice(backend, phone)).rejects.toMatchObject({
    code: 'rate_limited',
  });
});

test("a stranger's requests do not block the owner's trusted device", async () => {
  const backend = await startTestBackend();
  const owner = await createUser(backend);
  await exhaustHourlyQuota(backend, owner.phoneNumber);

  expect(await receiveSignInCode(backend, owner, owner.phoneNumber)).toMatch(/^\d{6}$/);
});

test('an IP address that has used its quota is refused for any phone', async () => {
  const backend = await startTestBackend();
  await requestCodeFromNewDevice(backend, createPhoneNumber());
  const counters = await backend.database.rateLimits.listDocuments();
  await counters.find(({ id }) => id.includes('smsPerIp'))!.update({ requestCount: 2000 });

  await expect(requestCodeFromNewDevice(backend, createPhoneNumber())).rejects.toMatchObject({
    code: 'rate_limited',
  });
});

test('an SMS failure is reported as partner_unavailable', async () => {
  const backend = await startTestBackend();
  await backend.sandbox.injectFault({ call: 'sendSms', effect: 'reset_before' });

  await expect(requestCodeFromNewDevice(backend, createPhoneNumber())).rejects.toMatchObject({
    code: 'partner_unavailable',
  });
});

test('a revoked key gets device_revoked and no SMS', async () => {
  const backend = await startTestBackend();
  const user = await createUser(backend);
  await user.client.revokeDevice({ deviceId: user.deviceId });

  await expect(receiveSignInCode(backend, user, user.phoneNumber)).rejects.toMatchObject({
    code: 'device_revoked',
  });
  expect(await backend.sandbox.listSms(user.phoneNumber)).toHaveLength(1);
});
