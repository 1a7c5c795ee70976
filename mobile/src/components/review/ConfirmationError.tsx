import { ApiError } from '@aljihu/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../i18n/useErrorMessage';
import { ErrorNotice, Notice } from '../ui';

interface ConfirmationErrorProps {
  error: Error | null;
}

export function ConfirmationError({ error }: ConfirmationErrorProps): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  return error instanceof ApiError ? (
    <Notice
      tone="pending"
      icon="alert-circle"
      title={t('payments.attempt.notPaid')}
      message={getErrorMessage(error)}
    />
  ) : (
    <ErrorNotice error={error} />
  );
}
