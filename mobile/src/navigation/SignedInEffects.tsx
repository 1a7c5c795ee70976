import type { ReactNode } from 'react';
import { AccessEffects } from '../components/access/AccessEffects';
import { AssistantEffects } from '../components/assistant/AssistantEffects';
import { LiveStatusUpdater } from '../components/payments/LiveStatusUpdater';
import { useRefreshDisputesOnPush } from '../queries/disputes';
import { useLiveActivityRegistration, useLiveStatusIds } from '../queries/liveStatuses';
import { useRefreshTransactionsOnPush } from '../queries/transactions';

/** The work of a signed-in session that belongs to no screen. */
export function SignedInEffects(): ReactNode {
  const liveStatusIds = useLiveStatusIds();
  useLiveActivityRegistration();
  useRefreshTransactionsOnPush();
  useRefreshDisputesOnPush();

  return (
    <>
      <AccessEffects />
      <AssistantEffects />
      {liveStatusIds.map((transactionId) => (
        <LiveStatusUpdater key={transactionId} transactionId={transactionId} />
      ))}
    </>
  );
}
