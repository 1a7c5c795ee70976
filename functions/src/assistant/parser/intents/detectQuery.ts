import { isQuestion } from './detectNonRequest';
import type { Entities } from '../entities/extractEntities';
import type { Message } from '../text/normalizeMessage';
import { countUnknownWords, hasSequence, hasTag } from '../text/phraseQueries';
import { ACCOUNT_NOUNS, MONEY_NOUNS, PAYMENT_VERBS, PRODUCT_NOUNS } from '../text/tagGroups';

function isAsking(message: Message): boolean {
  return isQuestion(message) || hasTag(message, 'show', 'remind');
}

function mentionsPayment(message: Message, { hasAmount }: Entities): boolean {
  return (
    hasAmount ||
    hasTag(message, ...PAYMENT_VERBS, ...PRODUCT_NOUNS, ...MONEY_NOUNS, 'payment', 'bill')
  );
}

function asksAboutPastPayment(message: Message, entities: Entities): boolean {
  const isOnTopic = mentionsPayment(message, entities);
  if (hasTag(message, 'pastPayment')) {
    return (
      (isOnTopic || countUnknownWords(message) <= 3) &&
      (isAsking(message) || hasTag(message, 'status'))
    );
  }
  // "The last one failed, send 5k to Ada" is a new request.
  const asksForStatus =
    hasTag(message, 'status') && (isAsking(message) || !hasTag(message, 'send', 'pay', 'buy'));
  return isOnTopic && (asksForStatus || hasTag(message, 'pastQuestion'));
}

function asksForToken(message: Message, { hasAmount, identifiers }: Entities): boolean {
  return (
    hasTag(message, 'token') &&
    !hasTag(message, 'buy', 'pay', 'payBill', 'recharge') &&
    (isAsking(message) || (!hasAmount && identifiers.length === 0))
  );
}

export function asksAboutTransactions(message: Message, entities: Entities): boolean {
  if (hasTag(message, 'history', 'spending')) {
    return true;
  }
  return (
    (!hasTag(message, 'offTopic') || hasTag(message, 'howMuch')) &&
    (asksAboutPastPayment(message, entities) || asksForToken(message, entities))
  );
}

export function asksAboutBalance(message: Message, { hasAmount }: Entities): boolean {
  const isPaymentCommand =
    hasTag(message, ...PAYMENT_VERBS) &&
    !isAsking(message) &&
    (hasAmount || !hasTag(message, 'balance', 'enough'));
  const asksAboutPhoneBalance =
    hasSequence(message, ['data', 'airtime'], ['balance', 'remainder'], 1) ||
    hasSequence(message, ['howMuch'], ['data', 'airtime'], 1);
  if (isPaymentCommand || asksAboutPhoneBalance) {
    return false;
  }
  if (hasTag(message, 'balance')) {
    return !hasTag(message, 'price', 'unsupported');
  }
  const hasNoOtherTopic =
    countUnknownWords(message) === 0 && !hasTag(message, 'bill', 'offTopic', ...PRODUCT_NOUNS);
  if (hasTag(message, 'remainder', 'enough')) {
    return (
      hasTag(message, ...MONEY_NOUNS, ...ACCOUNT_NOUNS, 'possession') ||
      (hasNoOtherTopic && isQuestion(message))
    );
  }
  if (
    !hasTag(message, 'possession') ||
    hasTag(message, 'transfer', 'send', 'pay', 'payBill', 'price')
  ) {
    return false;
  }
  if (hasTag(message, ...ACCOUNT_NOUNS)) {
    return isAsking(message) || (!hasTag(message, 'move') && hasTag(message, ...MONEY_NOUNS));
  }
  return hasNoOtherTopic && isAsking(message) && hasTag(message, 'howMuch', ...MONEY_NOUNS);
}
