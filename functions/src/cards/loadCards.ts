import { MAX_CARD_COUNT } from '@aljihu/contracts';
import type { Transaction as FirestoreTransaction } from 'firebase-admin/firestore';
import type { WalletContext } from '../api/context';
import type { CardDocument } from '../database/cardCollections';
import type { Database } from '../database/createDatabase';
import { loadDocument } from '../database/loadDocuments';
import { queryDocuments } from '../database/queryDocuments';
import { requireActiveCard } from './cardRules';

/** Returns the user's active and pending cards, oldest first. */
export async function loadUnremovedCards(
  database: Database,
  userId: string,
  firestoreTransaction?: FirestoreTransaction,
): Promise<CardDocument[]> {
  const query = database.cards
    .where('userId', '==', userId)
    .where('status', 'in', ['active', 'pending'])
    .limit(MAX_CARD_COUNT);
  const cards = await queryDocuments(query, firestoreTransaction);
  return cards.sort((first, second) => first.addedAt - second.addedAt);
}

/** Returns the user's active cards, oldest first. */
export async function loadActiveCards(database: Database, userId: string): Promise<CardDocument[]> {
  const cards = await loadUnremovedCards(database, userId);
  return cards.filter((card) => card.status === 'active');
}

export async function loadActiveCard(
  { database, userId }: Pick<WalletContext, 'database' | 'userId'>,
  cardId: string,
  firestoreTransaction?: FirestoreTransaction,
): Promise<CardDocument> {
  return requireActiveCard(
    await loadDocument(database.cards.doc(cardId), firestoreTransaction),
    userId,
  );
}
