import type { Tag } from '../text/lexicon';
import { createMessage, type Message, type Phrase, type Span } from '../text/Message';
import {
  hasPunctuationAt,
  hasTagAt,
  hasTagWithin,
  isBoundaryAt,
  isNameWordAt,
  isNumberAt,
  listIndexes,
} from '../text/phraseQueries';
import { PAYMENT_VERBS, PRODUCT_NOUNS } from '../text/tagGroups';
import { isDetailAt } from './isDetailAt';

/** Tags that would make the whole message a query or a remark. */
const REMARK_TAGS: Tag[] = [
  'inquiry',
  'negator',
  'offTopic',
  'unsupported',
  'incoming',
  'loss',
  'pastPayment',
  'status',
  'history',
  'spending',
  'balance',
  'remainder',
  'enough',
  'possession',
];

/** False for "please transfer it", which can be the end of a complaint about a pending transfer. */
function isSpecificRequest(message: Message, clause: Span): boolean {
  return (
    hasTagWithin(message, clause, ...PRODUCT_NOUNS, 'bill', 'pay', 'payBill', 'buy') ||
    listIndexes(clause).some(
      (index) =>
        isNumberAt(message, index) ||
        (isNameWordAt(message, index) && hasTagAt(message, index - 1, 'to', 'send')),
    )
  );
}

function isStatement(message: Message, clause: Span): boolean {
  return (
    !hasPunctuationAt(message, clause.endIndex, '?') &&
    !hasTagWithin(message, clause, 'question', 'howMuch', 'pastQuestion', 'show', 'remind') &&
    listIndexes(clause).some(
      (index) => !isDetailAt(message, index) && !isNameWordAt(message, index),
    )
  );
}

/** In "send 3k to Ada, she has no data" the product is not what the user pays for. */
function listMaskedTags(message: Message, request: Span): Tag[] {
  const productTags: Tag[] = [...PRODUCT_NOUNS, 'bill'];
  const isTransfer =
    hasTagWithin(message, request, 'send', 'transfer') &&
    !hasTagWithin(message, request, ...productTags);
  return [...REMARK_TAGS, ...PAYMENT_VERBS, ...(isTransfer ? productTags : [])];
}

/** Returns the indexes of "for her flight" in "send Ada 50k for her flight", or of a bill's name. */
function listPurposeIndexes(message: Message, request: Span): number[] {
  const indexes = listIndexes(request);
  const objectIndex =
    indexes.find(
      (index) => isNumberAt(message, index) || hasTagAt(message, index, ...PRODUCT_NOUNS),
    ) ?? request.endIndex;
  const startIndex =
    indexes.find(
      (index) =>
        hasTagAt(message, index, 'payBill') ||
        (index > objectIndex && hasTagAt(message, index, 'for', 'purpose', 'subordinator')),
    ) ?? request.endIndex;
  return listIndexes({ startIndex, endIndex: request.endIndex });
}

/** Retags as a stop word each phrase that has one of tags and lies within indexes. */
function maskPhrases(message: Message, indexes: number[], tags: Tag[]): Message {
  const indexSet = new Set(indexes);
  const isMasked = (phrase: Phrase): boolean =>
    tags.includes(phrase.tag) &&
    listIndexes(phrase).every((index) => indexSet.has(index) || isBoundaryAt(message, index));
  return createMessage(
    message.tokens,
    message.phrases.map((phrase) => (isMasked(phrase) ? { ...phrase, tag: 'stopWord' } : phrase)),
  );
}

/**
 * Masks the reasons that surround a request, so that "my last transfer failed, send 5k to Ada" is
 * not a query. Questions, prohibitions, conditions and payment details keep their tags.
 */
export function maskBackground(message: Message, clauses: Span[], requestClauses: Span[]): Message {
  const request = requestClauses.find((clause) => isSpecificRequest(message, clause));
  if (request === undefined) {
    return message;
  }
  const requestSet = new Set(requestClauses);
  const statementIndexes = clauses
    .filter((clause) => !requestSet.has(clause) && isStatement(message, clause))
    .flatMap(listIndexes);
  const withoutStatements = maskPhrases(
    message,
    statementIndexes,
    listMaskedTags(message, request),
  );
  const withoutPurpose = maskPhrases(
    withoutStatements,
    listPurposeIndexes(message, request),
    REMARK_TAGS,
  );
  // In "I went to Onitsha, send Ada 3k" the first name is not the recipient.
  const leadingIndexes = statementIndexes.filter((index) => index < request.startIndex);
  return maskPhrases(withoutPurpose, leadingIndexes, ['to', 'for']);
}
