import type { Tag } from '../text/lexicon';
import type { Message, Span } from '../text/Message';
import {
  hasTagAt,
  hasTagWithin,
  isCapitalizedAt,
  isNameWordAt,
  isNumberAt,
  isUnknownWordAt,
  listIndexes,
} from '../text/phraseQueries';
import { PREAMBLE_TAGS } from '../text/tagGroups';
import { isPaymentVerbAt } from './isPaymentVerbAt';

const INTRODUCER_TAGS: Tag[] = ['requestFrame', 'imperative', 'move', 'from'];
const INTERRUPTING_TAGS: Tag[] = [
  'person',
  'goods',
  'report',
  'show',
  'howMuch',
  'thanks',
  'freeze',
];
const NOUN_LIKE_VERBS: Tag[] = ['transfer', 'recharge', 'subscription', 'airtime'];
const NEW_SUBJECT_TAGS: Tag[] = ['determiner', 'subordinator', 'account', 'phone', 'ownPhone'];

function isPreambleAt(message: Message, index: number): boolean {
  return (
    (hasTagAt(message, index, ...PREAMBLE_TAGS) || isNumberAt(message, index)) &&
    !hasTagAt(message, index, ...INTRODUCER_TAGS, 'report') &&
    !isPaymentVerbAt(message, index)
  );
}

/** True for "transfer of 5k was declined". False for "transfer 5k my account is 0123456789". */
function startsWithSubjectNoun(message: Message, clause: Span): boolean {
  const nextIndex = listIndexes(clause).find((index) =>
    hasTagAt(message, index, 'predicate', ...NEW_SUBJECT_TAGS),
  );
  const hasPredicate = nextIndex !== undefined && hasTagAt(message, nextIndex, 'predicate');
  return (
    hasTagAt(message, clause.startIndex, 'nonFiniteVerb') ||
    (hasTagAt(message, clause.startIndex, ...NOUN_LIKE_VERBS) && hasPredicate)
  );
}

function allowsLaterVerb(message: Message, clause: Span): boolean {
  const { startIndex } = clause;
  const hasSubject =
    isNameWordAt(message, startIndex) || hasTagAt(message, startIndex, 'subjectPronoun');
  return (
    hasTagAt(message, startIndex, ...INTRODUCER_TAGS) ||
    (hasTagWithin(message, clause, 'commandForm') && !hasSubject)
  );
}

/** True for the "Ada" of "I want Ada to pay" and the "show" of "can you show the transfer". */
function interruptsRequest(message: Message, index: number): boolean {
  if (!isUnknownWordAt(message, index)) {
    return (
      hasTagAt(message, index, ...INTERRUPTING_TAGS) &&
      !hasTagAt(message, index, ...INTRODUCER_TAGS)
    );
  }
  const isOtherPayer = hasTagAt(message, index - 1, 'want') && isCapitalizedAt(message, index);
  const isOtherVerb = hasTagAt(message, index - 2, 'want') && hasTagAt(message, index - 1, 'to');
  return isOtherPayer || isOtherVerb;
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
