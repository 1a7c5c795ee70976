import { ApiError } from '@aljihu/contracts';
import type { TransactionDocument } from '../database/paymentCollections';
import type { CardDocument } from '../database/cardCollections';
import type { Dependencies } from '../dependencies';
import type { AuthorizationDecision, CardAuthorization } from '../partner/PaymentsPartner';
import { holdCardSpend } from '../payments/holdCardSpend';
import { scheduleNextPoll } from '../payments/scheduleNextPoll';
import { requireActiveCard } from './cardRules';
import { notifyDeclinedSpend } from './notifyDeclinedSpend';

async function findIssuedCard(
  { database }: Dependencies,
  cardToken: string,
): Promise<CardDocument | undefined> {
  const snapshots = await database.cards
    .where('partnerToken', '==', cardToken)
    .where('kind', '==', 'issued')
    .limit(1)
    .get();
  return snapshots.docs[0]?.data();
}

/** Reads the card again under a lock, so that a concurrent freeze or removal declines the spend. */
function commitHold(
  dependencies: Dependencies,
  { id, userId }: CardDocument,
  authorization: CardAuthorization,
): Promise<TransactionDocument> {
  const { database } = dependencies;
  return database.firestore.runTransaction(async (firestoreTransaction) => {
    const snapshot = await firestoreTransaction.get(database.cards.doc(id));
    const card = requireActiveCard(snapshot.data(), userId);
    return holdCardSpend(dependencies, firestoreTransaction, { card, authorization });
  });
}

/** Answers the partner's authorization request, holding the amount on the Rail if it approves. */
export async function authorizeCardSpend(
  dependencies: Dependencies,
  authorization: CardAuthorization,
): Promise<AuthorizationDecision> {
  const card = await findIssuedCard(dependencies, authorization.cardToken);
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
