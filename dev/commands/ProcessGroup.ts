import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, openSync } from 'node:fs';
import { join } from 'node:path';
import { LOG_DIRECTORY, ROOT_DIRECTORY } from '../environment/directories';
import { CommandError } from './CommandError';

interface ServiceOptions {
  /** The service's output goes to `<name>.log` in LOG_DIRECTORY. */
  name: string;
  command: string;
  args: string[];
  environment?: Record<string, string>;
}

function isRunning(child: ChildProcess): boolean {
  return child.pid !== undefined && child.exitCode === null && child.signalCode === null;
}

/** The child processes of one command, which stop together. */
export class ProcessGroup {
  private readonly children: ChildProcess[] = [];
  private readonly stopCallbacks: (() => Promise<void>)[] = [];
  private readonly onServiceExit: (error: CommandError) => void;

  constructor(onServiceExit: (error: CommandError) => void) {
    this.onServiceExit = onServiceExit;
  }

  startService({ name, command, args, environment }: ServiceOptions): void {
    mkdirSync(LOG_DIRECTORY, { recursive: true });
    const logPath = join(LOG_DIRECTORY, `${name}.log`);
    const logDescriptor = openSync(logPath, 'w');
    // A detached child does not get the terminal's SIGINT. With the one from stopAll it would get
    // two, and on a second SIGINT the Firebase CLI exits without stopping the Firestore emulator.
    const child = spawn(command, args, {
      cwd: ROOT_DIRECTORY,
      env: { ...process.env, ...environment },
      stdio: ['pipe', logDescriptor, logDescriptor],
      detached: true,
    });
    child.once('exit', () =>
      this.onServiceExit(new CommandError(`The ${name} process exited. See ${logPath}.`)),
    );
    this.children.push(child);
  }

  /** Runs command on this terminal, and rejects unless its exit code is 0. */
  async runTask(command: string, args: string[]): Promise<void> {
    const child = spawn(command, args, { cwd: ROOT_DIRECTORY, stdio: 'inherit' });
    this.children.push(child);
    await once(child, 'exit');
    if (child.exitCode !== 0) {
      throw new CommandError(
        `${[command, ...args].join(' ')} exited with ${child.exitCode ?? child.signalCode}.`,
      );
    }
  }

  /** stopAll runs callback before it stops the child processes. */
  addStopCallback(callback: () => Promise<void>): void {
    this.stopCallbacks.push(callback);
  }

  async stopAll(): Promise<void> {
    await Promise.all(this.stopCallbacks.map((callback) => callback()));
    await Promise.all(
      this.children.filter(isRunning).map((child) => {
        child.kill('SIGINT');
        return once(child, 'exit');
      }),
    );
  }
}
