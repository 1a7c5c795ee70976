import type { Tag } from '../text/lexicon';
import type { Message } from '../text/Message';
import { getTextAt, hasTagAt, isNumberAt } from '../text/phraseQueries';
import {
  ACCOUNT_NOUNS,
  MONEY_NOUNS,
  PAYMENT_VERBS,
  PREAMBLE_TAGS,
  PRODUCT_NOUNS,
} from '../text/tagGroups';

const DETAIL_TAGS: Tag[] = [
  ...PAYMENT_VERBS,
  ...PRODUCT_NOUNS,
  ...MONEY_NOUNS,
  ...ACCOUNT_NOUNS,
  ...PREAMBLE_TAGS,
  'payment',
  'bill',
  'plan',
  'card',
  'cardEnding',
  'phone',
  'ownPhone',
  'to',
  'for',
  'from',
  'determiner',
  'thanks',
];

/** Tells whether a token states a detail of a payment, other than a name, or links two details. */
export function isDetailAt(message: Message, index: number): boolean {
  return (
    message.tokens[index]?.kind !== 'word' ||
    isNumberAt(message, index) ||
    // The naira sign of "N500" and the unit of "2g".
    /^[ng]$/.test(getTextAt(message, index)) ||
    hasTagAt(message, index, ...DETAIL_TAGS) ||
    (hasTagAt(message, index, 'goods') && hasTagAt(message, index - 1, 'for', 'determiner'))
  );
}
