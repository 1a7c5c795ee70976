import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { motion } from '../../constants/theme';

interface SpringPressableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPressIn' | 'onPressOut'
> {
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const SPRING = { duration: 200, dampingRatio: 0.7 };

/** Shrinks while pressed. Reanimated skips the spring when the system asks for reduced motion. */
export function SpringPressable({ style, ...pressableProps }: SpringPressableProps): ReactNode {
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <AnimatedPressable
      accessibilityRole="button"
      onPressIn={() => scale.set(withSpring(motion.pressedScale, SPRING))}
      onPressOut={() => scale.set(withSpring(1, SPRING))}
      style={[style, scaleStyle]}
      {...pressableProps}
    />
  );
}
