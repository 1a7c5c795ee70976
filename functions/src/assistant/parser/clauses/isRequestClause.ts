import type { Tag } from '../text/lexicon';
import type { Message, Span } from '../text/normalizeMessage';
import {
  hasTagAt,
  hasTagWithin,
  isCapitalizedAt,
  isNameWordAt,
  isNumberAt,
  isUnknownWordAt,
  listFollowingIndexes,
  listIndexes,
} from '../text/phraseQueries';
import {
  DURATION_UNITS,
  MONEY_NOUNS,
  PAYMENT_VERBS,
  PREAMBLE_TAGS,
  PRODUCT_NOUNS,
} from '../text/tagGroups';

const MAX_OBJECT_DISTANCE = 5;
const PURCHASE_NOUNS: Tag[] = [...PRODUCT_NOUNS, 'bill', 'plan', 'subscription', 'card'];
const INTRODUCER_TAGS: Tag[] = ['requestFrame', 'imperative', 'move', 'from'];
const VERB_TAGS: Tag[] = [...PAYMENT_VERBS, 'billHelp'];

/** True for "buy fuel" and "I need a charger for my tv". False for "buy Ada 1gb" and "renew it". */
function hasUnrelatedObject(message: Message, objectIndexes: number[]): boolean {
  const endOffset = objectIndexes.findIndex((index) => hasTagAt(message, index, 'to', 'for'));
  const directIndexes = endOffset === -1 ? objectIndexes : objectIndexes.slice(0, endOffset);
  return (
    !directIndexes.some((index) => hasTagAt(message, index, ...PURCHASE_NOUNS)) &&
    directIndexes.some(
      (index) => isUnknownWordAt(message, index) || hasTagAt(message, index, 'goods'),
    )
  );
}

/** A common verb, such as "give" or "need", is a payment verb only with a suitable object. */
function isPaymentVerbAt(message: Message, index: number): boolean {
  if (!hasTagAt(message, index, ...VERB_TAGS, 'want', 'move')) {
    return false;
  }
  const verb = { startIndex: index, endIndex: index + 1 };
  const objectIndexes = listFollowingIndexes(message, verb, MAX_OBJECT_DISTANCE);
  const hasObject = (tags: Tag[]): boolean =>
    objectIndexes.some((objectIndex) => hasTagAt(message, objectIndex, ...tags));
  if (hasTagAt(message, index, 'buy')) {
    return !hasUnrelatedObject(message, objectIndexes);
  }
  if (hasTagAt(message, index, ...VERB_TAGS)) {
    return true;
  }
  if (hasTagAt(message, index, 'want')) {
    return (
      hasObject(PRODUCT_NOUNS) &&
      !hasObject(['show', 'report']) &&
      !hasUnrelatedObject(message, objectIndexes)
    );
  }
  return (
    hasObject([...PURCHASE_NOUNS, ...MONEY_NOUNS]) ||
    (objectIndexes.some((objectIndex) => isNumberAt(message, objectIndex)) &&
      !hasObject(DURATION_UNITS))
  );
}

/** True for "transfer of 5k was declined". False for "transfer 5k my account is 0123456789". */
function startsWithSubjectNoun(message: Message, clause: Span): boolean {
  const nextIndex = listIndexes(clause).find((index) =>
    hasTagAt(
      message,
      index,
      'predicate',
      'determiner',
      'subordinator',
      'account',
      'phone',
      'ownPhone',
    ),
  );
  return (
    hasTagAt(message, clause.startIndex, 'nonFiniteVerb') ||
    (hasTagAt(message, clause.startIndex, 'transfer', 'recharge', 'subscription', 'airtime') &&
      nextIndex !== undefined &&
      hasTagAt(message, nextIndex, 'predicate'))
  );
}

/** True for "brother", "Ada" and "show" in "I want my brother to pay", "can you show the transfer". */
function interruptsRequest(message: Message, index: number): boolean {
  const isOtherPayer =
    hasTagAt(message, index - 1, 'want') &&
    isUnknownWordAt(message, index) &&
    isCapitalizedAt(message, index);
  return (
    isOtherPayer ||
    (hasTagAt(message, index, 'person', 'report', 'show', 'howMuch') &&
      !hasTagAt(message, index, ...INTRODUCER_TAGS))
  );
}

function isPreambleAt(message: Message, index: number): boolean {
  return (
    (hasTagAt(message, index, ...PREAMBLE_TAGS) || isNumberAt(message, index)) &&
    !hasTagAt(message, index, ...VERB_TAGS, ...INTRODUCER_TAGS, 'report')
  );
}

function allowsLaterVerb(message: Message, clause: Span): boolean {
  const hasSubject =
    isNameWordAt(message, clause.startIndex) ||
    hasTagAt(message, clause.startIndex, 'subjectPronoun');
  return (
    hasTagAt(message, clause.startIndex, ...INTRODUCER_TAGS) ||
    (hasTagWithin(message, clause, 'commandForm') && !hasSubject)
  );
}

/**
 * Tells whether clause asks for a payment: after its preamble, it starts with a payment verb
 * ("send 5k") or with words that lead to one ("I want to send", "use my Visa to pay").
 */
export function isRequestClause(message: Message, clause: Span): boolean {
  const startIndex = listIndexes(clause).find((index) => !isPreambleAt(message, index));
  if (startIndex === undefined) {
    return false;
  }
  const body = { startIndex, endIndex: clause.endIndex };
  const verbIndex = allowsLaterVerb(message, body)
    ? listIndexes(body).find(
        (index) => isPaymentVerbAt(message, index) || interruptsRequest(message, index),
      )
    : startIndex;
  return (
    verbIndex !== undefined &&
    isPaymentVerbAt(message, verbIndex) &&
    !startsWithSubjectNoun(message, body)
  );
}
