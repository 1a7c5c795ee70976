import type { OperationInput, OperationOutput } from '@aljihu/contracts';
import type { DocumentReference } from 'firebase-admin/firestore';
import type { WalletContext } from '../api/context';
import type { TransactionDocument } from '../database/paymentCollections';
import { loadPaymentResult } from './loadPaymentResult';

/** Resolves when the version exceeds knownVersion, the listener fails, or timeoutMs has passed. */
function waitForNewVersion(
  reference: DocumentReference<TransactionDocument, TransactionDocument>,
  knownVersion: number,
  timeoutMs: number,
): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(stopWaiting, timeoutMs);
    const unsubscribe = reference.onSnapshot((snapshot) => {
      if (snapshot.data()?.version !== knownVersion) {
        stopWaiting();
      }
    }, stopWaiting);

    function stopWaiting(): void {
      clearTimeout(timer);
      unsubscribe();
      resolve();
    }
  });
}

/** A long poll. It listens to Firestore, so it sees a commit by any instance as it happens. */
export async function waitForTransaction(
  context: WalletContext,
  { transactionId, knownVersion, timeoutMs }: OperationInput<'waitForTransaction'>,
): Promise<OperationOutput<'waitForTransaction'>> {
  const result = await loadPaymentResult(context, transactionId);
  const { version, nextPollAt } = result.transaction;
  if (version !== knownVersion || nextPollAt === null || timeoutMs === 0) {
    return result;
  }
  await waitForNewVersion(
    context.database.transactions.doc(transactionId),
    knownVersion,
    timeoutMs,
  );
  return loadPaymentResult(context, transactionId);
}
