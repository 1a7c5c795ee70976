import type { ApiRequest } from '@aljihu/contracts';
import { requiresSignature, type OperationEntry } from '../harness/createTestDevice';
import { authSetups } from './authSetups';
import type { OperationFixture, OperationSetups } from './OperationFixture';
import { supportSetups } from './supportSetups';
import { walletSetups } from './walletSetups';

interface PreparedCall {
  /** An input with which the operation succeeds. */
  input: object;
  /** Builds the request for any input, signed if the operation requires it. */
  buildRequest: (input: unknown) => ApiRequest;
  sendRequest: (request: ApiRequest) => Promise<unknown>;
}

// The type fails to compile, and prepareCall throws, when an operation has no set-up.
const SETUPS: OperationSetups<OperationEntry['operation']> = {
  ...authSetups,
  ...walletSetups,
  ...supportSetups,
};

/** Sets up one operation, for the tests and benchmarks that cover every operation. */
export async function prepareCall(
  fixture: OperationFixture,
  entry: OperationEntry,
): Promise<PreparedCall> {
  const { callableName, operation } = entry;
  const { input, device = fixture.user } = await SETUPS[operation](fixture);
  const { connection } = callableName === 'handleSupportCall' ? fixture.agent : device;
  return {
    input,
    buildRequest: (requestInput) =>
      requiresSignature(entry)
        ? device.signRequest(operation, requestInput)
        : { operation, input: requestInput },
    sendRequest: (request) => connection.callFunction(callableName, request),
  };
}
