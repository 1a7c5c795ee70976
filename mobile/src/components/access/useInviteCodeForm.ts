import { parseInviteCode } from '@aljihu/contracts';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../i18n/useErrorMessage';
import { useEnterInviteCode } from '../../queries/invites';
import { useParsedField, type TextField } from '../ui';

interface InviteCodeForm {
  fieldProps: ComponentProps<typeof TextField>;
  isEmpty: boolean;
  isPending: boolean;
  submitInviteCode: (onSuccess: () => void) => void;
}

// A pasted code can hold spaces and punctuation, and must not be cut.
const MAX_TEXT_LENGTH = 24;

export function useInviteCodeForm(): InviteCodeForm {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { mutate, reset, error, isPending } = useEnterInviteCode();
  const { fieldProps, validateField } = useParsedField((text) => {
    const result = parseInviteCode(text);
    return result.ok ? result : { error: t('access.invite.invalid') };
  });

  return {
    fieldProps: {
      label: t('access.invite.label'),
      value: fieldProps.value,
      error: error ? getErrorMessage(error) : fieldProps.error,
      autoCapitalize: 'characters',
      autoComplete: 'off',
      autoCorrect: false,
      maxLength: MAX_TEXT_LENGTH,
      onChangeText(text) {
        fieldProps.onChangeText(text);
        reset();
      },
    },
    isEmpty: fieldProps.value.trim() === '',
    isPending,
    submitInviteCode(onSuccess) {
      const inviteCode = validateField();
      if (inviteCode) {
        mutate(inviteCode, { onSuccess });
      }
    },
  };
}
