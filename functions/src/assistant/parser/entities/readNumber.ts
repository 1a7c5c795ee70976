import { getLexicon, type NumeralGrammar } from '../text/lexicon';
import type { Message } from '../text/Message';
import { getTextAt, hasTagAt } from '../text/phraseQueries';

export interface NumberReading {
  value: number;
  endIndex: number;
}

interface Cursor {
  message: Message;
  grammar: NumeralGrammar;
  index: number;
  /** Exclusive upper bound on the value to read. */
  limit: number;
}

const INTEGER_PATTERN = /^[1-9]\d{0,5}$/;

function readCount({ message, grammar, index, limit }: Cursor): NumberReading | undefined {
  const word = getTextAt(message, index);
  const isTeen = word === grammar.teenPrefix;
  const count = INTEGER_PATTERN.test(word)
    ? Number(word)
    : grammar.counts.get(isTeen ? getTextAt(message, index + 1) : word);
  if (count === undefined) {
    return undefined;
  }
  const reading = isTeen
    ? { value: 10 + count, endIndex: index + 2 }
    : { value: count, endIndex: index + 1 };
  return reading.value < limit ? reading : undefined;
}

function skipParticles({ message, grammar }: Cursor, startIndex: number): number {
  const isParticle = (index: number): boolean =>
    grammar.particles.includes(getTextAt(message, index));
  return [startIndex, startIndex + 1].find((index) => !isParticle(index)) ?? startIndex + 2;
}

/** Reads "dubu ashirin da biyar" (thousand twenty and five) or "otu puku" (one thousand). */
function readMultiplierFirstTerm(cursor: Cursor): NumberReading | undefined {
  const { message, grammar, index, limit } = cursor;
  const hasArticle = getTextAt(message, index) === grammar.article;
  const multiplierIndex = hasArticle ? index + 1 : index;
  const multiplier = grammar.multipliers.get(getTextAt(message, multiplierIndex));
  if (multiplier === undefined || multiplier >= limit) {
    return multiplier === undefined ? readCount(cursor) : undefined;
  }
  const countLimit = multiplier < 1000 ? 10 : 1000;
  const count = hasArticle
    ? undefined
    : readSum({ ...cursor, index: skipParticles(cursor, index + 1), limit: countLimit });
  return {
    value: multiplier * (count?.value ?? 1),
    endIndex: count?.endIndex ?? multiplierIndex + 1,
  };
}

/** Reads "two hundred and fifty thousand": the count of a multiplier is a smaller number. */
function readMultiplierLastTerm(cursor: Cursor): NumberReading | undefined {
  const { message, grammar, index, limit } = cursor;
  for (const multiplier of [1_000_000, 1000, 100].filter((value) => value < limit)) {
    const count =
      getTextAt(message, index) === grammar.article
        ? { value: 1, endIndex: index + 1 }
        : readSum({ ...cursor, limit: Math.min(multiplier, 1000) });
    if (count && grammar.multipliers.get(getTextAt(message, count.endIndex)) === multiplier) {
      return { value: count.value * multiplier, endIndex: count.endIndex + 1 };
    }
  }
  return readCount(cursor);
}

/** Reads "ogoji egberun" (forty thousand) and "ogorun un egberun" (hundred thousand). */
function readLeadingTensTerm(cursor: Cursor): NumberReading | undefined {
  const { message, grammar, index, limit } = cursor;
  const word = getTextAt(message, index);
  const count = grammar.counts.get(word) ?? grammar.multipliers.get(word) ?? 0;
  if (!grammar.hasLeadingTens || count < 20 || count >= 1000) {
    return undefined;
  }
  const multiplierIndex = skipParticles(cursor, index + 1);
  const multiplier = grammar.multipliers.get(getTextAt(message, multiplierIndex)) ?? 0;
  const isSeparateAmount = hasTagAt(message, multiplierIndex - 1, 'naira');
  return multiplier >= 1000 && multiplier < limit && !isSeparateAmount
    ? { value: count * multiplier, endIndex: multiplierIndex + 1 }
    : undefined;
}

function readTerm(cursor: Cursor): NumberReading | undefined {
  return cursor.grammar.isMultiplierFirst
    ? (readLeadingTensTerm(cursor) ?? readMultiplierFirstTerm(cursor))
    : readMultiplierLastTerm(cursor);
}

/** Returns the multiplier of a term: 1000 for 25,000 and 10 for 20. The next term is below it. */
function getMagnitude(value: number): number {
  return [1_000_000, 1000, 100, 10].find((magnitude) => value % magnitude === 0) ?? 1;
}

function readNextTerm(cursor: Cursor, previousTerm: NumberReading): NumberReading | undefined {
  const { message, grammar } = cursor;
  const connectorIndex = skipParticles(cursor, previousTerm.endIndex);
  const limit = getMagnitude(previousTerm.value);
  if (!grammar.connectors.includes(getTextAt(message, connectorIndex))) {
    // English needs no connector, but "5k 200" is two numbers.
    const isWord = message.tokens[connectorIndex]?.kind === 'word';
    return !grammar.isMultiplierFirst && isWord
      ? readTerm({ ...cursor, index: connectorIndex, limit })
      : undefined;
  }
  if (grammar.halves.includes(getTextAt(message, connectorIndex + 1))) {
    return limit >= 100 ? { value: limit / 2, endIndex: connectorIndex + 2 } : undefined;
  }
  return readTerm({ ...cursor, index: connectorIndex + 1, limit });
}

/** Reads terms of descending magnitude, and adds them. */
function readSum(cursor: Cursor): NumberReading | undefined {
  let sum: NumberReading | undefined;
  for (let term = readTerm(cursor); term; term = readNextTerm(cursor, term)) {
    sum = { value: (sum?.value ?? 0) + term.value, endIndex: term.endIndex };
  }
  return sum;
}

/** Reads the longest integer that starts at index, in digits or in one language's number words. */
export function readNumber(message: Message, index: number): NumberReading | undefined {
  const { numeralGrammars, numberWords } = getLexicon();
  const word = getTextAt(message, index);
  const isPrefix =
    INTEGER_PATTERN.test(word) ||
    numeralGrammars.some(({ article, teenPrefix }) => word === article || word === teenPrefix);
  const startsNumberWords =
    numberWords.has(word) || (isPrefix && numberWords.has(getTextAt(message, index + 1)));
  if (!startsNumberWords) {
    return INTEGER_PATTERN.test(word) ? { value: Number(word), endIndex: index + 1 } : undefined;
  }
  return numeralGrammars
    .flatMap((grammar) => readSum({ message, grammar, index, limit: Infinity }) ?? [])
    .sort((left, right) => right.endIndex - left.endIndex)[0];
}
