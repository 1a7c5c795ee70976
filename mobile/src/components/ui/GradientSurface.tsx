import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { gradients, radii, spacing } from '../../constants/theme';
import { useTheme } from './useTheme';

interface GradientSurfaceProps extends ViewProps {
  gradient?: keyof typeof gradients;
}

/** Its content uses the `onNavy` colours. */
export function GradientSurface({
  gradient = 'navy',
  style,
  ...viewProps
}: GradientSurfaceProps): ReactNode {
  const { colors, colorScheme } = useTheme();
  return (
    <LinearGradient
      colors={gradients[gradient]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[
        styles.surface,
        colorScheme === 'dark' && { borderWidth: 1, borderColor: colors.divider },
        style,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  surface: { padding: spacing.xl, borderRadius: radii.sheet, overflow: 'hidden' },
});
