import { ApiError, type ErrorCode } from '@aljihu/contracts';

/** Returns true if error is a refusal by the server with one of codes. */
export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}
