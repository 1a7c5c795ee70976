import { getLexicon } from './lexicon';
import { createMessage, type Message, type Phrase } from './Message';
import { TRANSPARENT_TAGS } from './tagGroups';
import type { Token } from './tokenizeText';

function matchPhrasesAt(tokens: Token[], startIndex: number): Phrase[] {
  const patterns = getLexicon().patternsByFirstWord.get(tokens[startIndex]?.text ?? '') ?? [];
  const nextWord = tokens[startIndex + 1]?.text ?? '';
  // A common word starts hundreds of patterns, and their second word excludes most of them.
  return patterns
    .filter(({ wordChoices }) => wordChoices[1]?.includes(nextWord) ?? true)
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

export function tagTokens(tokens: Token[]): Message {
  return createMessage(tokens, matchLongestPhrases(tokens));
}
