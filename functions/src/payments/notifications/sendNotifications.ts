import { FIRST_POLL_DELAY_MS, getMoneyLocation, getPaymentProgress } from '@aljihu/contracts';
import { formatError } from '../../api/formatError';
import { loadRequiredDocument } from '../../database/loadDocuments';
import type { TransactionDocument } from '../../database/paymentCollections';
import type { Dependencies } from '../../dependencies';
import { translateMessage } from '../../i18n/translateMessage';
import { notifyUser, type Notifier } from '../../notifications/notifyUser';
import { loadUser } from '../../profile/loadUser';
import type { TransactionCommit } from '../commit/commitChange';
import { findStep } from '../steps';
import { describePayment, describeToken } from './describePayment';

/** A push is sent when this value changes. Progress within the polling window leaves it as it is. */
function getNotifiedState(transaction: TransactionDocument | null): string {
  if (transaction === null || transaction.status === 'pending') {
    return transaction?.isDelayed ? 'delayed' : 'pending';
  }
  return [transaction.status, getMoneyLocation(transaction), transaction.token].join();
}

async function sendResultPush(
  notifyPayer: Notifier,
  { before, transaction }: TransactionCommit,
): Promise<void> {
  if (getNotifiedState(transaction) === getNotifiedState(before)) {
    return;
  }
  // On Android this replaces the app's own status notification, whose identifier is the same.
  await notifyPayer((language) => ({
    ...describePayment(language, transaction),
    url: `aljihu://receipt/${transaction.id}`,
    collapseKey: transaction.id,
  }));
}

async function updateLiveActivity(
  { database, pushSender }: Dependencies,
  { before, transaction }: TransactionCommit,
): Promise<void> {
  const { userId, status, version, liveActivity } = transaction;
  if (liveActivity === null || before?.status !== 'pending' || version === before.version) {
    return;
  }
  const [{ language }, device] = await Promise.all([
    loadUser(database, userId),
    loadRequiredDocument(database.devices.doc(liveActivity.deviceId)),
  ]);
  // An update can carry a power token, which a revoked device must not receive.
  if (device.status !== 'trusted') {
    return;
  }
  const { title, body } = describePayment(language, transaction);
  await pushSender.updateLiveActivity(liveActivity.token, {
    title,
    subtitle: body,
    progress: getPaymentProgress(transaction),
    isFinal: status !== 'pending',
  });
}

/** A token that confirmPayment returns gets no SMS, which would only delay that response. */
async function sendLateTokenSms(
  { database, partner, clock }: Dependencies,
  { before, transaction }: TransactionCommit,
): Promise<void> {
  const { userId, token, createdAt } = transaction;
  if (token === null || before?.token !== null) {
    return;
  }
  const wasAcknowledged = findStep(before, 'fulfillment')?.isAcknowledged ?? false;
  if (wasAcknowledged || clock.now() - createdAt >= FIRST_POLL_DELAY_MS) {
    const { phone, language } = await loadUser(database, userId);
    const text = describeToken(language, transaction, token);
    await partner.sms.sendSms({ phoneNumber: phone, text: `Aljihu: ${text}` });
  }
}

async function sendInvitePush(
  dependencies: Dependencies,
  { rewardedInvite }: TransactionCommit,
): Promise<void> {
  if (rewardedInvite === null) {
    return;
  }
  const { inviterId, points } = rewardedInvite;
  await notifyUser(dependencies, inviterId, 'points', (language) => ({
    title: translateMessage(language, 'payments.inviteTitle', { points }),
    body: translateMessage(language, 'payments.inviteBody'),
    url: 'aljihu://points',
    collapseKey: 'invite',
  }));
}

/** Tells the user what commit changed. It never rejects, so it cannot affect the payment. */
export async function sendNotifications(
  dependencies: Dependencies,
  commit: TransactionCommit,
  notifyPayer: Notifier = (buildMessage) =>
    notifyUser(dependencies, commit.transaction.userId, 'payments', buildMessage),
): Promise<void> {
  function logFailure(error: unknown): void {
    const fields = { transactionId: commit.transaction.id, error: formatError(error) };
    dependencies.logger.warn('payment notification failed', fields);
  }

  const notifications = [
    sendResultPush(notifyPayer, commit),
    updateLiveActivity(dependencies, commit),
    sendLateTokenSms(dependencies, commit),
    sendInvitePush(dependencies, commit),
  ];
  await Promise.all(notifications.map((notification) => notification.catch(logFailure)));
}
