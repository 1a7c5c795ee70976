import type { Transaction } from '@aljihu/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRefreshTransaction } from '../../queries/transactions';
import { Button, useToast } from '../ui';

interface CheckAgainButtonProps {
  transaction: Transaction;
}

export function CheckAgainButton({ transaction }: CheckAgainButtonProps): ReactNode {
  const { t } = useTranslation();
  const { showInfo, showError } = useToast();
  const refresh = useRefreshTransaction(transaction.id);

  function handlePress(): void {
    refresh.mutate(undefined, {
      onError: showError,
      onSuccess(result) {
        if (result.transaction.version === transaction.version) {
          showInfo(t('activity.receipt.noChange'));
        }
      },
    });
  }

  return (
    <Button
      label={t('activity.receipt.checkAgain')}
      variant="secondary"
      icon="refresh"
      isLoading={refresh.isPending}
      requiresNetwork
      onPress={handlePress}
    />
  );
}
