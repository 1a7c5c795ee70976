import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { DISABLED_OPACITY, radii, sizes, type ColorName } from '../../constants/theme';
import { Icon, type IconName } from './Icon';
import { SpringPressable } from './SpringPressable';
import { useIsDisabled, type DisablingProps } from './useIsDisabled';
import { useTheme } from './useTheme';

interface IconButtonProps extends DisablingProps {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  color?: ColorName;
  fill?: ColorName;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  fill,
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
});
