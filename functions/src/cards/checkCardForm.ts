import type { OperationInput, OperationOutput } from '@aljihu/contracts';
import type { WalletContext } from '../api/context';
import { loadOwnedDocument } from '../database/loadDocuments';
import { closeCardFormOnRefusal } from './closeCardForm';
import { requireAddableCard } from './fundingCardRules';
import { loadUnremovedCards } from './loadCards';

/** Called when the browser closes, so that the user learns of a refusal before the prompt. */
export async function checkCardForm(
  context: WalletContext,
  { formId }: OperationInput<'checkCardForm'>,
): Promise<OperationOutput<'checkCardForm'>> {
  const { database, partner, clock, userId } = context;
  const [form, cards] = await Promise.all([
    loadOwnedDocument(database.cardForms.doc(formId), userId),
    loadUnremovedCards(database, userId),
  ]);
  const partnerForm = await partner.cardForms.getForm(form.partnerFormId);
  return closeCardFormOnRefusal(context, form, () =>
    requireAddableCard(partnerForm, cards, clock.now()),
  );
}
