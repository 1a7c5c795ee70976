import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useToast } from './useToast';
import { useTheme } from './useTheme';

/** A query's `refetch`, which resolves with its error instead of rejecting. */
export type RefreshHandler = () => Promise<{ error: unknown } | void>;

/** Returns a list's `refreshControl`. Its spinner follows the pull, not background refreshes. */
export function usePullToRefresh(
  onRefresh: RefreshHandler | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const { showError } = useToast();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh(): Promise<void> {
    setIsRefreshing(true);
    const result = await onRefresh?.().finally(() => setIsRefreshing(false));
    if (result?.error) {
      showError(result.error);
    }
  }

  return (
    onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={() => void handleRefresh()}
        tintColor={colors.textSecondary}
        colors={[colors.primary]}
        progressBackgroundColor={colors.surface}
      />
    )
  );
}
