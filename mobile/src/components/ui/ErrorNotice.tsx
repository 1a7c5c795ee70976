import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../i18n/useErrorMessage';
import { isPromptCancelled } from '../../services/PromptError';
import { Notice } from './Notice';

interface ErrorNoticeProps {
  error: unknown;
  onRetry?: () => unknown;
}

/** Shows nothing when there is no error, or when the user cancelled the biometric prompt. */
export function ErrorNotice({ error, onRetry }: ErrorNoticeProps): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  if (!error || isPromptCancelled(error)) {
    return null;
  }
  return (
    <Notice
      tone="error"
      message={getErrorMessage(error)}
      action={onRetry && { label: t('common.retry'), onPress: onRetry, requiresNetwork: true }}
    />
  );
}
