import {
  formatNaira,
  formatPhoneNumber,
  formatPowerToken,
  getMoneyLocation,
  isRailCredit,
  type Language,
  type Transaction,
} from '@aljihu/contracts';
import { translateMessage, type MessageKey } from '../../i18n/translateMessage';

/** Returns the text that delivers a power token, with any key-change tokens before it. */
export function describeToken(language: Language, transaction: Transaction, token: string): string {
  const tokens = [...transaction.keyChangeTokens, token].map(formatPowerToken);
  const meter = transaction.target;
  if (tokens.length === 1) {
    return translateMessage(language, 'payments.token', { meter, token: tokens.join() });
  }
  const numberedTokens = tokens.map((text, index) => `(${index + 1}) ${text}`).join(' ');
  return translateMessage(language, 'payments.tokensInOrder', { meter, tokens: numberedTokens });
}

function getBodyKey(transaction: Transaction): MessageKey {
  const location = getMoneyLocation(transaction);
  if (location !== 'delivered') {
    return `payments.locations.${location}`;
  }
  if (transaction.isTokenPending) {
    return 'payments.tokenPending';
  }
  if (transaction.type === 'card_fee') {
    return 'payments.cardAdded';
  }
  return isRailCredit(transaction.type) ? 'payments.railCredited' : 'payments.locations.delivered';
}

/** Returns the Transaction's status as a title, and where its money is as a body. */
export function describePayment(
  language: Language,
  transaction: Transaction,
): { title: string; body: string } {
  const { type, status, isDelayed, token, target, targetName, amountKobo, totalKobo } = transaction;
  const title = translateMessage(language, `payments.titles.${isDelayed ? 'delayed' : status}`, {
    type: translateMessage(language, `payments.types.${type}`),
  });
  if (status === 'success' && token !== null) {
    return { title, body: describeToken(language, transaction, token) };
  }
  const body = translateMessage(language, getBodyKey(transaction), {
    amount: formatNaira(status === 'success' ? amountKobo : totalKobo),
    name: targetName ?? formatPhoneNumber(target),
  });
  return { title, body };
}
