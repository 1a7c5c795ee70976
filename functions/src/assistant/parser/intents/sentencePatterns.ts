import type { Entities } from '../entities/extractEntities';
import { isLikelyName } from '../entities/extractName';
import type { Message } from '../text/Message';
import {
  countUnknownWords,
  findPhrases,
  hasSequence,
  hasTagAt,
  hasTagWithin,
  listFollowingIndexes,
} from '../text/phraseQueries';
import { MONEY_NOUNS, PAYMENT_VERBS, PRODUCT_NOUNS } from '../text/tagGroups';

// ₦50. A number that is not a multiple of it, as in "testing 123", needs a verb to be an amount.
const ROUND_AMOUNT_KOBO = 5000;

export function hasRecipient({ name }: Entities): boolean {
  return name?.marker === 'to' || name?.marker === 'verb';
}

/** True when every word is in the vocabulary or in the name, so the message has no other topic. */
export function isFullyRecognized(message: Message, { name, identifiers }: Entities): boolean {
  const isNameCertain = name !== undefined && (name.marker !== 'none' || identifiers.length > 0);
  return countUnknownWords(message) <= (isNameCertain ? name.endIndex - name.startIndex : 0);
}

/** True for "give Ada 5k for her handout", whose purpose can be in any words. */
export function statesPurpose(message: Message, { name, amount }: Entities): boolean {
  return (
    name !== undefined &&
    isLikelyName(message, name.startIndex) &&
    amount.mentions.some(({ endIndex }) =>
      hasTagAt(message, endIndex, 'for', 'purpose', 'naira', 'money'),
    )
  );
}

/** True for a message such as "Ada 5k", which has nothing else. */
export function isNameAndAmount({ tokens, phrases }: Message, { name, amount }: Entities): boolean {
  const [mention] = amount.mentions;
  return (
    name?.startIndex === 1 &&
    mention?.endIndex === tokens.length - 1 &&
    phrases.every(({ tag }) => tag === 'person' || tag === 'naira') &&
    mention.startIndex <= 3 &&
    (mention.amountKobo ?? 0) % ROUND_AMOUNT_KOBO === 0
  );
}

/** Tells whether a common verb, such as "put" or "give", has money as its object. */
export function movesMoney(message: Message, { amount, hasAmount }: Entities): boolean {
  if (hasAmount && hasSequence(message, ['focusFrame'], ['move'], 3)) {
    return true;
  }
  const amountIndexes = new Set(amount.mentions.map(({ startIndex }) => startIndex));
  return findPhrases(message, 'move').some((verb) =>
    listFollowingIndexes(message, verb, 5).some(
      (index) => amountIndexes.has(index) || hasTagAt(message, index, ...MONEY_NOUNS),
    ),
  );
}

/** In "send 5k to Ada for data" and "send Ada 5k to buy data" the product is only the reason. */
export function isProductOnlyPurpose(message: Message, entities: Entities): boolean {
  const [noun] = findPhrases(message, ...PRODUCT_NOUNS, 'bill');
  const [verb] = findPhrases(message, ...PAYMENT_VERBS, 'move');
  if (!noun || !verb || !entities.name || hasTagAt(message, verb.startIndex, 'buy', 'recharge')) {
    return false;
  }
  const gap = { startIndex: entities.name.endIndex, endIndex: noun.startIndex };
  return hasRecipient(entities) && hasTagWithin(message, gap, 'for', 'purpose');
}
