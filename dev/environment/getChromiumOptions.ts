import type { LaunchOptions } from '@playwright/test';
import which from 'which';
import { CommandError } from '../commands/CommandError';

/** Launches the installed Chromium, without the background requests that would leave loopback. */
export function getChromiumOptions(): LaunchOptions {
  const executablePath = process.env.CHROMIUM_PATH ?? which.sync('chromium', { nothrow: true });
  if (!executablePath) {
    throw new CommandError('"chromium" is not on PATH. Install it, or set CHROMIUM_PATH.');
  }
  return {
    executablePath,
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-gpu',
      '--disable-quic',
      '--disable-sync',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
    ],
  };
}
