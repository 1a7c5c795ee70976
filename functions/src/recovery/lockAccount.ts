import type { Dependencies } from '../dependencies';
import { revokeAllDevices } from '../devices/revokeAllDevices';

/** Freezes every card and revokes every device of userId in one commit. It grants no access. */
export async function lockAccount(dependencies: Dependencies, userId: string): Promise<void> {
  const { database, clock, logger } = dependencies;
  const cardQuery = database.cards
    .where('userId', '==', userId)
    .where('status', 'in', ['pending', 'active']);

  await database.firestore.runTransaction(async (firestoreTransaction) => {
    const cards = await firestoreTransaction.get(cardQuery);
    await revokeAllDevices(dependencies, firestoreTransaction, { userId });
    for (const card of cards.docs) {
      firestoreTransaction.update(card.ref, { frozen: true });
    }
    firestoreTransaction.update(database.users.doc(userId), { lockedAt: clock.now() });
  });
  logger.info('account locked', { userId });
}
