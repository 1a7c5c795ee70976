import { authorizeCardSpend } from '../cards/authorizeCardSpend';
import type { Dependencies } from '../dependencies';
import type { AuthorizationDecision, PartnerEvent } from '../partner/PaymentsPartner';
import { handleIdentityCheckUpdate } from '../verification/handleIdentityCheckUpdate';
import { advanceTransaction } from './advanceTransaction';
import { findTransactionByReference } from './findTransactionByReference';
import { getStepByReference } from './steps';

/** A declined authorization has no Transaction. reconcileLedger reports any other unknown one. */
async function advanceByReference(dependencies: Dependencies, reference: string): Promise<void> {
  const transaction = await findTransactionByReference(dependencies.database, reference);
  if (transaction) {
    await advanceTransaction(dependencies, transaction, getStepByReference(transaction, reference));
  }
}

/** Routes a verified event. Only an authorization request has a result. */
export async function handlePartnerEvent(
  dependencies: Dependencies,
  event: PartnerEvent,
): Promise<AuthorizationDecision | null> {
  switch (event.type) {
    case 'authorization_requested':
      return authorizeCardSpend(dependencies, event.authorization);
    case 'authorization_updated':
      await advanceByReference(dependencies, event.authorizationId);
      return null;
    case 'operation_updated':
      await advanceByReference(dependencies, event.reference);
      return null;
    case 'identity_check_updated':
      await handleIdentityCheckUpdate(dependencies, event.reference);
      return null;
  }
}
