import { onTestFailed, onTestFinished } from 'vitest';
import { listMissingIndexes } from './listMissingIndexes';
import {
  startInProcessBackend,
  type InProcessBackend,
  type InProcessBackendOptions,
} from './startInProcessBackend';

/**
 * Starts an empty backend for the current Vitest test. The test fails if one of its queries has no
 * declared index, and a failed test prints the backend's logs.
 */
export async function startTestBackend(
  options?: InProcessBackendOptions,
): Promise<InProcessBackend> {
  const backend = await startInProcessBackend(options);
  onTestFailed(() => {
    console.error(backend.logger.entries.filter((entry) => entry.level !== 'info'));
  });
  onTestFinished(async () => {
    await backend.close();
    const missingIndexes = await listMissingIndexes(backend.projectId);
    if (missingIndexes.length > 0) {
      throw new Error(`firestore.indexes.json lacks ${JSON.stringify(missingIndexes)}`);
    }
  });
  return backend;
}
