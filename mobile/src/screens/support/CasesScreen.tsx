import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CaseTile } from '../../components/support/CaseTile';
import {
  EmptyState,
  NextPageFooter,
  QueryState,
  Screen,
  useLoadNextPage,
  usePullToRefresh,
} from '../../components/ui';
import { spacing } from '../../constants/theme';
import type { ScreenProps } from '../../navigation/routes';
import { useDisputes } from '../../queries/disputes';

export function CasesScreen({ navigation }: ScreenProps<'Cases'>): ReactNode {
  const { t } = useTranslation();
  const query = useDisputes();
  const refreshControl = usePullToRefresh(query.refetch);
  const loadNextPage = useLoadNextPage(query);

  function openActivity(): void {
    navigation.popTo('Tabs', { screen: 'Activity' });
  }

  return (
    <Screen
      title={t('support.list.title')}
      isScrollable={!query.data?.length}
      onRefresh={query.refetch}
    >
      <QueryState query={query}>
        {(entries) =>
          entries.length === 0 ? (
            <EmptyState
              icon="shield-checkmark-outline"
              tone="success"
              title={t('support.list.emptyTitle')}
              message={t('support.list.emptyMessage')}
              action={{ label: t('support.list.openActivity'), onPress: openActivity }}
            />
          ) : (
            <FlashList
              data={entries}
              keyExtractor={({ dispute }) => dispute.id}
              renderItem={({ item }) => <CaseTile {...item} />}
              refreshControl={refreshControl}
              onEndReached={loadNextPage}
              contentContainerStyle={styles.list}
              ListFooterComponent={<NextPageFooter query={query} />}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingVertical: spacing.sm },
});
