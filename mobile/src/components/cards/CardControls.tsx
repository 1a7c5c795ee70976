import { formatNaira, type Card } from '@aljihu/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDateFormats } from '../../i18n/useDateFormats';
import { useAppNavigation } from '../../navigation/routes';
import { TYPE_APPEARANCE } from '../activity/typeAppearance';
import { ListGroup, ListRow, Notice, Text } from '../ui';
import { CardDetailsRow } from './CardDetailsRow';
import { CardTile } from './CardTile';
import { FreezeRow } from './FreezeRow';
import { NicknameRow } from './NicknameRow';
import { PinRow } from './PinRow';
import { RemoveCardRow } from './RemoveCardRow';
import { useIsCardExpired } from './useIsCardExpired';

interface CardControlsProps {
  card: Card;
  feeKobo: number;
}

export function CardControls({ card, feeKobo }: CardControlsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDate } = useDateFormats();
  const isExpired = useIsCardExpired(card);
  const [caseId] = card.openDisputeIds;

  return (
    <>
      <CardTile card={card} />
      {caseId !== undefined && (
        <Notice
          tone="pending"
          icon="shield"
          message={t('cards.errors.card_disputed')}
          action={{
            label: t('cards.detail.viewCase'),
            onPress: () => navigation.navigate('CaseStatus', { caseId }, { pop: true }),
          }}
        />
      )}
      {isExpired && <Notice tone="error" message={t('cards.detail.expired')} />}
      <ListGroup>
        <FreezeRow card={card} />
        <PinRow card={card} />
        {card.kind === 'issued' && <CardDetailsRow card={card} />}
        <ListRow
          icon="speedometer"
          tone="success"
          title={t('cards.limits.title')}
          subtitle={t('cards.limits.summary', {
            perPayment: formatNaira(card.perTxnLimitKobo),
            perDay: formatNaira(card.dailyLimitKobo),
          })}
          onPress={() => navigation.navigate('CardLimits', { cardId: card.id })}
        />
        <NicknameRow card={card} />
        {card.kind === 'issued' && (
          <ListRow
            {...TYPE_APPEARANCE.top_up}
            title={t('cards.detail.addMoney')}
            subtitle={t('cards.detail.spendsFromRail')}
            onPress={() => navigation.navigate('TopUp')}
          />
        )}
      </ListGroup>
      <ListGroup>
        <RemoveCardRow card={card} feeKobo={feeKobo} />
      </ListGroup>
      <Text variant="caption" color="textSecondary" align="center">
        {t('cards.detail.addedOn', { date: formatDate(card.addedAt) })}
      </Text>
    </>
  );
}
