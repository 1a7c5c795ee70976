import { MAX_PAYEE_NAME_LENGTH } from '@aljihu/contracts';
import { getLexicon, type Tag } from './lexicon';
import type { Message, Span } from './normalizeMessage';
import { findPhrases, getTextAt, hasTag, hasTagAt, listFollowingIndexes } from './phraseQueries';

/** What introduces a name, from the strongest evidence to the weakest. */
const MARKERS = ['as', 'to', 'verb', 'possessive', 'for', 'none'] as const;

type NameMarker = (typeof MARKERS)[number];

export interface Name extends Span {
  /** As typed, in lower case. */
  text: string;
  marker: NameMarker;
}

const MAX_NAME_WORD_COUNT = 4;
const VERBS: Tag[] = ['transfer', 'send', 'move', 'pay', 'recharge', 'buy', 'pastPayment', 'owe'];
const OWNED_NOUNS: Tag[] = ['phone', 'account', 'power', 'cable', 'cableBiller'];

function isNameWord(message: Message, index: number): boolean {
  const token = message.tokens[index];
  if (token?.kind !== 'word' || token.text.length < 2 || getLexicon().numberWords.has(token.text)) {
    return false;
  }
  return message.phrasesByToken[index]?.length === 0 || hasTagAt(message, index, 'person');
}

function listNameSpans(message: Message): Span[] {
  const spans: Span[] = [];
  for (const index of message.tokens.keys()) {
    const lastSpan = spans.at(-1);
    if (!isNameWord(message, index)) {
      continue;
    }
    if (lastSpan?.endIndex === index) {
      lastSpan.endIndex += 1;
    } else {
      spans.push({ startIndex: index, endIndex: index + 1 });
    }
  }
  return spans;
}

function getMarker(message: Message, { startIndex, endIndex }: Span): NameMarker {
  // "to my mum", "zigara m Ada", "zuwa asusun Musa".
  const hasFiller = hasTagAt(message, startIndex - 1, 'determiner', 'account', 'phone');
  const markerIndex = startIndex - (hasFiller ? 2 : 1);
  if (hasTagAt(message, markerIndex, 'as')) {
    return 'as';
  }
  // In "want to pay", "to" marks the infinitive.
  if (
    hasTagAt(message, markerIndex, 'to') &&
    !hasTagAt(message, markerIndex - 1, 'want', 'remind')
  ) {
    return 'to';
  }
  if (hasTagAt(message, markerIndex, ...VERBS)) {
    return 'verb';
  }
  if (
    getTextAt(message, endIndex) === 's' ||
    hasTagAt(message, endIndex, ...OWNED_NOUNS) ||
    hasTagAt(message, startIndex - 1, 'phone', 'account')
  ) {
    return 'possessive';
  }
  return hasTagAt(message, markerIndex, 'for') ? 'for' : 'none';
}

function createName(message: Message, span: Span): Name {
  const text = message.tokens
    .slice(span.startIndex, span.endIndex)
    .map(
      ({ separator, typedText }, offset) =>
        (offset > 0 && separator === '-' ? '-' : ' ') + typedText,
    )
    .join('');
  return {
    ...span,
    text: text.trim().toLowerCase().normalize('NFC'),
    marker: getMarker(message, span),
  };
}

/** After "save ... as", any words are the name, even "Rent" or "Shop 2". */
function listLabelSpans(message: Message): Span[] {
  return findPhrases(message, 'as').flatMap((marker) => {
    const indexes = listFollowingIndexes(message, marker, MAX_NAME_WORD_COUNT + 1);
    const startIndex = indexes.find((index) => !hasTagAt(message, index, 'determiner'));
    const endIndex =
      indexes.find(
        (index) =>
          index !== startIndex &&
          (/^(s|\d{3,})$/.test(getTextAt(message, index)) ||
            hasTagAt(message, index, ...OWNED_NOUNS, 'bank', 'for', 'stopWord')),
      ) ?? marker.endIndex + indexes.length;
    const isLabel =
      hasTag(message, 'save') &&
      startIndex !== undefined &&
      startIndex < endIndex &&
      message.tokens[startIndex]?.kind === 'word' &&
      !hasTagAt(message, startIndex, ...OWNED_NOUNS, 'ownPhone');
    return isLabel ? [{ startIndex, endIndex }] : [];
  });
}

/** Finds the most likely name: a short run of words that are in no vocabulary, or are a relation. */
export function extractName(message: Message): Name | undefined {
  return [...listLabelSpans(message), ...listNameSpans(message)]
    .filter(({ startIndex, endIndex }) => endIndex - startIndex <= MAX_NAME_WORD_COUNT)
    .map((span) => createName(message, span))
    .filter(({ text }) => text.length <= MAX_PAYEE_NAME_LENGTH)
    .sort((left, right) => MARKERS.indexOf(left.marker) - MARKERS.indexOf(right.marker))[0];
}
