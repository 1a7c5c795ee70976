import { containsCardNumber, parsePhoneNumber } from '@aljihu/contracts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { parseRecoveryPhrase } from '../../services/recoveryPhrase';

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

/** For a trusted contact's number, ownPhone is the one number that is refused. */
export function usePhoneField({ ownPhone }: { ownPhone?: string } = {}): ParsedField {
  const { t } = useTranslation();
  return useParsedField((text) => {
    const result = parsePhoneNumber(text);
    if (!result.ok) {
      return { error: t(`common.reasons.${result.reason}`) };
    }
    return result.value === ownPhone
      ? { error: t('access.errors.recovery_contact_is_self') }
      : result;
  });
}

export function usePhraseField(): ParsedField {
  const { t } = useTranslation();
  return useParsedField((text) => {
    const result = parseRecoveryPhrase(text);
    return result.ok
      ? result
      : { error: t(`access.phraseField.${result.reason}`, { replace: result.parameters }) };
  });
}

/** Free text of at least two characters, with no card number. */
export function useFreeTextField(tooShortMessage: string, initialText?: string): ParsedField {
  const { t } = useTranslation();
  return useParsedField((text) => {
    const value = text.trim();
    if (value.length < 2) {
      return { error: tooShortMessage };
    }
    return containsCardNumber(value)
      ? { error: t('common.reasons.contains_card_number') }
      : { value };
  }, initialText);
}
