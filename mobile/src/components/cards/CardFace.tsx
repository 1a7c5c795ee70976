import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { radii, sizes, spacing, type gradients } from '../../constants/theme';
import { GradientSurface, Row, Text, useTheme } from '../ui';

interface CardFaceProps {
  gradient: keyof typeof gradients;
  header: ReactNode;
  /** Defaults to a mask, for a card that does not exist yet. */
  last4?: string;
  footer: ReactNode;
}

const MASKED_GROUP = '••••';

/** The drawing that every card tile shares. It grows with large text. */
export function CardFace({
  gradient,
  header,
  last4 = MASKED_GROUP,
  footer,
}: CardFaceProps): ReactNode {
  const { colors } = useTheme();
  return (
    <GradientSurface gradient={gradient} style={styles.face}>
      <Svg width={260} height={220} style={styles.pattern} aria-hidden>
        <Circle cx={236} cy={206} r={96} fill={colors.navyOverlay} opacity={0.5} />
        <Circle cx={236} cy={206} r={144} fill={colors.navyOverlay} opacity={0.35} />
        <Circle cx={236} cy={206} r={192} fill="none" stroke={colors.navyOverlay} />
      </Svg>
      <Row align="flex-start" justify="space-between">
        {header}
      </Row>
      <Row gap="lg">
        <Svg width={40} height={30} aria-hidden>
          <Rect width={40} height={30} rx={6} fill={colors.onNavySecondary} />
          <Path
            d="M0 10h13M0 20h13M27 10h13M27 20h13M13 0v30M27 0v30M13 15h14"
            stroke={colors.navy}
            strokeOpacity={0.35}
          />
        </Svg>
        <Text variant="headline" color="onNavy" maxFontSizeMultiplier={1.5} style={styles.number}>
          {`${MASKED_GROUP} ${last4}`}
        </Text>
      </Row>
      <Row justify="space-between" style={styles.footer}>
        {footer}
      </Row>
    </GradientSurface>
  );
}

const styles = StyleSheet.create({
  face: {
    minHeight: sizes.cardTile,
    justifyContent: 'space-between',
    gap: spacing.md,
    borderRadius: radii.tile,
  },
  pattern: { position: 'absolute', right: 0, bottom: 0 },
  number: { flex: 1, letterSpacing: 2 },
  footer: { flexWrap: 'wrap' },
});
