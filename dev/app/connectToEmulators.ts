import { createFirebaseClient } from '@aljihu/mobile/src/platform/adapters/createFirebaseClient';
import { initializeFirebase } from '@aljihu/mobile/src/platform/adapters/initializeFirebase';
import type { FirebaseClient, KeyValueStorage } from '@aljihu/mobile/src/platform/Platform';
import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFunctionsEmulator } from 'firebase/functions';
import { DEV_PORTS, DEV_PROJECT_ID } from '../environment/addresses';

interface EmulatorOptions {
  host: string;
  secureStorage: KeyValueStorage;
  persistence: Persistence;
  /** Separates the sessions of several installs in one process or browser. */
  appName?: string;
}

/** Builds the production Firebase client, aimed at the emulators on host. */
export function connectToEmulators(options: EmulatorOptions): FirebaseClient {
  const { host, secureStorage, persistence, appName } = options;
  const services = initializeFirebase(
    { projectId: DEV_PROJECT_ID, apiKey: 'emulator' },
    persistence,
    appName,
  );
  connectAuthEmulator(services.auth, `http://${host}:${DEV_PORTS.auth}`, { disableWarnings: true });
  connectFunctionsEmulator(services.functions, host, DEV_PORTS.functions);
  return createFirebaseClient(Promise.resolve(services), secureStorage);
}
