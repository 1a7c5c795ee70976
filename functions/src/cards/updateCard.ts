import type { Transaction } from 'firebase-admin/firestore';
import type { WalletContext } from '../api/context';
import type { CardDocument } from '../database/cardCollections';
import { requireActiveCard } from './cardRules';

/** Applies getChanges to the caller's active card atomically. getChanges throws to refuse. */
export function updateCard(
  { database, userId }: WalletContext,
  cardId: string,
  getChanges: (card: CardDocument, firestoreTransaction: Transaction) => Partial<CardDocument>,
): Promise<CardDocument> {
  const cardReference = database.cards.doc(cardId);
  return database.firestore.runTransaction(async (firestoreTransaction) => {
    const snapshot = await firestoreTransaction.get(cardReference);
    const card = requireActiveCard(snapshot.data(), userId);
    const changes = getChanges(card, firestoreTransaction);
    firestoreTransaction.update(cardReference, changes);
    return { ...card, ...changes };
  });
}
