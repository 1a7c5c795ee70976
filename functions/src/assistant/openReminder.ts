import { ApiError, type OperationInput, type OperationOutput } from '@aljihu/contracts';
import { loadOwnedDocument } from '../database/loadDocuments';
import type { AssistantContext } from './AssistantContext';
import { createEmptyRequest } from './conversation/buildRequest';
import { createStatement } from './conversation/replies';
import { draftPayment } from './drafts/draftPayment';

export async function openReminder(
  context: AssistantContext,
  { itemId }: OperationInput<'openReminder'>,
): Promise<OperationOutput<'openReminder'>> {
  const item = await loadOwnedDocument(context.database.assistantItems.doc(itemId), context.userId);
  if (item.kind !== 'watch') {
    throw new ApiError('not_found', `item ${itemId} has kind ${item.kind}, and is not a reminder`);
  }
  if (item.payload.type === null) {
    return createStatement('reminderDue', { parameters: { text: item.text } });
  }
  return draftPayment(context, {
    ...createEmptyRequest('payment', item.text),
    ...item.payload,
    remindAt: null,
    reminderId: itemId,
  });
}
