import { formatNaira } from '@aljihu/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { useAttemptOutcome, useUnansweredAttempts } from '../../queries/paymentAttempts';
import type { PaymentAttempt } from '../../services/paymentAttemptStorage';
import { useTransactionText } from '../activity/useTransactionText';
import { Notice } from '../ui';

interface AttemptNoticeProps {
  attempt: PaymentAttempt;
}

function AttemptNotice({ attempt }: AttemptNoticeProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { getTitle } = useTransactionText();
  const { data: result } = useAttemptOutcome(attempt);
  const resolvedState = result ? 'found' : 'notPaid';
  const state = result === undefined ? 'checking' : resolvedState;

  return (
    <Notice
      tone={state === 'checking' ? 'pending' : 'info'}
      title={t(`payments.attempt.${state}`)}
      message={`${formatNaira(attempt.payment.amountKobo)} · ${getTitle(attempt.payment)}`}
      action={{
        label: t('payments.attempt.open'),
        onPress: () => navigation.navigate('Result', { attempt }),
      }}
    />
  );
}

/** A notice for each payment whose response was lost, until the user has seen its outcome. */
export function UnansweredAttempts(): ReactNode {
  return useUnansweredAttempts().map((attempt) => (
    <AttemptNotice key={attempt.idempotencyKey} attempt={attempt} />
  ));
}
