import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { DISABLED_OPACITY, radii, sizes, spacing, type ColorName } from '../../constants/theme';
import { Icon, type IconName } from './Icon';
import { SpringPressable } from './SpringPressable';
import { Text } from './Text';
import { useIsDisabled, type DisablingProps } from './useIsDisabled';
import { useTheme } from './useTheme';

type ButtonVariant =
  'primary' | 'secondary' | 'text' | 'textSecondary' | 'danger' | 'onNavy' | 'textOnNavy';

interface ButtonProps extends DisablingProps {
  label: string;
  /** Replaces label for screen readers when the same label appears more than once. */
  accessibilityLabel?: string;
  onPress: () => unknown;
  variant?: ButtonVariant;
  icon?: IconName;
  isLoading?: boolean;
  /** Smaller, for use inside a row or a notice. */
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
}

const VARIANT_COLORS: Record<
  ButtonVariant,
  { content: ColorName; fill?: ColorName; border?: ColorName }
> = {
  primary: { content: 'onPrimary', fill: 'primary' },
  secondary: { content: 'text', fill: 'surface', border: 'buttonBorder' },
  text: { content: 'accent' },
  textSecondary: { content: 'textSecondary' },
  danger: { content: 'error', fill: 'errorFill' },
  onNavy: { content: 'navy', fill: 'green' },
  textOnNavy: { content: 'onNavy' },
};

export function Button({
  label,
  accessibilityLabel = label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  isCompact = false,
  style,
  ...disablingProps
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const isDisabled = useIsDisabled(disablingProps);
  const { content, fill, border } = VARIANT_COLORS[variant];
  return (
    <SpringPressable
      accessibilityLabel={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => void onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        fill && { backgroundColor: colors[fill] },
        border && { borderWidth: 1, borderColor: colors[border] },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator color={colors[content]} aria-hidden />}
      {!isLoading && icon && (
        <Icon name={icon} color={content} size={isCompact ? sizes.iconSmall : sizes.icon} />
      )}
      <Text
        variant={isCompact ? 'label' : 'bodyStrong'}
        color={content}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  disabled: { opacity: DISABLED_OPACITY },
  label: { flexShrink: 1 },
});
