import { SPENDING_PERIODS } from '@aljihu/contracts';
import type { Entities } from '../entities/extractEntities';
import type { Message } from '../text/Message';
import { countUnknownWords, hasSequence, hasTag } from '../text/phraseQueries';
import { MONEY_NOUNS, PAYMENT_VERBS, PRODUCT_NOUNS } from '../text/tagGroups';
import { asksForInformation, isQuestion } from './detectQuestion';

const PAST_PERIODS = SPENDING_PERIODS.filter((period) => period !== 'today');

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
      (asksForInformation(message) || hasTag(message, 'status'))
    );
  }
  // "The last one failed, send 5k to Ada" is a new request.
  const asksForStatus =
    hasTag(message, 'status') &&
    (asksForInformation(message) || !hasTag(message, 'send', 'pay', 'buy'));
  // Hausa's "ka tura" is both "send" and "you sent", so only the time marks the tense.
  const asksAboutYesterday =
    hasTag(message, 'yesterday') &&
    isQuestion(message) &&
    !hasTag(message, 'requestFrame', 'please', 'price', 'foreignCurrency', 'possession');
  return isOnTopic && (asksForStatus || asksAboutYesterday || hasTag(message, 'pastQuestion'));
}

function asksForToken(message: Message, { hasAmount, identifiers }: Entities): boolean {
  return (
    hasTag(message, 'token') &&
    !hasTag(message, 'buy', 'pay', 'payBill', 'recharge') &&
    (asksForInformation(message) || (!hasAmount && identifiers.length === 0))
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
