import { correctSpelling } from './correctSpelling';
import { getLexicon, type Tag } from './lexicon';
import { getTextAt, hasTag, hasTagAt, isCapitalizedAt } from './phraseQueries';
import { TRANSPARENT_TAGS } from './tagGroups';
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

// It matches no phrase, so the token is read as a name from its typedText.
const NAME_PLACEHOLDER = '<name>';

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
  let hiddenEndIndex = 0;
  for (const startIndex of tokens.keys()) {
    const matches = matchPhrasesAt(tokens, startIndex).filter(
      ({ endIndex }) => endIndex > hiddenEndIndex,
    );
    const opaqueMatches = matches.filter(({ tag }) => !TRANSPARENT_TAGS.includes(tag));
    hiddenEndIndex = Math.max(hiddenEndIndex, ...opaqueMatches.map(({ endIndex }) => endIndex));
    phrases.push(...matches.filter(({ endIndex }) => endIndex >= hiddenEndIndex));
  }
  return phrases;
}

export function createMessage(tokens: Token[], phrases: Phrase[]): Message {
  const phrasesByToken = tokens.map((): Phrase[] => []);
  for (const phrase of phrases) {
    for (const tokenPhrases of phrasesByToken.slice(phrase.startIndex, phrase.endIndex)) {
      tokenPhrases.push(phrase);
    }
  }
  return { tokens, phrases, phrasesByToken };
}

function tagTokens(tokens: Token[]): Message {
  return createMessage(tokens, matchLongestPhrases(tokens));
}

/** True for the "Sunday" of "send 2k to Sunday", and the "Ola" (tomorrow) of "Ola's number". */
function isUsedAsName(message: Message, index: number): boolean {
  if (!hasTagAt(message, index, 'ambiguousName')) {
    return false;
  }
  const isCapitalized = isCapitalizedAt(message, index);
  const isDay = hasTagAt(message, index, 'weekday', 'month', 'today', 'tomorrow');
  return (
    getTextAt(message, index + 1) === 's' ||
    (hasTagAt(message, index - 1, 'to') && !hasTagAt(message, index - 2, 'weekday', 'want')) ||
    (!isDay && hasTagAt(message, index - 1, 'person')) ||
    (isCapitalized && hasTagAt(message, index - 1, 'send', 'transfer', 'move')) ||
    (isCapitalized &&
      hasTagAt(message, index - 1, 'for') &&
      !hasTagAt(message, index, 'weekday', 'month'))
  );
}

/** The first stage: tokenizes text, corrects misspelled keywords and tags vocabulary phrases. */
export function normalizeMessage(text: string): Message {
  const message = tagTokens(tokenizeText(text).flatMap(correctSpelling));
  if (!hasTag(message, 'ambiguousName')) {
    return message;
  }
  return tagTokens(
    message.tokens.map((token, index) =>
      isUsedAsName(message, index) ? { ...token, text: NAME_PLACEHOLDER } : token,
    ),
  );
}
