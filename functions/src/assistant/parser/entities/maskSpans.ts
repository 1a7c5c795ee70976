import type { Message, Span } from '../text/Message';
import { listIndexes } from '../text/phraseQueries';

/** Blanks the tokens that one extractor has read, so that the next cannot read them again. */
export function maskSpans(message: Message, spans: (Span | undefined)[]): Message {
  const maskedIndexes = new Set(spans.flatMap((span) => (span ? listIndexes(span) : [])));
  return {
    ...message,
    tokens: message.tokens.map((token, index) =>
      maskedIndexes.has(index)
        ? { kind: 'symbol', text: '', typedText: '', separator: ' ' }
        : token,
    ),
  };
}
