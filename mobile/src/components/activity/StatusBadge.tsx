import type { Transaction } from '@aljihu/contracts';
import type { ReactNode } from 'react';
import { Badge } from '../ui';
import { STATUS_APPEARANCE } from './statusAppearance';
import { useTransactionText } from './useTransactionText';

interface StatusBadgeProps {
  transaction: Transaction;
}

export function StatusBadge({ transaction }: StatusBadgeProps): ReactNode {
  const { getStatusLabel } = useTransactionText();
  return <Badge label={getStatusLabel(transaction)} {...STATUS_APPEARANCE[transaction.status]} />;
}
