import { formatNaira, getLagosDayStart, type MonthSummary } from '@aljihu/contracts';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../constants/theme';
import { useDateFormats } from '../../i18n/useDateFormats';
import { useMonthSummary } from '../../queries/activity';
import { useIsOnline } from '../../store/deviceStatusStore';
import { Amount, IconButton, QueryState, Row, Skeleton, Surface, Text } from '../ui';
import { addMonths } from './dateRanges';
import { SpendingChart } from './SpendingChart';

interface MonthSummaryCardProps {
  currentMonth: MonthSummary;
}

function MonthTotals({ summary }: { summary: MonthSummary }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <View accessible>
        <Text variant="caption" color="textSecondary">
          {t('activity.month.spent')}
        </Text>
        <Amount variant="headline" amountKobo={summary.spentKobo} />
      </View>
      <SpendingChart summary={summary} />
      {summary.addedKobo > 0 && (
        <Text variant="caption" color="accent">
          {t('activity.month.added', { amount: formatNaira(summary.addedKobo) })}
        </Text>
      )}
    </>
  );
}

function PastMonthTotals({ month }: { month: string }): ReactNode {
  const query = useMonthSummary(month);
  return (
    <QueryState query={query} skeleton={<Skeleton height={sizes.mark} />}>
      {(summary) => <MonthTotals summary={summary} />}
    </QueryState>
  );
}

export function MonthSummaryCard({ currentMonth }: MonthSummaryCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatMonth } = useDateFormats();
  const isOnline = useIsOnline();
  const [monthOffset, setMonthOffset] = useState(0);
  const month = addMonths(currentMonth.month, monthOffset);

  return (
    <Surface>
      <Row gap="xs" style={styles.header}>
        <Text variant="bodyStrong" accessibilityRole="header" style={styles.title}>
          {formatMonth(getLagosDayStart(`${month}-01`))}
        </Text>
        <IconButton
          icon="chevron-back"
          color="textSecondary"
          label={t('activity.month.previous')}
          requiresNetwork
          onPress={() => setMonthOffset(monthOffset - 1)}
        />
        <IconButton
          icon="chevron-forward"
          color="textSecondary"
          label={t('activity.month.next')}
          isDisabled={monthOffset === 0}
          onPress={() => setMonthOffset(monthOffset + 1)}
        />
      </Row>
      {monthOffset === 0 ? (
        <MonthTotals summary={currentMonth} />
      ) : (
        <PastMonthTotals month={month} />
      )}
      {!isOnline && (
        <Text variant="caption" color="textSecondary">
          {t('activity.month.offline')}
        </Text>
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({
  header: { margin: -spacing.md, marginLeft: 0, marginBottom: -spacing.lg },
  title: { flex: 1 },
});
