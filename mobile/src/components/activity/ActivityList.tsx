import type { ActivityFilters } from '@aljihu/contracts';
import { useIsFocused } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useEffect, useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DISABLED_OPACITY, spacing } from '../../constants/theme';
import { hasFilters, useActivity, useDropLaterPages } from '../../queries/activity';
import { useIsOnline } from '../../store/deviceStatusStore';
import {
  Column,
  EmptyState,
  ErrorNotice,
  NextPageFooter,
  QueryState,
  SkeletonRows,
  useLoadNextPage,
  usePullToRefresh,
  useTheme,
} from '../ui';
import { DayHeader } from './DayHeader';
import { groupByDay, type ActivityItem } from './groupByDay';
import { MonthSummaryCard } from './MonthSummaryCard';
import { TransactionRow } from './TransactionRow';

interface ActivityListProps {
  filters: ActivityFilters;
  onClearFilters: () => void;
}

function NoTransactions({ filters, onClearFilters }: ActivityListProps): ReactNode {
  const { t } = useTranslation();
  if (!hasFilters(filters)) {
    return (
      <EmptyState
        icon="receipt-outline"
        title={t('activity.list.emptyTitle')}
        message={t('activity.list.emptyMessage')}
      />
    );
  }
  return (
    <EmptyState
      icon="search"
      tone="neutral"
      title={t('activity.list.noMatchTitle')}
      message={t('activity.list.noMatchMessage')}
      action={{ label: t('activity.filters.clear'), variant: 'secondary', onPress: onClearFilters }}
    />
  );
}

export const ActivityList = memo(function ActivityList(props: ActivityListProps): ReactNode {
  const { filters } = props;
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const listRef = useRef<FlashListRef<ActivityItem>>(null);
  const query = useActivity(filters, useIsFocused());
  const loadNextPage = useLoadNextPage(query);
  const dropLaterPages = useDropLaterPages(filters);
  const refreshControl = usePullToRefresh(() => {
    dropLaterPages();
    return query.refetch();
  });

  const { transactions, currentMonth } = query.data ?? {};
  const items = useMemo(() => groupByDay(transactions ?? []), [transactions]);
  const headerIndexes = useMemo(
    () => items.flatMap((item, index) => (typeof item === 'string' ? [index] : [])),
    [items],
  );
  const hasSummary = currentMonth && items.length > 0 && !hasFilters(filters);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filters]);

  function renderItem({ item }: { item: ActivityItem }): ReactElement {
    if (typeof item === 'string') {
      return <DayHeader day={item} />;
    }
    return (
      <View style={[styles.row, { backgroundColor: colors.surface, borderColor: colors.divider }]}>
        <TransactionRow transaction={item} hasDayHeader />
      </View>
    );
  }

  // The previous results stay visible, dimmed, until those of new filters arrive.
  return (
    <View style={[styles.fill, query.isPlaceholderData && styles.outdated]}>
      <FlashList
        ref={listRef}
        data={items}
        renderItem={renderItem}
        keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
        getItemType={(item) => typeof item}
        stickyHeaderIndices={headerIndexes}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        onEndReached={loadNextPage}
        ListHeaderComponent={
          <Column style={styles.header}>
            {query.isRefetchError && isOnline && (
              <ErrorNotice error={query.error} onRetry={query.refetch} />
            )}
            {hasSummary && <MonthSummaryCard currentMonth={currentMonth} />}
          </Column>
        }
        ListEmptyComponent={
          <View style={styles.section}>
            <QueryState query={query}>
              {() => (query.isPlaceholderData ? <SkeletonRows /> : <NoTransactions {...props} />)}
            </QueryState>
          </View>
        }
        ListFooterComponent={<NextPageFooter query={query} />}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  outdated: { opacity: DISABLED_OPACITY },
  row: { paddingHorizontal: spacing.xs, borderBottomWidth: StyleSheet.hairlineWidth },
  header: { paddingHorizontal: spacing.screen, paddingVertical: spacing.xs },
  section: { padding: spacing.screen },
});
