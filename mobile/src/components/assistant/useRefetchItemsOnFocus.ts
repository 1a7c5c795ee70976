import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useAssistantItems } from '../../queries/assistantItems';

export function useRefetchItemsOnFocus(): void {
  const isFocused = useIsFocused();
  const { data, isStale, refetch } = useAssistantItems();

  const refetchChangedItems = useEffectEvent(() => {
    // An open draft can have been paid on the screens that covered this one.
    if (isStale || data?.items.some(({ kind }) => kind === 'needs_confirm')) {
      void refetch({ cancelRefetch: false });
    }
  });

  useEffect(() => {
    if (isFocused) {
      refetchChangedItems();
    }
  }, [isFocused]);
}
