import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DISABLED_OPACITY, radii, sizes, spacing, type ColorName } from '../../constants/theme';
import { Icon, type IconName } from './Icon';
import { SpringPressable } from './SpringPressable';
import { Text } from './Text';
import { useIsDisabled, type DisablingProps } from './useIsDisabled';
import { useTheme } from './useTheme';

interface IconButtonProps extends DisablingProps {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  color?: ColorName;
  fill?: ColorName;
  /** Shown in a corner badge when above zero. label must state it too. */
  count?: number;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  fill,
  count = 0,
  ...disablingProps
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  const isDisabled = useIsDisabled(disablingProps);
  return (
    <SpringPressable
      accessibilityLabel={label}
      disabled={isDisabled}
      onPress={() => void onPress()}
      style={[
        styles.button,
        fill && { backgroundColor: colors[fill] },
        isDisabled && styles.disabled,
      ]}
    >
      <Icon name={icon} color={color} size={sizes.iconLarge} />
      {count > 0 && (
        <View style={[styles.count, { backgroundColor: colors.green }]}>
          <Text variant="badge" color="navy" align="center" allowFontScaling={false}>
            {count}
          </Text>
        </View>
      )}
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  disabled: { opacity: DISABLED_OPACITY },
  count: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    minWidth: sizes.iconSmall,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.round,
  },
});
