import { FUNCTIONS_REGION } from '@aljihu/contracts';
import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import { getFunctions, type Functions } from 'firebase/functions';

export interface FirebaseServices {
  auth: Auth;
  functions: Functions;
}

/** Firebase Auth starts a request at once when persistence holds a user. */
export function initializeFirebase(
  options: FirebaseOptions,
  persistence: Persistence,
  appName?: string,
): FirebaseServices {
  const app = initializeApp(options, appName);
  return {
    auth: initializeAuth(app, { persistence }),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}
