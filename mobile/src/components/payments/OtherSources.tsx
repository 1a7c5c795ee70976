import { getPaymentSource, type PaymentSource, type PaymentType } from '@aljihu/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePaymentOptions } from '../../queries/paymentOptions';
import { Section } from '../ui';
import { AddCardButton } from './AddCardButton';
import { FieldQuery } from './FieldQuery';
import { getSourceId } from './selectFormSource';
import { SourceList } from './SourceList';

interface OtherSourcesProps {
  type: PaymentType;
  requiredKobo: number;
  /** The card that was just declined or refused. */
  excludedCardId?: string;
  onSelect: (source: PaymentSource) => void;
}

export function OtherSources({
  type,
  requiredKobo,
  excludedCardId,
  onSelect,
}: OtherSourcesProps): ReactNode {
  const { t } = useTranslation();
  const optionsQuery = usePaymentOptions(type);
  return (
    <Section title={t('payments.source.other')}>
      <FieldQuery query={optionsQuery}>
        {({ sources }) => (
          <SourceList
            options={sources.filter((option) => getSourceId(option) !== excludedCardId)}
            requiredKobo={requiredKobo}
            onSelect={(option) => onSelect(getPaymentSource(option))}
          />
        )}
      </FieldQuery>
      <AddCardButton />
    </Section>
  );
}
