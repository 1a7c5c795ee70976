import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardControls } from '../../components/cards/CardControls';
import { CardSkeleton } from '../../components/cards/CardSkeleton';
import { EmptyState, QueryState, Screen } from '../../components/ui';
import type { ScreenProps } from '../../navigation/routes';
import { useCards, type CardList } from '../../queries/cards';

export function CardDetailScreen({ route, navigation }: ScreenProps<'CardDetail'>): ReactNode {
  const { t } = useTranslation();
  const query = useCards();

  function renderCard({ cards, cardFeeKobo }: CardList): ReactNode {
    const card = cards.find(({ id }) => id === route.params.cardId);
    if (card) {
      return <CardControls key={card.id} card={card} feeKobo={cardFeeKobo} />;
    }
    return query.isFetching ? (
      <CardSkeleton />
    ) : (
      <EmptyState
        icon="card-outline"
        tone="neutral"
        title={t('cards.detail.missing')}
        action={{
          label: t('cards.detail.viewCards'),
          onPress: () => navigation.popTo('Tabs', { screen: 'Cards' }),
        }}
      />
    );
  }

  return (
    <Screen title={t('cards.detail.title')} onRefresh={query.refetch}>
      <QueryState query={query} skeleton={<CardSkeleton />}>
        {renderCard}
      </QueryState>
    </Screen>
  );
}
