import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { Button } from './Button';
import { ErrorNotice } from './ErrorNotice';
import { Column } from './Stack';

interface NextPageFooterProps {
  query: UseInfiniteQueryResult;
}

/** Ends a paged list. It shows the next page's progress or error, and loads that page on a press. */
export function NextPageFooter({ query }: NextPageFooterProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Column style={styles.footer}>
      {query.isFetchNextPageError && !query.isFetching && <ErrorNotice error={query.error} />}
      {query.hasNextPage && !query.isPlaceholderData && (
        <Button
          label={t('common.showMore')}
          variant="text"
          isLoading={query.isFetching}
          requiresNetwork
          onPress={query.fetchNextPage}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  footer: { padding: spacing.screen },
});
