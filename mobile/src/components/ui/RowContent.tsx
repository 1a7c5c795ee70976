import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing, type ColorName, type Tone } from '../../constants/theme';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Row } from './Stack';
import { Text } from './Text';
import { useIsLargeText } from './useIsLargeText';

export interface RowContentProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: string | null;
  icon?: IconName;
  tone?: Tone;
  /** Shown in place of icon, such as an Avatar. */
  leading?: ReactNode;
  /** A string, or an element with text such as a Badge. Large text moves it below the title. */
  value?: ReactNode;
  children?: ReactNode;
}

/** The layout that ListRow and SwitchRow share. children follow the text. */
export function RowContent({
  title,
  titleColor,
  subtitle,
  icon,
  tone,
  leading,
  value,
  children,
}: RowContentProps): ReactNode {
  const isLargeText = useIsLargeText();
  const valueContent =
    typeof value === 'string' ? (
      <Text variant="detail" color="textSecondary">
        {value}
      </Text>
    ) : (
      value
    );
  return (
    <Row style={styles.row}>
      {icon ? <IconCircle icon={icon} tone={tone} /> : leading}
      <View style={styles.text}>
        <Text variant="bodyStrong" color={titleColor}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="detail" color="textSecondary">
            {subtitle}
          </Text>
        )}
        {isLargeText && value !== undefined && (
          <View style={styles.stackedValue}>{valueContent}</View>
        )}
      </View>
      {!isLargeText && valueContent}
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.button, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  text: { flex: 1 },
  stackedValue: { alignItems: 'flex-start' },
});
