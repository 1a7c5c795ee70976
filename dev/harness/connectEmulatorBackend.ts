import { randomUUID } from 'node:crypto';
import { extractApiError, FUNCTIONS_REGION } from '@aljihu/contracts';
import { initializeApp } from 'firebase/app';
import {
  connectAuthEmulator,
  initializeAuth,
  inMemoryPersistence,
  signInWithCustomToken,
  signInWithEmailAndPassword,
} from 'firebase/auth';
import { connectFunctionsEmulator, getFunctions, httpsCallable } from 'firebase/functions';
import {
  AUTH_EMULATOR_URL,
  DEV_PORTS,
  DEV_PROJECT_ID,
  LOOPBACK_HOST,
  SANDBOX_URL,
} from '../environment/addresses';
import { createSandboxClient } from '../sandbox/sandboxClient';
import type { Backend, Connection } from './Backend';

interface EmulatorConnection extends Connection {
  /** It also reaches the callables that only the development entry point exports. */
  callFunction: (name: string, request: unknown) => Promise<unknown>;
}

export function createEmulatorConnection(): EmulatorConnection {
  const app = initializeApp({ projectId: DEV_PROJECT_ID, apiKey: 'emulator' }, randomUUID());
  const auth = initializeAuth(app, { persistence: inMemoryPersistence });
  connectAuthEmulator(auth, AUTH_EMULATOR_URL, { disableWarnings: true });
  const functions = getFunctions(app, FUNCTIONS_REGION);
  connectFunctionsEmulator(functions, LOOPBACK_HOST, DEV_PORTS.functions);

  return {
    async callFunction(name, request) {
      try {
        return (await httpsCallable(functions, name)(request)).data;
      } catch (error) {
        throw extractApiError(error) ?? error;
      }
    },
    async signInWithCustomToken(customToken) {
      await signInWithCustomToken(auth, customToken);
    },
    async signInWithPassword(email, password) {
      await signInWithEmailAndPassword(auth, email, password);
    },
  };
}

/** Reaches the running Functions emulator through the real `firebase` client, on the system clock. */
export function connectEmulatorBackend(): Backend {
  return { createConnection: createEmulatorConnection, sandbox: createSandboxClient(SANDBOX_URL) };
}
