import { setTimeout } from 'node:timers/promises';
import { CommandError } from './CommandError';

const START_TIMEOUT_MS = 180_000;
const RETRY_INTERVAL_MS = 200;

/** Resolves when url answers with any status but 404, which an emulator returns while it loads. */
export async function waitForServer(url: string, request?: RequestInit): Promise<void> {
  const signal = AbortSignal.timeout(START_TIMEOUT_MS);
  while (!signal.aborted) {
    const response = await fetch(url, { ...request, signal }).catch(() => null);
    await response?.body?.cancel();
    if (response && response.status !== 404) {
      return;
    }
    await setTimeout(RETRY_INTERVAL_MS);
  }
  throw new CommandError(`${url} did not answer within ${START_TIMEOUT_MS} ms.`);
}
