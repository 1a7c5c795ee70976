import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, type Tone } from '../../constants/theme';
import { useTheme } from './useTheme';

interface TintedCircleProps {
  tone: Tone;
  size: number;
  children: ReactNode;
}

export function TintedCircle({ tone, size, children }: TintedCircleProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: colors[`${tone}Fill`] }]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
});
