import { CASE_PAGE_SIZE, MINUTE_MS } from '@aljihu/contracts';
import { createEscalatedDevice } from '@aljihu/dev/harness/builders/access';
import { expect, test } from 'vitest';
import { openReconciliationCase, startWithAgent, startWithDispute } from './testing/caseBuilders';

async function startWithEachCategory() {
  const { backend, agent, user, caseId: disputeId } = await startWithDispute();
  backend.clock.skipTime(MINUTE_MS);
  await createEscalatedDevice(backend, user);
  backend.clock.skipTime(MINUTE_MS);
  return { agent, disputeId, paymentCaseId: await openReconciliationCase(backend) };
}

test('one queue holds disputes, devices and payment cases, oldest first', async () => {
  const { agent } = await startWithEachCategory();

  const { cases } = await agent.client.listCases({ isResolved: false });

  expect(cases.map(({ category }) => category)).toEqual(['disputes', 'devices', 'payments']);
});

test('category filters the cases and not the counts', async () => {
  const { agent } = await startWithEachCategory();

  const page = await agent.client.listCases({ isResolved: false, category: 'devices' });

  expect(page.cases).toMatchObject([{ kind: 'device_escalation' }]);
  expect(page.unresolvedCounts).toEqual({ disputes: 1, devices: 1, payments: 1 });
});

test('resolved cases leave the counts, and are listed newest first', async () => {
  const { agent, disputeId, paymentCaseId } = await startWithEachCategory();
  await agent.client.refundDispute({ caseId: disputeId });
  await agent.client.closeCase({ caseId: paymentCaseId, note: 'Settled.' });

  const page = await agent.client.listCases({ isResolved: true });

  expect(page.cases.map(({ id }) => id)).toEqual([paymentCaseId, disputeId]);
  expect(page.unresolvedCounts).toEqual({ disputes: 0, devices: 1, payments: 0 });
});

test('paging lists each case once when all have the same openedAt', async () => {
  const { backend, agent } = await startWithAgent();
  const caseIds = await Promise.all(
    Array.from({ length: CASE_PAGE_SIZE + 1 }, () => openReconciliationCase(backend)),
  );

  const firstPage = await agent.client.listCases({ isResolved: false });
  const lastPage = await agent.client.listCases({
    isResolved: false,
    cursor: firstPage.nextCursor,
  });

  expect([...firstPage.cases, ...lastPage.cases].map(({ id }) => id)).toEqual(caseIds.toSorted());
  expect(lastPage.nextCursor).toBeNull();
});

// startTestBackend fails a test whose query has no index in firestore.indexes.json.
test('the resolved cases of one category have an index', async () => {
  const { agent } = await startWithAgent();

  const page = await agent.client.listCases({ isResolved: true, category: 'disputes' });

  expect(page.cases).toEqual([]);
});
