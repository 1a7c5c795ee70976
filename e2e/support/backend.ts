import { connectEmulatorBackend } from '@aljihu/dev/harness/connectEmulatorBackend';

/** The running emulators and sandbox. Test files share them, so each test creates its own user. */
export const backend = connectEmulatorBackend();
