import { DEV_PORTS, LOOPBACK_HOST } from './addresses';

/** The environment of every development and test process. It keeps all traffic on loopback. */
export const LOOPBACK_ENVIRONMENT = {
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${DEV_PORTS.firestore}`,
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${DEV_PORTS.auth}`,
  // Google's auth library contacts the cloud metadata address. Inside the Functions emulator it
  // does so even with detection off, so the address is also set to the loopback discard port.
  METADATA_SERVER_DETECTION: 'none',
  GCE_METADATA_HOST: `${LOOPBACK_HOST}:9`,
  // Without this, function discovery listens on a random port from 8000 to 9000.
  FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
  FUNCTIONS_DISCOVERY_TIMEOUT: '60',
  NO_UPDATE_NOTIFIER: '1',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // Without this, `expo start` downloads React Native DevTools and advertises itself over Bonjour.
  EXPO_UNSTABLE_HEADLESS: '1',
};
