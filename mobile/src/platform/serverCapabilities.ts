import type { ApiRequest, CallableName } from '@aljihu/contracts';
import type { Unsubscribe } from './deviceCapabilities';

export interface FirebaseClient {
  /**
   * Resolves with the callable's result. Rejects with an ApiError when the server refuses the
   * request, and with a ConnectionError when no answer arrives within timeoutMs.
   */
  callFunction: (name: CallableName, request: ApiRequest, timeoutMs: number) => Promise<unknown>;
  /** Resolves with the user id. Rejects with a ConnectionError when Firebase is unreachable. */
  signIn: (customToken: string) => Promise<string>;
  /** Resolves with the stored session's user id, or null, without waiting for the network. */
  restoreSession: () => Promise<string | null>;
  signOut: () => Promise<void>;
  /** Calls listener when Firebase itself ends the session, as when the account is disabled. */
  subscribeToSessionEnd: (listener: () => void) => Unsubscribe;
}

/** Requests that go from the phone straight to the payments partner. */
export interface PartnerClient {
  /** Rejects with a ConnectionError when the partner is unreachable or refuses the token. */
  fetchCardPin: (pinToken: { url: string; token: string }) => Promise<string>;
}

export interface AppConfig {
  appVersion: string;
  /** The host of HTTPS checkout links: `https://<checkoutLinkDomain>/checkout/<id>`. */
  checkoutLinkDomain: string;
}
