import type { ReactNode } from 'react';
import { Pressable, StyleSheet, Switch, View } from 'react-native';
import { sizes } from '../../constants/theme';
import { RowContent, type RowContentProps } from './RowContent';
import { useIsDisabled, type DisablingProps } from './useIsDisabled';
import { useTheme } from './useTheme';

interface SwitchRowProps extends Omit<RowContentProps, 'value' | 'children'>, DisablingProps {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

export function SwitchRow({ value, onValueChange, ...rowProps }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  const isDisabled = useIsDisabled(rowProps);
  return (
    <RowContent {...rowProps}>
      <View style={styles.touchTarget}>
        {/* The native switch is about 30 points high. This extends it to a full touch target. */}
        <Pressable
          accessible={false}
          focusable={false}
          disabled={isDisabled}
          onPress={() => onValueChange(!value)}
          style={StyleSheet.absoluteFill}
        />
        <Switch
          accessibilityLabel={rowProps.title}
          value={value}
          disabled={isDisabled}
          onValueChange={onValueChange}
          thumbColor={colors.onNavy}
          trackColor={{ false: colors.inputBorder, true: colors.green }}
          ios_backgroundColor={colors.inputBorder}
        />
      </View>
    </RowContent>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
