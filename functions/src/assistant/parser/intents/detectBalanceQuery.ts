import type { Entities } from '../entities/extractEntities';
import type { Message } from '../text/Message';
import { countUnknownWords, hasSequence, hasTag } from '../text/phraseQueries';
import { ACCOUNT_NOUNS, MONEY_NOUNS, PAYMENT_VERBS, PRODUCT_NOUNS } from '../text/tagGroups';
import { asksForInformation, isQuestion } from './detectQuestion';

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

/** True for "what is in my wallet" and "how much do I have". */
function asksAboutPossession(message: Message): boolean {
  const hasMoney = hasTag(message, ...MONEY_NOUNS);
  return hasTag(message, ...ACCOUNT_NOUNS)
    ? asksForInformation(message) || (hasMoney && !hasTag(message, 'move'))
    : !hasOtherTopic(message) &&
        asksForInformation(message) &&
        (hasMoney || hasTag(message, 'howMuch'));
}

/** True for "check my GTB account" and "how much money, savings account?". */
function asksAboutAccount(message: Message): boolean {
  const asksToCheck =
    hasSequence(message, ['show'], ['account', 'rail'], 3) && !hasOtherTopic(message);
  const asksAboutMoney =
    hasTag(message, ...ACCOUNT_NOUNS) &&
    hasTag(message, 'money') &&
    hasTag(message, 'howMuch', 'show', 'question');
  return (
    (asksToCheck || asksAboutMoney) &&
    !hasTag(message, 'inquiry', 'unsupported', 'phone', 'card', 'move')
  );
}

/** True for "pay dstv from my balance" and "can you send what is left to Ada?". */
function paysFromBalance(message: Message, { hasAmount }: Entities): boolean {
  if (asksForInformation(message)) {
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
  if (hasTag(message, 'remainder', 'enough')) {
    return asksAboutRemainder(message);
  }
  if (hasTag(message, 'transfer', 'send', 'pay', 'payBill', 'price')) {
    return false;
  }
  return hasTag(message, 'possession') ? asksAboutPossession(message) : asksAboutAccount(message);
}

/** Igbo's "akara m" means both "my points" and "my line". */
export function asksAboutPoints(message: Message): boolean {
  return (
    hasTag(message, 'points') &&
    !hasTag(message, 'sport') &&
    !(hasTag(message, 'ownPhone') && hasTag(message, ...PAYMENT_VERBS, ...PRODUCT_NOUNS, 'move'))
  );
}
