import type { PointsSource, PointsSummary } from '@aljihu/contracts';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { usePointsEntries } from '../../queries/points';
import {
  Chip,
  ChipGroup,
  Column,
  EmptyState,
  NextPageFooter,
  QueryState,
  Section,
  useLoadNextPage,
  usePullToRefresh,
  type RefreshHandler,
} from '../ui';
import { CashbackRates } from './CashbackRates';
import { InviteCard } from './InviteCard';
import { InviteCodeEntry } from './InviteCodeEntry';
import { PointsBalanceCard } from './PointsBalanceCard';
import { formatSignedPoints, PointsEntryRow } from './PointsEntryRow';

interface PointsListProps {
  summary: PointsSummary;
  onRefresh: RefreshHandler;
}

const POINTS_SOURCES: PointsSource[] = ['cashback', 'invite', 'redeem'];

function RowSeparator(): ReactNode {
  return <View style={styles.separator} />;
}

/** The paged history, with the balance, the invite code and the rates as its header. */
export function PointsList({ summary, onRefresh }: PointsListProps): ReactNode {
  const { t } = useTranslation();
  const [selectedSource, selectSource] = useState<PointsSource | null>(null);
  const entriesQuery = usePointsEntries(selectedSource, summary.firstPage);
  const refreshControl = usePullToRefresh(onRefresh);
  const loadNextPage = useLoadNextPage(entriesQuery);

  const header = (
    <Column gap="lg" style={styles.header}>
      <PointsBalanceCard summary={summary} />
      <Column gap="xs">
        <InviteCard summary={summary} />
        {summary.canEnterInviteCode && <InviteCodeEntry />}
      </Column>
      <CashbackRates basisPoints={summary.cashbackBasisPoints} />
      <Section title={t('payments.points.history')}>
        <ChipGroup isScrollable>
          <Chip
            label={t('activity.filters.all')}
            isSelected={selectedSource === null}
            onPress={() => selectSource(null)}
          />
          {POINTS_SOURCES.map((source) => (
            <Chip
              key={source}
              label={`${t(`payments.points.sources.${source}`)} ${formatSignedPoints(summary.pointsBySource[source])}`}
              isSelected={source === selectedSource}
              onPress={() => selectSource(source)}
            />
          ))}
        </ChipGroup>
      </Section>
    </Column>
  );

  return (
    <FlashList
      data={entriesQuery.data ?? []}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <PointsEntryRow entry={item} />}
      ItemSeparatorComponent={RowSeparator}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <QueryState query={entriesQuery}>
          {() => (
            <EmptyState
              icon="gift-outline"
              title={t('payments.points.emptyTitle')}
              message={t('payments.points.emptyMessage')}
            />
          )}
        </QueryState>
      }
      ListFooterComponent={<NextPageFooter query={entriesQuery} />}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
      onEndReached={loadNextPage}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screen, paddingBottom: spacing.screen },
  header: { paddingVertical: spacing.sm },
  separator: { height: spacing.sm },
});
