import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { sizes } from '../../constants/theme';
import { Icon } from './Icon';
import { RowContent, type RowContentProps } from './RowContent';
import { useIsDisabled, type DisablingProps } from './useIsDisabled';
import { useTheme } from './useTheme';

interface ListRowProps extends Omit<RowContentProps, 'children'>, DisablingProps {
  /** Shown in place of the chevron, such as an IconButton. */
  trailing?: ReactNode;
  /** Makes the row one option of a single choice. */
  isSelected?: boolean;
  /** Defaults to title, subtitle and a string value. */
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
  const texts = [title, subtitle, typeof value === 'string' && value].filter(Boolean);
  return (
    <Pressable
      accessibilityRole={isOption ? 'radio' : 'button'}
      accessibilityLabel={accessibilityLabel ?? texts.join(', ')}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => void onPress()}
      style={({ pressed }) => pressed && { backgroundColor: colors.surfaceSubtle }}
    >
      {content}
    </Pressable>
  );
}
