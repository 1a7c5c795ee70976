import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { hasErrorCode } from '../../services/hasErrorCode';
import { useIsOnline } from '../../store/deviceStatusStore';
import { ErrorNotice, Notice, Row, Surface, Text, useTheme } from '../ui';

interface FieldQueryProps<Data> {
  query: UseQueryResult<Data>;
  loadingLabel?: string;
  children: (data: Data) => ReactNode;
}

/** A number that does not exist needs an edit. A bank or biller that is down needs a retry. */
const LOOKUP_FAILURES = [
  { code: 'account_not_found', canRetry: false },
  { code: 'customer_not_found', canRetry: false },
  { code: 'bank_unavailable', canRetry: true },
  { code: 'biller_unavailable', canRetry: true },
] as const;

/** QueryState for one part of a form. Its states are compact, and the other fields stay usable. */
export function FieldQuery<Data>({
  query,
  loadingLabel,
  children,
}: FieldQueryProps<Data>): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOnline = useIsOnline();

  if (query.data !== undefined) {
    return children(query.data);
  }
  if (!isOnline) {
    return (
      <Notice
        icon="cloud-offline-outline"
        title={t('common.offline.emptyTitle')}
        message={t('common.offline.emptyMessage')}
      />
    );
  }
  if (!query.error || query.isFetching) {
    return (
      <Surface accessible aria-live="polite">
        <Row>
          <ActivityIndicator color={colors.textSecondary} aria-hidden />
          <Text color="textSecondary" style={styles.label}>
            {loadingLabel ?? t('common.loading')}
          </Text>
        </Row>
      </Surface>
    );
  }

  const failure = LOOKUP_FAILURES.find(({ code }) => hasErrorCode(query.error, code));
  if (!failure) {
    return <ErrorNotice error={query.error} onRetry={query.refetch} />;
  }
  return (
    <Notice
      tone={failure.canRetry ? 'pending' : 'error'}
      title={t(`payments.errors.${failure.code}`)}
      message={t(`payments.lookup.${failure.code}`)}
      action={failure.canRetry ? { label: t('common.retry'), onPress: query.refetch } : undefined}
    />
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
});
