import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { FadeIn as FadeInAnimation } from 'react-native-reanimated';
import { motion } from '../../constants/theme';

export function FadeIn(viewProps: ViewProps): ReactNode {
  return (
    <Animated.View entering={FadeInAnimation.duration(motion.fadeDurationMs)} {...viewProps} />
  );
}
