import type { AssistantItem } from '@aljihu/contracts';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { hasErrorCode } from '../services/hasErrorCode';
import { useApi } from '../services/useApi';

interface ItemList {
  /** Newest first. */
  items: AssistantItem[];
  /** The server's time minus the phone's. */
  clockOffsetMs: number;
}

const ITEMS_QUERY_KEY = ['assistantItems'];

/** Returns the time until the first open draft expires and leaves the list, or false with none. */
function getRefetchDelayMs({ items, clockOffsetMs }: ItemList): number | false {
  const delaysMs = items
    .map((item) =>
      item.kind === 'needs_confirm' ? item.expiresAt - clockOffsetMs - Date.now() : 0,
    )
    .filter((delayMs) => delayMs > 0);
  return delaysMs.length > 0 && Math.min(...delaysMs);
}

export function useAssistantItems(): UseQueryResult<ItemList> {
  const api = useApi();
  return useQuery({
    queryKey: ITEMS_QUERY_KEY,
    queryFn: async () => {
      const { items, serverTime } = await api.callWallet('listAssistantItems', {});
      return { items, clockOffsetMs: serverTime - Date.now() };
    },
    // Every draft card observes this query, and its screen refetches it on focus.
    refetchOnMount: false,
    refetchInterval: ({ state }) => state.data && getRefetchDelayMs(state.data),
  });
}

export async function updateCachedItems(
  queryClient: QueryClient,
  updateItems: (items: AssistantItem[]) => AssistantItem[],
): Promise<void> {
  // A fetch that started before the change would overwrite it.
  const wasFetching = queryClient.isFetching({ queryKey: ITEMS_QUERY_KEY }) > 0;
  await queryClient.cancelQueries({ queryKey: ITEMS_QUERY_KEY });
  const list = queryClient.setQueryData<ItemList>(
    ITEMS_QUERY_KEY,
    (current) => current && { ...current, items: updateItems(current.items) },
  );
  if (wasFetching || !list) {
    void queryClient.invalidateQueries({ queryKey: ITEMS_QUERY_KEY });
  }
}

/** onForgotten receives the ids of the item and of the items that were made from it. */
export function useForgetItem(
  onForgotten?: (itemIds: string[]) => void,
): UseMutationResult<string[], Error, string> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (itemId) => {
      try {
        return (await api.callWallet('forgetAssistantItem', { itemId })).forgottenItemIds;
      } catch (error) {
        // Another device, or an attempt whose response was lost, has already forgotten it.
        if (hasErrorCode(error, 'not_found')) {
          return [itemId];
        }
        throw error;
      }
    },
    onSuccess: async (itemIds) => {
      await updateCachedItems(queryClient, (items) =>
        items.filter(({ id }) => !itemIds.includes(id)),
      );
      onForgotten?.(itemIds);
    },
  });
}
