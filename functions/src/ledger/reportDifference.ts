import type { Dependencies } from '../dependencies';
import { openPaymentCase, type PaymentCaseRequest } from '../support/openCase';

type Difference = Pick<PaymentCaseRequest, 'key' | 'description'> & Partial<PaymentCaseRequest>;

/** Opens one support case for each key, however many runs find the difference. */
export async function reportDifference(
  dependencies: Dependencies,
  difference: Difference,
): Promise<void> {
  const caseId = await dependencies.database.firestore.runTransaction((firestoreTransaction) =>
    openPaymentCase(dependencies, firestoreTransaction, {
      kind: 'reconciliation_difference',
      userId: null,
      transactionId: null,
      amountKobo: null,
      ...difference,
    }),
  );
  dependencies.logger.warn('reconciliation found a difference', { caseId });
}
