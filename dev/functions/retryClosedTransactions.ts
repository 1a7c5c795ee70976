import { GrpcStatus, type Firestore } from 'firebase-admin/firestore';

function throwAsRetryable(error: unknown): never {
  if (error instanceof Error && error.message.includes('Transaction is invalid or closed')) {
    throw Object.assign(error, { code: GrpcStatus.ABORTED });
  }
  throw error;
}

/**
 * The SDK reruns a transaction that Firestore reports as aborted or expired. After a lock timeout
 * the emulator can fail a read with a message of its own, which the SDK does not recognize.
 */
export function retryClosedTransactions(firestore: Firestore): void {
  const runTransaction = firestore.runTransaction.bind(firestore);
  firestore.runTransaction = (updateFunction, options) =>
    runTransaction((transaction) => updateFunction(transaction).catch(throwAsRetryable), options);
}
