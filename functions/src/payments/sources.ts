import {
  ApiError,
  getSourceUnavailableReason,
  isCardExpired,
  selectDefaultSource,
  type CardSnapshot,
  type ErrorParameters,
  type PaymentSource,
  type SourceOption,
  type TransactionType,
} from '@aljihu/contracts';
import type { CardDocument } from '../database/cardCollections';
import type { Payer } from './loadWallet';

export function getCardSnapshot({ id, brand, last4, nickname }: CardDocument): CardSnapshot {
  return { id, brand, last4, nickname };
}

export function getRailOption(payer: Payer, type: TransactionType): SourceOption {
  return {
    type: 'rail',
    balanceKobo: payer.rail.balanceKobo,
    unavailableReason: type === 'top_up' || type === 'checkout' ? 'card_required' : null,
  };
}

/** It also serves an issued card, whose spend passes the same checks. */
export function getCardOption(payer: Payer, card: CardDocument): SourceOption {
  const chargedTodayKobo = payer.chargedTodayKoboByCardId[card.id] ?? 0;
  const frozenReason = card.frozen ? 'card_frozen' : null;
  return {
    type: 'card',
    card: getCardSnapshot(card),
    perTxnLimitKobo: card.perTxnLimitKobo,
    remainingTodayKobo: Math.max(0, card.dailyLimitKobo - chargedTodayKobo),
    unavailableReason: isCardExpired(card, payer.now) ? 'card_expired' : frozenReason,
  };
}

/** Lists the Rail, the card used last, then the other funding cards. A redemption has no source. */
export function listSourceOptions(
  payer: Payer,
  cards: CardDocument[],
  type: TransactionType,
): SourceOption[] {
  if (type === 'cashback') {
    return [];
  }
  const { lastCardId } = payer.shortcuts;
  const cardOptions = cards
    .filter((card) => card.kind === 'funding')
    .sort((first, second) => Number(second.id === lastCardId) - Number(first.id === lastCardId))
    .map((card) => getCardOption(payer, card));
  return [getRailOption(payer, type), ...cardOptions];
}

function getErrorParameters(option: SourceOption): ErrorParameters {
  if (option.type === 'rail') {
    return { balanceKobo: option.balanceKobo };
  }
  const { card, perTxnLimitKobo, remainingTodayKobo } = option;
  return { cardId: card.id, limitKobo: perTxnLimitKobo, remainingKobo: remainingTodayKobo };
}

export function assertSourceUsable(option: SourceOption, totalKobo: number): void {
  const reason = getSourceUnavailableReason(option, totalKobo);
  if (reason !== null) {
    const parameters = getErrorParameters(option);
    const source = `${option.type} ${JSON.stringify(parameters)}`;
    throw new ApiError(reason, `source ${source} cannot pay totalKobo ${totalKobo}`, parameters);
  }
}

/** With no source and none usable, it returns the first card, whose refusal names a remedy. */
export function selectSourceOption(
  options: SourceOption[],
  source: PaymentSource | null,
  totalKobo: number,
): SourceOption {
  if (source === null) {
    const option =
      selectDefaultSource(options, totalKobo) ?? options.find(({ type }) => type === 'card');
    if (!option) {
      throw new ApiError('no_usable_source', `no source can pay totalKobo ${totalKobo}`);
    }
    return option;
  }
  const cardId = source.type === 'card' ? source.cardId : null;
  const option = options.find((item) => (item.type === 'card' ? item.card.id : null) === cardId);
  if (!option) {
    throw new ApiError('not_found', `cardId ${cardId} is not an active funding card of the user`);
  }
  return option;
}
