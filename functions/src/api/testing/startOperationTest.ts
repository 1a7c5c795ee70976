import { OPERATION_ENTRIES } from '@aljihu/dev/harness/createTestDevice';
import { startTestBackend } from '@aljihu/dev/harness/startTestBackend';
import { createOperationFixture } from '@aljihu/dev/operations/OperationFixture';
import { prepareCall } from '@aljihu/dev/operations/prepareCall';

export function findOperationEntry(name) {
  return OPERATION_ENTRIES.find(({ operation }) => operation === name);
}

/** Starts a backend in the state in which entry's operation succeeds. */
export async function startOperationTest(entry) {
  const backend = await startTestBackend();
  const fixture = await createOperationFixture(backend);
  return { backend, user: fixture.user, ...(await prepareCall(fixture, entry)) };
}
