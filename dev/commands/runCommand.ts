import { constants } from 'node:os';
import { LOOPBACK_ENVIRONMENT } from '../environment/loopbackEnvironment';
import { CommandError } from './CommandError';
import { ProcessGroup } from './ProcessGroup';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;
const SIGNAL_EXIT_CODE_BASE = 128;

/** Runs main, and stops its processes when it settles, a service exits or a stop signal arrives. */
export async function runCommand(
  main: (processes: ProcessGroup) => Promise<void> | void,
): Promise<never> {
  Object.assign(process.env, LOOPBACK_ENVIRONMENT);
  let processes: ProcessGroup | undefined;

  const exitCode = await new Promise<number>((resolve, reject) => {
    for (const signal of STOP_SIGNALS) {
      process.on(signal, () => resolve(SIGNAL_EXIT_CODE_BASE + constants.signals[signal]));
    }
    process.on('uncaughtException', reject);
    processes = new ProcessGroup(reject);
    Promise.resolve(main(processes)).then(() => resolve(0), reject);
  }).catch((error: unknown) => {
    console.error(error instanceof CommandError ? error.message : error);
    return 1;
  });

  await processes?.stopAll();
  process.exit(exitCode);
}
