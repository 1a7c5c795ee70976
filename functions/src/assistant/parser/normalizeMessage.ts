import { correctSpelling } from './correctSpelling';
import { getLexicon, type Tag } from './lexicon';
import { tokenizeText, type Token } from './tokenizeText';

/** A range of tokens. endIndex is exclusive. */
export interface Span {
  startIndex: number;
  endIndex: number;
}

export interface Phrase extends Span {
  tag: Tag;
  value: string;
}

export interface Message {
  tokens: Token[];
  /** In reading order. Phrases can overlap, and one span can have several tags. */
  phrases: Phrase[];
  /** For each token, the phrases that include it. */
  phrasesByToken: Phrase[][];
}

function matchPhrasesAt(tokens: Token[], startIndex: number): Phrase[] {
  const patterns = getLexicon().patternsByFirstWord.get(tokens[startIndex]?.text ?? '') ?? [];
  return patterns
    .filter(({ wordChoices }) =>
      wordChoices.every((choices, offset) =>
        choices.includes(tokens[startIndex + offset]?.text ?? ''),
      ),
    )
    .map(({ tag, value, wordChoices }) => ({
      tag,
      value,
      startIndex,
      endIndex: startIndex + wordChoices.length,
    }));
}

/** Returns every vocabulary phrase in tokens, except those inside a longer one. */
function matchLongestPhrases(tokens: Token[]): Phrase[] {
  const phrases: Phrase[] = [];
  for (const startIndex of tokens.keys()) {
    const matches = matchPhrasesAt(tokens, startIndex);
    const endIndex = Math.max(...matches.map((match) => match.endIndex));
    if (endIndex > (phrases.at(-1)?.endIndex ?? 0)) {
      phrases.push(...matches.filter((match) => match.endIndex === endIndex));
    }
  }
  return phrases;
}

/** The first stage: tokenizes text, corrects misspelled keywords and tags vocabulary phrases. */
export function normalizeMessage(text: string): Message {
  const tokens = tokenizeText(text).map(correctSpelling);
  const phrases = matchLongestPhrases(tokens);
  const phrasesByToken = tokens.map((): Phrase[] => []);
  for (const phrase of phrases) {
    for (const tokenPhrases of phrasesByToken.slice(phrase.startIndex, phrase.endIndex)) {
      tokenPhrases.push(phrase);
    }
  }
  return { tokens, phrases, phrasesByToken };
}
