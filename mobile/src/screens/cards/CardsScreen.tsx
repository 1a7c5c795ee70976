import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardSkeleton } from '../../components/cards/CardSkeleton';
import { FundingCardSection } from '../../components/cards/FundingCardSection';
import { IssuedCardSection } from '../../components/cards/IssuedCardSection';
import { QueryState, Screen } from '../../components/ui';
import { useRefocusEffect } from '../../hooks/useRefocusEffect';
import { useCards } from '../../queries/cards';

export function CardsScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useCards();
  useRefocusEffect(() => query.isStale && query.refetch());

  return (
    <Screen title={t('common.tabs.Cards')} onRefresh={query.refetch}>
      <QueryState query={query} skeleton={<CardSkeleton />}>
        {(cardList) => (
          <>
            <FundingCardSection cardList={cardList} />
            <IssuedCardSection cards={cardList.cards} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
