import type { Message } from '../text/Message';
import { hasPunctuationAt, hasTag } from '../text/phraseQueries';

export function isQuestion(message: Message): boolean {
  return (
    hasTag(message, 'question', 'howMuch', 'pastQuestion') ||
    message.tokens.some((_, index) => hasPunctuationAt(message, index, '?'))
  );
}

/** True for a question, and for a command such as "show" that asks for information. */
export function asksForInformation(message: Message): boolean {
  return isQuestion(message) || hasTag(message, 'show', 'remind');
}
