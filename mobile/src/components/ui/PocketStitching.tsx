import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from './useTheme';

/** The outline of a stitched pocket, in the top corner of a gradient card. */
export function PocketStitching(): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.corner} aria-hidden>
      <Svg width={150} height={110} viewBox="0 0 150 110" fill="none">
        <Path
          d="M20 0v14c0 44 34 70 82 82 19-5 35-12 48-21V0z"
          fill={colors.onNavy}
          fillOpacity={0.05}
        />
        <Path
          d="M32 0v14c0 36 28 58 70 70 20-6 36-14 48-25"
          stroke={colors.onNavyAccent}
          strokeOpacity={0.35}
          strokeWidth={1.5}
          strokeDasharray="5 6"
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', top: 0, right: 0, pointerEvents: 'none' },
});
