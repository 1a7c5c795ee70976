import type { Tag } from '../text/lexicon';
import type { Message } from '../text/Message';
import {
  findPhrases,
  hasTag,
  hasTagAt,
  hasTagWithin,
  isCapitalizedAt,
  isNumberAt,
  isUnknownWordAt,
  listFollowingIndexes,
} from '../text/phraseQueries';
import {
  ACCOUNT_NOUNS,
  DURATION_UNITS,
  MONEY_NOUNS,
  PAYMENT_VERBS,
  PRODUCT_NOUNS,
} from '../text/tagGroups';
import { isDetailAt } from './isDetailAt';

const MAX_OBJECT_TOKEN_COUNT = 7;
const PURCHASE_NOUNS: Tag[] = [...PRODUCT_NOUNS, 'bill', 'plan', 'subscription', 'card'];

/** Returns the indexes after the verb at verbIndex, up to the first token with one of endTags. */
function listObjectIndexes(message: Message, verbIndex: number, endTags: Tag[]): number[] {
  const verb = { startIndex: verbIndex, endIndex: verbIndex + 1 };
  const indexes = listFollowingIndexes(message, verb, MAX_OBJECT_TOKEN_COUNT);
  const endOffset = indexes.findIndex((index) => hasTagAt(message, index, ...endTags));
  return endOffset === -1 ? indexes : indexes.slice(0, endOffset);
}

/** True for "buy Ada 1gb", "load 500" and "renew it". False for "buy fuel 5k" and "transfer calls". */
function hasPaymentObject(message: Message, verbIndex: number): boolean {
  const indexes = listObjectIndexes(message, verbIndex, ['to', 'for']);
  const namesProduct = [verbIndex, ...indexes].some((index) =>
    hasTagAt(message, index, ...PURCHASE_NOUNS),
  );
  const namesMoneyOrPayee = indexes.some(
    (index) =>
      isNumberAt(message, index) ||
      isCapitalizedAt(message, index) ||
      hasTagAt(message, index, ...MONEY_NOUNS, ...ACCOUNT_NOUNS, 'phone', 'ownPhone'),
  );
  const namesOtherThing = indexes.some(
    (index) => isUnknownWordAt(message, index) || hasTagAt(message, index, 'goods'),
  );
  return (
    namesProduct || !namesOtherThing || (namesMoneyOrPayee && !hasTagAt(message, verbIndex, 'buy'))
  );
}

/** True for "I need 500 airtime". False for "I need 5k for light". */
function wantsProduct(message: Message, verbIndex: number): boolean {
  const endTags: Tag[] = ['to', 'for', 'purpose', 'show', 'report', 'save'];
  return listObjectIndexes(message, verbIndex, endTags).some((index) =>
    hasTagAt(message, index, ...PRODUCT_NOUNS),
  );
}

/** True for "na 2gb I want" and "credit don finish, I need 500", whose product precedes the verb. */
function wantsEarlierProduct(message: Message, verbIndex: number): boolean {
  const [product] = findPhrases(message, ...PRODUCT_NOUNS);
  return (
    product !== undefined &&
    product.startIndex < verbIndex &&
    hasTagAt(message, verbIndex, 'requestFrame') &&
    !hasTag(message, 'negator', 'prohibitive', 'question', 'money', 'goods') &&
    listObjectIndexes(message, verbIndex, []).every((index) => isDetailAt(message, index))
  );
}

/** True for "give Ada 5k". False for "take 5 minutes". */
function movesMoneyOrProduct(message: Message, verbIndex: number): boolean {
  return listObjectIndexes(message, verbIndex, DURATION_UNITS).some(
    (index) =>
      hasTagAt(message, index, ...PURCHASE_NOUNS, ...MONEY_NOUNS) ||
      (isNumberAt(message, index) && !hasTagAt(message, index + 1, ...DURATION_UNITS)),
  );
}

/** True for "5k ni ki o fun Ade" (5k is what you should give Ade). */
function hasFrontedObject(message: Message, verbIndex: number): boolean {
  return hasTagWithin(message, { startIndex: verbIndex - 3, endIndex: verbIndex }, 'focusFrame');
}

/** A common verb, such as "buy", "need" or "give", is a payment verb only with a suitable object. */
export function isPaymentVerbAt(message: Message, index: number): boolean {
  if (hasTagAt(message, index, 'buy', 'recharge', 'transfer')) {
    return hasTagAt(message, index, 'commandForm') || hasPaymentObject(message, index);
  }
  return (
    hasTagAt(message, index, ...PAYMENT_VERBS, 'billHelp') ||
    (hasTagAt(message, index, 'want') &&
      (wantsProduct(message, index) || wantsEarlierProduct(message, index))) ||
    (hasTagAt(message, index, 'move') &&
      (movesMoneyOrProduct(message, index) || hasFrontedObject(message, index)))
  );
}
