import { AsyncLocalStorage } from 'node:async_hooks';
import type { InProcessBackend } from '../harness/startInProcessBackend';

interface Interruption {
  remainingBoundaryCount: number;
}

const currentInterruption = new AsyncLocalStorage<Interruption>();

// Once the count is used up, every later boundary throws too, as if the process had been killed.
function crossBoundary(): void {
  const interruption = currentInterruption.getStore();
  if (interruption && --interruption.remainingBoundaryCount < 0) {
    throw new Error('simulated interruption');
  }
}

async function runBetweenBoundaries<Result>(runStep: () => Promise<Result>): Promise<Result> {
  crossBoundary();
  const result = await runStep();
  crossBoundary();
  return result;
}

/** Puts a boundary before and after each Firestore transaction, partner send and task enqueue. */
export function installBoundaries({ database, partner, pollScheduler }: InProcessBackend): void {
  const runTransaction = database.firestore.runTransaction.bind(database.firestore);
  const sendOperation = partner.money.sendOperation.bind(partner.money);
  const schedulePoll = pollScheduler.schedulePoll.bind(pollScheduler);
  database.firestore.runTransaction = (...args) =>
    runBetweenBoundaries(() => runTransaction(...args));
  partner.money.sendOperation = (...args) => runBetweenBoundaries(() => sendOperation(...args));
  pollScheduler.schedulePoll = (...args) => runBetweenBoundaries(() => schedulePoll(...args));
}

/** Stops runWork after boundaryCount boundaries. Returns false if it ended before that. */
export async function interruptAfter(
  boundaryCount: number,
  runWork: () => Promise<unknown>,
): Promise<boolean> {
  const interruption = { remainingBoundaryCount: boundaryCount };
  try {
    await currentInterruption.run(interruption, runWork);
  } catch (error) {
    if (interruption.remainingBoundaryCount >= 0) {
      throw error;
    }
  }
  return interruption.remainingBoundaryCount < 0;
}
