import { HOUR_MS, MAX_CASE_UPDATE_COUNT } from '@aljihu/contracts';
import { expect, test } from 'vitest';
import { openReconciliationCase, startWithAgent, startWithDispute } from './testing/caseBuilders';

const status = 'investigating';

test('a status change is recorded with its agent and time', async () => {
  const { backend, agent, caseId } = await startWithDispute();
  backend.clock.skipTime(HOUR_MS);

  const { supportCase } = await agent.client.updateCaseStatus({ caseId, status });

  expect(supportCase.history.at(-1)).toEqual({
    status,
    message: null,
    agent: { id: agent.agentId, email: agent.email },
    createdAt: backend.clock.now(),
  });
});

test('a new message is added to the history without a change of status', async () => {
  const { agent, user, caseId } = await startWithDispute();

  await agent.client.updateCaseStatus({ caseId, status, message: 'First' });
  await agent.client.updateCaseStatus({ caseId, status, message: 'Second' });

  const { dispute } = await user.client.getDispute({ caseId });
  expect(dispute.history.map(({ message }) => message)).toEqual([null, 'First', 'Second']);
});

test('a message on an internal case is refused', async () => {
  const { backend, agent } = await startWithAgent();
  const caseId = await openReconciliationCase(backend);

  await expect(
    agent.client.updateCaseStatus({ caseId, status, message: 'Hello' }),
  ).rejects.toMatchObject({ code: 'case_action_unavailable' });
});

test('a resolved case cannot be reopened', async () => {
  const { agent, caseId } = await startWithDispute();
  await agent.client.refundDispute({ caseId });

  await expect(agent.client.updateCaseStatus({ caseId, status: 'open' })).rejects.toMatchObject({
    code: 'case_resolved',
  });
});

test('a full history refuses an update and still accepts a decision', async () => {
  const { backend, agent, caseId } = await startWithDispute();
  const event = { status: 'open', message: null, agent: null, createdAt: backend.clock.now() };
  const history = Array(MAX_CASE_UPDATE_COUNT).fill(event);
  await backend.database.supportCases.doc(caseId).update({ history });

  await expect(agent.client.updateCaseStatus({ caseId, status })).rejects.toMatchObject({
    code: 'case_limit_reached',
  });
  expect((await agent.client.refundDispute({ caseId })).supportCase.isResolved).toBe(true);
});
