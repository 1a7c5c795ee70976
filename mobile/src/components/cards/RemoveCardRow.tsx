import { formatCardLabel, formatNaira, type Card } from '@aljihu/contracts';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { useRemoveCard } from '../../queries/cards';
import { ConfirmSheet, ListRow, useToast } from '../ui';

interface RemoveCardRowProps {
  card: Card;
  feeKobo: number;
}

export function RemoveCardRow({ card, feeKobo }: RemoveCardRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { showSuccess } = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const isDisputed = card.openDisputeIds.length > 0;
  const removal = useRemoveCard(card, () => {
    setIsConfirming(false);
    showSuccess(t('cards.remove.removed'));
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  });

  return (
    <>
      <ListRow
        icon="trash"
        tone={isDisputed ? 'neutral' : 'error'}
        title={t('cards.remove.action')}
        titleColor="error"
        subtitle={isDisputed ? t('cards.remove.disputed') : null}
        isDisabled={isDisputed}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('cards.remove.title', { card: formatCardLabel(card) })}
        message={t(`cards.remove.${card.kind}`, { amount: formatNaira(feeKobo) })}
        confirmLabel={t('cards.remove.confirm')}
        isDestructive
        isLoading={removal.isPending}
        error={removal.error}
        onConfirm={() => removal.mutate()}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
