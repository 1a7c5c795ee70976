import { expect, test } from 'vitest';
import { startWithDispute, startWithStuckTransfer } from '../support/testing/caseBuilders';

const reason = 'This payment was approved on your own phone.';

test('a decline gives the user its reason and moves no money', async () => {
  const { backend, agent, user, caseId } = await startWithDispute();

  await agent.client.declineDispute({ caseId, reason });

  const { dispute, transaction } = await user.client.getDispute({ caseId });
  expect(dispute.history.at(-1)).toMatchObject({ status: 'resolved_declined', message: reason });
  expect(transaction).toMatchObject({ status: 'success', refund: null });
  expect(await backend.sandbox.listRefunds()).toEqual([]);
});

test('after a decline the user can unfreeze the card', async () => {
  const { agent, user, caseId } = await startWithDispute();

  await agent.client.declineDispute({ caseId, reason });

  expect((await user.client.unfreezeCard({ cardId: user.card.id })).card.frozen).toBe(false);
});

test('a decline with a blank reason is refused', async () => {
  const { agent, caseId } = await startWithDispute();

  await expect(agent.client.declineDispute({ caseId, reason: '  ' })).rejects.toMatchObject({
    code: 'invalid_input',
  });
});

test('a refunded dispute cannot be declined', async () => {
  const { agent, caseId } = await startWithDispute();
  await agent.client.refundDispute({ caseId });

  await expect(agent.client.declineDispute({ caseId, reason })).rejects.toMatchObject({
    code: 'case_resolved',
  });
});

test('a case that is not a dispute cannot be declined', async () => {
  const { agent, caseId } = await startWithStuckTransfer();

  await expect(agent.client.declineDispute({ caseId, reason })).rejects.toMatchObject({
    code: 'case_action_unavailable',
  });
});
