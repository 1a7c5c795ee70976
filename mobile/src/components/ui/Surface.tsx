import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { radii, spacing } from '../../constants/theme';
import { useTheme } from './useTheme';

export function Surface({ style, ...viewProps }: ViewProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.surface,
        { backgroundColor: colors.surface, borderColor: colors.divider },
        style,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  surface: { gap: spacing.md, padding: spacing.lg, borderWidth: 1, borderRadius: radii.surface },
});
