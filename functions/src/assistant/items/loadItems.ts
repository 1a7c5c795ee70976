import type { AssistantItem } from '@aljihu/contracts';
import type { WalletContext } from '../../api/context';
import type { AssistantItemDocument } from '../../database/assistantCollections';
import { DUE_REMINDER_RETENTION_MS } from './retention';

type ItemKind = AssistantItem['kind'];

export const MAX_ITEM_COUNTS: Record<ItemKind, number> = {
  memory: 50,
  watch: 20,
  needs_confirm: 20,
  action_done: 50,
};

function isCurrent(item: AssistantItem, now: number): boolean {
  if (item.kind === 'watch') {
    return now < (item.payload.remindAt ?? Infinity) + DUE_REMINDER_RETENTION_MS;
  }
  return item.kind !== 'needs_confirm' || item.transactionId !== null || now < item.expiresAt;
}

/** Returns the user's items of one kind, newest first, without those that have expired. */
export async function loadItems<Kind extends ItemKind>(
  { database, clock, userId }: WalletContext,
  kind: Kind,
): Promise<(AssistantItemDocument & { kind: Kind })[]> {
  const snapshots = await database.assistantItems
    .where('userId', '==', userId)
    .where('kind', '==', kind)
    .orderBy('createdAt', 'desc')
    .limit(MAX_ITEM_COUNTS[kind])
    .get();
  return snapshots.docs
    .map((snapshot) => snapshot.data() as AssistantItemDocument & { kind: Kind })
    .filter((item) => isCurrent(item, clock.now()));
}
