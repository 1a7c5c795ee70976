import {
  ApiError,
  type ApiErrorDetails,
  type CallableName,
  type ErrorCode,
} from '@aljihu/contracts';
import {
  HttpsError,
  type CallableRequest,
  type FunctionsErrorCode,
} from 'firebase-functions/https';
import type { Dependencies } from '../dependencies';
import { dispatchCall } from './dispatchCall';

// Clients read details.code. The callable status only sets the HTTP status that monitoring sees.
const CALLABLE_STATUSES: Partial<Record<ErrorCode, FunctionsErrorCode>> = {
  invalid_input: 'invalid-argument',
  unauthenticated: 'unauthenticated',
  permission_denied: 'permission-denied',
  device_revoked: 'permission-denied',
  invalid_signature: 'permission-denied',
  not_found: 'not-found',
  rate_limited: 'resource-exhausted',
  partner_unavailable: 'unavailable',
  internal: 'internal',
};

// Google's front end appends the peer address to X-Forwarded-For. The caller sets earlier entries.
function getIpAddress({ rawRequest }: CallableRequest<unknown>): string {
  return rawRequest.get('x-forwarded-for')?.split(',').at(-1)?.trim() ?? rawRequest.ip ?? 'unknown';
}

export async function handleCallableRequest(
  dependencies: Dependencies,
  callableName: CallableName,
  request: CallableRequest<unknown>,
): Promise<unknown> {
  try {
    return await dispatchCall(dependencies, callableName, {
      data: request.data,
      token: request.auth ? { ...request.auth.token, uid: request.auth.uid } : null,
      ipAddress: getIpAddress(request),
    });
  } catch (error) {
    if (!(error instanceof ApiError)) {
      throw error;
    }
    const details: ApiErrorDetails = { code: error.code, parameters: error.parameters };
    throw new HttpsError(
      CALLABLE_STATUSES[error.code] ?? 'failed-precondition',
      error.message,
      details,
    );
  }
}
