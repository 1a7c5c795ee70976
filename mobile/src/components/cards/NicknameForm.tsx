import { containsCardNumber, MAX_NICKNAME_LENGTH, type Card } from '@aljihu/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRenameCard } from '../../queries/cards';
import { Button, ErrorNotice, TextField, useParsedField } from '../ui';

interface NicknameFormProps {
  card: Card;
  onSaved: () => void;
}

export function NicknameForm({ card, onSaved }: NicknameFormProps): ReactNode {
  const { t } = useTranslation();
  const rename = useRenameCard(card.id);
  const { fieldProps, validateField } = useParsedField(
    (text) =>
      containsCardNumber(text)
        ? { error: t('common.reasons.contains_card_number') }
        : { value: text.replace(/\s+/g, ' ').trim() },
    card.nickname ?? '',
  );

  function handleSave(): void {
    const nickname = validateField();
    if (nickname !== null) {
      rename.mutate(nickname === '' ? null : nickname, { onSuccess: onSaved });
    }
  }

  return (
    <>
      <TextField
        label={t('cards.nickname.label')}
        hint={t('cards.nickname.hint', { maxLength: MAX_NICKNAME_LENGTH })}
        placeholder={t('cards.nickname.placeholder')}
        autoComplete="off"
        maxLength={MAX_NICKNAME_LENGTH}
        returnKeyType="done"
        onSubmitEditing={handleSave}
        {...fieldProps}
      />
      <ErrorNotice error={rename.error} />
      <Button
        label={t('common.save')}
        isLoading={rename.isPending}
        requiresNetwork
        onPress={handleSave}
      />
    </>
  );
}
