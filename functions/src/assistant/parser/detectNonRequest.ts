import type { Entities } from './extractEntities';
import type { Message } from './normalizeMessage';
import { findPhrases, getTextAt, hasSequence, hasTag } from './phraseQueries';
import { PAYMENT_VERBS } from './tagGroups';

const MIN_PASTED_HINT_COUNT = 2;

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
    hasSequence(message, ['negator'], [...PAYMENT_VERBS, 'freeze', 'remind', 'save'], 3) ||
    hasSequence(message, ['negator'], ['want', 'move'], 1)
  );
}

export function isQuestion(message: Message): boolean {
  return (
    hasTag(message, 'question', 'howMuch', 'pastQuestion') ||
    message.tokens.some(({ kind, typedText }) => kind === 'boundary' && typedText.includes('?'))
  );
}

/** Questions about prices and rules, reports of the past, and requests that no draft can serve. */
export function isOutOfScope(message: Message, { hasAmount }: Entities): boolean {
  // In "send Ada 50k for her flight" the unrelated noun follows the request.
  const [unrelatedNoun] = findPhrases(message, 'offTopic');
  const isPurpose =
    hasAmount &&
    hasSequence(message, ['for'], ['offTopic'], 3) &&
    hasTag(message, ...PAYMENT_VERBS);
  const followsProduct = findPhrases(message, 'airtime', 'data', 'gigabytes', 'cableBiller').some(
    ({ startIndex }) => startIndex < (unrelatedNoun?.startIndex ?? 0),
  );
  return (
    hasTag(
      message,
      'hypothetical',
      'price',
      'howMuch',
      'inquiry',
      'unsupported',
      'incoming',
      'pastPayment',
      'pastQuestion',
    ) ||
    (unrelatedNoun !== undefined && !isPurpose && !followsProduct)
  );
}
