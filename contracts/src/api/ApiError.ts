import { ACCESS_ERROR_CODES } from '../access/errorCodes';
import { ASSISTANT_ERROR_CODES } from '../assistant/errorCodes';
import { CARD_ERROR_CODES } from '../cards/errorCodes';
import { PAYMENT_ERROR_CODES } from '../payments/errorCodes';
import { SUPPORT_ERROR_CODES } from '../support/errorCodes';

const COMMON_ERROR_CODES = [
  'invalid_input',
  'unauthenticated',
  'permission_denied',
  'device_revoked',
  'invalid_signature',
  'request_replayed',
  'not_found',
  // Parameter: retryAfterSeconds.
  'rate_limited',
  'partner_unavailable',
  'internal',
] as const;

export const ERROR_CODES = [
  ...COMMON_ERROR_CODES,
  ...ACCESS_ERROR_CODES,
  ...ASSISTANT_ERROR_CODES,
  ...CARD_ERROR_CODES,
  ...PAYMENT_ERROR_CODES,
  ...SUPPORT_ERROR_CODES,
] as const;

export type ErrorCode = (typeof ERROR_CODES)[number];

/** A parameter whose name ends in `Kobo` is an amount, and one that ends in `At` is a timestamp. */
export type ErrorParameters = Record<string, string | number | boolean>;

/** The `details` of a callable's error response. */
export interface ApiErrorDetails {
  code: ErrorCode;
  parameters: ErrorParameters;
}

/** A refusal by the server. `message` is for developers; clients translate `code` and `parameters`. */
export class ApiError extends Error implements ApiErrorDetails {
  override readonly name = 'ApiError';
  readonly code: ErrorCode;
  readonly parameters: ErrorParameters;

  constructor(code: ErrorCode, message: string, parameters: ErrorParameters = {}) {
    super(message);
    this.code = code;
    this.parameters = parameters;
  }
}

/** Returns the ApiError in a callable's rejection, or null if the dispatcher did not answer. */
export function extractApiError(error: unknown): ApiError | null {
  if (!(error instanceof Error) || !('details' in error) || !error.details) {
    return null;
  }
  const { code, parameters } = error.details as ApiErrorDetails;
  return new ApiError(code, error.message, parameters);
}
