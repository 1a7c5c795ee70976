import { onTestFailed, onTestFinished } from 'vitest';
import {
  startInProcessBackend,
  type InProcessBackend,
  type InProcessBackendOptions,
} from './startInProcessBackend';

/** Starts an empty backend for the current Vitest test, and prints its logs if the test fails. */
export async function startTestBackend(
  options?: InProcessBackendOptions,
): Promise<InProcessBackend> {
  const backend = await startInProcessBackend(options);
  onTestFailed(() => {
    console.error(backend.logger.entries.filter((entry) => entry.level !== 'info'));
  });
  onTestFinished(backend.close);
  return backend;
}
