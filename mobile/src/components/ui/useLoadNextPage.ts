import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useIsOnline } from '../../store/deviceStatusStore';

/** Returns a list's `onEndReached`. After a failed page it leaves the retry to NextPageFooter. */
export function useLoadNextPage(query: UseInfiniteQueryResult): () => void {
  const isOnline = useIsOnline();
  return () => {
    if (isOnline && query.hasNextPage && !query.isFetching && !query.isFetchNextPageError) {
      void query.fetchNextPage();
    }
  };
}
