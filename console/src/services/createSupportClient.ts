import {
  extractApiError,
  type OperationInput,
  type OperationOutput,
  type SupportOperationName,
  type UnsignedRequest,
} from '@aljihu/contracts';
import {
  onAuthStateChanged,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
} from 'firebase/auth';
import { httpsCallable } from 'firebase/functions';
import type { FirebaseServices } from './initializeFirebase';

export interface SupportClient {
  /** Reports the signed-in email, or null, and returns the function that unsubscribes. */
  subscribeToAgent(listener: (email: string | null) => void): () => void;
  signIn(email: string, password: string): Promise<unknown>;
  signOut(): Promise<void>;
  requestPasswordReset(email: string): Promise<void>;
  /** Rejects with an ApiError when the server refuses the call. */
  callOperation<Name extends SupportOperationName>(
    operation: Name,
    input: OperationInput<Name>,
  ): Promise<OperationOutput<Name>>;
}

export function createSupportClient({ auth, functions }: FirebaseServices): SupportClient {
  async function callOperation<Name extends SupportOperationName>(
    operation: Name,
    input: OperationInput<Name>,
  ): Promise<OperationOutput<Name>> {
    // httpsCallable sends no token after a failed refresh, which would sign out an offline agent.
    await auth.currentUser?.getIdToken();
    const callFunction = httpsCallable<UnsignedRequest, OperationOutput<Name>>(
      functions,
      'handleSupportCall',
    );
    try {
      return (await callFunction({ operation, input })).data;
    } catch (error) {
      throw extractApiError(error) ?? error;
    }
  }

  return {
    subscribeToAgent: (listener) =>
      onAuthStateChanged(auth, (user) => listener(user?.email ?? null)),
    signIn: (email, password) => signInWithEmailAndPassword(auth, email, password),
    signOut: () => signOut(auth),
    requestPasswordReset: (email) => sendPasswordResetEmail(auth, email),
    callOperation,
  };
}
