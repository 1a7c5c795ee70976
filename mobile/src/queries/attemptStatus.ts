import { formatNaira, isBillKind } from '@aljihu/contracts';
import { useTranslation } from 'react-i18next';
import type { LiveActivityContent } from '../platform/Platform';
import { usePlatform } from '../platform/usePlatform';
import type { PaymentAttempt } from '../services/paymentAttemptStorage';
import { predictTransactionId } from '../services/predictTransactionId';
import { useSession } from '../store/sessionStore';

interface AttemptStatus {
  showAsSent: (attempt: PaymentAttempt) => void;
  endAsNotPaid: (attempt: PaymentAttempt) => void;
}

/**
 * A bill's Lock Screen status until the server answers, when LiveStatusUpdater continues it. iOS
 * starts a Live Activity only in the foreground, and the user can lock the phone before the answer.
 */
export function useAttemptStatus(): AttemptStatus {
  const { t } = useTranslation();
  const { crashReporter, liveActivity } = usePlatform();
  const userId = useSession((session) => session.userId ?? '');

  function buildContent(attempt: PaymentAttempt, statusLabel: string): LiveActivityContent {
    const { type, amountKobo } = attempt.payment;
    return {
      transactionId: predictTransactionId(userId, attempt.idempotencyKey),
      title: `${t(`activity.types.${type}`)}: ${statusLabel}`,
      subtitle: formatNaira(amountKobo),
      progress: 0,
    };
  }

  return {
    showAsSent(attempt) {
      if (isBillKind(attempt.payment.type)) {
        const content = buildContent(attempt, t('activity.statuses.pending'));
        liveActivity.showStatus(content).catch(crashReporter.captureError);
      }
    },
    endAsNotPaid(attempt) {
      const content = buildContent(attempt, t('payments.attempt.notPaid'));
      liveActivity.endStatus(content).catch(crashReporter.captureError);
    },
  };
}
