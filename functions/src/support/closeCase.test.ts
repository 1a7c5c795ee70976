import { expect, test } from 'vitest';
import {
  startWithDispute,
  startWithEscalatedDevice,
  startWithStuckTransfer,
} from './testing/caseBuilders';

const note = 'Nothing left to do.';

test('the case of a stuck payment that has since settled can be closed', async () => {
  const { backend, agent, transaction, caseId } = await startWithStuckTransfer();
  await backend.sandbox.settleOperation(transaction.target);
  await backend.deliverWebhooks();

  const { supportCase } = await agent.client.closeCase({ caseId, note });

  expect(supportCase).toMatchObject({ status: 'resolved_closed', notes: [{ text: note }] });
});

test('the case of a device that the owner approved can be closed', async () => {
  const { agent, user, device, caseId } = await startWithEscalatedDevice();
  await user.client.approveDevice({ deviceId: device.deviceId });

  expect((await agent.client.closeCase({ caseId, note })).supportCase.isResolved).toBe(true);
});

test.each([
  ['a dispute', startWithDispute],
  ['a payment with no outcome', startWithStuckTransfer],
  ['a waiting device', startWithEscalatedDevice],
])('the case of %s cannot be closed without a decision', async (_description, startWithCase) => {
  const { agent, caseId } = await startWithCase();

  await expect(agent.client.closeCase({ caseId, note })).rejects.toMatchObject({
    code: 'case_action_unavailable',
  });
});
