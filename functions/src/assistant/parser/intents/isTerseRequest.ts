import { isDetailAt } from '../clauses/isDetailAt';
import type { Entities } from '../entities/extractEntities';
import type { Tag } from '../text/lexicon';
import type { Message } from '../text/Message';
import {
  findPhrases,
  hasSequence,
  hasTag,
  hasTagAt,
  isBoundaryAt,
  isNameWordAt,
  isNumberAt,
  listIndexes,
  listPrecedingIndexes,
} from '../text/phraseQueries';
import { PAYMENT_VERBS } from '../text/tagGroups';
import { isQuestion } from './detectQuestion';
import { isNameAndAmount } from './sentencePatterns';

const SENTENCE_TAGS: Tag[] = [
  'predicate',
  'subjectPronoun',
  'report',
  'negator',
  'want',
  'show',
  'balance',
  'status',
];

// An amount with an account, phone or meter number is strong evidence, so a note can stand beside it.
const MAX_NOTE_WORD_COUNT = 3;

/** True for "Emeka send 5k" and "MTN dash me 1gb", which are past tense in Pidgin and Yoruba. */
function hasVerbWithSubject(message: Message): boolean {
  return (
    hasSequence(message, ['network', 'bank'], ['toSender'], 1) ||
    findPhrases(message, ...PAYMENT_VERBS).some((verb) =>
      listPrecedingIndexes(message, verb, 2).some((index) => isNameWordAt(message, index)),
    )
  );
}

/** An unknown word that nothing marks as a name can be a verb, as in "MTN gave me 1gb". */
function listNameIndexes(message: Message, entities: Entities): number[] {
  const { name, identifiers } = entities;
  if (name === undefined) {
    return [];
  }
  const precedesNumber =
    isBoundaryAt(message, name.startIndex - 1) && isNumberAt(message, name.startIndex + 1);
  const isName =
    ['to', 'for', 'verb'].includes(name.marker) ||
    identifiers.length > 0 ||
    precedesNumber ||
    hasTagAt(message, name.endIndex - 1, 'person') ||
    isNameAndAmount(message, entities);
  return isName ? listIndexes(name) : [];
}

/** True for a message of payment details alone: "5k to Ada", "data don finish, 1gb please". */
export function isTerseRequest(message: Message, entities: Entities): boolean {
  const { hasAmount, dataMegabytes, identifiers } = entities;
  const hasNumber = hasAmount || dataMegabytes !== undefined || identifiers.length > 0;
  const nameIndexes = listNameIndexes(message, entities);
  const otherIndexes = [...message.tokens.keys()].filter(
    (index) =>
      !isDetailAt(message, index) &&
      !nameIndexes.includes(index) &&
      !hasTagAt(message, index, 'depleted'),
  );
  return (
    otherIndexes.length <= (hasAmount && identifiers.length > 0 ? MAX_NOTE_WORD_COUNT : 0) &&
    !otherIndexes.some((index) => hasTagAt(message, index, ...SENTENCE_TAGS)) &&
    (hasNumber || !hasTag(message, 'depleted')) &&
    !hasTag(message, 'nonFiniteVerb') &&
    !hasVerbWithSubject(message) &&
    !hasSequence(message, ['thanks'], ['for', 'to'], 2) &&
    (!isQuestion(message) || hasTag(message, 'please'))
  );
}
