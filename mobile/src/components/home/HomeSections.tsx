import type { HomeSummary } from '@aljihu/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { TransactionGroup } from '../activity/TransactionGroup';
import { ListGroup, ListRow, Section } from '../ui';
import { RepeatChips } from './RepeatChips';

interface HomeSectionsProps {
  home: HomeSummary;
}

/** Everything below the quick grid. */
export function HomeSections({ home }: HomeSectionsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { cards, repeatChips, pendingTransactions, latestTransactions } = home;
  const finalTransactions = latestTransactions.filter(({ status }) => status !== 'pending');

  return (
    <>
      {!cards.some(({ kind }) => kind === 'funding') && (
        <ListGroup>
          <ListRow
            icon="card"
            tone="info"
            title={t('payments.home.noCardTitle')}
            subtitle={t('payments.home.noCardMessage')}
            onPress={() => navigation.navigate('AddCard')}
          />
        </ListGroup>
      )}

      {pendingTransactions.length > 0 && (
        <Section title={t('payments.home.pending')}>
          <TransactionGroup transactions={pendingTransactions} />
        </Section>
      )}
      <RepeatChips chips={repeatChips} />
      {finalTransactions.length > 0 && (
        <Section
          title={t('payments.home.latest')}
          action={{
            label: t('payments.home.seeAll'),
            onPress: () => navigation.navigate('Tabs', { screen: 'Activity' }),
          }}
        >
          <TransactionGroup transactions={finalTransactions} />
        </Section>
      )}
      {latestTransactions.length === 0 && (
        <Section title={t('payments.home.latest')}>
          <ListGroup>
            <ListRow
              icon="receipt-outline"
              title={t('activity.list.emptyTitle')}
              subtitle={t('activity.list.emptyMessage')}
            />
          </ListGroup>
        </Section>
      )}
    </>
  );
}
