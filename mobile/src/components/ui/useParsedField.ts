import { useState } from 'react';

/** error is a translated message. */
type FieldResult = { value: string } | { error: string };

export interface ParsedField {
  fieldProps: { value: string; error: string | null; onChangeText: (text: string) => void };
  /** Returns the parsed value. For invalid text it shows the error and returns null. */
  validateField: () => string | null;
}

/** Holds a field's text as typed. Its error shows from a failed submit until the next edit. */
export function useParsedField(
  parseText: (text: string) => FieldResult,
  initialText = '',
): ParsedField {
  const [text, setText] = useState(initialText);
  const [isValidated, setIsValidated] = useState(false);
  const result = parseText(text);

  return {
    fieldProps: {
      value: text,
      error: isValidated && 'error' in result ? result.error : null,
      onChangeText(newText) {
        setText(newText);
        setIsValidated(false);
      },
    },
    validateField() {
      setIsValidated(true);
      return 'value' in result ? result.value : null;
    },
  };
}
