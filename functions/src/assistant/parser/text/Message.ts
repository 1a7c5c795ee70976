import type { Tag } from './lexicon';
import type { Token } from './tokenizeText';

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
  /** The tags of all phrases. */
  tags: Set<Tag>;
}

export function createMessage(tokens: Token[], phrases: Phrase[]): Message {
  const phrasesByToken = tokens.map((): Phrase[] => []);
  for (const phrase of phrases) {
    for (const tokenPhrases of phrasesByToken.slice(phrase.startIndex, phrase.endIndex)) {
      tokenPhrases.push(phrase);
    }
  }
  return { tokens, phrases, phrasesByToken, tags: new Set(phrases.map(({ tag }) => tag)) };
}
