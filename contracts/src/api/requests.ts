export const FUNCTIONS_REGION = 'europe-west1';

export type CallableName = 'handleAuthCall' | 'handleWalletCall' | 'handleSupportCall';

export interface UnsignedRequest {
  operation: string;
  input: unknown;
}

/** The value that a device serializes into SignedRequest.payload. requestId is a random UUID. */
export interface SignedPayload extends UnsignedRequest {
  requestId: string;
}

export interface SignedRequest {
  /** SignedPayload as JSON. The signature covers the UTF-8 bytes of this exact string. */
  payload: string;
  /** Ed25519 signature, in lowercase hexadecimal. */
  signature: string;
  /** The device's Ed25519 public key, in lowercase hexadecimal. */
  publicKey: string;
}

export type ApiRequest = UnsignedRequest | SignedRequest;
