import { MAX_AMOUNT_KOBO, parseNairaAmount } from '@aljihu/contracts';
import { distance } from 'fastest-levenshtein';
import { getLexicon, type Tag } from '../text/lexicon';
import type { Message, Span } from '../text/Message';
import {
  getTextAt,
  hasTag,
  hasTagAt,
  isCapitalizedAt,
  isUnknownWordAt,
} from '../text/phraseQueries';
import { DURATION_UNITS } from '../text/tagGroups';
import { readNumber } from './readNumber';

export interface AmountMention extends Span {
  /** Undefined when the mention can be read in more than one way. */
  amountKobo: number | undefined;
}

export interface Amount {
  mentions: AmountMention[];
  /** Set only when every mention has the same single reading. */
  amountKobo: number | undefined;
}

const KOBO_PER_NAIRA = 100;
// A smaller number with no currency is usually a count: "2 days", "last 5", "flat 12".
const MIN_UNMARKED_KOBO = 50 * KOBO_PER_NAIRA;
// A shorter number word, such as "ise" or "kan", resembles too many other words.
const MIN_MATCHED_TERM_LENGTH = 4;
const SUFFIXES = ['k', 'm', 'thousand', 'million'];
const COUNTED_NOUNS: Tag[] = [...DURATION_UNITS, 'points', 'history'];

function isCurrencyAt(message: Message, index: number): boolean {
  return hasTagAt(message, index, 'naira', 'foreignCurrency') || getTextAt(message, index) === 'n';
}

function isAttached(message: Message, index: number): boolean {
  const [previousToken, token] = [message.tokens[index - 1], message.tokens[index]];
  return token?.separator === '' && token.kind !== 'boundary' && previousToken?.kind !== 'boundary';
}

/** Reads `2,000.50`, `1.5k` and `2m`. Igbo's "m" means "my", so that suffix must be attached. */
function readDigits(message: Message, startIndex: number): AmountMention {
  const nextWord = getTextAt(message, startIndex + 1);
  const hasSuffix =
    SUFFIXES.includes(nextWord) && (nextWord !== 'm' || isAttached(message, startIndex + 1));
  const result = parseNairaAmount(getTextAt(message, startIndex) + (hasSuffix ? nextWord : ''));
  return {
    startIndex,
    endIndex: startIndex + (hasSuffix ? 2 : 1),
    amountKobo: result.ok ? result.value : undefined,
  };
}

function readMention(message: Message, startIndex: number): AmountMention | undefined {
  const digits =
    message.tokens[startIndex]?.kind === 'number' ? readDigits(message, startIndex) : undefined;
  const words = readNumber(message, startIndex);
  if (words === undefined || (digits !== undefined && digits.endIndex >= words.endIndex)) {
    return digits;
  }
  return { startIndex, endIndex: words.endIndex, amountKobo: words.value * KOBO_PER_NAIRA };
}

/** True for `-500` and `.5k`. */
function hasSignOrLeadingPoint({ tokens }: Message, { startIndex }: Span): boolean {
  const [previousToken, token] = [tokens[startIndex - 1], tokens[startIndex]];
  const precedingText = `${previousToken?.separator}${previousToken?.typedText}${token?.separator}`;
  return /(\s|₦)[-.]$/.test(precedingText) || precedingText.endsWith(' -₦');
}

/** True for `1e3`, `2k5` and `500x`, whose digits are only a part of the number. */
function hasAttachedText(message: Message, { startIndex, endIndex }: Span): boolean {
  const hasUnknownPrefix =
    message.phrasesByToken[startIndex - 1]?.length === 0 && !isCurrencyAt(message, startIndex - 1);
  return (
    (isAttached(message, startIndex) && hasUnknownPrefix) ||
    (isAttached(message, endIndex) && !isCurrencyAt(message, endIndex))
  );
}

/** True when the words around a number could change it: "two fifty", "dubu biyr", "1k five". */
function hasUnreadNumberWords(message: Message, mention: AmountMention): boolean {
  const { numberWords, numeralGrammars, knownWords } = getLexicon();
  const { startIndex, endIndex, amountKobo = 0 } = mention;
  const lastWord = getTextAt(message, endIndex - 1);
  const nextWord = getTextAt(message, endIndex);
  const lacksCount =
    endIndex === startIndex + 1 &&
    numeralGrammars.some(({ multipliers }) => multipliers.has(lastWord)) &&
    !knownWords.has(nextWord) &&
    !/^\d{8}/.test(nextWord);
  // In Nigerian English "two thousand five" is 2,500.
  const endsInShortHundreds =
    SUFFIXES.includes(getTextAt(message, endIndex - 2)) &&
    (amountKobo / KOBO_PER_NAIRA) % 1000 < 10;
  const hasUnreadHalf = numeralGrammars.some(({ halves }) => halves.includes(nextWord));
  return (
    lacksCount ||
    endsInShortHundreds ||
    hasUnreadHalf ||
    numberWords.has(nextWord) ||
    numberWords.has(getTextAt(message, startIndex - 1))
  );
}

