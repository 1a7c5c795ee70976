import type { Dependencies } from '../dependencies';
import { prepareNotifier, type Notifier } from '../notifications/notifyUser';
import type { MoneyRequest } from '../partner/PaymentsPartner';
import type { TransactionCommit } from './commit/commitChange';
import { commitStepReport } from './commit/commitStepReport';
import { sendNotifications } from './notifications/sendNotifications';
import { sendStep } from './partnerRequests';
import { scheduleNextPoll } from './scheduleNextPoll';

/** Returns the request whose sendCount this commit increased. */
function findClaimedRequest({ before, transaction }: TransactionCommit): MoneyRequest | null {
  const request = transaction.steps.find(
    (step, index) => step.sendCount > (before?.steps[index]?.sendCount ?? 0),
  )?.request;
  return request && request.kind !== 'card_authorization' ? request : null;
}

/**
 * Does the work that follows firstCommit: it notifies the user, sends each step for as long as the
 * partner answers at once, and schedules the next poll. Returns the last commit.
 */
export async function resumeTransaction(
  dependencies: Dependencies,
  firstCommit: TransactionCommit,
): Promise<TransactionCommit> {
  let commit = firstCommit;
  let notifyPayer: Notifier | undefined;
  // Notifications run in order and concurrently with the steps, so a slow push delays no send.
  let notifications = sendNotifications(dependencies, commit);
  for (let request = findClaimedRequest(commit); request; request = findClaimedRequest(commit)) {
    // The push tokens are read while the partner works, which saves Result a round trip.
    notifyPayer ??= prepareNotifier(dependencies, commit.transaction.userId, 'payments');
    const report = await sendStep(dependencies, request);
    const nextCommit = await commitStepReport(dependencies, commit.transaction, report);
    notifications = notifications.then(() =>
      sendNotifications(dependencies, nextCommit, notifyPayer),
    );
    commit = nextCommit;
  }
  if (commit.transaction.nextPollAt !== firstCommit.before?.nextPollAt) {
    await scheduleNextPoll(dependencies, commit.transaction);
  }
  await notifications;
  return commit;
}
