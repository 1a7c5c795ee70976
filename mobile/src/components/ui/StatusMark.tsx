import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { sizes } from '../../constants/theme';
import { usePlatform } from '../../platform/usePlatform';
import { Icon, type IconName } from './Icon';
import { STATUS_ICONS, type StatusTone } from './statusIcons';
import { TintedCircle } from './TintedCircle';

interface StatusMarkProps {
  tone: StatusTone;
  icon?: IconName;
}

const INITIAL_SCALE = 0.6;

/** The large mark of an outcome. It springs in, with a haptic for a success or an error. */
export function StatusMark({ tone, icon = STATUS_ICONS[tone] }: StatusMarkProps): ReactNode {
  const { haptics } = usePlatform();
  const scale = useSharedValue(INITIAL_SCALE);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    scale.set(INITIAL_SCALE);
    scale.set(withSpring(1, { duration: 400, dampingRatio: 0.5 }));
  }, [scale, tone]);

  useEffect(() => {
    if (tone === 'success' || tone === 'error') {
      haptics.playFeedback(tone);
    }
  }, [haptics, tone]);

  return (
    <Animated.View style={[styles.mark, scaleStyle]}>
      <TintedCircle tone={tone} size={sizes.mark * 1.25}>
        <Icon name={icon} color={tone} size={sizes.mark * 0.75} />
      </TintedCircle>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  mark: { alignSelf: 'center' },
});
