import { FUNCTIONS_REGION } from '@aljihu/contracts';
import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { browserLocalPersistence, initializeAuth, type Auth } from 'firebase/auth';
import { getFunctions, type Functions } from 'firebase/functions';

export interface FirebaseServices {
  auth: Auth;
  functions: Functions;
}

export function initializeFirebase(options: FirebaseOptions): FirebaseServices {
  const app = initializeApp(options);
  return {
    auth: initializeAuth(app, { persistence: browserLocalPersistence }),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}
