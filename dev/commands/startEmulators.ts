import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { bundleFunctions } from '@aljihu/functions/scripts/bundleFunctions';
import emulatorConfig from '../../firebase.dev.json' with { type: 'json' };
import {
  AUTH_EMULATOR_URL,
  DEV_PROJECT_ID,
  FIRESTORE_EMULATOR_URL,
  LOOPBACK_HOST,
} from '../environment/addresses';
import { CACHE_DIRECTORY, ROOT_DIRECTORY } from '../environment/directories';
import { getFunctionUrl } from './getFunctionUrl';
import { assertPortsAvailable, assertProgramInstalled } from './prerequisites';
import type { ProcessGroup } from './ProcessGroup';
import { waitForServer } from './waitForServer';

// A separate configuration directory keeps the developer's Firebase login away from the emulators,
// and a current motd.fetched stops the CLI from requesting its message of the day.
async function createCliConfigDirectory(): Promise<string> {
  const configDirectory = join(CACHE_DIRECTORY, 'config');
  await mkdir(join(configDirectory, 'configstore'), { recursive: true });
  await writeFile(
    join(configDirectory, 'configstore/firebase-tools.json'),
    JSON.stringify({ motd: { fetched: Date.now() } }),
  );
  return configDirectory;
}

// The CLI reads each emulator's host from its configuration file only.
async function createEmulatorConfigFile(host: string): Promise<string> {
  if (host === LOOPBACK_HOST) {
    return 'firebase.dev.json';
  }
  const config = structuredClone(emulatorConfig);
  config.emulators.auth.host = host;
  config.emulators.functions.host = host;
  await writeFile(join(ROOT_DIRECTORY, 'firebase.lan.json'), JSON.stringify(config));
  return 'firebase.lan.json';
}

export async function assertEmulatorsCanStart(): Promise<void> {
  const { auth, firestore, functions, eventarc, tasks, hub, logging } = emulatorConfig.emulators;
  await assertProgramInstalled('java', 'Java');
  await assertProgramInstalled('firebase', 'the Firebase CLI');
  for (const [name, { port }] of Object.entries({
    auth,
    firestore,
    functions,
    eventarc,
    tasks,
    hub,
    logging,
  })) {
    await assertPortsAvailable({ [`${name} emulator`]: port });
  }
}

/** Starts Auth and Functions on host, and Firestore on loopback. Resolves when all three answer. */
export async function startEmulators(processes: ProcessGroup, host: string): Promise<void> {
  const sourceDirectory = join(ROOT_DIRECTORY, 'dev/functions');
  await bundleFunctions(join(sourceDirectory, 'index.ts'), join(sourceDirectory, 'dist'));
  processes.startService({
    name: 'emulators',
    command: 'firebase',
    args: [
      'emulators:start',
      '--only=auth,firestore,functions',
      `--project=${DEV_PROJECT_ID}`,
      `--config=${await createEmulatorConfigFile(host)}`,
    ],
    environment: { XDG_CONFIG_HOME: await createCliConfigDirectory() },
  });
  await Promise.all([
    waitForServer(AUTH_EMULATOR_URL),
    waitForServer(FIRESTORE_EMULATOR_URL),
    // A preflight request also starts the function's worker.
    waitForServer(getFunctionUrl('handleAuthCall'), { method: 'OPTIONS' }),
    waitForServer(getFunctionUrl('handleWalletCall'), { method: 'OPTIONS' }),
    waitForServer(getFunctionUrl('handlePartnerRequest'), { method: 'OPTIONS' }),
  ]);
}
