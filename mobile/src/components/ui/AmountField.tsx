import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { sizes, spacing, typography } from '../../constants/theme';
import { Text } from './Text';
import { TextField, type TextFieldProps } from './TextField';
import { useTheme } from './useTheme';

const NAIRA_SIGN = '₦';
const PLACEHOLDER = '0.00';
const MAX_TEXT_LENGTH = 24;

/** Keeps the text as typed or pasted. parseNairaAmount reads it. */
export function AmountField(props: TextFieldProps): ReactNode {
  const { colors } = useTheme();
  return (
    <TextField
      keyboardType="decimal-pad"
      autoComplete="off"
      maxLength={MAX_TEXT_LENGTH}
      placeholder={PLACEHOLDER}
      placeholderTextColor={colors.inputBorder}
      leading={
        <Text variant="headline" color="textSecondary" aria-hidden>
          {NAIRA_SIGN}
        </Text>
      }
      style={styles.input}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: sizes.input + spacing.sm,
    fontFamily: typography.headline.fontFamily,
    fontSize: typography.headline.fontSize,
  },
});
