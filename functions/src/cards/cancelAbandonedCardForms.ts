import type { CardFormDocument } from '../database/cardCollections';
import { visitDocuments } from '../database/visitDocuments';
import type { Dependencies } from '../dependencies';
import { closeCardForm } from './closeCardForm';

async function cancelFormIfAbandoned(
  dependencies: Dependencies,
  form: CardFormDocument,
): Promise<void> {
  const card = await closeCardForm(dependencies, form);
  if (card?.status === 'active') {
    await dependencies.database.cardForms.doc(form.id).update({ cancelDueAt: null });
  }
}

/** Cancels each expired form that yielded no card, as when the app was closed or the fee failed. */
export async function cancelAbandonedCardForms(dependencies: Dependencies): Promise<void> {
  const query = dependencies.database.cardForms
    .where('cancelDueAt', '<=', dependencies.clock.now())
    .orderBy('cancelDueAt');
  await visitDocuments(query, (form) => cancelFormIfAbandoned(dependencies, form));
}
