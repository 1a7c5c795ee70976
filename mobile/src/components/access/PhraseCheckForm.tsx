import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { splitPhraseWords, type NewRecoveryPhrase } from '../../services/recoveryPhrase';
import { Button, ErrorNotice, Introduction, Screen, SecretContent, TextField } from '../ui';
import { PHRASE_INPUT_PROPS } from './PhraseField';
import { FINISH_SETUP_ACTION, useSaveRecoveryMethod } from './useSaveRecoveryMethod';

interface PhraseCheckFormProps {
  phrase: NewRecoveryPhrase;
  onBack: () => void;
}

const MAX_ANSWER_LENGTH = 20;

/** A whole screen that asks for some of the words, and then saves the phrase. */
export function PhraseCheckForm({
  phrase: { words, checkedIndexes },
  onBack,
}: PhraseCheckFormProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saving = useSaveRecoveryMethod();
  const [answers, setAnswers] = useState<Record<number, string>>({});
  const [wrongIndexes, setWrongIndexes] = useState<number[]>([]);

  // Leaving the route would discard a phrase that the user has already written down.
  usePreventRemove(true, ({ data: { action } }) => {
    if (action.payload === FINISH_SETUP_ACTION.payload) {
      navigation.dispatch(action);
    } else {
      onBack();
    }
  });

  function handleChange(wordIndex: number, text: string): void {
    setAnswers({ ...answers, [wordIndex]: text });
    setWrongIndexes(wrongIndexes.filter((index) => index !== wordIndex));
  }

  function handleSubmit(): void {
    const mismatchedIndexes = checkedIndexes.filter(
      (index) => splitPhraseWords(answers[index] ?? '').join(' ') !== words[index],
    );
    setWrongIndexes(mismatchedIndexes);
    if (mismatchedIndexes.length === 0) {
      saving.saveMethod({ method: 'phrase', phrase: words.join(' ') });
    }
  }

  return (
    <Screen
      title={t('access.methods.phrase')}
      footer={
        <Button
          label={t('access.phrase.save')}
          icon="finger-print"
          requiresNetwork
          isLoading={saving.isPending}
          onPress={handleSubmit}
        />
      }
    >
      <Introduction
        heading={t('access.phrase.checkHeading')}
        message={t('access.phrase.checkMessage')}
      />
      <ErrorNotice error={saving.error} />
      <SecretContent>
        {checkedIndexes.map((index) => (
          <TextField
            key={index}
            label={t('access.phrase.word', { position: index + 1 })}
            value={answers[index] ?? ''}
            error={wrongIndexes.includes(index) ? t('access.phrase.mismatch') : null}
            maxLength={MAX_ANSWER_LENGTH}
            onChangeText={(text) => handleChange(index, text)}
            {...PHRASE_INPUT_PROPS}
          />
        ))}
      </SecretContent>
    </Screen>
  );
}
