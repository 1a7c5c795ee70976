import type { Verification } from '@aljihu/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../ui';

interface FailureNoticeProps {
  verification: Verification;
}

export function FailureNotice({
  verification: { failureReason, remainingAttemptCount },
}: FailureNoticeProps): ReactNode {
  const { t } = useTranslation();
  if (failureReason === null) {
    return null;
  }
  const reason = t(`cards.verification.failures.${failureReason}`);
  if (failureReason === 'service_unavailable') {
    return <Notice tone="pending" message={reason} />;
  }
  const attempts = t('cards.verification.attemptsLeft', { count: remainingAttemptCount });
  return (
    <Notice
      tone="error"
      title={t('cards.verification.failedTitle')}
      message={`${reason} ${attempts}`}
    />
  );
}
