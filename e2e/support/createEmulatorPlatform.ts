import { connectToEmulators } from '@aljihu/dev/app/connectToEmulators';
import { LOOPBACK_HOST, SANDBOX_URL } from '@aljihu/dev/environment/addresses';
import { createFakePlatform, type FakePlatform } from '@aljihu/dev/fakes/createFakePlatform';
import { interceptFirebaseClient } from '@aljihu/dev/fakes/interceptFirebaseClient';
import { createPartnerClient } from '@aljihu/mobile/src/platform/adapters/createPartnerClient';
import type { FirebaseClient, KeyValueStorage } from '@aljihu/mobile/src/platform/Platform';
import { deleteApp, getApp } from 'firebase/app';
import { getReactNativePersistence } from 'firebase/auth';

export interface EmulatorPlatform extends FakePlatform {
  firebaseAppName: string;
}

function connectFirebase(appName: string, secureStorage: KeyValueStorage): FirebaseClient {
  const persistence = getReactNativePersistence(secureStorage);
  return connectToEmulators({ host: LOOPBACK_HOST, secureStorage, persistence, appName });
}

/** A fresh install: fake device adapters, and the real Firebase client aimed at the emulators. */
export function createEmulatorPlatform(): EmulatorPlatform {
  const firebaseAppName = crypto.randomUUID();
  const platform = createFakePlatform({
    connectFirebase: (secureStorage) => connectFirebase(firebaseAppName, secureStorage),
    partner: createPartnerClient(SANDBOX_URL),
  });
  return { ...platform, firebaseAppName };
}

/** The same phone in a new process: a new Firebase client restores the session from storage. */
export async function restartPlatform(platform: EmulatorPlatform): Promise<EmulatorPlatform> {
  const { firebaseAppName, secureStorage, network } = platform;
  await deleteApp(getApp(firebaseAppName));
  const client = connectFirebase(firebaseAppName, secureStorage);
  return { ...platform, firebase: interceptFirebaseClient(client, network) };
}
