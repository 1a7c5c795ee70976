import type { Message, Span } from '../text/Message';
import { hasPunctuationAt, hasTagAt, hasTagWithin, isBoundaryAt } from '../text/phraseQueries';

// Long enough for "told me that" and "gwara m ka".
const MAX_REPORT_DISTANCE = 3;

/** True for the second clause of "he said, send 5k" and of "it hurts that I must pay 5k". */
function isEmbedded(message: Message, { startIndex }: Span): boolean {
  if (isBoundaryAt(message, startIndex - 1)) {
    return (
      hasTagAt(message, startIndex - 2, 'report') && !hasPunctuationAt(message, startIndex - 1, '.')
    );
  }
  const precedingSpan = { startIndex: startIndex - MAX_REPORT_DISTANCE, endIndex: startIndex };
  return (
    !hasTagAt(message, startIndex, 'conjunction') &&
    (hasTagAt(message, startIndex - 1, 'subordinator') ||
      hasTagWithin(message, precedingSpan, 'report'))
  );
}

function findQuotedIndexes({ tokens }: Message): Set<number> {
  const quotedIndexes = new Set<number>();
  let isQuoted = false;
  for (const [index, { separator }] of tokens.entries()) {
    if (/["“”«»]/.test(separator)) {
      isQuoted = !isQuoted;
    }
    if (isQuoted) {
      quotedIndexes.add(index);
    }
  }
  return quotedIndexes;
}

/** True for "send 5k to this account, he said". */
function endsInAttribution(message: Message, clauses: Span[]): boolean {
  const lastClause = clauses.at(-1);
  return (
    lastClause !== undefined &&
    isBoundaryAt(message, lastClause.startIndex - 1) &&
    clauses.length > 1 &&
    hasTagAt(message, lastClause.endIndex - 1, 'report')
  );
}

/** Returns the clauses that are the user's own words. "She wrote:" quotes all that follows it. */
export function omitReportedClauses(message: Message, clauses: Span[]): Span[] {
  if (endsInAttribution(message, clauses)) {
    return [];
  }
  const quotedIndexes = findQuotedIndexes(message);
  const introduction = clauses.find(
    (clause) =>
      hasPunctuationAt(message, clause.endIndex, ':') && hasTagWithin(message, clause, 'report'),
  );
  return clauses.filter(
    (clause) =>
      clause.startIndex < (introduction?.endIndex ?? Infinity) &&
      !quotedIndexes.has(clause.startIndex) &&
      !isEmbedded(message, clause),
  );
}
