import { getLexicon, type Tag } from './lexicon';
import type { Message, Phrase, Span } from './Message';

export function findPhrases(message: Message, ...tags: Tag[]): Phrase[] {
  return hasTag(message, ...tags) ? message.phrases.filter(({ tag }) => tags.includes(tag)) : [];
}

export function hasTag(message: Message, ...tags: Tag[]): boolean {
  return tags.some((tag) => message.tags.has(tag));
}

export function hasTagAt(message: Message, index: number, ...tags: Tag[]): boolean {
  return message.phrasesByToken[index]?.some((phrase) => tags.includes(phrase.tag)) ?? false;
}

export function getTextAt(message: Message, index: number): string {
  return message.tokens[index]?.text ?? '';
}

export function isBoundaryAt(message: Message, index: number): boolean {
  return message.tokens[index]?.kind === 'boundary';
}

export function hasPunctuationAt(message: Message, index: number, mark: string): boolean {
  return isBoundaryAt(message, index) && (message.tokens[index]?.typedText.includes(mark) ?? false);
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
  const boundaryOffset = indexes.findIndex((index) => isBoundaryAt(message, index));
  return boundaryOffset === -1 ? indexes : indexes.slice(0, boundaryOffset);
}

/** Returns the indexes of up to tokenCount tokens before span, within its clause. */
export function listPrecedingIndexes(message: Message, span: Span, tokenCount: number): number[] {
  const indexes = listIndexes({
    startIndex: span.startIndex - tokenCount,
    endIndex: span.startIndex,
  });
  return indexes.slice(indexes.findLastIndex((index) => isBoundaryAt(message, index)) + 1);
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

export function hasTagWithin(message: Message, span: Span, ...tags: Tag[]): boolean {
  return listIndexes(span).some((index) => hasTagAt(message, index, ...tags));
}

/** True for digits and for a number word in any language. */
export function isNumberAt(message: Message, index: number): boolean {
  return (
    message.tokens[index]?.kind === 'number' ||
    getLexicon().numberWords.has(getTextAt(message, index))
  );
}

/** True for a word that is in no vocabulary: a name, or a word of an unrelated topic. */
export function isUnknownWordAt(message: Message, index: number): boolean {
  return (
    message.tokens[index]?.kind === 'word' &&
    getTextAt(message, index).length > 1 &&
    message.phrasesByToken[index]?.length === 0 &&
    !isNumberAt(message, index)
  );
}

export function isNameWordAt(message: Message, index: number): boolean {
  return isUnknownWordAt(message, index) || hasTagAt(message, index, 'person');
}

export function countUnknownWords(message: Message): number {
  return message.tokens.filter((_, index) => isUnknownWordAt(message, index)).length;
}
