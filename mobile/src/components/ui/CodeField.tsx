import { ONE_TIME_CODE_LENGTH } from '@aljihu/contracts';
import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { radii, sizes, spacing } from '../../constants/theme';
import { FieldMessage } from './FieldMessage';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { useTheme } from './useTheme';

interface CodeFieldProps {
  label: string;
  value: string;
  /** Receives at most ONE_TIME_CODE_LENGTH digits, whatever was typed or pasted. */
  onChangeText: (code: string) => void;
  error?: string | null;
}

const WHOLE_CODE = new RegExp(`\\b\\d{${ONE_TIME_CODE_LENGTH}}\\b`);

/** A pasted SMS can hold other numbers before the code. */
function extractCode(text: string): string {
  return WHOLE_CODE.exec(text)?.[0] ?? text.replace(/\D/g, '').slice(0, ONE_TIME_CODE_LENGTH);
}

/** One cell per digit, backed by a single input so that paste and SMS autofill work. */
export function CodeField({ label, value, onChangeText, error }: CodeFieldProps): ReactNode {
  const { colors, colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(value.length, ONE_TIME_CODE_LENGTH - 1) : null;

  function handleChangeText(text: string): void {
    // Text added to a complete code, which the server has refused, starts a new code.
    const isNewCode =
      value.length === ONE_TIME_CODE_LENGTH && text.length > value.length && text.startsWith(value);
    onChangeText(extractCode(isNewCode ? text.slice(value.length) : text));
  }

  return (
    <Column gap="sm">
      <View>
        <Row gap="sm" aria-hidden>
          {Array.from({ length: ONE_TIME_CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.cell,
                { backgroundColor: colors.surface, borderColor: colors.inputBorder },
                index === activeIndex && { borderWidth: 2, borderColor: colors.accent },
                Boolean(error) && { borderColor: colors.error },
              ]}
            >
              <Text variant="headline" maxFontSizeMultiplier={1.5}>
                {value[index]}
              </Text>
            </View>
          ))}
        </Row>
        <TextInput
          accessibilityLabel={label}
          value={value}
          autoFocus
          caretHidden
          autoComplete="sms-otp"
          textContentType="oneTimeCode"
          keyboardType="number-pad"
          keyboardAppearance={colorScheme}
          selectionColor="transparent"
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      <FieldMessage error={error} />
    </Column>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    minHeight: sizes.input + spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radii.control,
  },
  // iOS sends no touch to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: 'transparent' },
});
