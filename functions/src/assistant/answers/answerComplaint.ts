import type { AssistantReply } from '@aljihu/contracts';
import type { AssistantContext } from '../AssistantContext';
import { createStatement } from '../conversation/replies';
import { loadLatestTransactions } from './queryTransactions';

const MAX_LISTED_TRANSACTION_COUNT = 3;

/** A complaint that names no payment gets the latest ones, whose receipts can open a dispute. */
export async function answerComplaint(context: AssistantContext): Promise<AssistantReply> {
  const transactions = await loadLatestTransactions(context, {
    type: undefined,
    range: undefined,
    searchTokens: [],
  });
  return createStatement(transactions.length > 0 ? 'reportOnReceipt' : 'noPayments', {
    transactions: transactions.slice(0, MAX_LISTED_TRANSACTION_COUNT),
  });
}
