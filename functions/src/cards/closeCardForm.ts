import { ApiError } from '@aljihu/contracts';
import { formatError } from '../api/formatError';
import type { CardDocument, CardFormDocument } from '../database/cardCollections';
import type { Dependencies } from '../dependencies';

/**
 * Closes the form, so that a delayed addCard cannot charge the fee afterwards, and cancels it with
 * the partner unless its card is pending or active. Returns the card that addCard created, if any.
 */
export async function closeCardForm(
  { database, partner, logger }: Dependencies,
  form: CardFormDocument,
): Promise<CardDocument | undefined> {
  const formReference = database.cardForms.doc(form.id);
  await formReference.update({ isClosed: true });
  const card = (await database.cards.doc(form.id).get()).data();
  if (card && card.status !== 'removed') {
    return card;
  }
  try {
    await partner.cardForms.cancelForm(form.partnerFormId);
    await formReference.update({ cancelDueAt: null });
  } catch (error) {
    // cancelDueAt stays set, so cancelAbandonedCardForms tries again.
    logger.warn('card form cancellation failed', { formId: form.id, error: formatError(error) });
  }
  return card;
}

/** Runs action, and closes the form if action refuses it with an ApiError. */
export async function closeCardFormOnRefusal<Result>(
  dependencies: Dependencies,
  form: CardFormDocument,
  action: () => Result | Promise<Result>,
): Promise<Result> {
  try {
    return await action();
  } catch (error) {
    if (error instanceof ApiError) {
      await closeCardForm(dependencies, form);
    }
    throw error;
  }
}
