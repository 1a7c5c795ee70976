import { randomUUID } from 'node:crypto';
import { DRAFT_LIFETIME_MS, type DraftItem } from '@aljihu/contracts';
import type { WalletContext } from '../../api/context';
import { UNCONFIRMED_DRAFT_RETENTION_MS } from '../items/retention';
import { storeItem } from '../items/storeItem';

export async function storeDraft(
  context: WalletContext,
  fields: Pick<DraftItem, 'text' | 'payload'>,
  sourceItemIds: (string | null)[] = [],
): Promise<DraftItem> {
  const now = context.clock.now();
  const item: DraftItem = {
    ...fields,
    id: randomUUID(),
    kind: 'needs_confirm',
    schedule: null,
    transactionId: null,
    createdAt: now,
    expiresAt: now + DRAFT_LIFETIME_MS,
    completedAt: null,
  };
  await storeItem(context, item, { sourceItemIds, deleteAt: now + UNCONFIRMED_DRAFT_RETENTION_MS });
  return item;
}
