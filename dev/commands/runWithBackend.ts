// Usage: tsx dev/commands/runWithBackend.ts COMMAND [ARGUMENT...]
import { CommandError } from './CommandError';
import { runCommand } from './runCommand';
import { startBackendServices } from './startBackendServices';

await runCommand(async (processes) => {
  const [command, ...args] = process.argv.slice(2);
  if (command === undefined) {
    throw new CommandError('Expected a command to run while the emulators and the sandbox are up.');
  }
  await startBackendServices(processes);
  await processes.runTask(command, args);
});
