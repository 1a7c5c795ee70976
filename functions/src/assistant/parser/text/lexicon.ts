import { memoizeResult } from '../../../memoizeResult';
import { BANK_ALIASES, BANK_KEYWORDS } from '../../vocabulary/banks';
import {
  BILLER_KEYWORDS,
  CABLE_BILLER_ALIASES,
  NETWORK_ALIASES,
  POWER_BILLER_ALIASES,
} from '../../vocabulary/billers';
import { english } from '../../vocabulary/english';
import { hausa } from '../../vocabulary/hausa';
import { igbo } from '../../vocabulary/igbo';
import { pidgin } from '../../vocabulary/pidgin';
import type { Concept, Numerals, PhraseList } from '../../vocabulary/Vocabulary';
import { yoruba } from '../../vocabulary/yoruba';

/** These tags carry a value: a slug, or the index of a weekday or month. */
type ValueTag = 'bank' | 'network' | 'cableBiller' | 'powerBiller' | 'weekday' | 'month';

export type Tag = Concept | ValueTag;

interface PhrasePattern {
  tag: Tag;
  value: string;
  /** For each token of the phrase, the words that match it. */
  wordChoices: string[][];
}

export interface NumeralGrammar extends Omit<Numerals, 'counts' | 'multipliers'> {
  counts: Map<string, number>;
  multipliers: Map<string, number>;
}

interface Lexicon {
  patternsByFirstWord: Map<string, PhrasePattern[]>;
  numeralGrammars: NumeralGrammar[];
  numberWords: Set<string>;
  knownWords: Set<string>;
  /** Each known word, by its spelling without doubled vowels. */
  wordsByShortSpelling: Map<string, string>;
  inflections: [RegExp, string][];
  keywords: string[];
}

// People mix languages within one message, so all of them apply at once.
const VOCABULARIES = [english, pidgin, hausa, igbo, yoruba];

function splitWords(text: string): string[] {
  return text.match(/\S+/g) ?? [];
}

export function collapseRepeatedVowels(word: string): string {
  return word.replace(/([aeiou])\1+/g, '$1');
}

function expandOptionalWords(phrase: string): string[][][] {
  return splitWords(phrase).reduce<string[][][]>(
    (variants, word) => {
      const choices = word.replace(/\?$/, '').split('/');
      const extendedVariants = variants.map((variant) => [...variant, choices]);
      return word.endsWith('?') ? [...variants, ...extendedVariants] : extendedVariants;
    },
    [[]],
  );
}

function compilePhrases(tag: Tag, phrases: PhraseList, value = ''): PhrasePattern[] {
  return phrases
    .split(',')
    .flatMap(expandOptionalWords)
    .map((wordChoices) => ({ tag, value, wordChoices }));
}

function compileAliases(
  tag: ValueTag,
  aliases: Record<string, PhraseList> | PhraseList[] = [],
): PhrasePattern[] {
  return Object.entries(aliases).flatMap(([value, phrases]) => compilePhrases(tag, phrases, value));
}

function compilePatterns(): PhrasePattern[] {
  return [
    ...VOCABULARIES.flatMap(({ concepts, weekdays, months }) => [
      ...Object.entries(concepts).flatMap(([tag, phrases]) => compilePhrases(tag as Tag, phrases)),
      ...compileAliases('weekday', weekdays),
      ...compileAliases('month', months),
    ]),
    ...compileAliases('bank', BANK_ALIASES),
    ...compileAliases('network', NETWORK_ALIASES),
    ...compileAliases('cableBiller', CABLE_BILLER_ALIASES),
    ...compileAliases('powerBiller', POWER_BILLER_ALIASES),
  ];
}

function compileNumberWords(entries: string): Map<string, number> {
  return new Map(
    entries.split(',').flatMap((entry) => {
      const [value, ...spellings] = splitWords(entry);
      return spellings.map((spelling) => [spelling, Number(value)] as const);
    }),
  );
}

function compileNumerals(numerals: Numerals): NumeralGrammar {
  return {
    ...numerals,
    counts: compileNumberWords(numerals.counts),
    multipliers: compileNumberWords(numerals.multipliers),
  };
}

function buildLexicon(): Lexicon {
  const patterns = compilePatterns();
  const patternsByFirstWord = new Map<string, PhrasePattern[]>();
  for (const pattern of patterns) {
    for (const word of pattern.wordChoices[0] ?? []) {
      patternsByFirstWord.set(word, [...(patternsByFirstWord.get(word) ?? []), pattern]);
    }
  }
  const numeralGrammars = VOCABULARIES.flatMap(({ numerals }) => numerals ?? []).map(
    compileNumerals,
  );
  const numberWords = numeralGrammars.flatMap(({ counts, multipliers }) => [
    ...counts.keys(),
    ...multipliers.keys(),
  ]);
  const knownWords = [
    ...new Set([...patterns.flatMap(({ wordChoices }) => wordChoices.flat()), ...numberWords]),
  ];
  const keywordLists = [
    ...VOCABULARIES.map(({ keywords }) => keywords),
    BANK_KEYWORDS,
    BILLER_KEYWORDS,
  ];
  return {
    patternsByFirstWord,
    numeralGrammars,
    numberWords: new Set(numberWords),
    knownWords: new Set(knownWords),
    wordsByShortSpelling: new Map(knownWords.map((word) => [collapseRepeatedVowels(word), word])),
    inflections: VOCABULARIES.flatMap(({ inflections }) => inflections ?? []),
    keywords: splitWords(keywordLists.join(' ')),
  };
}

/** Built at the first message, so that loading the functions bundle does not pay for it. */
export const getLexicon = memoizeResult(buildLexicon);
