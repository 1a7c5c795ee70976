// Usage: npm run dev [-- --lan ADDRESS]
import { isIPv4 } from 'node:net';
import { parseArgs } from 'node:util';
import { CONSOLE_URL, DEV_PORTS } from '../environment/addresses';
import { CommandError } from './CommandError';
import { assertPortsAvailable } from './prerequisites';
import { printAddresses } from './printAddresses';
import type { ProcessGroup } from './ProcessGroup';
import { runCommand } from './runCommand';
import { startBackendServices } from './startBackendServices';
import { startPreview } from './startPreview';
import { waitForServer } from './waitForServer';

function parseLanAddress(): string | undefined {
  const { lan } = parseArgs({ options: { lan: { type: 'string' } } }).values;
  if (lan !== undefined && !isIPv4(lan)) {
    throw new CommandError(`--lan expects this computer's IPv4 address, not "${lan}".`);
  }
  return lan;
}

async function startFrontends(
  processes: ProcessGroup,
  lanAddress: string | undefined,
): Promise<void> {
  processes.startService({
    name: 'console',
    command: 'vite',
    args: ['--config', 'dev/console/vite.config.ts'],
  });
  processes.startService({
    name: 'phone',
    command: 'expo',
    args: [
      'start',
      'dev/phone',
      '--dev-client',
      lanAddress ? '--lan' : '--localhost',
      `--port=${DEV_PORTS.phoneMetro}`,
    ],
    environment: lanAddress ? { REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress } : {},
  });
  await Promise.all([
    waitForServer(CONSOLE_URL),
    startPreview(processes),
    waitForServer(`http://localhost:${DEV_PORTS.phoneMetro}/status`),
  ]);
}

await runCommand(async (processes) => {
  const lanAddress = parseLanAddress();
  await assertPortsAvailable(DEV_PORTS);

  console.log('Starting the emulators, the sandbox, Metro and the console...');
  await Promise.all([
    startBackendServices(processes, lanAddress).then(() =>
      processes.runTask('tsx', ['dev/seed/main.ts']),
    ),
    startFrontends(processes, lanAddress),
  ]);

  printAddresses(lanAddress);
  // runCommand ends the process on Ctrl-C.
  await new Promise(() => {});
});
