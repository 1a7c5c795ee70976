import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { Row } from './Stack';
import { Text } from './Text';
import { useTheme } from './useTheme';

interface WordmarkProps {
  color?: 'text' | 'onNavy';
  size?: number;
}

const APP_NAME = 'Aljihu';

/** The pocket-and-coin mark beside the app's name. */
export function Wordmark({ color = 'text', size = 32 }: WordmarkProps): ReactNode {
  const { colors } = useTheme();
  const nairaSignColor = color === 'onNavy' ? colors.navy : colors.background;
  return (
    <Row gap="sm" accessible accessibilityRole="image" accessibilityLabel={APP_NAME}>
      <Svg
        width={size * 0.75}
        height={size}
        viewBox="16 5 68 91"
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path d="M31 42A23 23 0 1 1 69 42Z" fill={colors[color]} />
        <Path d="M43 35V17L57 35V17" fill="none" stroke={nairaSignColor} strokeWidth={3.4} />
        <Path d="M38.5 23.4H61.5M38.5 28.6H61.5" stroke={nairaSignColor} strokeWidth={2} />
        <Path
          d="M22 45H78Q83 45 83 50L81.5 73Q81 79 76 82L55 93Q50 95.5 45 93L24 82Q19 79 18.5 73L17 50Q17 45 22 45Z"
          fill={colors.green}
        />
        <Path d="M26 55H74" stroke={colors.navy} strokeWidth={2.8} strokeDasharray="4.8 6" />
        <Path d="M34 69L50 78L66 69" fill="none" stroke={colors.navy} strokeWidth={4} />
      </Svg>
      <Text
        variant="title"
        color={color}
        allowFontScaling={false}
        style={{ fontSize: size * 0.8, lineHeight: size * 1.1 }}
      >
        {APP_NAME}
      </Text>
    </Row>
  );
}
