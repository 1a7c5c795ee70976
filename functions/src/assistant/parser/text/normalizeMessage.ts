import { correctSpelling } from './correctSpelling';
import type { Message } from './Message';
import {
  getTextAt,
  hasTag,
  hasTagAt,
  isCapitalizedAt,
  isNumberAt,
  isUnknownWordAt,
} from './phraseQueries';
import { tagTokens } from './tagTokens';
import { tokenizeText } from './tokenizeText';

// It matches no phrase, so the token is read as a name from its typedText.
const NAME_PLACEHOLDER = '<name>';

/** True for the "Sunday" of "send 2k to Sunday", and the "Ola" (tomorrow) of "Ola's number". */
function isUsedAsName(message: Message, index: number): boolean {
  if (!hasTagAt(message, index, 'ambiguousName')) {
    return false;
  }
  const isCapitalized = isCapitalizedAt(message, index);
  const isVerb = hasTagAt(message, index, 'predicate', 'report');
  const isDay = hasTagAt(message, index, 'weekday', 'month', 'today', 'tomorrow');
  const followsGivenName =
    isUnknownWordAt(message, index - 1) && hasTagAt(message, index - 2, 'to');
  return (
    getTextAt(message, index + 1) === 's' ||
    (hasTagAt(message, index - 1, 'to') && !hasTagAt(message, index - 2, 'weekday', 'want')) ||
    (!isDay && !isVerb && hasTagAt(message, index - 1, 'person')) ||
    (!isDay && !isVerb && isCapitalized && followsGivenName) ||
    (isCapitalized &&
      hasTagAt(message, index - 1, 'title') &&
      isCapitalizedAt(message, index - 1)) ||
    (isCapitalized && hasTagAt(message, index - 1, 'send', 'transfer', 'move')) ||
    (isCapitalized && hasTagAt(message, index - 1, 'pay') && isNumberAt(message, index + 1)) ||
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
