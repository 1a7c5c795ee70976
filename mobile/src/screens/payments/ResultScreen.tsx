import type { ReactNode } from 'react';
import { AttemptResult } from '../../components/result/AttemptResult';
import { TransactionResult } from '../../components/result/TransactionResult';
import type { ScreenProps } from '../../navigation/routes';

export function ResultScreen({ route: { params } }: ScreenProps<'Result'>): ReactNode {
  return 'attempt' in params ? (
    <AttemptResult attempt={params.attempt} />
  ) : (
    <TransactionResult initialTransaction={params.transaction} />
  );
}
