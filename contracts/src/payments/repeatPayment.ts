import type { RepeatChip } from './payees';
import type { PaymentRequest } from './paymentRequest';
import type { Payment } from './transaction';
import { isBillKind } from './transactionTypes';

const MAX_CHIPS_PER_KIND = 6;

type RepeatablePayment = Pick<Payment, keyof RepeatChip> & Partial<Payment>;

/**
 * Returns the request, with no source, that makes a Transaction or a RepeatChip again. It is null
 * for card_fee and card_spend, which have no quote.
 */
export function getRepeatRequest(payment: RepeatablePayment): PaymentRequest | null {
  const { type, target, amountKobo, provider, plan, note = null, redeemedPoints = 0 } = payment;
  const bill = provider && { billerSlug: provider.id, customerId: target };
  switch (type) {
    case 'transfer':
      return provider && { type, bankCode: provider.id, accountNumber: target, amountKobo, note };
    case 'airtime':
    case 'power':
      return bill && { type, ...bill, amountKobo };
    case 'data':
    case 'cable':
      return bill && plan && { type, ...bill, planId: plan.id };
    case 'checkout':
      return { type, checkoutId: target };
    case 'top_up':
      return { type, amountKobo };
    case 'cashback':
      return { type, points: redeemedPoints };
    case 'card_fee':
    case 'card_spend':
      return null;
  }
}

/** Returns chips after a successful payment: a purchase replaces its customer's chip, in front. */
export function addRepeatChip(chips: RepeatChip[], payment: Payment): RepeatChip[] {
  const { type, target, targetName, provider, plan, amountKobo } = payment;
  if (!isBillKind(type) || provider === null) {
    return chips;
  }
  const retainedChips = chips
    .filter((chip) => chip.type === type && chip.target !== target)
    .slice(0, MAX_CHIPS_PER_KIND - 1);
  return [
    { type, target, targetName, provider, plan, amountKobo },
    ...chips.filter((chip) => chip.type !== type || retainedChips.includes(chip)),
  ];
}
