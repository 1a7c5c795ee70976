import { ApiError, extractApiError, type ApiRequest, type CallableName } from '@aljihu/contracts';
import { onAuthStateChanged, signInWithCustomToken, signOut, type User } from 'firebase/auth';
import { httpsCallable } from 'firebase/functions';
import { ConnectionError } from '../ConnectionError';
import type { FirebaseClient, KeyValueStorage, Unsubscribe } from '../Platform';
import type { FirebaseServices } from './initializeFirebase';
import { rejectAfterTimeout } from './rejectAfterTimeout';

// Firebase Auth reports its stored user only after a network request, which can take a minute on
// a poor connection. This copy of the user id lets the app open from its cache at once.
const USER_ID_STORAGE_KEY = 'session.userId';
const SIGN_IN_TIMEOUT_MS = 20_000;

/** No request is sent until services resolves, and none at all if it rejects. */
export function createFirebaseClient(
  services: Promise<FirebaseServices>,
  secureStorage: KeyValueStorage,
): FirebaseClient {
  // httpsCallable ignores a failed token refresh and sends the request with no token. The server's
  // `unauthenticated` would then sign out a user who is only offline.
  async function refreshIdToken(): Promise<void> {
    const { auth } = await services;
    await auth.authStateReady();
    await auth.currentUser?.getIdToken();
  }

  async function callFunction(
    name: CallableName,
    request: ApiRequest,
    timeoutMs: number,
  ): Promise<unknown> {
    try {
      await rejectAfterTimeout(refreshIdToken(), timeoutMs);
      const { functions } = await services;
      const response = await httpsCallable(functions, name, { timeout: timeoutMs })(request);
      return response.data;
    } catch (error) {
      throw convertError(error, name);
    }
  }

  async function signIn(customToken: string): Promise<string> {
    try {
      const { auth } = await services;
      const { user } = await rejectAfterTimeout(
        signInWithCustomToken(auth, customToken),
        SIGN_IN_TIMEOUT_MS,
      );
      await secureStorage.setItem(USER_ID_STORAGE_KEY, user.uid);
      return user.uid;
    } catch (error) {
      throw convertError(error, 'signInWithCustomToken');
    }
  }

  function subscribeToSessionEnd(listener: () => void): Unsubscribe {
    async function handleUserChange(user: User | null): Promise<void> {
      if (!user && (await secureStorage.getItem(USER_ID_STORAGE_KEY))) {
        await secureStorage.removeItem(USER_ID_STORAGE_KEY);
        listener();
      }
    }
    const subscription = services.then(
      ({ auth }) => onAuthStateChanged(auth, (user) => void handleUserChange(user)),
      () => null,
    );
    return () => void subscription.then((unsubscribe) => unsubscribe?.());
  }

  return {
    callFunction,
    signIn,
    restoreSession: () => secureStorage.getItem(USER_ID_STORAGE_KEY),
    async signOut() {
      await secureStorage.removeItem(USER_ID_STORAGE_KEY);
      const { auth } = await services;
      await signOut(auth);
    },
    subscribeToSessionEnd,
  };
}

function convertError(error: unknown, requestName: string): ApiError | ConnectionError {
  return (
    extractApiError(error) ??
    new ConnectionError(`${requestName} received no answer`, { cause: error })
  );
}
