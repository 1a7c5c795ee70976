import {
  SECOND_MS,
  type ApiRequest,
  type AuthOperationName,
  type OperationInput,
  type OperationName,
  type OperationOutput,
  type SensitiveOperationName,
  type SignedPayload,
  type SignedRequest,
  type WalletOperationName,
} from '@aljihu/contracts';
import type { Platform } from '../platform/Platform';
import { authenticateUser } from './authenticateUser';
import type { DeviceKey } from './deviceKey';
import { hasErrorCode } from './hasErrorCode';

const DEFAULT_TIMEOUT_MS = 20 * SECOND_MS;
/** A sensitive operation can wait for two partner requests: a charge and its fulfillment. */
const SENSITIVE_TIMEOUT_MS = 45 * SECOND_MS;

interface SensitiveCallOptions {
  /** The translated text of the biometric prompt. */
  promptMessage: string;
  /** Runs after the prompt succeeds. The request is sent only if it resolves. */
  beforeSend?: () => Promise<void> | void;
}

/** A call rejects with an ApiError if the server refused it, or a ConnectionError if unanswered. */
export interface ApiClient {
  /** For a signed-out device. The call is signed with the device key, with no prompt. */
  callAuth: <Name extends AuthOperationName>(
    operation: Name,
    input: OperationInput<Name>,
  ) => Promise<OperationOutput<Name>>;
  callWallet: <Name extends Exclude<WalletOperationName, SensitiveOperationName>>(
    operation: Name,
    input: OperationInput<Name>,
    options?: { timeoutMs: number },
  ) => Promise<OperationOutput<Name>>;
  /** Prompts, signs and sends. After a PromptError, nothing was sent. */
  callSensitive: <Name extends SensitiveOperationName>(
    operation: Name,
    input: OperationInput<Name>,
    options: SensitiveCallOptions,
  ) => Promise<OperationOutput<Name>>;
}

interface ApiClientDependencies {
  platform: Pick<Platform, 'biometrics' | 'firebase' | 'random'>;
  deviceKey: DeviceKey;
  getCancelLabel: () => string;
  /** Called when the server no longer accepts this device or its ID token. */
  onSessionRejected: (reason: 'revoked' | 'expired') => Promise<void>;
}

export function createApiClient({
  platform: { biometrics, firebase, random },
  deviceKey,
  getCancelLabel,
  onSessionRejected,
}: ApiClientDependencies): ApiClient {
  function signRequest(operation: OperationName, input: unknown): Promise<SignedRequest> {
    const payload: SignedPayload = { operation, input, requestId: random.createUuid() };
    return deviceKey.signPayload(JSON.stringify(payload));
  }

  async function sendAuthRequest<Output>(request: SignedRequest): Promise<Output> {
    return (await firebase.callFunction('handleAuthCall', request, DEFAULT_TIMEOUT_MS)) as Output;
  }

  async function sendWalletRequest<Output>(
    request: ApiRequest,
    timeoutMs: number,
  ): Promise<Output> {
    try {
      return (await firebase.callFunction('handleWalletCall', request, timeoutMs)) as Output;
    } catch (error) {
      if (hasErrorCode(error, 'device_revoked', 'unauthenticated')) {
        await onSessionRejected(error.code === 'device_revoked' ? 'revoked' : 'expired');
      }
      throw error;
    }
  }

  return {
    callAuth: async (operation, input) => sendAuthRequest(await signRequest(operation, input)),
    callWallet: (operation, input, options) =>
      sendWalletRequest({ operation, input }, options?.timeoutMs ?? DEFAULT_TIMEOUT_MS),
    async callSensitive(operation, input, { promptMessage, beforeSend }) {
      await authenticateUser(biometrics, { message: promptMessage, cancelLabel: getCancelLabel() });
      const request = await signRequest(operation, input);
      await beforeSend?.();
      return sendWalletRequest(request, SENSITIVE_TIMEOUT_MS);
    },
  };
}
