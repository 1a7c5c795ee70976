import { formatCardLabel, type Card } from '@aljihu/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { useCards } from '../../queries/cards';
import { Notice } from '../ui';

interface FrozenCardNoticeProps {
  caseId: string;
  caseCard: Card;
}

export function FrozenCardNotice({ caseId, caseCard }: FrozenCardNoticeProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  // The card list is newer than caseCard once the user has unfrozen the card and come back.
  const card = useCards().data?.cards.find(({ id }) => id === caseCard.id) ?? caseCard;
  const isBlocked = card.openDisputeIds.length > 0;

  function getMessage(): string {
    if (!card.openDisputeIds.includes(caseId)) {
      return t(isBlocked ? 'support.card.blockedByOther' : 'support.card.canUnfreeze');
    }
    // A freeze in Aljihu does not stop a bank's card from being used elsewhere.
    return card.kind === 'funding'
      ? `${t('support.card.blocked')} ${t('support.card.callBank')}`
      : t('support.card.blocked');
  }

  function openCard(): void {
    navigation.navigate('CardDetail', { cardId: card.id }, { pop: true });
  }

  if (!card.frozen) {
    return null;
  }
  return (
    <Notice
      tone="pending"
      icon="snow"
      title={t('support.card.frozenTitle', { card: formatCardLabel(card) })}
      message={getMessage()}
      action={isBlocked ? undefined : { label: t('support.card.open'), onPress: openCard }}
    />
  );
}
