import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';

/** Calls onRefocus each time the user returns to this screen from another one. */
export function useRefocusEffect(onRefocus: () => unknown): void {
  const isFocused = useIsFocused();
  const hasBlurredRef = useRef(false);
  const handleRefocus = useEffectEvent(onRefocus);

  useEffect(() => {
    if (!isFocused) {
      hasBlurredRef.current = true;
    } else if (hasBlurredRef.current) {
      handleRefocus();
    }
  }, [isFocused]);
}
