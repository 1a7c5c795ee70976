import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PointsList } from '../../components/points/PointsList';
import { QueryState, Screen } from '../../components/ui';
import { usePointsSummary } from '../../queries/points';

export function PointsScreen(): ReactNode {
  const { t } = useTranslation();
  const summaryQuery = usePointsSummary();
  return (
    <Screen title={t('payments.points.title')} isScrollable={summaryQuery.data === undefined}>
      <QueryState query={summaryQuery}>
        {(summary) => <PointsList summary={summary} onRefresh={summaryQuery.refetch} />}
      </QueryState>
    </Screen>
  );
}
