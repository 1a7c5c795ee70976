import { FUNCTIONS_REGION } from '@aljihu/contracts';
import type { Functions } from 'firebase-admin/functions';
import type { PollScheduler } from '../dependencies';

export interface PollTask {
  transactionId: string;
}

export function createCloudTasksScheduler(functions: Functions): PollScheduler {
  // Without the location, the Admin SDK looks for the queue in us-central1.
  const queue = functions.taskQueue<PollTask>(
    `locations/${FUNCTIONS_REGION}/functions/pollTransaction`,
  );
  return {
    schedulePoll: (transactionId, runAt) =>
      queue.enqueue({ transactionId }, { scheduleTime: new Date(runAt) }),
  };
}
