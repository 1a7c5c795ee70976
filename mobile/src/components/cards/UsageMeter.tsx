import { formatNaira } from '@aljihu/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../constants/theme';
import { Column, DetailRow, Text, useTheme } from '../ui';

interface UsageMeterProps {
  label: string;
  usedKobo: number;
  limitKobo: number;
}

export function UsageMeter({ label, usedKobo, limitKobo }: UsageMeterProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  // usedKobo exceeds limitKobo when the limit was lowered today.
  const remainingKobo = Math.max(0, limitKobo - usedKobo);
  const usedPercent = Math.min(100, (100 * usedKobo) / limitKobo);
  const backgroundColor = remainingKobo === 0 ? colors.error : colors.green;
  return (
    <Column gap="sm">
      <DetailRow
        label={label}
        value={t('cards.limits.remaining', { amount: formatNaira(remainingKobo) })}
      />
      <View style={[styles.bar, { backgroundColor: colors.divider }]}>
        <View style={[styles.bar, { width: `${usedPercent}%`, backgroundColor }]} />
      </View>
      <Text variant="caption" color="textSecondary">
        {t('cards.limits.used', { used: formatNaira(usedKobo), limit: formatNaira(limitKobo) })}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { height: spacing.sm, borderRadius: radii.round, overflow: 'hidden' },
});
