import type {
  AssistantReply,
  StatementKey,
  Transaction,
  TransactionStatus,
} from '@aljihu/contracts';
import type { AssistantContext } from '../AssistantContext';
import { createStatement } from '../conversation/replies';
import type { ParsedMessage } from '../parseMessage';
import { getNamedMonthRange, getPeriodRange, type TimeRange } from './periods';
import { loadLatestTransactions, sumSpendingKobo } from './queryTransactions';
import { resolveCounterparty, type Counterparty } from './resolveCounterparty';

const MAX_LISTED_TRANSACTION_COUNT = 5;

const STATUS_KEYS: Record<TransactionStatus, StatementKey> = {
  success: 'paymentSucceeded',
  pending: 'paymentPending',
  failed: 'paymentFailed',
  reversed: 'paymentReversed',
};

function getStatedRange({ period, monthIndex }: ParsedMessage, now: number): TimeRange | undefined {
  if (monthIndex !== undefined) {
    return getNamedMonthRange(monthIndex, now);
  }
  return period && getPeriodRange(period, now);
}

/** The reply names the period and the subject that were summed, so a misreading is visible. */
async function answerSpending(
  context: AssistantContext,
  query: ParsedMessage,
  counterparty: Counterparty | null,
): Promise<AssistantReply> {
  const now = context.clock.now();
  const { historyType, monthIndex, period = 'thisMonth' } = query;
  const range = getStatedRange(query, now) ?? getPeriodRange(period, now);
  const totalKobo = await sumSpendingKobo(context, {
    type: historyType,
    range,
    searchTokens: counterparty?.searchTokens ?? [],
  });
  return createStatement(historyType || counterparty ? 'spendingOn' : 'spending', {
    parameters: {
      totalKobo,
      ...(monthIndex === undefined ? { period } : { monthStart: range.startAt }),
      ...(historyType && { paymentType: historyType }),
      ...(counterparty && { name: counterparty.label }),
    },
  });
}

function answerLastToken(transactions: Transaction[]): AssistantReply {
  const purchase = transactions.find(
    ({ status, token, isTokenPending }) =>
      status === 'success' && (token !== null || isTokenPending),
  );
  return purchase
    ? createStatement('lastToken', { transactions: [purchase] })
    : createStatement('noToken');
}

export async function answerHistoryQuery(
  context: AssistantContext,
  query: ParsedMessage,
): Promise<AssistantReply> {
  const { historyTopic, historyType, amountKobo } = query;
  const counterparty = await resolveCounterparty(context, query);
  if (counterparty?.searchTokens.length === 0) {
    return createStatement('noPayments');
  }
  if (historyTopic === 'spending') {
    return answerSpending(context, query, counterparty);
  }

  const candidates = await loadLatestTransactions(context, {
    type: historyType,
    range: getStatedRange(query, context.clock.now()),
    searchTokens: counterparty?.searchTokens ?? [],
  });
  const transactions = candidates.filter(
    (transaction) => transaction.amountKobo === (amountKobo ?? transaction.amountKobo),
  );
  const [latestTransaction] = transactions;
  if (historyTopic === 'token') {
    return answerLastToken(transactions);
  }
  if (!latestTransaction) {
    return createStatement('noPayments');
  }
  return historyTopic === 'status'
    ? createStatement(STATUS_KEYS[latestTransaction.status], {
        parameters: { createdAt: latestTransaction.createdAt },
        transactions: [latestTransaction],
      })
    : createStatement('recentPayments', {
        transactions: transactions.slice(0, MAX_LISTED_TRANSACTION_COUNT),
      });
}
