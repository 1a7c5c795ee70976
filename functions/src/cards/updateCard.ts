import type { Transaction as FirestoreTransaction } from 'firebase-admin/firestore';
import type { WalletContext } from '../api/context';
import type { CardDocument } from '../database/cardCollections';
import { loadActiveCard } from './loadCards';

/** Applies getChanges to the caller's active card atomically. getChanges throws to refuse. */
export function updateCard(
  context: WalletContext,
  cardId: string,
  getChanges: (
    card: CardDocument,
    firestoreTransaction: FirestoreTransaction,
  ) => Partial<CardDocument>,
): Promise<CardDocument> {
  const { database } = context;
  return database.firestore.runTransaction(async (firestoreTransaction) => {
    const card = await loadActiveCard(context, cardId, firestoreTransaction);
    const changes = getChanges(card, firestoreTransaction);
    firestoreTransaction.update(database.cards.doc(cardId), changes);
    return { ...card, ...changes };
  });
}
