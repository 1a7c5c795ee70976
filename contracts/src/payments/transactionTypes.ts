import { BILL_KINDS, type BillKind, type TransactionType } from './constants';

export function isBillKind(type: TransactionType): type is BillKind {
  return BILL_KINDS.some((kind) => kind === type);
}

/** Returns true for the types that add money to the Rail. Every other type is money out. */
export function isRailCredit(type: TransactionType): boolean {
  return type === 'top_up' || type === 'cashback';
}
