import type { ErrorCode } from '@aljihu/contracts';
import type { CardDocument } from '../database/cardCollections';
import type { Dependencies } from '../dependencies';
import { translateMessage, type MessageKey } from '../i18n/translateMessage';
import { notifyUser } from '../notifications/notifyUser';

const BODY_KEYS: Partial<Record<ErrorCode, MessageKey>> = {
  card_frozen: 'cards.spendDeclined.frozen',
  card_expired: 'cards.spendDeclined.expired',
  insufficient_balance: 'cards.spendDeclined.balance',
  currency_unsupported: 'cards.spendDeclined.currency',
  card_limit_exceeded: 'cards.spendDeclined.limit',
  card_daily_limit_exceeded: 'cards.spendDeclined.limit',
  payment_limit_exceeded: 'cards.spendDeclined.limit',
  daily_limit_exceeded: 'cards.spendDeclined.limit',
};

/** A decline creates no Transaction, so this push is how the user learns its cause. */
export function notifyDeclinedSpend(
  dependencies: Dependencies,
  card: CardDocument,
  merchantName: string,
  errorCode: ErrorCode,
): Promise<void> {
  return notifyUser(dependencies, card.userId, 'payments', (language) => ({
    title: translateMessage(language, 'cards.spendDeclined.title', { merchantName }),
    body: translateMessage(language, BODY_KEYS[errorCode] ?? 'cards.spendDeclined.other'),
    url: `aljihu://card/${card.id}`,
    collapseKey: card.id,
  }));
}
