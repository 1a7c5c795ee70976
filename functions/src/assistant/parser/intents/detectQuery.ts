import { SPENDING_PERIODS } from '@aljihu/contracts';
import type { Entities } from '../entities/extractEntities';
import type { Message } from '../text/Message';
import { countUnknownWords, hasSequence, hasTag } from '../text/phraseQueries';
import { ACCOUNT_NOUNS, MONEY_NOUNS, PAYMENT_VERBS, PRODUCT_NOUNS } from '../text/tagGroups';
import { isQuestion } from './detectNonRequest';

const PAST_PERIODS = SPENDING_PERIODS.filter((period) => period !== 'today');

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

/** True for "what is on my card this month", which has no verb of spending. */
function asksAboutPeriod(message: Message): boolean {
  const namesPayments =
    hasTag(message, 'card', 'pastPayment') ||
    (hasTag(message, 'money', 'bill', 'payment', ...PRODUCT_NOUNS) &&
      !hasTag(message, 'possession'));
  const isQuery =
    hasTag(message, 'howMuch') ||
    (hasTag(message, 'question', 'show') && !hasTag(message, ...PAYMENT_VERBS));
  return (
    namesPayments &&
    isQuery &&
    hasTag(message, ...PAST_PERIODS, 'recently') &&
    !hasTag(message, 'balance', 'remainder', 'enough', 'price', 'inquiry', 'foreignCurrency')
  );
}

export function asksAboutTransactions(message: Message, entities: Entities): boolean {
  if (hasTag(message, 'history')) {
    return true;
  }
  // "How much is left after what I spent?" asks for the balance.
  if (hasSequence(message, ['howMuch'], ['remainder'], 4)) {
    return false;
  }
  if (hasTag(message, 'spending') || asksAboutPeriod(message)) {
    return true;
  }
  return (
    (!hasTag(message, 'remainder') || hasTag(message, 'pastQuestion')) &&
    (!hasTag(message, 'offTopic') || hasTag(message, 'howMuch')) &&
    (asksAboutPastPayment(message, entities) || asksForToken(message, entities))
  );
}

function hasOtherTopic(message: Message): boolean {
  return countUnknownWords(message) > 0 || hasTag(message, 'bill', 'offTopic', ...PRODUCT_NOUNS);
}

/** True for "how much is left" and "do I have enough for shoes". */
function asksAboutRemainder(message: Message): boolean {
  return (
    hasTag(message, ...MONEY_NOUNS, ...ACCOUNT_NOUNS) ||
    (hasTag(message, 'enough') && hasTag(message, 'possession') && !hasTag(message, 'offTopic')) ||
    (!hasOtherTopic(message) && (isQuestion(message) || hasTag(message, 'possession')))
  );
}

/** True for "what is in my wallet", "how much do I have" and "check my GTB account". */
function asksAboutFunds(message: Message): boolean {
  if (hasTag(message, 'transfer', 'send', 'pay', 'payBill', 'price')) {
    return false;
  }
  const hasAccount = hasTag(message, ...ACCOUNT_NOUNS);
  const hasMoney = hasTag(message, ...MONEY_NOUNS);
  if (!hasTag(message, 'possession')) {
    const asksToCheck =
      hasSequence(message, ['show'], ['account', 'rail'], 3) && !hasOtherTopic(message);
    return (
      (asksToCheck ||
        (hasAccount &&
          hasTag(message, 'money') &&
          hasTag(message, 'howMuch', 'show', 'question'))) &&
      !hasTag(message, 'inquiry', 'unsupported', 'phone', 'card', 'move')
    );
  }
  return hasAccount
    ? isAsking(message) || (hasMoney && !hasTag(message, 'move'))
    : !hasOtherTopic(message) && isAsking(message) && (hasMoney || hasTag(message, 'howMuch'));
}

/** True for "pay dstv from my balance" and "can you send what is left to Ada?". */
function paysFromBalance(message: Message, { hasAmount }: Entities): boolean {
  if (isAsking(message)) {
    return (
      hasSequence(message, ['transfer', 'send', 'pay', 'payBill'], ['balance', 'remainder'], 5) &&
      !hasTag(message, 'howMuch', 'show', 'enough', 'hypothetical', 'toSender')
    );
  }
  return hasTag(message, ...PAYMENT_VERBS) && (hasAmount || !hasTag(message, 'enough', 'toSender'));
}

export function asksAboutBalance(message: Message, entities: Entities): boolean {
  const asksAboutPhoneBalance =
    hasSequence(message, ['data', 'airtime'], ['balance', 'remainder'], 1) ||
    hasSequence(message, ['howMuch'], ['data', 'airtime'], 1);
  if (paysFromBalance(message, entities) || asksAboutPhoneBalance) {
    return false;
  }
  if (hasTag(message, 'balance')) {
    return !hasTag(message, 'price', 'unsupported');
  }
  return hasTag(message, 'remainder', 'enough')
    ? asksAboutRemainder(message)
    : asksAboutFunds(message);
}

/** Igbo's "akara m" means both "my points" and "my line". */
export function asksAboutPoints(message: Message): boolean {
  return (
    hasTag(message, 'points') &&
    !(hasTag(message, 'ownPhone') && hasTag(message, ...PAYMENT_VERBS, ...PRODUCT_NOUNS, 'move'))
  );
}
