import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../i18n/useErrorMessage';
import { useIsOnline } from '../../store/deviceStatusStore';
import { EmptyState } from './EmptyState';
import { SkeletonRows } from './Skeleton';
import { Column } from './Stack';

interface QueryStateProps<Data> {
  query: Pick<UseQueryResult, 'error' | 'isFetching'> & {
    data: Data | undefined;
    refetch: () => unknown;
  };
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders a query's data, cached or fresh. With no data it shows a skeleton, or the error. */
export function QueryState<Data>({
  query,
  skeleton = <SkeletonRows />,
  children,
}: QueryStateProps<Data>): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();

  if (query.data !== undefined) {
    return children(query.data);
  }
  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="neutral"
        title={t('common.offline.emptyTitle')}
        message={t('common.offline.emptyMessage')}
      />
    );
  }
  if (query.error && !query.isFetching) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="error"
        title={t('common.loadFailed')}
        message={getErrorMessage(query.error)}
        action={{ label: t('common.retry'), onPress: query.refetch }}
      />
    );
  }
  return (
    <Column
      gap="lg"
      accessible
      accessibilityRole="progressbar"
      accessibilityLabel={t('common.loading')}
    >
      {skeleton}
    </Column>
  );
}
