import { formatNaira, type MonthSummary } from '@aljihu/contracts';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { radii, spacing } from '../../constants/theme';
import { Column, Row, Text, useTheme } from '../ui';
import { TYPE_APPEARANCE } from './typeAppearance';
import { useTransactionText } from './useTransactionText';

interface SpendingChartProps {
  summary: MonthSummary;
}

const BAR_HEIGHT = spacing.md;
const SEGMENT_GAP = 2;

/** One bar divided by type. The legend states the same values, in the same order, as text. */
export function SpendingChart({ summary: { spending, spentKobo } }: SpendingChartProps): ReactNode {
  const { colors } = useTheme();
  const { getTypeLabel } = useTransactionText();
  const segments = spending.map(({ type, totalKobo }, index) => ({
    type,
    totalKobo,
    color: colors[TYPE_APPEARANCE[type].tone],
    offsetKobo: spending.slice(0, index).reduce((sumKobo, item) => sumKobo + item.totalKobo, 0),
  }));

  return (
    <Column>
      <View aria-hidden style={[styles.bar, { backgroundColor: colors.surfaceSubtle }]}>
        <Svg width="100%" height={BAR_HEIGHT}>
          {segments.map(({ type, totalKobo, offsetKobo, color }) => (
            <Rect
              key={type}
              x={`${(100 * offsetKobo) / spentKobo}%`}
              y={-SEGMENT_GAP}
              width={`${(100 * totalKobo) / spentKobo}%`}
              height={BAR_HEIGHT + 2 * SEGMENT_GAP}
              fill={color}
              stroke={colors.surface}
              strokeWidth={SEGMENT_GAP}
            />
          ))}
        </Svg>
      </View>
      {segments.length > 0 && (
        <View style={styles.legend}>
          {segments.map(({ type, totalKobo, color }) => (
            <View key={type} accessible style={styles.legendEntry}>
              <Row gap="xs">
                <View style={[styles.swatch, { backgroundColor: color }]} />
                <Text variant="caption" color="textSecondary">
                  {getTypeLabel(type)}
                </Text>
              </Row>
              <Text variant="label">{formatNaira(totalKobo)}</Text>
            </View>
          ))}
        </View>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { borderRadius: radii.round, overflow: 'hidden' },
  legend: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm, marginRight: -spacing.sm },
  legendEntry: { minWidth: '33%', maxWidth: '100%', paddingRight: spacing.sm },
  swatch: { width: spacing.sm, height: spacing.sm, borderRadius: radii.round },
});
