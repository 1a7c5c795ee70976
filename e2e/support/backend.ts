import { setImmediate } from 'node:timers/promises';
import { connectEmulatorBackend } from '@aljihu/dev/harness/connectEmulatorBackend';

/** The running emulators and sandbox. Test files share them, so each test creates its own user. */
export const backend = connectEmulatorBackend();

const SOCKET_CLOSE_ITERATION_COUNT = 3;

// Loading a test file can block the event loop for longer than the emulators' keep-alive timeout.
// fetch needs these iterations to discard the closed sockets; otherwise it reuses one and fails.
beforeAll(async () => {
  for (let index = 0; index < SOCKET_CLOSE_ITERATION_COUNT; index += 1) {
    await setImmediate();
  }
});
