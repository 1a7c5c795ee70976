import type { ApiRequest, CallableName } from '@aljihu/contracts';
import type { SandboxClient } from '../sandbox/sandboxClient';

/** One client's link to the functions, with its own sign-in state. */
export interface Connection {
  /** Rejects with an ApiError when the server refuses the request. */
  callFunction: (name: CallableName, request: ApiRequest) => Promise<unknown>;
  signInWithCustomToken: (customToken: string) => Promise<void>;
  signInWithPassword: (email: string, password: string) => Promise<void>;
}

/** What builders need: the functions, in this process or in the emulator, and the sandbox. */
export interface Backend {
  createConnection: () => Connection;
  sandbox: SandboxClient;
}
