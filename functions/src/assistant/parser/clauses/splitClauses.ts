import type { Tag } from '../text/lexicon';
import type { Message, Span } from '../text/Message';
import { hasTagAt, isBoundaryAt } from '../text/phraseQueries';

const CLAUSE_START_TAGS: Tag[] = ['please', 'conjunction', 'subjectPronoun', 'requestFrame'];

/** People omit punctuation, so words also divide clauses: "data don finish | abeg buy 1gb". */
function startsClause(message: Message, index: number): boolean {
  const markers = (message.phrasesByToken[index] ?? []).filter(({ tag }) =>
    CLAUSE_START_TAGS.includes(tag),
  );
  if (markers.length > 0) {
    // The "I" of "can I" continues a marker.
    return markers.every(({ startIndex }) => startIndex === index);
  }
  return hasTagAt(message, index - 1, 'depleted') && !hasTagAt(message, index, 'depleted');
}

/** Returns the clauses in reading order. They include every token except the boundaries. */
export function splitClauses(message: Message): Span[] {
  const clauses: Span[] = [];
  for (const index of message.tokens.keys()) {
    if (isBoundaryAt(message, index)) {
      continue;
    }
    const lastClause = clauses.at(-1);
    if (lastClause?.endIndex === index && !startsClause(message, index)) {
      lastClause.endIndex = index + 1;
    } else {
      clauses.push({ startIndex: index, endIndex: index + 1 });
    }
  }
  return clauses;
}
