import type { OperationInput, OperationOutput } from '@aljihu/contracts';
import type { WalletContext } from '../api/context';
import { loadOwnedDocument } from '../database/loadDocuments';
import { closeCardForm } from './closeCardForm';

/** Also resolves a lost addCard response: a null feeTransactionId means that no fee is charged. */
export async function cancelCardForm(
  context: WalletContext,
  { formId }: OperationInput<'cancelCardForm'>,
): Promise<OperationOutput<'cancelCardForm'>> {
  const form = await loadOwnedDocument(context.database.cardForms.doc(formId), context.userId);
  const card = await closeCardForm(context, form);
  return { feeTransactionId: card?.feeTransactionId ?? null };
}
