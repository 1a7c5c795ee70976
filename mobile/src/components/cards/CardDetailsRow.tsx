import type { Card } from '@aljihu/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenCardDetails } from '../../queries/issuedCards';
import { ListRow, useToast } from '../ui';

interface CardDetailsRowProps {
  card: Card;
}

export function CardDetailsRow({ card }: CardDetailsRowProps): ReactNode {
  const { t } = useTranslation();
  const { showError } = useToast();
  const { isPending, mutate: openDetails } = useOpenCardDetails(card);
  return (
    <ListRow
      icon="eye"
      tone="teal"
      title={t('cards.details.title')}
      subtitle={t(isPending ? 'common.loading' : 'cards.details.hint')}
      isDisabled={isPending}
      requiresNetwork
      onPress={() => openDetails(undefined, { onError: showError })}
    />
  );
}
