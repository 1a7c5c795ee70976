import { DAY_MS } from '@aljihu/contracts';
import { pollApproval } from '@aljihu/dev/harness/builders/access';
import { expect, test } from 'vitest';
import { startWithDispute, startWithEscalatedDevice } from './testing/caseBuilders';

const note = 'The caller named their last three payments.';
const approval = { decision: 'approve', note } as const;

test('an approval resolves the case with its note and effective time', async () => {
  const { backend, agent, caseId } = await startWithEscalatedDevice();

  expect(await agent.client.resolveDeviceCase({ caseId, ...approval })).toMatchObject({
    supportCase: { status: 'resolved_device_approved', notes: [{ text: note }] },
    device: { supportApprovalEffectiveAt: backend.clock.now() + DAY_MS, isAwaitingDecision: false },
  });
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
