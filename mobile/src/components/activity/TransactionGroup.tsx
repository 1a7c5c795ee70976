import type { Transaction } from '@aljihu/contracts';
import type { ReactNode } from 'react';
import { ListGroup } from '../ui';
import { TransactionRow } from './TransactionRow';

interface TransactionGroupProps {
  transactions: Transaction[];
}

export function TransactionGroup({ transactions }: TransactionGroupProps): ReactNode {
  return (
    <ListGroup>
      {transactions.map((transaction) => (
        <TransactionRow key={transaction.id} transaction={transaction} />
      ))}
    </ListGroup>
  );
}
