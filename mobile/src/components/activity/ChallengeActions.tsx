import type { Transaction } from '@aljihu/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCancelChallenge, useOpenChallenge } from '../../queries/transactions';
import { Button, Column, ErrorNotice } from '../ui';

interface ChallengeActionsProps {
  transaction: Transaction;
}

/** Opens or cancels the bank's 3-D Secure page. It shows nothing when no challenge is waiting. */
export function ChallengeActions({
  transaction: { id, challengeUrl },
}: ChallengeActionsProps): ReactNode {
  const { t } = useTranslation();
  const openChallenge = useOpenChallenge(id);
  const cancelChallenge = useCancelChallenge(id);

  if (challengeUrl === null) {
    return null;
  }
  return (
    <Column gap="sm">
      <ErrorNotice error={cancelChallenge.error ?? openChallenge.error} />
      <Button
        label={t('activity.challenge.open')}
        icon="shield-checkmark"
        isLoading={openChallenge.isPending}
        isDisabled={cancelChallenge.isPending}
        requiresNetwork
        onPress={() => openChallenge.mutate(challengeUrl)}
      />
      <Button
        label={t('activity.challenge.cancel')}
        variant="secondary"
        isLoading={cancelChallenge.isPending}
        requiresNetwork
        onPress={() => cancelChallenge.mutate()}
      />
    </Column>
  );
}
