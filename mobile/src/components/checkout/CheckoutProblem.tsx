import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { EmptyState, Screen } from '../ui';

const PROBLEMS = {
  malformed: { icon: 'unlink', tone: 'error', messageKey: 'payments.checkout.malformedMessage' },
  unknown: { icon: 'help', tone: 'error', messageKey: 'payments.errors.checkout_not_found' },
  foreign: {
    icon: 'globe-outline',
    tone: 'error',
    messageKey: 'payments.errors.currency_unsupported',
  },
  expired: {
    icon: 'hourglass-outline',
    tone: 'pending',
    messageKey: 'payments.errors.checkout_expired',
  },
  paid: {
    icon: 'checkmark-done',
    tone: 'info',
    messageKey: 'payments.errors.checkout_already_paid',
  },
} as const;

interface CheckoutProblemProps {
  problem: keyof typeof PROBLEMS;
}

/** A link that no retry can make payable. */
export function CheckoutProblem({ problem }: CheckoutProblemProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { icon, tone, messageKey } = PROBLEMS[problem];
  return (
    <Screen title={t('payments.checkout.title')}>
      <EmptyState
        icon={icon}
        tone={tone}
        title={t(`payments.checkout.problems.${problem}`)}
        message={t(messageKey)}
        action={{ label: t('common.close'), onPress: () => navigation.goBack() }}
      />
    </Screen>
  );
}
