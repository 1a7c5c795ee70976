import { distance } from 'fastest-levenshtein';
import { collapseRepeatedVowels, getLexicon } from './lexicon';
import type { Token } from './tokenizeText';

// One changed letter turns a shorter keyword into a name or another word: "meter" and "Peter".
const MIN_LENGTH_FOR_OMISSION = 5;
const MIN_LENGTH_FOR_ONE_EDIT = 7;
const MIN_LENGTH_FOR_TWO_EDITS = 10;

function isTransposition(word: string, keyword: string): boolean {
  const index = [...word].findIndex((letter, letterIndex) => letter !== keyword[letterIndex]);
  const swappedPair = word.charAt(index + 1) + word.charAt(index);
  return word.slice(0, index) + swappedPair + word.slice(index + 2) === keyword;
}

function collapseRepeatedLetters(word: string): string {
  return word.replace(/(.)\1+/g, '$1');
}

function getMaxEditCount(word: string, keyword: string): number {
  if (keyword.length >= MIN_LENGTH_FOR_TWO_EDITS) {
    return 2;
  }
  const minLength =
    word.length < keyword.length ? MIN_LENGTH_FOR_OMISSION : MIN_LENGTH_FOR_ONE_EDIT;
  return keyword.length >= minLength ? 1 : 0;
}

function isMisspelling(word: string, keyword: string): boolean {
  if (word[0] !== keyword[0] || Math.abs(word.length - keyword.length) > 2) {
    return false;
  }
  return (
    isTransposition(word, keyword) ||
    collapseRepeatedLetters(word) === collapseRepeatedLetters(keyword) ||
    distance(word, keyword) <= getMaxEditCount(word, keyword)
  );
}

/** Hausa, Igbo and Yoruba spellings of one word differ in doubled vowels: "yuniti", "yuniiti". */
function findLengthVariant(word: string): string | undefined {
  return word.length >= MIN_LENGTH_FOR_OMISSION
    ? getLexicon().wordsByShortSpelling.get(collapseRepeatedVowels(word))
    : undefined;
}

/** Replaces a word that is in no vocabulary with the words that it inflects or misspells. */
export function correctSpelling(token: Token): Token[] {
  const { knownWords, inflections, keywords } = getLexicon();
  if (token.kind !== 'word' || knownWords.has(token.text)) {
    return [token];
  }
  const inflection = inflections.find(([pattern]) => pattern.test(token.text));
  const correction = inflection
    ? token.text.replace(...inflection)
    : (findLengthVariant(token.text) ??
      keywords.find((keyword) => isMisspelling(token.text, keyword)));
  return (correction ?? token.text).split(' ').map((text) => ({ ...token, text }));
}
