import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import type { ColorName } from '../../constants/theme';
import { Row } from './Stack';
import { Text } from './Text';
import { useTheme } from './useTheme';

interface WordmarkProps {
  color?: ColorName;
  size?: number;
}

const APP_NAME = 'Aljihu';

/** The pocket-and-coin mark beside the app's name. */
export function Wordmark({ color = 'text', size = 32 }: WordmarkProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Row gap="sm" accessible accessibilityRole="image" accessibilityLabel={APP_NAME}>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <Circle cx={24} cy={13} r={11} fill={colors[color]} />
        <Path d="M5 16h38v14c0 8-11 14-19 17C16 44 5 38 5 30z" fill={colors.green} />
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
