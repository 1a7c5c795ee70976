import { FUNCTIONS_REGION, type CallableName } from '@aljihu/contracts';
import { onCall, onRequest, type HttpsFunction, type HttpsOptions } from 'firebase-functions/https';
import { onSchedule, type ScheduleFunction } from 'firebase-functions/scheduler';
import { onTaskDispatched } from 'firebase-functions/tasks';
import { dispatchPartnerRequest } from './api/dispatchPartnerRequest';
import { handleCallableRequest } from './api/handleCallableRequest';
import { cancelAbandonedCardForms } from './cards/cancelAbandonedCardForms';
import { terminateRemovedCards } from './cards/terminateRemovedCards';
import type { Dependencies } from './dependencies';
import { reconcileLedger } from './ledger/reconcileLedger';
import { memoizeResult } from './memoizeResult';
import { pollOverdueTransactions } from './payments/pollOverdueTransactions';
import { pollTransaction } from './payments/pollTransaction';
import type { PollTask } from './tasks/createCloudTasksScheduler';
import { pollPendingIdentityChecks } from './verification/pollPendingIdentityChecks';

export type ScheduledJobName =
  'pollOverdueTransactions' | 'reconcileLedger' | 'retryPartnerRequests';

type DeployedFunctions = Record<
  CallableName | 'handlePartnerRequest' | 'pollTransaction',
  HttpsFunction
> &
  Record<ScheduledJobName, ScheduleFunction>;

/**
 * Declares the deployed functions. createDependencies runs once, on an instance's first request,
 * because parameters and secrets have no values while the Firebase CLI loads this module.
 */
export function createFunctions(
  createDependencies: () => Dependencies,
  secrets: HttpsOptions['secrets'] = [],
): DeployedFunctions {
  const options = { region: FUNCTIONS_REGION, memory: '512MiB', secrets } as const;
  const getDependencies = memoizeResult(createDependencies);

  function createCallable(callableName: CallableName): HttpsFunction {
    return onCall<unknown>({ ...options, timeoutSeconds: 90 }, (request) =>
      handleCallableRequest(getDependencies(), callableName, request),
    );
  }

  return {
    handleAuthCall: createCallable('handleAuthCall'),
    handleWalletCall: createCallable('handleWalletCall'),
    handleSupportCall: createCallable('handleSupportCall'),

    // A card authorization must be answered within 4 s, which a cold start can exceed.
    handlePartnerRequest: onRequest({ ...options, minInstances: 1 }, async (request, response) => {
      if (request.method !== 'POST' || !request.rawBody) {
        response.status(400).json({ error: 'expected a POST request with a body' });
        return;
      }
      const { statusCode, body } = await dispatchPartnerRequest(getDependencies(), request);
      response.status(statusCode).json(body);
    }),

    pollTransaction: onTaskDispatched<PollTask>(
      { ...options, retryConfig: { maxAttempts: 3, minBackoffSeconds: 10 } },
      async ({ data }) => {
        await pollTransaction(getDependencies(), data.transactionId);
      },
    ),

    pollOverdueTransactions: onSchedule({ ...options, schedule: '* * * * *' }, async () => {
      await pollOverdueTransactions(getDependencies());
    }),

    retryPartnerRequests: onSchedule(
      { ...options, schedule: '*/10 * * * *', timeoutSeconds: 540 },
      async () => {
        await Promise.all([
          cancelAbandonedCardForms(getDependencies()),
          terminateRemovedCards(getDependencies()),
          pollPendingIdentityChecks(getDependencies()),
        ]);
      },
    ),

    reconcileLedger: onSchedule(
      {
        ...options,
        schedule: '0 2 * * *',
        timeZone: 'Africa/Lagos',
        timeoutSeconds: 1800,
        retryCount: 3,
      },
      async () => {
        await reconcileLedger(getDependencies());
      },
    ),
  };
}
