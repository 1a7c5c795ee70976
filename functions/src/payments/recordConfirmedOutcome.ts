import { ApiError } from '@aljihu/contracts';
import type { Transaction as FirestoreTransaction } from 'firebase-admin/firestore';
import type { Step, TransactionDocument } from '../database/paymentCollections';
import type { Dependencies } from '../dependencies';
import type { MoneyOperation } from '../partner/PaymentsPartner';
import { commitAgentChange } from './commit/commitAgentChange';
import type { TransactionCommit } from './commit/commitChange';
import { CURRENCY } from './currency';
import { getCurrentStep } from './steps';
import { applyVerifiedOperation } from './transitions/applyOperation';

interface ConfirmedOutcome {
  transactionId: string;
  /** The step that the agent asked the partner about. */
  reference: string;
  outcome: 'success' | 'failed';
  /** The amount that the partner moved. Any difference from the request is posted to suspense. */
  amountKobo: number;
  token: string | null;
}

function buildOperation(
  { meter, keyChangeTokens, isTokenPending }: TransactionDocument,
  step: Step,
  { outcome, amountKobo, token }: ConfirmedOutcome,
): MoneyOperation {
  const amount = { amountKobo, currency: CURRENCY };
  if (outcome === 'failed') {
    // A purchase that awaits its token has already succeeded, so its failure is a reversal.
    return isTokenPending
      ? { ...amount, status: 'reversed' }
      : { ...amount, status: 'failed', reason: 'processing_failed' };
  }
  if (isTokenPending && token === null) {
    throw new ApiError('invalid_input', 'token is null, and the purchase awaits only its token');
  }
  const isPrepaidPower = step.name === 'fulfillment' && meter?.type === 'prepaid';
  const power = { token, keyChangeTokens, units: null, isTokenPending: token === null };
  return { ...amount, status: 'succeeded', sessionId: null, power: isPrepaidPower ? power : null };
}

/** Applies the outcome of a stuck step, as the partner confirmed it to a support agent. */
export function recordConfirmedOutcome(
  dependencies: Dependencies,
  firestoreTransaction: FirestoreTransaction,
  confirmedOutcome: ConfirmedOutcome,
): Promise<TransactionCommit> {
  const { transactionId, reference } = confirmedOutcome;
  return commitAgentChange(dependencies, firestoreTransaction, transactionId, (change) => {
    const { transaction } = change;
    const step = getCurrentStep(transaction);
    if (step?.request.reference !== reference) {
      throw new ApiError(
        'transaction_not_pending',
        `transaction ${transactionId} awaits no outcome for reference ${reference}`,
      );
    }
    applyVerifiedOperation(change, step, buildOperation(transaction, step, confirmedOutcome));
  });
}
