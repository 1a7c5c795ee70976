import { isRailCredit, type Transaction } from '@aljihu/contracts';
import { buildSearchTokens, getAmountToken, listNumberForms } from '../../search/searchTokens';

export function buildTransactionSearchTokens(transaction: Transaction): string[] {
  const { type, target, amountKobo, totalKobo } = transaction;
  const isTargetVisible = type !== 'checkout' && !isRailCredit(type);
  const wordTokens = buildSearchTokens([
    transaction.reference,
    ...(isTargetVisible ? listNumberForms(target) : []),
    transaction.targetName,
    transaction.provider?.name,
    transaction.plan?.name,
    transaction.merchantReference,
    transaction.note,
  ]);
  return [...new Set([...wordTokens, getAmountToken(amountKobo), getAmountToken(totalKobo)])];
}
