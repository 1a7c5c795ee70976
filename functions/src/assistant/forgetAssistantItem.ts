import type { OperationInput, OperationOutput } from '@aljihu/contracts';
import type { WalletContext } from '../api/context';
import { loadOwnedDocument } from '../database/loadDocuments';

export async function forgetAssistantItem(
  { database, userId }: WalletContext,
  { itemId }: OperationInput<'forgetAssistantItem'>,
): Promise<OperationOutput<'forgetAssistantItem'>> {
  const [, derivedItems] = await Promise.all([
    loadOwnedDocument(database.assistantItems.doc(itemId), userId),
    database.assistantItems
      .where('userId', '==', userId)
      .where('sourceItemIds', 'array-contains', itemId)
      .select()
      .get(),
  ]);
  const forgottenItemIds = [itemId, ...derivedItems.docs.map(({ id }) => id)];

  const batch = database.firestore.batch();
  for (const id of forgottenItemIds) {
    batch.delete(database.assistantItems.doc(id));
  }
  await batch.commit();
  return { forgottenItemIds };
}
