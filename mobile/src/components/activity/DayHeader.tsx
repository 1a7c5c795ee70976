import { getLagosDayStart } from '@aljihu/contracts';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { useDateFormats } from '../../i18n/useDateFormats';
import { Text, useTheme } from '../ui';

interface DayHeaderProps {
  day: string;
}

export function DayHeader({ day }: DayHeaderProps): ReactNode {
  const { colors } = useTheme();
  const { formatDay } = useDateFormats();
  return (
    <Text
      variant="label"
      color="textSecondary"
      accessibilityRole="header"
      style={[styles.header, { backgroundColor: colors.background }]}
    >
      {formatDay(getLagosDayStart(day))}
    </Text>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.screen, paddingTop: spacing.md, paddingBottom: spacing.sm },
});
