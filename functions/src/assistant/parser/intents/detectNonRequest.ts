import type { Entities } from '../entities/extractEntities';
import type { Message, Phrase } from '../text/normalizeMessage';
import {
  findPhrases,
  getTextAt,
  hasSequence,
  hasTag,
  hasTagAt,
  listPrecedingIndexes,
} from '../text/phraseQueries';
import { PAYMENT_VERBS } from '../text/tagGroups';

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

export function isQuestion(message: Message): boolean {
  return (
    hasTag(message, 'question', 'howMuch', 'pastQuestion') ||
    message.tokens.some(({ kind, typedText }) => kind === 'boundary' && typedText.includes('?'))
  );
}

/** True for "Ada will send 5k" and "Dayo fi 5k ranse si mi". False for "Oga, abeg send 5k". */
function hasOtherSubject(message: Message, verb: Phrase): boolean {
  const indexes = listPrecedingIndexes(message, verb, 4);
  const requestOffset = indexes.findLastIndex((index) =>
    hasTagAt(message, index, 'please', 'speaker'),
  );
  const subjectIndexes = indexes.slice(requestOffset + 1);
  const subjectIndex = subjectIndexes.find((index) => {
    const startsClause =
      message.tokens[index - 1]?.kind === 'boundary' || hasTagAt(message, index - 1, 'tell');
    return (
      hasTagAt(message, index, 'thirdPerson', 'person') ||
      (startsClause && message.phrasesByToken[index]?.length === 0)
    );
  });
  return (
    subjectIndex !== undefined &&
    (subjectIndexes.some(
      (index) => index > subjectIndex && hasTagAt(message, index, 'auxiliary'),
    ) ||
      (hasTag(message, 'toSender') && !hasTagAt(message, subjectIndex, 'person')))
  );
}

/** True for "the network is slow, buy 1gb" and "send Ada 50k for her flight". */
function isReasonForRequest(
  message: Message,
  { hasAmount, identifiers }: Entities,
  phrase: Phrase,
): boolean {
  const precedesCommand = findPhrases(message, ...PAYMENT_VERBS).some(
    ({ startIndex }) =>
      startIndex > phrase.endIndex - 1 &&
      (message.tokens[startIndex - 1]?.kind === 'boundary' ||
        hasTagAt(message, startIndex - 1, 'please')),
  );
  if (
    precedesCommand &&
    (hasAmount || hasTag(message, 'airtime', 'data', 'gigabytes', 'megabytes', 'cableBiller'))
  ) {
    return identifiers.length === 0 && !isQuestion(message);
  }
  const followsPurpose = listPrecedingIndexes(message, phrase, 5).some(
    (index) =>
      hasTagAt(message, index, 'airtime', 'data', 'gigabytes', 'megabytes') ||
      (hasAmount && hasTagAt(message, index, 'for') && hasTag(message, 'send', 'transfer')),
  );
  return phrase.tag === 'offTopic' && followsPurpose;
}

/** Questions about prices and rules, reports, and requests that no draft can serve. */
export function isOutOfScope(message: Message, entities: Entities): boolean {
  const remark = findPhrases(message, 'inquiry', 'pastPayment', 'offTopic').at(-1);
  return (
    hasTag(
      message,
      'hypothetical',
      'price',
      'howMuch',
      'unsupported',
      'incoming',
      'pastQuestion',
    ) ||
    hasSequence(message, ['freeze'], PAYMENT_VERBS, 4) ||
    findPhrases(message, ...PAYMENT_VERBS, 'move').some((verb) => hasOtherSubject(message, verb)) ||
    (remark !== undefined && !isReasonForRequest(message, entities, remark))
  );
}
