import type { AuthOperationName } from '@aljihu/contracts';
import { authOperations } from '@aljihu/contracts/schemas';
import type { Dependencies } from '../dependencies';
import type { AuthContext, Handlers } from './context';
import { authHandlers } from './handlers/accessHandlers';
import { parseRequest } from './parseRequest';
import { runOperation, type Call } from './runOperation';
import { rejectReplay, requireSignature } from './signatureChecks';

const handlers: Handlers<AuthContext, AuthOperationName> = authHandlers;

/** Serves a signed-out device, which identifies itself by signing every call. */
export async function dispatchAuthCall(dependencies: Dependencies, call: Call): Promise<unknown> {
  const request = parseRequest(authOperations, call.data);
  const { publicKey } = requireSignature(request);
  await rejectReplay(dependencies, request);
  return runOperation(handlers, { ...dependencies, publicKey, ipAddress: call.ipAddress }, request);
}
