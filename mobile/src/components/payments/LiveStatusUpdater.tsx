import { getPaymentProgress, type Transaction } from '@aljihu/contracts';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { usePlatform } from '../../platform/usePlatform';
import { useRemoveLiveStatus } from '../../queries/liveStatuses';
import { useLiveTransaction } from '../../queries/liveTransaction';
import { usePermission } from '../../queries/permissions';
import { useTransactionText } from '../activity/useTransactionText';

interface LiveStatusUpdaterProps {
  transactionId: string;
}

/** Keeps one payment's Lock Screen status current until it is final, whichever screen is open. */
export function LiveStatusUpdater({ transactionId }: LiveStatusUpdaterProps): ReactNode {
  const { crashReporter, liveActivity } = usePlatform();
  const { getTypeLabel, getStatusLabel, describeMoneyLocation } = useTransactionText();
  const { status: permissionStatus, requestPermission } = usePermission('notifications');
  const removeLiveStatus = useRemoveLiveStatus();
  const { data: transaction } = useLiveTransaction(transactionId);
  // The permission dialog must not cover the bank's challenge page.
  const isWaiting = transaction?.status === 'pending' && transaction.challengeUrl === null;
  const needsPermission = isWaiting && permissionStatus === 'undetermined';

  const publishStatus = useEffectEvent(async (transaction: Transaction) => {
    const content = {
      transactionId,
      title: `${getTypeLabel(transaction.type)}: ${getStatusLabel(transaction)}`,
      subtitle: describeMoneyLocation(transaction),
      progress: getPaymentProgress(transaction),
    };
    if (transaction.status === 'pending') {
      await liveActivity.showStatus(content);
    } else {
      await liveActivity.endStatus(content);
      removeLiveStatus(transactionId);
    }
  });

  useEffect(() => {
    if (needsPermission) {
      requestPermission();
    }
  }, [needsPermission, requestPermission]);

  // Android shows nothing without the permission, so a grant publishes the status again.
  useEffect(() => {
    if (transaction && permissionStatus) {
      publishStatus(transaction).catch(crashReporter.captureError);
    }
  }, [crashReporter, permissionStatus, transaction]);

  return null;
}
