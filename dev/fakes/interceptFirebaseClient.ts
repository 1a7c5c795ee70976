import type { ApiRequest, OperationName, UnsignedRequest } from '@aljihu/contracts';
import { ConnectionError } from '@aljihu/mobile/src/platform/ConnectionError';
import type { FirebaseClient, Network } from '@aljihu/mobile/src/platform/Platform';

interface RecordedCall extends UnsignedRequest {
  request: ApiRequest;
}

/** sendRequest passes the call on to the wrapped client. */
type Interceptor = (sendRequest: () => Promise<unknown>, call: RecordedCall) => unknown;

export interface InterceptedFirebaseClient extends FirebaseClient {
  /** Every call that the app made while online, oldest first. */
  calls: RecordedCall[];
  countCalls: (operation: OperationName) => number;
  /** Routes each call of operation through interceptor, until the returned function is called. */
  interceptCalls: (operation: OperationName, interceptor: Interceptor) => () => void;
  /** Calls never reach the server, until the returned function is called. */
  dropRequests: (operation: OperationName) => () => void;
  /** The server executes calls but its answers are lost, until the returned function is called. */
  dropResponses: (operation: OperationName) => () => void;
  /** Calls wait, and are sent when the returned function is called. */
  delayRequests: (operation: OperationName) => () => void;
  /** Simulates the end of the process: no call is sent or settles from now on. */
  abandonCalls: () => void;
}

function parseCall(request: ApiRequest): RecordedCall {
  const { operation, input } =
    'payload' in request ? (JSON.parse(request.payload) as UnsignedRequest) : request;
  return { operation, input, request };
}

/** Wraps client so that a test can record its calls and inject network faults. */
export function interceptFirebaseClient(
  client: FirebaseClient,
  network: Network,
): InterceptedFirebaseClient {
  const calls: RecordedCall[] = [];
  const interceptors = new Map<string, Interceptor>();
  let isAbandoned = false;

  function blockIfAbandoned(): Promise<void> {
    return isAbandoned ? new Promise(() => {}) : Promise.resolve();
  }

  async function assertOnline(): Promise<void> {
    if (!(await network.isOnline())) {
      throw new ConnectionError('the fake network is offline');
    }
  }

  function interceptCalls(operation: OperationName, interceptor: Interceptor): () => void {
    interceptors.set(operation, interceptor);
    return () => void interceptors.delete(operation);
  }

  return {
    ...client,
    calls,
    countCalls: (operation) => calls.filter((call) => call.operation === operation).length,
    interceptCalls,
    async signIn(customToken) {
      await assertOnline();
      return client.signIn(customToken);
    },
    async callFunction(name, request, timeoutMs) {
      await blockIfAbandoned();
      await assertOnline();
      const call = parseCall(request);
      calls.push(call);
      const sendRequest = (): Promise<unknown> =>
        client.callFunction(name, request, timeoutMs).finally(blockIfAbandoned);
      const interceptor = interceptors.get(call.operation);
      return interceptor ? interceptor(sendRequest, call) : sendRequest();
    },
    dropRequests: (operation) =>
      interceptCalls(operation, () => {
        throw new ConnectionError(`the ${operation} request was dropped`);
      }),
    dropResponses: (operation) =>
      interceptCalls(operation, async (sendRequest) => {
        await Promise.allSettled([sendRequest()]);
        throw new ConnectionError(`the ${operation} response was dropped`);
      }),
    abandonCalls() {
      isAbandoned = true;
    },
    delayRequests(operation) {
      const resumeCallbacks: (() => void)[] = [];
      const removeInterceptor = interceptCalls(operation, (sendRequest) =>
        new Promise<void>((resolve) => resumeCallbacks.push(resolve)).then(sendRequest),
      );
      return () => {
        removeInterceptor();
        resumeCallbacks.forEach((resumeRequest) => resumeRequest());
      };
    },
  };
}