/** True for "dubu ashirin da biyr", whose last term is a misspelled or unlisted number word. */
function hasUnreadTerm(message: Message, { endIndex }: Span): boolean {
  if (!isUnknownWordAt(message, endIndex + 1) || isCapitalizedAt(message, endIndex + 1)) {
    return false;
  }
  const word = getTextAt(message, endIndex + 1);
  return getLexicon()
    .numeralGrammars.filter(({ connectors, particles }) =>
      [...connectors, ...particles].includes(getTextAt(message, endIndex)),
    )
    .flatMap(({ counts, multipliers, halves }) => [
      ...counts.keys(),
      ...multipliers.keys(),
      ...halves,
    ])
    .filter((term) => term.length >= MIN_MATCHED_TERM_LENGTH)
    .some((term) => word.startsWith(term) || distance(word, term) === 1);
}

/** True for "5-10k" and "2 or 3k", whose first number is too small to count as an amount. */
function endsRange(message: Message, { startIndex }: Span): boolean {
  const hasConnector = /^(or|to|abi|ko|tabi)$/.test(getTextAt(message, startIndex - 1));
  return message.tokens[startIndex - (hasConnector ? 2 : 1)]?.kind === 'number';
}

const AMBIGUITY_CHECKS = [
  hasSignOrLeadingPoint,
  hasAttachedText,
  hasUnreadNumberWords,
  hasUnreadTerm,
  endsRange,
];

function isAmountMention(
  message: Message,
  { startIndex, endIndex, amountKobo }: AmountMention,
): boolean {
  if (
    isCurrencyAt(message, startIndex - 1) ||
    hasTagAt(message, endIndex, 'naira', 'foreignCurrency')
  ) {
    return true;
  }
  const isCount =
    hasTagAt(message, startIndex - 1, 'numberLabel') ||
    hasTagAt(message, endIndex, ...COUNTED_NOUNS) ||
    /^(units|kwh)$/.test(getTextAt(message, endIndex));
  const isSingleToken = endIndex === startIndex + 1;
  const isZeroGroup = getTextAt(message, startIndex).startsWith('0');
  return (
    !(isCount && isSingleToken) && (isZeroGroup || (amountKobo ?? Infinity) >= MIN_UNMARKED_KOBO)
  );
}

/** Joins `2 000` and `10, 000`. Any other adjacent numbers stay separate, and so are ambiguous. */
function joinThousandsGroup(message: Message, mention: AmountMention): AmountMention {
  const { startIndex, endIndex } = mention;
  const groupIndex = message.tokens[endIndex]?.typedText === ',' ? endIndex + 1 : endIndex;
  const digits = `${getTextAt(message, startIndex)} ${getTextAt(message, groupIndex)}`;
  if (endIndex > startIndex + 1 || !/^\d{1,3} \d{3}(\.\d\d)?$/.test(digits)) {
    return mention;
  }
  const result = parseNairaAmount(digits);
  const isUnambiguous = result.ok && digits.includes(' 0');
  return {
    startIndex,
    endIndex: groupIndex + 1,
    amountKobo: isUnambiguous ? result.value : undefined,
  };
}

/** Reads the amount from a message whose identifiers, sizes and dates are masked. */
export function extractAmount(message: Message): Amount {
  const mentions: AmountMention[] = [];
  let index = 0;
  while (index < message.tokens.length) {
    const reading = readMention(message, index);
    const mention = reading && joinThousandsGroup(message, reading);
    if (mention && isAmountMention(message, mention)) {
      const isAmbiguous = AMBIGUITY_CHECKS.some((check) => check(message, mention));
      mentions.push(isAmbiguous ? { ...mention, amountKobo: undefined } : mention);
    }
    index = mention?.endIndex ?? index + 1;
  }

  const [amountKobo, ...otherAmounts] = new Set(mentions.map((mention) => mention.amountKobo));
  const isInRange = amountKobo !== undefined && amountKobo > 0 && amountKobo <= MAX_AMOUNT_KOBO;
  const isCertain =
    otherAmounts.length === 0 && isInRange && !hasTag(message, 'foreignCurrency', 'arithmetic');
  return { mentions, amountKobo: isCertain ? amountKobo : undefined };
}
