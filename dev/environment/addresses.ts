/** The `demo-` prefix stops the Firebase CLI and SDKs from contacting a real project. */
export const DEV_PROJECT_ID = 'demo-aljihu';

export const LOOPBACK_HOST = '127.0.0.1';

export const DEV_PORTS = {
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  sandbox: 4100,
  console: 5173,
  phoneMetro: 8081,
  preview: 8082,
} as const;

export const AUTH_EMULATOR_URL = `http://${LOOPBACK_HOST}:${DEV_PORTS.auth}`;
export const FIRESTORE_EMULATOR_URL = `http://${LOOPBACK_HOST}:${DEV_PORTS.firestore}`;
export const SANDBOX_URL = `http://${LOOPBACK_HOST}:${DEV_PORTS.sandbox}`;
export const CONSOLE_URL = `http://${LOOPBACK_HOST}:${DEV_PORTS.console}`;
export const PREVIEW_URL = `http://localhost:${DEV_PORTS.preview}`;
