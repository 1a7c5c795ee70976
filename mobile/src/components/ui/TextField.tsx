import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { use, useState, type ComponentType, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { radii, sizes, spacing, typography } from '../../constants/theme';
import { FieldMessage, type FieldMessageProps } from './FieldMessage';
import { IsInSheetContext } from './Sheet';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { useTheme } from './useTheme';

export interface TextFieldProps extends TextInputProps, FieldMessageProps {
  label: string;
  /** Leaves label to screen readers, as for a search field. */
  isLabelHidden?: boolean;
  leading?: ReactNode;
  /** An IconButton or a compact Button at the end of the field. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  error,
  hint,
  leading,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { colors, colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  // A sheet moves above the keyboard only for its own input component.
  const Input: ComponentType<TextInputProps> = use(IsInSheetContext)
    ? BottomSheetTextInput
    : TextInput;
  const validBorderColor = isFocused ? colors.accent : colors.inputBorder;
  const borderColor = error ? colors.error : validBorderColor;

  return (
    <Column gap="sm">
      {!isLabelHidden && <Text variant="label">{label}</Text>}
      <Row
        gap="sm"
        style={[
          styles.box,
          !trailing && styles.withoutTrailing,
          { backgroundColor: colors.surface, borderColor },
          isFocused && { boxShadow: `0 0 0 1px ${borderColor}` },
        ]}
      >
        {leading}
        <Input
          accessibilityLabel={label}
          accessibilityHint={error ?? hint ?? undefined}
          keyboardAppearance={colorScheme}
          maxFontSizeMultiplier={2}
          // iOS does not move a multiline field above the keyboard if the field itself scrolls.
          scrollEnabled={false}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.accent}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            { color: colors.text },
            style,
          ]}
          {...inputProps}
        />
        {trailing}
      </Row>
      <FieldMessage error={error} hint={hint} />
    </Column>
  );
}

const styles = StyleSheet.create({
  box: { paddingLeft: spacing.md, borderWidth: 1, borderRadius: radii.control },
  withoutTrailing: { paddingRight: spacing.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.input,
    paddingHorizontal: 0,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    // The enclosing box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: sizes.input * 2, paddingVertical: spacing.md, textAlignVertical: 'top' },
});
