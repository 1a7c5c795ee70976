import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../constants/theme';
import { useTheme } from '../ui';

interface SelfieFrameProps {
  accessibilityLabel: string;
  children: ReactNode;
}

/** Clips the camera preview or the captured selfie to a circle. */
export function SelfieFrame({ accessibilityLabel, children }: SelfieFrameProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      accessible
      accessibilityRole="image"
      accessibilityLabel={accessibilityLabel}
      style={[styles.frame, { borderColor: colors.green, backgroundColor: colors.surfaceSubtle }]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignSelf: 'center',
    width: '75%',
    aspectRatio: 1,
    borderWidth: spacing.xs,
    borderRadius: radii.round,
    overflow: 'hidden',
  },
});
