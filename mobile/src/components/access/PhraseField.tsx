import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { splitPhraseWords } from '../../services/recoveryPhrase';
import { SecretContent, TextField, type ParsedField } from '../ui';

const MAX_TEXT_LENGTH = 400;

/** Keeps the words out of the keyboard's dictionary and the autofill service. */
export const PHRASE_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  importantForAutofill: 'no',
  spellCheck: false,
} as const;

export function PhraseField(fieldProps: ParsedField['fieldProps']): ReactNode {
  const { t } = useTranslation();
  const wordCount = splitPhraseWords(fieldProps.value).length;
  return (
    <SecretContent>
      <TextField
        label={t('access.phraseField.label')}
        hint={t('access.phraseField.hint', { wordCount })}
        maxLength={MAX_TEXT_LENGTH}
        multiline
        {...PHRASE_INPUT_PROPS}
        {...fieldProps}
      />
    </SecretContent>
  );
}
