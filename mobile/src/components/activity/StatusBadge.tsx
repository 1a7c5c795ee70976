import type { Transaction, TransactionStatus } from '@aljihu/contracts';
import type { ReactNode } from 'react';
import type { Tone } from '../../constants/theme';
import { Badge, type IconName } from '../ui';
import { useTransactionText } from './useTransactionText';

interface StatusBadgeProps {
  transaction: Transaction;
}

const STATUS_APPEARANCE: Record<TransactionStatus, { icon: IconName; tone: Tone }> = {
  pending: { icon: 'time', tone: 'pending' },
  success: { icon: 'checkmark-circle', tone: 'success' },
  failed: { icon: 'close-circle', tone: 'error' },
  reversed: { icon: 'arrow-undo', tone: 'info' },
};

export function StatusBadge({ transaction }: StatusBadgeProps): ReactNode {
  const { getStatusLabel } = useTransactionText();
  return <Badge label={getStatusLabel(transaction)} {...STATUS_APPEARANCE[transaction.status]} />;
}
