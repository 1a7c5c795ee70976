import { MAX_USER_NAME_LENGTH } from '@aljihu/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUpdateProfile } from '../../queries/profile';
import { Button, ErrorNotice, TextField } from '../ui';
import { useFreeTextField } from './fieldHooks';

interface NameFormProps {
  currentName: string | null;
  onSaved: () => void;
}

export function NameForm({ currentName, onSaved }: NameFormProps): ReactNode {
  const { t } = useTranslation();
  const update = useUpdateProfile();
  const { fieldProps, validateField } = useFreeTextField(
    t('access.name.required'),
    currentName ?? '',
  );

  function handleSave(): void {
    const name = validateField();
    if (name) {
      update.mutate({ name }, { onSuccess: onSaved });
    }
  }

  return (
    <>
      <TextField
        label={t('access.name.label')}
        hint={t('access.name.hint')}
        autoCapitalize="words"
        autoComplete="name"
        maxLength={MAX_USER_NAME_LENGTH}
        {...fieldProps}
      />
      <ErrorNotice error={update.error} />
      <Button
        label={t('common.save')}
        requiresNetwork
        isLoading={update.isPending}
        onPress={handleSave}
      />
    </>
  );
}
