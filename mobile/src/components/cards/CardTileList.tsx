import type { Card } from '@aljihu/contracts';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../navigation/routes';
import { CardTile } from './CardTile';

interface CardTileListProps {
  cards: Card[];
}

export function CardTileList({ cards }: CardTileListProps): ReactNode {
  const navigation = useAppNavigation();
  return cards.map((card) => (
    <CardTile
      key={card.id}
      card={card}
      onPress={() => navigation.navigate('CardDetail', { cardId: card.id })}
    />
  ));
}
