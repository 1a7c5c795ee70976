import type { Message } from '../text/Message';
import { isRequestClause } from './isRequestClause';
import { maskBackground } from './maskBackground';
import { omitReportedClauses } from './omitReportedClauses';
import { splitClauses } from './splitClauses';

interface IsolatedRequest {
  message: Message;
  /** True when a clause, in the user's own words, asks for a payment. */
  hasRequestClause: boolean;
}

/** The second stage: finds the clauses that ask for a payment, and masks their background. */
export function isolateRequest(message: Message): IsolatedRequest {
  const clauses = splitClauses(message);
  const requestClauses = omitReportedClauses(message, clauses).filter((clause) =>
    isRequestClause(message, clause),
  );
  return {
    message: maskBackground(message, clauses, requestClauses),
    hasRequestClause: requestClauses.length > 0,
  };
}
