import type { SourceUnavailableReason } from './constants';
import type { PaymentSource } from './paymentRequest';
import type { SourceOption } from './quote';

/** Returns the reason why option cannot pay totalKobo, or null if it can. */
export function getSourceUnavailableReason(
  option: SourceOption,
  totalKobo: number,
): SourceUnavailableReason | null {
  if (option.unavailableReason !== null) {
    return option.unavailableReason;
  }
  if (option.type === 'rail') {
    return totalKobo > option.balanceKobo ? 'insufficient_balance' : null;
  }
  if (totalKobo > option.perTxnLimitKobo) {
    return 'card_limit_exceeded';
  }
  return totalKobo > option.remainingTodayKobo ? 'card_daily_limit_exceeded' : null;
}

/** Returns the first usable option. The server lists the Rail first, then the card used last. */
export function selectDefaultSource(
  options: SourceOption[],
  totalKobo: number,
): SourceOption | null {
  return options.find((option) => getSourceUnavailableReason(option, totalKobo) === null) ?? null;
}

export function getPaymentSource(option: SourceOption): PaymentSource {
  return option.type === 'rail' ? { type: 'rail' } : { type: 'card', cardId: option.card.id };
}
