import { BILL_KINDS, type PointsSummary } from '@aljihu/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TYPE_APPEARANCE } from '../activity/typeAppearance';
import { Badge, Row, Surface, Text } from '../ui';

interface CashbackRatesProps {
  basisPoints: PointsSummary['cashbackBasisPoints'];
}

const CASHBACK_TYPES = [...BILL_KINDS, 'checkout'] as const;

export function CashbackRates({ basisPoints }: CashbackRatesProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Surface>
      <Text variant="bodyStrong" accessibilityRole="header">
        {t('payments.points.rates')}
      </Text>
      <Row gap="sm" style={styles.rates}>
        {CASHBACK_TYPES.map((type) => (
          <Badge
            key={type}
            label={`${t(`activity.types.${type}`)} ${basisPoints[type] / 100}%`}
            {...TYPE_APPEARANCE[type]}
          />
        ))}
      </Row>
    </Surface>
  );
}

const styles = StyleSheet.create({
  rates: { flexWrap: 'wrap' },
});
