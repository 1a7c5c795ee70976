import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { gradients, spacing } from '../../constants/theme';
import { useTheme } from '../ui';

const CENTER = 160;
const POCKET_PATH = 'M80 150h160v58c0 30-44 52-80 66-36-14-80-36-80-66z';
const STITCH_PATH = 'M92 164h136v43c0 23-36 41-68 54-32-13-68-31-68-54z';
const NAIRA_PATH = 'M147 226v-38l26 38v-38M139 202h42M139 213h42';
const DIAMOND_RINGS = [
  { radius: 124, count: 24, opacity: 0.45 },
  { radius: 150, count: 30, opacity: 0.22 },
];

/** Cards in a stitched pocket, inside rings of diamonds. */
export function WelcomeArtwork(): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.container}>
      <Svg width="100%" height="100%" viewBox="0 0 320 320" style={StyleSheet.absoluteFill}>
        {DIAMOND_RINGS.map(({ radius, count, opacity }) => (
          <G key={radius} fill={colors.green} opacity={opacity}>
            {Array.from({ length: count }, (_, index) => (
              <Path
                key={index}
                d={`M${CENTER} ${CENTER - radius - 8}l5 8-5 8-5-8z`}
                transform={`rotate(${(360 * index) / count} ${CENTER} ${CENTER})`}
              />
            ))}
          </G>
        ))}
        <Circle cx={CENTER} cy={CENTER} r={106} fill={colors.navyOverlay} />
        <G transform="translate(16 6) scale(0.9)">
          <Rect
            x={100}
            y={78}
            width={76}
            height={116}
            rx={10}
            fill={gradients.blue[1]}
            transform="rotate(-13 138 150)"
          />
          <G transform="rotate(11 180 150)">
            <Rect x={142} y={70} width={76} height={116} rx={10} fill={colors.onNavy} />
            <Rect x={186} y={84} width={17} height={22} rx={4} fill={colors.green} />
            <Path
              d="M158 88v22M158 120v22"
              stroke={colors.onNavySecondary}
              strokeWidth={6}
              strokeLinecap="round"
            />
          </G>
          <Path d={POCKET_PATH} fill={colors.green} />
          <G fill="none" stroke={colors.navy} strokeLinecap="round" strokeLinejoin="round">
            <Path d={STITCH_PATH} strokeWidth={2} strokeDasharray="6 6" />
            <Path d={NAIRA_PATH} strokeWidth={4.5} />
          </G>
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, marginVertical: spacing.sm },
});
