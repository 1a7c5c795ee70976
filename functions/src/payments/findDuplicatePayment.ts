import { MINUTE_MS, type Payment } from '@aljihu/contracts';
import type { WalletContext } from '../api/context';
import type { TransactionDocument } from '../database/paymentCollections';
import { findDocument } from '../database/queryDocuments';

const DUPLICATE_WINDOW_MS = 10 * MINUTE_MS;

/**
 * Returns a pending payment to the same target, or else a recent success of the same amount. The
 * provider is ignored: a second attempt through another network or bank is a likely duplicate too.
 */
export async function findDuplicatePayment(
  { database, clock, userId }: WalletContext,
  { type, target, amountKobo }: Payment,
): Promise<TransactionDocument | null> {
  const paymentsToTarget = database.transactions
    .where('userId', '==', userId)
    .where('target', '==', target)
    .where('type', '==', type);
  const [pending, recent] = await Promise.all([
    findDocument(paymentsToTarget.where('status', '==', 'pending')),
    findDocument(
      paymentsToTarget
        .where('status', '==', 'success')
        .where('amountKobo', '==', amountKobo)
        .where('completedAt', '>=', clock.now() - DUPLICATE_WINDOW_MS)
        .orderBy('completedAt', 'desc'),
    ),
  ]);
  return pending ?? recent ?? null;
}
