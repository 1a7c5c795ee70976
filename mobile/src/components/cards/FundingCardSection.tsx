import { formatCardLabel } from '@aljihu/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import type { CardList } from '../../queries/cards';
import { EmptyState, ListGroup, ListRow, Section } from '../ui';
import { CardTileList } from './CardTileList';

interface FundingCardSectionProps {
  cardList: CardList;
}

export function FundingCardSection({
  cardList: { cards, pendingCards },
}: FundingCardSectionProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const fundingCards = cards.filter(({ kind }) => kind === 'funding');
  const addAction = { label: t('cards.add.action'), onPress: () => navigation.navigate('AddCard') };

  if (fundingCards.length + pendingCards.length === 0) {
    return (
      <EmptyState
        icon="card"
        title={t(cards.length === 0 ? 'cards.list.emptyTitle' : 'cards.add.title')}
        message={t('cards.list.emptyMessage')}
        action={{ ...addAction, icon: 'add' }}
      />
    );
  }
  return (
    <Section title={t('cards.list.funding')} action={addAction}>
      {pendingCards.length > 0 && (
        <ListGroup>
          {pendingCards.map((card) => (
            <ListRow
              key={card.id}
              icon="time"
              tone="pending"
              title={formatCardLabel(card)}
              subtitle={t('cards.list.pending')}
              onPress={() =>
                navigation.navigate('Receipt', { transactionId: card.feeTransactionId })
              }
            />
          ))}
        </ListGroup>
      )}
      <CardTileList cards={fundingCards} />
    </Section>
  );
}
