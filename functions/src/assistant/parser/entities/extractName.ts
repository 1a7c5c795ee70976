import { MAX_PAYEE_NAME_LENGTH } from '@aljihu/contracts';
import type { Tag } from '../text/lexicon';
import type { Message, Span } from '../text/Message';
import {
  findPhrases,
  getTextAt,
  hasTag,
  hasTagAt,
  isCapitalizedAt,
  isNameWordAt,
  listFollowingIndexes,
} from '../text/phraseQueries';

/** What introduces a name, from the strongest evidence to the weakest. */
const MARKERS = ['as', 'to', 'verb', 'possessive', 'for', 'none'] as const;

type NameMarker = (typeof MARKERS)[number];

export interface Name extends Span {
  /** As typed, in lower case. */
  text: string;
  marker: NameMarker;
}

const MAX_NAME_WORD_COUNT = 4;
const VERBS: Tag[] = [
  'transfer',
  'send',
  'move',
  'pay',
  'recharge',
  'buy',
  'pastPayment',
  'owe',
  'save',
];
const OWNED_NOUNS: Tag[] = ['phone', 'account', 'power', 'cable', 'cableBiller'];

export function isLikelyName(message: Message, index: number): boolean {
  return hasTagAt(message, index, 'person') || isCapitalizedAt(message, index);
}

function listNameSpans(message: Message): Span[] {
  const spans: Span[] = [];
  for (const index of message.tokens.keys()) {
    const lastSpan = spans.at(-1);
    if (!isNameWordAt(message, index)) {
      continue;
    }
    // "Ada's mum" and "Ada and Bola" stay whole, so that neither resolves to Ada.
    const isJoined =
      lastSpan?.endIndex === index - 1 &&
      /^(s|and)$/.test(getTextAt(message, index - 1)) &&
      isLikelyName(message, index);
    if (lastSpan && (lastSpan.endIndex === index || isJoined)) {
      lastSpan.endIndex = index + 1;
    } else {
      spans.push({ startIndex: index, endIndex: index + 1 });
    }
  }
  return spans;
}

function getMarker(message: Message, { startIndex, endIndex }: Span): NameMarker {
  // "to my mum", "zigara m Ada", "zuwa asusun Musa".
  const hasFiller = hasTagAt(message, startIndex - 1, 'determiner', 'account', 'bank', 'phone');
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
  // "Get Ada 1gb", "Ade ni mo fe fun", "na Efe I wan pay".
  const isObject =
    hasTagAt(message, markerIndex, 'want') ||
    hasTagAt(message, endIndex, 'focusFrame') ||
    (hasTagAt(message, markerIndex, 'copula') && hasTagAt(message, endIndex, 'requestFrame'));
  if (hasTagAt(message, markerIndex, ...VERBS) || (isObject && isLikelyName(message, startIndex))) {
    return 'verb';
  }
  if (
    getTextAt(message, endIndex) === 's' ||
    hasTagAt(message, endIndex, ...OWNED_NOUNS) ||
    hasTagAt(message, startIndex - 1, 'phone', 'account') ||
    (hasTagAt(message, startIndex - 1, 'bank') && isLikelyName(message, startIndex))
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
        (offset > 0 && /^-?$/.test(separator) ? separator : ' ') + typedText,
    )
    .join('');
  return {
    ...span,
    text: text.trim().toLowerCase().normalize('NFC'),
    marker: getMarker(message, span),
  };
}

function endsLabel(message: Message, index: number): boolean {
  const isPossessiveOrIdentifier = /^(s|\d{3,})$/.test(getTextAt(message, index));
  return (
    isPossessiveOrIdentifier || hasTagAt(message, index, ...OWNED_NOUNS, 'bank', 'for', 'please')
  );
}

/** After "save ... as", any words are the name, even "Rent" or "Shop 2". */
function listLabelSpans(message: Message): Span[] {
  const markers = hasTag(message, 'save') ? findPhrases(message, 'as') : [];
  return markers
    .map((marker) => {
      const indexes = listFollowingIndexes(message, marker, MAX_NAME_WORD_COUNT);
      return {
        startIndex: marker.endIndex + (hasTagAt(message, marker.endIndex, 'determiner') ? 1 : 0),
        endIndex:
          indexes.find((index) => endsLabel(message, index)) ?? marker.endIndex + indexes.length,
      };
    })
    .filter(({ startIndex, endIndex }) => startIndex < endIndex);
}

/** True for a capitalized name that a verb or preposition introduces. */
function isCertainName(message: Message, { startIndex, marker }: Name): boolean {
  return (
    marker === 'as' || (['to', 'verb'].includes(marker) && isCapitalizedAt(message, startIndex))
  );
}

function compareNames(message: Message, first: Name, second: Name): number {
  return (
    Number(isCertainName(message, second)) - Number(isCertainName(message, first)) ||
    MARKERS.indexOf(first.marker) - MARKERS.indexOf(second.marker) ||
    Number(isLikelyName(message, second.startIndex)) -
      Number(isLikelyName(message, first.startIndex))
  );
}

/** Finds the most likely name: a short run of words that are in no vocabulary, or are a relation. */
export function extractName(message: Message): Name | undefined {
  return [...listLabelSpans(message), ...listNameSpans(message)]
    .filter(({ startIndex, endIndex }) => endIndex - startIndex <= MAX_NAME_WORD_COUNT)
    .map((span) => createName(message, span))
    .filter(({ text }) => text.length <= MAX_PAYEE_NAME_LENGTH)
    .sort((first, second) => compareNames(message, first, second))[0];
}
