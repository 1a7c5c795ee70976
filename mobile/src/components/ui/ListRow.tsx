import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { sizes } from '../../constants/theme';
import { Icon } from './Icon';
import { RowContent, type RowContentProps } from './RowContent';
import { Text } from './Text';
import { useIsDisabled, type DisablingProps } from './useIsDisabled';
import { useTheme } from './useTheme';

interface ListRowProps extends Omit<RowContentProps, 'children'>, DisablingProps {
  value?: string;
  /** Shown in place of the chevron, such as a Badge. */
  trailing?: ReactNode;
  /** Makes the row one option of a single choice. */
  isSelected?: boolean;
  accessibilityLabel?: string;
  onPress?: () => unknown;
}

export function ListRow(props: ListRowProps): ReactNode {
  const { title, titleColor, subtitle, value, trailing, isSelected, accessibilityLabel, onPress } =
    props;
  const { colors } = useTheme();
  const isDisabled = useIsDisabled(props);
  const isOption = isSelected !== undefined;
  const hasChevron = onPress !== undefined && !isOption && !trailing && !isDisabled;

  // A disabled row keeps its contrast, because its subtitle gives the reason.
  const content = (
    <RowContent {...props} titleColor={isDisabled ? 'textSecondary' : titleColor}>
      {value !== undefined && (
        <Text variant="detail" color="textSecondary" align="right" style={styles.value}>
          {value}
        </Text>
      )}
      {trailing}
      {isOption && !isDisabled && (
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          color={isSelected ? 'accent' : 'inputBorder'}
          size={sizes.iconLarge}
        />
      )}
      {hasChevron && <Icon name="chevron-forward" color="textSecondary" size={sizes.iconSmall} />}
    </RowContent>
  );
  if (!onPress) {
    return content;
  }
  return (
    <Pressable
      accessibilityRole={isOption ? 'radio' : 'button'}
      accessibilityLabel={accessibilityLabel ?? [title, subtitle, value].filter(Boolean).join(', ')}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => void onPress()}
      style={({ pressed }) => pressed && { backgroundColor: colors.surfaceSubtle }}
    >
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  value: { maxWidth: '40%' },
});
