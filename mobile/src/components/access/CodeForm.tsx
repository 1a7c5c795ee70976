import { ONE_TIME_CODE_LENGTH } from '@aljihu/contracts';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConnectionError } from '../../platform/ConnectionError';
import { hasErrorCode } from '../../services/hasErrorCode';
import { Button, CodeField, ErrorNotice, Introduction, Notice, Screen, useToast } from '../ui';
import { ResendCodeButton } from './ResendCodeButton';

interface RequestState {
  error: Error | null;
  isPending: boolean;
  reset: () => void;
}

interface CodeFormProps {
  title: string;
  message: string;
  submitLabel: string;
  submission: RequestState;
  resending: RequestState;
  onSubmit: (code: string) => void;
  onResend: (options: { onSuccess: () => void }) => void;
  children?: ReactNode;
}

/** A whole screen that takes a one-time code, and submits it on the last digit. */
export function CodeForm({
  title,
  message,
  submitLabel,
  submission,
  resending,
  onSubmit,
  onResend,
  children,
}: CodeFormProps): ReactNode {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const [code, setCode] = useState('');
  const [resendCount, setResendCount] = useState(0);
  const isRefused = hasErrorCode(submission.error, 'code_invalid');
  const isUnanswered = submission.error instanceof ConnectionError;

  function handleChange(newCode: string): void {
    if (newCode === code || submission.isPending) {
      return;
    }
    setCode(newCode);
    submission.reset();
    if (newCode.length === ONE_TIME_CODE_LENGTH) {
      onSubmit(newCode);
    }
  }

  function handleResent(): void {
    handleChange('');
    setResendCount(resendCount + 1);
    showSuccess(t('access.code.resent'));
  }

  return (
    <Screen
      title={title}
      footer={
        <Button
          label={isUnanswered ? t('common.retry') : submitLabel}
          requiresNetwork
          isDisabled={code.length < ONE_TIME_CODE_LENGTH || isRefused}
          isLoading={submission.isPending}
          onPress={() => onSubmit(code)}
        />
      }
    >
      <Introduction heading={t('access.code.heading')} message={message} />
      <CodeField
        label={t('access.code.label')}
        value={code}
        error={isRefused ? t('access.errors.code_invalid') : null}
        onChangeText={handleChange}
      />
      {isUnanswered && <Notice tone="pending" message={t('access.code.unanswered')} />}
      {!isUnanswered && !isRefused && <ErrorNotice error={submission.error} />}
      <ErrorNotice error={resending.error} />
      <ResendCodeButton
        key={resendCount}
        isLoading={resending.isPending}
        onPress={() => onResend({ onSuccess: handleResent })}
      />
      {children}
    </Screen>
  );
}
