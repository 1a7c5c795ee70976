import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AddCardFlow } from '../../queries/addCard';
import { formatAmountText } from '../payments/formatAmountText';
import { Button, Column, ErrorNotice, FactRow, Sheet, Text } from '../ui';

interface FeeSheetProps {
  isOpen: boolean;
  feeKobo: number;
  flow: AddCardFlow;
  onClose: () => void;
}

export function FeeSheet({ isOpen, feeKobo, flow, onClose }: FeeSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={isOpen} title={t('cards.fee.title')} onClose={onClose}>
      <Text variant="title">{t('cards.fee.amount', { amount: formatAmountText(feeKobo) })}</Text>
      <Column>
        <FactRow icon="lock-closed" text={t('cards.fee.form')} />
        <FactRow icon="finger-print" text={t('cards.fee.charge')} />
        <FactRow icon="arrow-undo" text={t('cards.fee.reversal')} />
      </Column>
      <ErrorNotice error={flow.error} />
      <Button
        label={t('cards.add.action')}
        isLoading={flow.isRunning}
        requiresNetwork
        onPress={flow.continueFlow}
      />
    </Sheet>
  );
}
