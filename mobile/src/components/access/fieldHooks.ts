import { containsCardNumber, parsePhoneNumber } from '@aljihu/contracts';
import { useTranslation } from 'react-i18next';
import { parseRecoveryPhrase } from '../../services/recoveryPhrase';
import { useParsedField, type ParsedField } from '../ui';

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
    const value = text.trim().replace(/ +/g, ' ');
    // The server counts code points, so one emoji is one character.
    if ([...value].length < 2) {
      return { error: tooShortMessage };
    }
    return containsCardNumber(value)
      ? { error: t('common.reasons.contains_card_number') }
      : { value };
  }, initialText);
}
