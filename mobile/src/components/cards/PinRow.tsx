import type { Card } from '@aljihu/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRevealPin } from '../../queries/issuedCards';
import { Button, ListRow, Notice, Sheet, useToast } from '../ui';
import { PinDigits } from './PinDigits';

interface PinRowProps {
  card: Card;
}

export function PinRow({ card }: PinRowProps): ReactNode {
  const { t } = useTranslation();
  const { showError } = useToast();
  const { data: pin, isPending, mutate: revealPin, reset: hidePin } = useRevealPin(card);

  if (card.kind === 'funding') {
    return (
      <ListRow
        icon="keypad"
        title={t('cards.pin.show')}
        subtitle={t('cards.pin.bankOnly')}
        isDisabled
      />
    );
  }
  return (
    <>
      <ListRow
        icon="keypad"
        tone="violet"
        title={t('cards.pin.show')}
        subtitle={t(isPending ? 'common.loading' : 'cards.pin.hint')}
        isDisabled={isPending}
        requiresNetwork
        onPress={() => revealPin(undefined, { onError: showError })}
      />
      <Sheet isOpen={pin !== undefined} title={t('cards.pin.title')} onClose={hidePin}>
        {pin !== undefined && <PinDigits pin={pin} onHide={hidePin} />}
        <Notice tone="pending" icon="shield" message={t('cards.pin.warning')} />
        <Button label={t('cards.pin.hide')} variant="secondary" onPress={hidePin} />
      </Sheet>
    </>
  );
}
