import type { ReactNode } from 'react';
import { AccessEffects } from '../components/access/AccessEffects';
import { AssistantEffects } from '../components/assistant/AssistantEffects';
import { PaymentEffects } from '../components/payments/PaymentEffects';
import { useRefreshDisputesOnPush } from '../queries/disputes';
import { useRefreshTransactionsOnPush } from '../queries/transactions';

/** The work of a signed-in session that belongs to no screen. */
export function SignedInEffects(): ReactNode {
  useRefreshTransactionsOnPush();
  useRefreshDisputesOnPush();

  return (
    <>
      <AccessEffects />
      <AssistantEffects />
      <PaymentEffects />
    </>
  );
}
