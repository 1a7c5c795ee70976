import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { Text } from './Text';

interface DetailRowProps {
  label: string;
  value: string;
  /** For a total. */
  isEmphasized?: boolean;
}

/** A label and its value. A value too long for the line moves to its own, and is never cut. */
export function DetailRow({ label, value, isEmphasized = false }: DetailRowProps): ReactNode {
  return (
    <View accessible style={styles.row}>
      <Text
        color={isEmphasized ? 'text' : 'textSecondary'}
        variant={isEmphasized ? 'bodyStrong' : 'detail'}
      >
        {label}
      </Text>
      <Text
        selectable
        variant={isEmphasized ? 'section' : 'bodyStrong'}
        align="right"
        style={styles.value}
      >
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.lg },
  value: { flexGrow: 1, flexShrink: 1, maxWidth: '100%' },
});
