import {
  isRailCredit,
  TRANSACTION_TYPES,
  type OperationInput,
  type OperationOutput,
} from '@aljihu/contracts';
import type { WalletContext } from '../api/context';

function sumTotals(totals: { totalKobo: number }[]): number {
  return totals.reduce((sumKobo, { totalKobo }) => sumKobo + totalKobo, 0);
}

export async function getMonthSummary(
  { database, userId }: WalletContext,
  { month }: OperationInput<'getMonthSummary'>,
): Promise<OperationOutput<'getMonthSummary'>> {
  const monthTotal = (await database.monthTotals.doc(`${userId}_${month}`).get()).data();
  const totals = TRANSACTION_TYPES.map((type) => ({
    type,
    totalKobo: monthTotal?.totalKoboByType[type] ?? 0,
  }))
    .filter(({ totalKobo }) => totalKobo > 0)
    .sort((first, second) => second.totalKobo - first.totalKobo);
  const credits = totals.filter(({ type }) => isRailCredit(type));
  const spending = totals.filter(({ type }) => !isRailCredit(type));
  return { month, addedKobo: sumTotals(credits), spentKobo: sumTotals(spending), spending };
}
