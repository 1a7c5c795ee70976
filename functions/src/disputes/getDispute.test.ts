import { registerPushToken } from '@aljihu/dev/harness/builders/access';
import { expect, test } from 'vitest';
import { startWithDispute, startWithStuckTransfer } from '../support/testing/caseBuilders';

test('the history lists each status with its message, oldest first', async () => {
  const { agent, user, caseId } = await startWithDispute();
  await agent.client.updateCaseStatus({ caseId, status: 'investigating', message: 'Checking.' });
  await agent.client.refundDispute({ caseId });

  const { dispute } = await user.client.getDispute({ caseId });

  expect(dispute.history).toMatchObject([
    { status: 'open', message: null },
    { status: 'investigating', message: 'Checking.' },
    { status: 'resolved_refund', message: null },
  ]);
});

test('no wallet response or push contains an internal note or an agent identity', async () => {
  const { backend, agent, user, caseId, transaction } = await startWithDispute();
  await registerPushToken(user);
  await agent.client.addCaseNote({ caseId, note: 'Possible first-party fraud' });
  await agent.client.declineDispute({ caseId, reason: 'You approved it.' });

  const userVisibleText = JSON.stringify([
    await user.client.getDispute({ caseId }),
    await user.client.listDisputes({}),
    await user.client.getTransaction({ transactionId: transaction.id }),
    backend.pushSender.pushes,
  ]);

  expect(userVisibleText).toContain('You approved it.');
  expect(userVisibleText).not.toContain('first-party fraud');
  expect(userVisibleText).not.toContain(agent.email);
  expect(userVisibleText).not.toContain(agent.agentId);
});

test("the engine's case about the user's own payment is not found", async () => {
  const { user, caseId } = await startWithStuckTransfer();

  await expect(user.client.getDispute({ caseId })).rejects.toMatchObject({ code: 'not_found' });
});
