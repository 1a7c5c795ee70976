import { DAY_MS, MINUTE_MS } from '@aljihu/contracts';
import {
  createEscalatedDevice,
  createUser,
  pollApproval,
} from '@aljihu/dev/harness/builders/access';
import { startTestBackend } from '@aljihu/dev/harness/startTestBackend';
import { expect, test } from 'vitest';

test('escalating one request twice opens one case', async () => {
  const backend = await startTestBackend();
  const { client, deviceId } = await createEscalatedDevice(backend, await createUser(backend));

  await client.escalateDeviceApproval({ deviceId, reason: 'Please hurry' });

  expect((await backend.database.supportCases.get()).size).toBe(1);
});

test('an escalated request does not expire while it waits for an agent', async () => {
  const backend = await startTestBackend();
  const device = await createEscalatedDevice(backend, await createUser(backend));

  backend.clock.skipTime(60 * DAY_MS);

  expect(await pollApproval(device)).toMatchObject({ status: 'pending', isEscalated: true });
});

test('a fourth escalation for an account in a day is refused', async () => {
  const backend = await startTestBackend();
  const user = await createUser(backend);
  for (let escalationIndex = 0; escalationIndex < 3; escalationIndex += 1) {
    await createEscalatedDevice(backend, user);
    backend.clock.skipTime(MINUTE_MS);
  }

  await expect(createEscalatedDevice(backend, user)).rejects.toMatchObject({
    code: 'rate_limited',
  });
});
