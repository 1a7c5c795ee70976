import {
  formatNaira,
  getPaymentSource,
  isRailCredit,
  type PaymentSource,
  type Quote,
} from '@aljihu/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getSourceId, RAIL_SOURCE_ID } from '../payments/selectFormSource';
import { SourceField } from '../payments/SourceField';
import { Amount, Badge, Column, DetailRow, Notice, Surface, Text } from '../ui';
import { DuplicateWarning } from './DuplicateWarning';
import { PayeeCard } from './PayeeCard';

interface QuoteSummaryProps {
  quote: Quote;
  heading: string;
  isDisabled: boolean;
  onSelectSource: (source: PaymentSource) => void;
}

export function QuoteSummary({
  quote,
  heading,
  isDisabled,
  onSelectSource,
}: QuoteSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { amountKobo, feeKobo, totalKobo, cashbackPoints, duplicate, sources } = quote;
  const sourceId = quote.card?.id ?? RAIL_SOURCE_ID;
  const selectedOption = sources.find((option) => getSourceId(option) === sourceId);
  const total = formatNaira(totalKobo);

  return (
    <>
      {duplicate && <DuplicateWarning duplicate={duplicate} />}
      <Column gap="xs" align="center">
        <Text variant="label" color="textSecondary" align="center">
          {heading}
        </Text>
        <Amount amountKobo={amountKobo} />
        {cashbackPoints > 0 && (
          <Badge
            tone="success"
            icon="gift"
            label={t('payments.review.cashback', { count: cashbackPoints })}
          />
        )}
      </Column>
      <PayeeCard payment={quote} />
      {selectedOption && (
        <SourceField
          options={sources}
          selectedOption={selectedOption}
          requiredKobo={totalKobo}
          isDisabled={isDisabled}
          selectOption={(option) => onSelectSource(getPaymentSource(option))}
        />
      )}
      <Surface>
        <DetailRow label={t('activity.fields.fee')} value={formatNaira(feeKobo)} />
        <DetailRow label={t('activity.fields.total')} value={total} isEmphasized />
      </Surface>
      <Notice
        icon="shield-checkmark"
        message={
          isRailCredit(quote.type)
            ? t('payments.review.ifCreditFails')
            : t('payments.review.ifPaymentFails', { total })
        }
      />
    </>
  );
}
