import { FUNCTIONS_REGION } from '@aljihu/contracts';
import { formatError } from '@aljihu/functions/src/api/formatError';
import { createFunctions, type ScheduledJobName } from '@aljihu/functions/src/createFunctions';
import type { Dependencies } from '@aljihu/functions/src/dependencies';
import { memoizeResult } from '@aljihu/functions/src/memoizeResult';
import { pollTransaction } from '@aljihu/functions/src/payments/pollTransaction';
import { onRequest } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { DEV_PROJECT_ID, SANDBOX_URL } from '../environment/addresses';
import { createSandboxClient } from '../sandbox/sandboxClient';
import { connectDevServices } from './connectDevServices';
import { createBaselineCallables } from './createBaselineCallables';
import { createInboxPushSender } from './createInboxPushSender';

// A Node timer can fire slightly early, and a poll that runs before nextPollAt does nothing.
const TIMER_MARGIN_MS = 20;

function createDevDependencies(): Dependencies {
  const dependencies: Dependencies = {
    ...connectDevServices({ projectId: DEV_PROJECT_ID, sandboxUrl: SANDBOX_URL }),
    clock: Date,
    pollScheduler: { schedulePoll },
    pushSender: createInboxPushSender(createSandboxClient(SANDBOX_URL)),
    logger,
  };

  // The Tasks emulator ignores delays, so a timer runs each poll.
  function schedulePoll(transactionId: string, runAt: number): Promise<void> {
    setTimeout(
      () => {
        pollTransaction(dependencies, transactionId).catch((error: unknown) => {
          logger.error('poll failed', { transactionId, error: formatError(error) });
        });
      },
      Math.max(0, runAt - Date.now()) + TIMER_MARGIN_MS,
    );
    return Promise.resolve();
  }

  return dependencies;
}

const getDependencies = memoizeResult(createDevDependencies);
const functions = createFunctions(getDependencies);

export const { handleAuthCall, handleWalletCall, handleSupportCall, handlePartnerRequest } =
  functions;

export const { readBaselineDocument, runBaselineTransaction } = createBaselineCallables(
  () => getDependencies().database.firestore,
);

/** The emulator never fires onSchedule, so startBackendServices requests this on each schedule. */
export const runScheduledJob = onRequest(
  { region: FUNCTIONS_REGION },
  async (request, response) => {
    await functions[request.query.name as ScheduledJobName].run({
      scheduleTime: new Date().toISOString(),
    });
    response.end();
  },
);
