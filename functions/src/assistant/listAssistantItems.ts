import type { OperationOutput } from '@aljihu/contracts';
import type { WalletContext } from '../api/context';
import { loadItems } from './items/loadItems';

export async function listAssistantItems(
  context: WalletContext,
): Promise<OperationOutput<'listAssistantItems'>> {
  const itemsByKind = await Promise.all([
    loadItems(context, 'memory'),
    loadItems(context, 'watch'),
    loadItems(context, 'needs_confirm'),
    loadItems(context, 'action_done'),
  ]);
  const items = itemsByKind.flat().sort((first, second) => second.createdAt - first.createdAt);
  return { items, serverTime: context.clock.now() };
}
