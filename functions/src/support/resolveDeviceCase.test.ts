import { DAY_MS } from '@aljihu/contracts';
import { pollApproval, registerPushToken } from '@aljihu/dev/harness/builders/access';
import { expect, test } from 'vitest';
import { startWithDispute, startWithEscalatedDevice } from './testing/caseBuilders';

const note = 'The caller named their last three payments.';
const approval = { decision: 'approve', note } as const;

test('an approved device is trusted after 24 hours, and not before', async () => {
  const { backend, agent, device, caseId } = await startWithEscalatedDevice();

  await agent.client.resolveDeviceCase({ caseId, ...approval });

  backend.clock.skipTime(DAY_MS - 1);
  expect((await pollApproval(device)).status).toBe('pending');
  backend.clock.skipTime(1);
  expect((await pollApproval(device)).status).toBe('trusted');
});

test('an approval resolves the case with its note and effective time', async () => {
  const { backend, agent, caseId } = await startWithEscalatedDevice();

  expect(await agent.client.resolveDeviceCase({ caseId, ...approval })).toMatchObject({
    supportCase: { status: 'resolved_device_approved', notes: [{ text: note }] },
    device: { supportApprovalEffectiveAt: backend.clock.now() + DAY_MS, isAwaitingDecision: false },
  });
});

test('an approval notifies the trusted devices', async () => {
  const { backend, agent, user, caseId } = await startWithEscalatedDevice();
  const token = await registerPushToken(user);

  await agent.client.resolveDeviceCase({ caseId, ...approval });

  expect(backend.pushSender.pushes).toMatchObject([{ token, url: 'aljihu://devices' }]);
});

test('an account with no recovery method does not wait', async () => {
  const { agent, device, caseId } = await startWithEscalatedDevice({ recoveryMethod: 'none' });

  await agent.client.resolveDeviceCase({ caseId, ...approval });

  expect((await pollApproval(device)).status).toBe('trusted');
});

test('a rejected device is told so', async () => {
  const { agent, device, caseId } = await startWithEscalatedDevice();

  await agent.client.resolveDeviceCase({ caseId, decision: 'reject', note });

  expect((await pollApproval(device)).status).toBe('rejected');
});

test('a device that the owner rejected cannot be approved', async () => {
  const { agent, user, device, caseId } = await startWithEscalatedDevice();
  await user.client.rejectDevice({ deviceId: device.deviceId });

  await expect(agent.client.resolveDeviceCase({ caseId, ...approval })).rejects.toMatchObject({
    code: 'approval_not_pending',
  });
});

test('a dispute cannot be resolved as a device case', async () => {
  const { agent, caseId } = await startWithDispute();

  await expect(agent.client.resolveDeviceCase({ caseId, ...approval })).rejects.toMatchObject({
    code: 'case_action_unavailable',
  });
});
