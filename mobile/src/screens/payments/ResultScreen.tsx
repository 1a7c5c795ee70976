import type { Transaction } from '@aljihu/contracts';
import { useEffect, type ReactNode } from 'react';
import { AttemptResult } from '../../components/result/AttemptResult';
import { TransactionResult } from '../../components/result/TransactionResult';
import type { ScreenProps } from '../../navigation/routes';
import { useOpenChallenge } from '../../queries/transactions';

/** The user has just confirmed, so a 3-D Secure challenge opens without another tap. */
function ConfirmedResult({ transaction }: { transaction: Transaction }): ReactNode {
  const { mutate: openChallenge } = useOpenChallenge(transaction.id);
  const { challengeUrl } = transaction;

  useEffect(() => {
    if (challengeUrl !== null) {
      openChallenge(challengeUrl);
    }
  }, [challengeUrl, openChallenge]);

  return <TransactionResult initialTransaction={transaction} />;
}

export function ResultScreen({ route: { params } }: ScreenProps<'Result'>): ReactNode {
  return 'attempt' in params ? (
    <AttemptResult attempt={params.attempt} />
  ) : (
    <ConfirmedResult transaction={params.transaction} />
  );
}
