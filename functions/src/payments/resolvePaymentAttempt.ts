import type { OperationInput, OperationOutput } from '@aljihu/contracts';
import type { WalletContext } from '../api/context';
import { deriveId } from '../database/deriveId';
import { loadDocuments, requireOwnedDocument } from '../database/loadDocuments';
import { loadPaymentResult } from './loadPaymentResult';

/**
 * Returns the payment that an attempt made. When there is none, the same Firestore transaction
 * cancels the quote, so that a delayed confirmPayment cannot commit afterwards.
 */
export async function resolvePaymentAttempt(
  context: WalletContext,
  { quoteId, idempotencyKey }: OperationInput<'resolvePaymentAttempt'>,
): Promise<OperationOutput<'resolvePaymentAttempt'>> {
  const { database, userId } = context;
  const quoteReference = database.quotes.doc(quoteId);

  const transactionId = await database.firestore.runTransaction(async (firestoreTransaction) => {
    const [transaction, storedQuote] = await loadDocuments(
      firestoreTransaction,
      database.transactions.doc(deriveId(userId, idempotencyKey)),
      quoteReference,
    );
    // The TTL policy deletes a quote a day after it expires.
    if (transaction || !storedQuote) {
      return transaction?.id ?? null;
    }
    const quote = requireOwnedDocument(storedQuote, userId);
    if (quote.transactionId === null) {
      firestoreTransaction.update(quoteReference, { isCancelled: true });
    }
    return quote.transactionId;
  });
  return {
    result: transactionId === null ? null : await loadPaymentResult(context, transactionId),
  };
}
