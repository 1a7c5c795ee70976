import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { DISABLED_OPACITY, radii, sizes, spacing } from '../../constants/theme';
import { Avatar } from './Avatar';
import { Icon, type IconName } from './Icon';
import { SpringPressable } from './SpringPressable';
import { Row } from './Stack';
import { Text } from './Text';
import { useIsDisabled, type DisablingProps } from './useIsDisabled';
import { useTheme } from './useTheme';

interface ChipProps extends DisablingProps {
  label: string;
  accessibilityLabel?: string;
  onPress: () => unknown;
  /** Shows the initials of label before it. */
  hasAvatar?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  isSelected?: boolean;
}

export function Chip({
  label,
  accessibilityLabel = label,
  onPress,
  hasAvatar = false,
  icon,
  trailingIcon,
  isSelected,
  ...disablingProps
}: ChipProps): ReactNode {
  const { colors } = useTheme();
  const isDisabled = useIsDisabled(disablingProps);
  const contentColor = isSelected ? 'onPrimary' : 'text';
  const fillStyle = isSelected
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.buttonBorder };
  return (
    <SpringPressable
      accessibilityLabel={accessibilityLabel}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={() => void onPress()}
      style={[styles.touchTarget, isDisabled && styles.disabled]}
    >
      <Row gap="xs" style={[styles.chip, hasAvatar && styles.chipWithAvatar, fillStyle]}>
        {hasAvatar && <Avatar name={label} size={sizes.chipAvatar} />}
        {icon && <Icon name={icon} color={contentColor} size={sizes.iconSmall} />}
        <Text variant="label" color={contentColor} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} color={contentColor} size={sizes.iconSmall} />}
      </Row>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    paddingVertical: (sizes.touchTarget - sizes.chip) / 2,
  },
  chip: {
    minHeight: sizes.chip,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.tile,
  },
  chipWithAvatar: { paddingLeft: spacing.xs, paddingRight: spacing.sm },
  label: { flexShrink: 1, paddingHorizontal: 2 },
  disabled: { opacity: DISABLED_OPACITY },
});
