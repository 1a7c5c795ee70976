import type { Card } from '@aljihu/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFreezeCard, useUnfreezeCard } from '../../queries/cards';
import { SwitchRow, useToast } from '../ui';

interface FreezeRowProps {
  card: Card;
}

export function FreezeRow({ card }: FreezeRowProps): ReactNode {
  const { t } = useTranslation();
  const { showSuccess, showError } = useToast();
  const freeze = useFreezeCard();
  const unfreeze = useUnfreezeCard(card);

  // mutateAsync settles after an unmount too, so a failed freeze is reported on any screen.
  function handleChange(isFrozen: boolean): void {
    const request = isFrozen ? freeze.mutateAsync({ cardId: card.id }) : unfreeze.mutateAsync();
    const message = t(isFrozen ? 'cards.freeze.frozen' : 'cards.freeze.unfrozen');
    request.then(() => showSuccess(message), showError);
  }

  return (
    <SwitchRow
      icon="snow"
      tone="info"
      title={t('cards.freeze.title')}
      subtitle={t(card.frozen ? 'cards.freeze.frozenHint' : 'cards.freeze.hint')}
      value={card.frozen || freeze.isPending}
      isDisabled={card.openDisputeIds.length > 0 || freeze.isPending || unfreeze.isPending}
      requiresNetwork
      onValueChange={handleChange}
    />
  );
}
