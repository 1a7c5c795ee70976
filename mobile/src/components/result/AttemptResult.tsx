import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useAppNavigation } from '../../navigation/routes';
import { useAttemptOutcome, useDismissAttempt } from '../../queries/paymentAttempts';
import type { PaymentAttempt } from '../../services/paymentAttemptStorage';
import { PayeeCard } from '../review/PayeeCard';
import { Button, useTheme } from '../ui';
import { ResultLayout } from './ResultLayout';
import { TransactionResult } from './TransactionResult';

interface AttemptResultProps {
  attempt: PaymentAttempt;
}

/** Result after a lost response. Only the server's answer can say that nothing was paid. */
export function AttemptResult({ attempt }: AttemptResultProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const { data: result } = useAttemptOutcome(attempt);
  const dismissAttempt = useDismissAttempt(attempt);
  const { payment, request } = attempt;
  const isResolved = result !== undefined;

  useEffect(() => {
    if (isResolved) {
      dismissAttempt();
    }
  }, [dismissAttempt, isResolved]);

  if (result) {
    return <TransactionResult initialTransaction={result.transaction} />;
  }
  const state = isResolved ? 'notPaid' : 'checking';
  return (
    <ResultLayout
      tone={isResolved ? 'info' : 'pending'}
      title={t(`payments.attempt.${state}`)}
      amountKobo={payment.amountKobo}
      moneyLocation={t(`payments.attempt.${state}Message`)}
      hasPrimaryAction={isResolved}
    >
      <PayeeCard payment={payment} />
      {isResolved ? (
        <Button
          label={t('common.retry')}
          onPress={() => navigation.replace('Review', { request })}
        />
      ) : (
        <ActivityIndicator color={colors.textSecondary} aria-hidden />
      )}
    </ResultLayout>
  );
}
