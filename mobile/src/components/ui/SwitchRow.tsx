import type { ReactNode } from 'react';
import { Switch } from 'react-native';
import { RowContent, type RowContentProps } from './RowContent';
import { useIsDisabled, type DisablingProps } from './useIsDisabled';
import { useTheme } from './useTheme';

interface SwitchRowProps extends Omit<RowContentProps, 'children'>, DisablingProps {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

export function SwitchRow({ value, onValueChange, ...rowProps }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  const isDisabled = useIsDisabled(rowProps);
  return (
    <RowContent {...rowProps}>
      <Switch
        accessibilityLabel={rowProps.title}
        value={value}
        disabled={isDisabled}
        onValueChange={onValueChange}
        thumbColor={colors.onNavy}
        trackColor={{ false: colors.inputBorder, true: colors.green }}
        ios_backgroundColor={colors.inputBorder}
      />
    </RowContent>
  );
}
