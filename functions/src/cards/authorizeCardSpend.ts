import { ApiError } from '@aljihu/contracts';
import type { CardDocument } from '../database/cardCollections';
import type { TransactionDocument } from '../database/paymentCollections';
import { findDocument } from '../database/queryDocuments';
import type { Dependencies } from '../dependencies';
import type { AuthorizationDecision, CardAuthorization } from '../partner/PaymentsPartner';
import { holdCardSpend } from '../payments/holdCardSpend';
import { scheduleNextPoll } from '../payments/scheduleNextPoll';
import { loadActiveCard } from './loadCards';
import { notifyDeclinedSpend } from './notifyDeclinedSpend';

/** Reads the card again under a lock, so that a concurrent freeze or removal declines the spend. */
function commitHold(
  dependencies: Dependencies,
  { id, userId }: CardDocument,
  authorization: CardAuthorization,
): Promise<TransactionDocument> {
  const { database } = dependencies;
  return database.firestore.runTransaction(async (firestoreTransaction) => {
    const card = await loadActiveCard({ database, userId }, id, firestoreTransaction);
    return holdCardSpend(dependencies, firestoreTransaction, { card, authorization });
  });
}

/** Answers the partner's authorization request, holding the amount on the Rail if it approves. */
export async function authorizeCardSpend(
  dependencies: Dependencies,
  authorization: CardAuthorization,
): Promise<AuthorizationDecision> {
  const card = await findDocument(
    dependencies.database.cards
      .where('partnerToken', '==', authorization.cardToken)
      .where('kind', '==', 'issued'),
  );
  if (card?.status !== 'active') {
    return { isApproved: false, reason: 'not_found' };
  }
  try {
    const transaction = await commitHold(dependencies, card, authorization);
    // A repeated request finds the existing Transaction, whose hold can already be returned.
    if (transaction.refund !== null) {
      return { isApproved: false, reason: 'hold_released' };
    }
    await scheduleNextPoll(dependencies, transaction);
    return { isApproved: true };
  } catch (error) {
    if (!(error instanceof ApiError)) {
      throw error;
    }
    await notifyDeclinedSpend(dependencies, card, authorization.merchantName, error.code);
    return { isApproved: false, reason: error.code };
  }
}
