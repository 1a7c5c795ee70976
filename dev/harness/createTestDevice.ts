import { createPrivateKey, createPublicKey, randomBytes, randomUUID, sign } from 'node:crypto';
import type {
  CallableName,
  OperationInput,
  OperationName,
  OperationOutput,
  SignedRequest,
} from '@aljihu/contracts';
import {
  authOperations,
  supportOperations,
  walletOperations,
  type OperationDefinition,
} from '@aljihu/contracts/schemas';
import type { Backend, Connection } from './Backend';

/** One method per operation. It signs the operations that need a signature. */
type TestClient = {
  [Name in OperationName]: (input: OperationInput<Name>) => Promise<OperationOutput<Name>>;
};

export interface TestDevice {
  /** The 32-byte Ed25519 seed, in hexadecimal. */
  privateKey: string;
  publicKey: string;
  connection: Connection;
  client: TestClient;
  /** Builds a request for connection.callFunction, to test replayed and altered requests. */
  signRequest: (operation: string, input: unknown) => SignedRequest;
}

export interface OperationEntry {
  callableName: CallableName;
  operation: OperationName;
  definition: OperationDefinition;
}

const ED25519_PKCS8_PREFIX = '302e020100300506032b657004220420';
const KEY_BYTE_COUNT = 32;

function listOperations(
  callableName: CallableName,
  operations: Record<string, OperationDefinition>,
): OperationEntry[] {
  return Object.entries(operations).map(([name, definition]) => ({
    callableName,
    operation: name as OperationName,
    definition,
  }));
}

export const OPERATION_ENTRIES = [
  ...listOperations('handleAuthCall', authOperations),
  ...listOperations('handleWalletCall', walletOperations),
  ...listOperations('handleSupportCall', supportOperations),
];

export function requiresSignature({ definition }: OperationEntry): boolean {
  return definition.kind === 'signed' || definition.kind === 'signedIdempotent';
}

/** Creates a signed-out install: a device key and its own connection. */
export function createTestDevice(
  backend: Backend,
  privateKey: string = randomBytes(KEY_BYTE_COUNT).toString('hex'),
): TestDevice {
  const signingKey = createPrivateKey({
    key: Buffer.from(ED25519_PKCS8_PREFIX + privateKey, 'hex'),
    format: 'der',
    type: 'pkcs8',
  });
  const publicKey = createPublicKey(signingKey)
    .export({ format: 'der', type: 'spki' })
    .subarray(-KEY_BYTE_COUNT)
    .toString('hex');
  const connection = backend.createConnection();

  function signRequest(operation: string, input: unknown): SignedRequest {
    const payload = JSON.stringify({ operation, input, requestId: randomUUID() });
    return {
      payload,
      publicKey,
      signature: sign(null, Buffer.from(payload), signingKey).toString('hex'),
    };
  }

  const methods = OPERATION_ENTRIES.map((entry) => {
    const { callableName, operation } = entry;
    const callOperation = (input: unknown): Promise<unknown> =>
      connection.callFunction(
        callableName,
        requiresSignature(entry) ? signRequest(operation, input) : { operation, input },
      );
    return [operation, callOperation];
  });

  return {
    privateKey,
    publicKey,
    connection,
    client: Object.fromEntries(methods) as TestClient,
    signRequest,
  };
}
