import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AddCardSteps } from '../../components/cards/AddCardSteps';
import { CardSkeleton } from '../../components/cards/CardSkeleton';
import { QueryState, Screen } from '../../components/ui';
import { useCards } from '../../queries/cards';

export function AddCardScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useCards();
  return (
    <Screen title={t('cards.add.title')}>
      <QueryState query={query} skeleton={<CardSkeleton />}>
        {({ cardFeeKobo }) => <AddCardSteps feeKobo={cardFeeKobo} onFeeChanged={query.refetch} />}
      </QueryState>
    </Screen>
  );
}
