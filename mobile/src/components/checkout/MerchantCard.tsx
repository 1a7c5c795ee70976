import type { Checkout } from '@aljihu/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { sizes } from '../../constants/theme';
import { Amount, Avatar, Column, DetailRow, Divider, Surface, Text } from '../ui';

interface MerchantCardProps {
  checkout: Checkout;
}

export function MerchantCard({
  checkout: { merchantName, merchantReference, amountKobo },
}: MerchantCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Surface>
      <Column gap="xs" align="center">
        <Avatar name={merchantName} size={sizes.button} />
        <Text variant="section" align="center">
          {merchantName}
        </Text>
        <Amount amountKobo={amountKobo} />
      </Column>
      <Divider />
      <DetailRow label={t('activity.fields.merchantReference')} value={merchantReference} />
    </Surface>
  );
}
