import type { AssistantItem } from '@aljihu/contracts';
import type { WalletContext } from '../../api/context';

interface StorageOptions {
  sourceItemIds?: (string | null)[];
  deleteAt?: number | null;
}

export async function storeItem(
  { database, userId }: WalletContext,
  item: AssistantItem,
  { sourceItemIds = [], deleteAt = null }: StorageOptions = {},
): Promise<void> {
  await database.assistantItems.doc(item.id).set({
    ...item,
    userId,
    sourceItemIds: sourceItemIds.filter((id) => id !== null),
    deleteAt: deleteAt === null ? null : new Date(deleteAt),
  });
}
