import { MAX_ISSUED_CARD_COUNT, type Card } from '@aljihu/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { Badge, ListGroup, ListRow, Section } from '../ui';
import { CardTileList } from './CardTileList';

interface IssuedCardSectionProps {
  cards: Card[];
}

export function IssuedCardSection({ cards }: IssuedCardSectionProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const issuedCards = cards.filter(({ kind }) => kind === 'issued');
  return (
    <Section title={t('cards.list.issued')}>
      <CardTileList cards={issuedCards} />
      <ListGroup>
        {issuedCards.length < MAX_ISSUED_CARD_COUNT && (
          <ListRow
            icon="sparkles"
            tone="success"
            title={t('cards.issue.title')}
            subtitle={t('cards.issue.summary')}
            onPress={() => navigation.navigate('IssueCard')}
          />
        )}
        <ListRow
          icon="radio"
          title={t('cards.list.contactless')}
          value={<Badge label={t('cards.list.comingSoon')} />}
        />
      </ListGroup>
    </Section>
  );
}
