import { MAX_CARD_COUNT } from '@aljihu/contracts';
import type { CardDocument } from '../database/cardCollections';
import type { Database } from '../database/createDatabase';
import type { Transaction } from 'firebase-admin/firestore';

/** Returns the user's active and pending cards, oldest first. */
export async function loadUnremovedCards(
  database: Database,
  userId: string,
  firestoreTransaction?: Transaction,
): Promise<CardDocument[]> {
  const query = database.cards
    .where('userId', '==', userId)
    .where('status', 'in', ['active', 'pending'])
    .limit(MAX_CARD_COUNT);
  const snapshots = await (firestoreTransaction?.get(query) ?? query.get());
  return snapshots.docs
    .map((snapshot) => snapshot.data())
    .sort((first, second) => first.addedAt - second.addedAt);
}

/** Returns the user's active cards, oldest first. */
export async function loadActiveCards(database: Database, userId: string): Promise<CardDocument[]> {
  const cards = await loadUnremovedCards(database, userId);
  return cards.filter((card) => card.status === 'active');
}
