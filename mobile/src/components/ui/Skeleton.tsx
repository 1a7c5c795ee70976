import { useEffect, type ReactNode } from 'react';
import { StyleSheet, type DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { radii, sizes, spacing } from '../../constants/theme';
import { Column, Row } from './Stack';
import { useTheme } from './useTheme';

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  radius?: number;
}

interface SkeletonRowsProps {
  rowCount?: number;
}

const PULSE_DURATION_MS = 800;

export function Skeleton({
  height,
  width = '100%',
  radius = radii.control,
}: SkeletonProps): ReactNode {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      style={[{ height, width, borderRadius: radius, backgroundColor: colors.divider }, pulseStyle]}
    />
  );
}

export function SkeletonRows({ rowCount = 5 }: SkeletonRowsProps): ReactNode {
  return (
    <Column gap="xxl" style={styles.rows}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index}>
          <Skeleton height={sizes.rowIcon} width={sizes.rowIcon} radius={radii.round} />
          <Column gap="sm" style={styles.lines}>
            <Skeleton height={spacing.md} width="70%" />
            <Skeleton height={spacing.md} width="40%" />
          </Column>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  rows: { paddingVertical: spacing.md },
  lines: { flex: 1 },
});
