import { distance } from 'fastest-levenshtein';
import { getLexicon } from './lexicon';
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

/** Yoruba and Hausa spellings of one number differ in doubled letters: "meedogun", "meeedogun". */
function isLengthVariant(word: string, numberWord: string): boolean {
  return (
    word[0] === numberWord[0] &&
    numberWord.length >= MIN_LENGTH_FOR_OMISSION &&
    collapseRepeatedLetters(word) === collapseRepeatedLetters(numberWord)
  );
}

/** Replaces a word that is in no vocabulary with the words that it inflects or misspells. */
export function correctSpelling(token: Token): Token[] {
  const { knownWords, inflections, keywords, numberWords } = getLexicon();
  if (token.kind !== 'word' || knownWords.has(token.text)) {
    return [token];
  }
  const inflection = inflections.find(([pattern]) => pattern.test(token.text));
  const correction = inflection
    ? token.text.replace(...inflection)
    : (keywords.find((keyword) => isMisspelling(token.text, keyword)) ??
      [...numberWords].find((numberWord) => isLengthVariant(token.text, numberWord)));
  return (correction ?? token.text).split(' ').map((text) => ({ ...token, text }));
}
