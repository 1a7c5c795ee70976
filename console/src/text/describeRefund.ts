import { formatCardLabel, formatNaira, type Transaction } from '@aljihu/contracts';

export const PENDING_PAYMENT_MESSAGE =
  'The payment is still pending. It can be refunded once it has finished.';

/** Returns why the server would refuse a refund now, or null. */
export function describeRefundRefusal({ type, status }: Transaction): string | null {
  if (status === 'pending') {
    return PENDING_PAYMENT_MESSAGE;
  }
  return type === 'card_fee' && status === 'success'
    ? 'The fee of an added card is never refunded.'
    : null;
}

/** States what a refund does to the money, for the agent to confirm. */
export function describeRefund(transaction: Transaction): string {
  const { type, sourceType, card, refund, events, totalKobo } = transaction;
  const total = formatNaira(totalKobo);
  const hasCardRefund = events.some((event) => event.type === 'card_refund_started');
  if (hasCardRefund || refund?.destination === sourceType) {
    return `${total} has already been returned. This resolves the case and moves no more money.`;
  }
  if (sourceType !== 'card' || !card) {
    return `${total} goes back to the customer's Rail at once.`;
  }
  const cardSentence = `${total} goes back to ${formatCardLabel(card)}, in 3 to 15 business days.`;
  return type === 'top_up' || refund
    ? `${cardSentence} The same amount is taken from the customer's Rail, where it went.`
    : cardSentence;
}
