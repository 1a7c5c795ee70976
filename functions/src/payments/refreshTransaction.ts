import type { OperationInput, OperationOutput } from '@aljihu/contracts';
import { consumeRateLimit } from '../api/consumeRateLimit';
import type { WalletContext } from '../api/context';
import { loadOwnedDocument } from '../database/loadDocuments';
import { advanceTransaction } from './advanceTransaction';
import { loadPaymentResult } from './loadPaymentResult';
import { PARTNER_QUERY_RATE_LIMIT } from './rateLimits';

export async function refreshTransaction(
  context: WalletContext,
  { transactionId }: OperationInput<'refreshTransaction'>,
): Promise<OperationOutput<'refreshTransaction'>> {
  const { database, userId } = context;
  const transaction = await loadOwnedDocument(database.transactions.doc(transactionId), userId);
  await consumeRateLimit(context, PARTNER_QUERY_RATE_LIMIT, userId);
  await advanceTransaction(context, transaction);
  return loadPaymentResult(context, transactionId);
}
