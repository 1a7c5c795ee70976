import { FieldValue } from 'firebase-admin/firestore';
import { deriveId } from '../database/deriveId';
import type {
  Invite,
  PointsAccountDocument,
  TransactionDocument,
} from '../database/paymentCollections';
import { getDifference, type CommitContext } from '../payments/commit/CommitContext';

function getNetPoints({ status, cashbackPoints, redeemedPoints }: TransactionDocument): number {
  return status === 'success' ? cashbackPoints - redeemedPoints : 0;
}

/** Writes the entry for a change of points, and returns account with that change applied. */
function writeEntry(
  { database, firestoreTransaction, transaction, now }: CommitContext,
  account: PointsAccountDocument,
  points: number,
): PointsAccountDocument {
  const id = deriveId(transaction.id, transaction.status);
  const source = transaction.type === 'cashback' ? 'redeem' : 'cashback';
  firestoreTransaction.create(database.pointsEntries.doc(id), {
    id,
    userId: account.userId,
    source,
    points,
    transactionId: transaction.id,
    transactionType: transaction.type,
    inviteeId: null,
    createdAt: now,
  });
  const sourcePoints = (account.pointsBySource[source] ?? 0) + points;
  return {
    ...account,
    points: account.points + points,
    pointsBySource: { ...account.pointsBySource, [source]: sourcePoints },
  };
}

/** The inviter's total is incremented without a read, so the two users' commits cannot deadlock. */
function writeInviteReward(
  { database, firestoreTransaction, transaction, now }: CommitContext,
  { inviterId, points }: Invite,
): void {
  const id = deriveId('invite', transaction.userId);
  firestoreTransaction.create(database.pointsEntries.doc(id), {
    id,
    userId: inviterId,
    source: 'invite',
    points,
    transactionId: null,
    transactionType: null,
    inviteeId: transaction.userId,
    createdAt: now,
  });
  const increment = FieldValue.increment(points);
  firestoreTransaction.set(
    database.pointsAccounts.doc(inviterId),
    { userId: inviterId, points: increment, pointsBySource: { invite: increment } },
    { merge: true },
  );
}

/** Writes the cashback, redemption, reversal or invite reward that follows from a commit. */
export function writePoints(
  context: CommitContext,
  account: PointsAccountDocument,
): { pointsAccount: PointsAccountDocument; rewardedInvite: Invite | null } {
  const { database, firestoreTransaction, transaction } = context;
  const points = getDifference(context, getNetPoints);
  let pointsAccount = points === 0 ? account : writeEntry(context, account, points);

  // Without a card a user can spend only invite points. If that counted as a first Transaction, one
  // card fee would reward every account in a chain of invites.
  const isFirstCardPayment =
    !account.hasPaidByCard && transaction.status === 'success' && transaction.sourceType === 'card';
  const rewardedInvite = isFirstCardPayment ? account.invite : null;
  if (isFirstCardPayment) {
    pointsAccount = { ...pointsAccount, hasPaidByCard: true };
  }
  if (rewardedInvite) {
    writeInviteReward(context, rewardedInvite);
  }
  if (pointsAccount !== account) {
    firestoreTransaction.set(database.pointsAccounts.doc(account.userId), pointsAccount);
  }
  return { pointsAccount, rewardedInvite };
}
