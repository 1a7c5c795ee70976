import { expect, test } from 'vitest';
import { openReconciliationCase, startWithAgent } from './testing/caseBuilders';

test('concurrent attempts with one kind and key open one case', async () => {
  const { backend, agent } = await startWithAgent();
  const fields = { key: 'charge/with a slash' };

  await Promise.all([
    openReconciliationCase(backend, fields),
    openReconciliationCase(backend, fields),
  ]);

  expect((await agent.client.listCases({ isResolved: false })).cases).toHaveLength(1);
});

test('the same key with another kind opens another case', async () => {
  const { backend, agent } = await startWithAgent();

  await openReconciliationCase(backend, { key: 'reference' });
  await openReconciliationCase(backend, { key: 'reference', kind: 'amount_mismatch' });

  expect((await agent.client.listCases({ isResolved: false })).cases).toHaveLength(2);
});

test('a repeated attempt does not reopen a closed case', async () => {
  const { backend, agent } = await startWithAgent();
  const caseId = await openReconciliationCase(backend, { key: 'reference' });
  await agent.client.closeCase({ caseId, note: 'Settled with the partner.' });

  await openReconciliationCase(backend, { key: 'reference' });

  expect((await agent.client.getCase({ caseId })).supportCase.status).toBe('resolved_closed');
});
