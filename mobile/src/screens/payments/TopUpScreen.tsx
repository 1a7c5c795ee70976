import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountPresets } from '../../components/payments/AmountPresets';
import { ContinueButton } from '../../components/payments/ContinueButton';
import { FieldQuery } from '../../components/payments/FieldQuery';
import { SourceField } from '../../components/payments/SourceField';
import { useAmountInput } from '../../components/payments/useAmountInput';
import { useSourceChoice } from '../../components/payments/useSourceChoice';
import { AmountField, Column, DiscardGuard, Screen, Text } from '../../components/ui';
import { usePaymentOptions } from '../../queries/paymentOptions';

const PRESETS_KOBO = [100_000, 200_000, 500_000, 1_000_000, 2_000_000, 5_000_000];

export function TopUpScreen(): ReactNode {
  const { t } = useTranslation();
  const optionsQuery = usePaymentOptions('top_up');
  const { amountKobo, setAmountKobo, fieldProps } = useAmountInput(optionsQuery.data);
  const { source, ...sourceChoice } = useSourceChoice(optionsQuery.data, amountKobo);

  return (
    <Screen
      title={t('payments.topUp.title')}
      footer={
        <ContinueButton
          request={amountKobo !== null && source ? { type: 'top_up', amountKobo, source } : null}
        />
      }
    >
      <Text color="textSecondary">{t('payments.topUp.message')}</Text>
      <Column gap="sm">
        <AmountField {...fieldProps} />
        <AmountPresets presetsKobo={PRESETS_KOBO} onSelect={setAmountKobo} />
      </Column>
      <FieldQuery query={optionsQuery}>{() => <SourceField {...sourceChoice} />}</FieldQuery>
      <DiscardGuard hasChanges={fieldProps.value !== ''} />
    </Screen>
  );
}
