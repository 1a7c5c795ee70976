import { getLagosMonth, isRailCredit } from '@aljihu/contracts';
import { FieldValue } from 'firebase-admin/firestore';
import type { TransactionDocument } from '../../database/paymentCollections';
import { getDailyUsageReference } from '../loadWallet';
import { getDifference, type CommitContext } from './CommitContext';

/** The card fee never enters the wallet, so only the card's limit counts it. */
function getSpentKobo({ type, status, totalKobo }: TransactionDocument): number {
  const leavesWallet = type !== 'card_fee' && !isRailCredit(type);
  return leavesWallet && (status === 'pending' || status === 'success') ? totalKobo : 0;
}

/** A funding card's charge counts even when its total is returned afterwards. */
function getCardUsageKobo(transaction: TransactionDocument): number {
  const { type, sourceType, status, isFunded, totalKobo } = transaction;
  if (type === 'card_spend') {
    return getSpentKobo(transaction);
  }
  return sourceType === 'card' && (status === 'pending' || isFunded) ? totalKobo : 0;
}

function getSuccessfulKobo({ status, totalKobo }: TransactionDocument): number {
  return status === 'success' ? totalKobo : 0;
}

export function writeDailyUsage(context: CommitContext): void {
  const { userId, usageDay, cardId, isFromRestrictedDevice } = context.transaction;
  const spentKobo = getDifference(context, getSpentKobo);
  const cardUsageKobo = getDifference(context, getCardUsageKobo);
  if (spentKobo === 0 && cardUsageKobo === 0) {
    return;
  }
  context.firestoreTransaction.set(
    getDailyUsageReference(context.database, userId, usageDay),
    {
      userId,
      day: usageDay,
      spentKobo: FieldValue.increment(spentKobo),
      restrictedSpentKobo: FieldValue.increment(isFromRestrictedDevice ? spentKobo : 0),
      ...(cardId && { chargedKoboByCardId: { [cardId]: FieldValue.increment(cardUsageKobo) } }),
    },
    { merge: true },
  );
}

export function writeMonthTotal(context: CommitContext): void {
  const { userId, type, createdAt } = context.transaction;
  const changeKobo = getDifference(context, getSuccessfulKobo);
  if (changeKobo === 0) {
    return;
  }
  const month = getLagosMonth(createdAt);
  context.firestoreTransaction.set(
    context.database.monthTotals.doc(`${userId}_${month}`),
    { userId, month, totalKoboByType: { [type]: FieldValue.increment(changeKobo) } },
    { merge: true },
  );
}
