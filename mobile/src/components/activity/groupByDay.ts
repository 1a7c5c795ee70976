import { getLagosDay, type Transaction } from '@aljihu/contracts';

/** A string is a day header, as `YYYY-MM-DD`. */
export type ActivityItem = string | Transaction;

/** Puts a header before the first of each Lagos day's transactions, which are sorted by time. */
export function groupByDay(transactions: Transaction[]): ActivityItem[] {
  return transactions.flatMap((transaction, index) => {
    const day = getLagosDay(transaction.createdAt);
    const previous = transactions[index - 1];
    return previous && getLagosDay(previous.createdAt) === day ? [transaction] : [day, transaction];
  });
}
