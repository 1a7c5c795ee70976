import type { Transaction } from '@aljihu/contracts';
import type { ReactNode } from 'react';
import { sizes } from '../../constants/theme';
import { Amount, Column, IconCircle, Text } from '../ui';
import { StatusBadge } from './StatusBadge';
import { TYPE_APPEARANCE } from './typeAppearance';
import { useTransactionText } from './useTransactionText';

interface ReceiptSummaryProps {
  transaction: Transaction;
}

export function ReceiptSummary({ transaction }: ReceiptSummaryProps): ReactNode {
  const { describeOutcome } = useTransactionText();
  return (
    <Column gap="sm" align="center" accessible aria-live="polite">
      <IconCircle {...TYPE_APPEARANCE[transaction.type]} size={sizes.button} />
      <Amount amountKobo={transaction.amountKobo} />
      <StatusBadge transaction={transaction} />
      <Text color="textSecondary" align="center">
        {describeOutcome(transaction)}
      </Text>
    </Column>
  );
}
