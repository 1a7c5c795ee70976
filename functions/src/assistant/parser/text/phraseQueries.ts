import { getLexicon, type Tag } from './lexicon';
import type { Message, Phrase, Span } from './normalizeMessage';

export function findPhrases(message: Message, ...tags: Tag[]): Phrase[] {
  return message.phrases.filter((phrase) => tags.includes(phrase.tag));
}

export function hasTag(message: Message, ...tags: Tag[]): boolean {
  return message.phrases.some((phrase) => tags.includes(phrase.tag));
}

export function hasTagAt(message: Message, index: number, ...tags: Tag[]): boolean {
  return message.phrasesByToken[index]?.some((phrase) => tags.includes(phrase.tag)) ?? false;
}

export function getTextAt(message: Message, index: number): string {
  return message.tokens[index]?.text ?? '';
}

export function isCapitalizedAt(message: Message, index: number): boolean {
  return /^\p{Lu}/u.test(message.tokens[index]?.typedText ?? '');
}

export function listIndexes({ startIndex, endIndex }: Span): number[] {
  const indexes: number[] = [];
  for (let index = startIndex; index < endIndex; index += 1) {
    indexes.push(index);
  }
  return indexes;
}

/** Returns the indexes of up to tokenCount tokens after span, within its clause. */
export function listFollowingIndexes(message: Message, span: Span, tokenCount: number): number[] {
  const indexes = listIndexes({ startIndex: span.endIndex, endIndex: span.endIndex + tokenCount });
  const boundaryOffset = indexes.findIndex((index) => message.tokens[index]?.kind === 'boundary');
  return boundaryOffset === -1 ? indexes : indexes.slice(0, boundaryOffset);
}

/** Returns the indexes of up to tokenCount tokens before span, within its clause. */
export function listPrecedingIndexes(message: Message, span: Span, tokenCount: number): number[] {
  const indexes = listIndexes({
    startIndex: span.startIndex - tokenCount,
    endIndex: span.startIndex,
  });
  return indexes.slice(
    indexes.findLastIndex((index) => message.tokens[index]?.kind === 'boundary') + 1,
  );
}

/** Tells whether one of nextTags occurs within tokenCount tokens after one of firstTags. */
export function hasSequence(
  message: Message,
  firstTags: Tag[],
  nextTags: Tag[],
  tokenCount: number,
): boolean {
  return findPhrases(message, ...firstTags).some((phrase) =>
    listFollowingIndexes(message, phrase, tokenCount).some((index) =>
      hasTagAt(message, index, ...nextTags),
    ),
  );
}

/** Counts the words that are in no vocabulary: names, and words of an unrelated topic. */
export function countUnknownWords({ tokens, phrasesByToken }: Message): number {
  const { numberWords } = getLexicon();
  return tokens.filter(
    ({ kind, text }, index) =>
      kind === 'word' &&
      text.length > 1 &&
      phrasesByToken[index]?.length === 0 &&
      !numberWords.has(text),
  ).length;
}
