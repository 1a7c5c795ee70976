import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, type Tone } from '../../constants/theme';
import { useToneStyle } from './useToneStyle';

interface TintedCircleProps {
  tone: Tone;
  size: number;
  children: ReactNode;
}

export function TintedCircle({ tone, size, children }: TintedCircleProps): ReactNode {
  const toneStyle = useToneStyle(tone);
  return (
    <View aria-hidden style={[styles.circle, toneStyle, { width: size, height: size }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
});
