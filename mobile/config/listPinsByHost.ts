import { FUNCTIONS_REGION } from '@aljihu/contracts';
import type { BuildEnvironment } from './parseBuildEnvironment';

/** Covers every host to which the app's JavaScript sends a request. */
export function listPinsByHost(environment: BuildEnvironment): Record<string, string[]> {
  const functionsHost = `${FUNCTIONS_REGION}-${environment.FIREBASE_PROJECT_ID}.cloudfunctions.net`;
  return {
    [functionsHost]: environment.FUNCTIONS_PINS,
    'identitytoolkit.googleapis.com': environment.AUTH_PINS,
    'securetoken.googleapis.com': environment.AUTH_PINS,
    [new URL(environment.PARTNER_URL).hostname]: environment.PARTNER_PINS,
  };
}
