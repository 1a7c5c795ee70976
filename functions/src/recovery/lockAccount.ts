import { loadUnremovedCards } from '../cards/loadCards';
import type { Dependencies } from '../dependencies';
import { revokeAllDevices } from '../devices/revokeAllDevices';

/** Freezes every card and revokes every device of userId in one commit. It grants no access. */
export async function lockAccount(dependencies: Dependencies, userId: string): Promise<void> {
  const { database, clock, logger } = dependencies;
  await database.firestore.runTransaction(async (firestoreTransaction) => {
    const cards = await loadUnremovedCards(database, userId, firestoreTransaction);
    await revokeAllDevices(dependencies, firestoreTransaction, { userId });
    for (const card of cards) {
      firestoreTransaction.update(database.cards.doc(card.id), { frozen: true });
    }
    firestoreTransaction.update(database.users.doc(userId), { lockedAt: clock.now() });
  });
  logger.info('account locked', { userId });
}
