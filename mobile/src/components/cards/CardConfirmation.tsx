import { formatNaira } from '@aljihu/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { AddCardFlow } from '../../queries/addCard';
import { Button, DetailRow, ErrorNotice, Surface, Text } from '../ui';
import { CardTile, type CardTileProps } from './CardTile';

interface CardConfirmationProps {
  card: CardTileProps['card'];
  feeKobo: number;
  flow: AddCardFlow;
}

/** Lies behind the biometric prompt, and offers the prompt again after it is cancelled. */
export function CardConfirmation({ card, feeKobo, flow }: CardConfirmationProps): ReactNode {
  const { t } = useTranslation();
  const amount = formatNaira(feeKobo);
  return (
    <>
      <CardTile card={card} />
      <Surface>
        <DetailRow label={t('cards.fee.title')} value={amount} isEmphasized />
        <Text variant="detail" color="textSecondary">
          {t(flow.isRunning ? 'cards.fee.reversal' : 'cards.add.notCharged')}
        </Text>
      </Surface>
      <ErrorNotice error={flow.error} />
      <Button
        label={flow.isRunning ? t('cards.add.pendingTitle') : t('cards.add.confirm', { amount })}
        icon="finger-print"
        isLoading={flow.isRunning}
        requiresNetwork
        style={styles.button}
        onPress={flow.continueFlow}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginTop: 'auto' },
});
