import type { Tag } from '../text/lexicon';
import type { Message } from '../text/Message';
import { findPhrases, getTextAt, hasSequence, hasTag } from '../text/phraseQueries';
import { PAYMENT_VERBS } from '../text/tagGroups';

const MIN_PASTED_HINT_COUNT = 2;
const OUT_OF_SCOPE_TAGS: Tag[] = [
  'hypothetical',
  'price',
  'howMuch',
  'inquiry',
  'unsupported',
  'offTopic',
  'incoming',
  'pastQuestion',
  'pastPayment',
  'addressee',
];

/** Tells whether a message is a bank alert, a receipt or a scam that the user has pasted. */
export function isPastedMessage(message: Message): boolean {
  const hints = new Set(
    findPhrases(message, 'pastedHint').map(({ startIndex }) => getTextAt(message, startIndex)),
  );
  return hasTag(message, 'pasted') || hints.size >= MIN_PASTED_HINT_COUNT;
}

/** Tells whether a message forbids or cancels an action. "I no get data, buy 2gb" does neither. */
export function isNegated(message: Message): boolean {
  return (
    hasTag(message, 'prohibition') ||
    hasSequence(message, ['prohibitive'], PAYMENT_VERBS, 8) ||
    hasSequence(
      message,
      ['negator', 'prohibitive'],
      [...PAYMENT_VERBS, 'freeze', 'remind', 'save'],
      3,
    ) ||
    (hasSequence(message, ['negator', 'prohibitive'], ['want', 'move'], 1) &&
      !hasTag(message, 'loss', 'status'))
  );
}

/** "If I withdraw 5k, how much will remain?" still asks for the balance. */
export function isHypothetical(message: Message): boolean {
  return (
    hasTag(message, 'hypothetical') &&
    !hasTag(message, 'remainder', 'enough', 'balance', 'points', 'history')
  );
}

/** Questions about prices and rules, reports, adverts, and requests that no draft can serve. */
export function isOutOfScope(message: Message): boolean {
  return (
    hasTag(message, ...OUT_OF_SCOPE_TAGS) || hasSequence(message, ['freeze'], PAYMENT_VERBS, 4)
  );
}
