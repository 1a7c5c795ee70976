import { visitDocuments } from '../database/visitDocuments';
import type { Dependencies } from '../dependencies';
import { terminateIssuedCard } from './terminateIssuedCard';

/** Repeats each termination of an issued card that the partner has not confirmed. */
export async function terminateRemovedCards(dependencies: Dependencies): Promise<void> {
  const query = dependencies.database.cards.where('isTerminationPending', '==', true);
  await visitDocuments(query, (card) => terminateIssuedCard(dependencies, card));
}
