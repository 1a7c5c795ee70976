import { ApiError, SECOND_MS, type SupportOperationName } from '@aljihu/contracts';
import { supportOperations } from '@aljihu/contracts/schemas';
import type { Auth } from 'firebase-admin/auth';
import type { Dependencies } from '../dependencies';
import type { Handlers, SupportContext } from './context';
import { supportHandlers } from './handlers/supportHandlers';
import { parseRequest } from './parseRequest';
import { runOperation, type Call } from './runOperation';

const handlers: Handlers<SupportContext, SupportOperationName> = supportHandlers;

// An ID token stays valid for an hour after its account is removed, so every call reads the account.
async function loadActiveAgent(auth: Auth, token: Call['token']): Promise<SupportContext['agent']> {
  if (!token) {
    throw new ApiError('unauthenticated', 'the call has no ID token');
  }
  if (token.role !== 'support') {
    throw new ApiError('permission_denied', `uid ${token.uid} has no support role claim`);
  }
  const [account] = (await auth.getUsers([{ uid: token.uid }])).users;
  if (!account?.email || account.disabled || account.customClaims?.role !== 'support') {
    throw new ApiError('permission_denied', `uid ${token.uid} is not an active support agent`);
  }
  const { tokensValidAfterTime } = account;
  if (tokensValidAfterTime && token.auth_time * SECOND_MS < Date.parse(tokensValidAfterTime)) {
    throw new ApiError('permission_denied', `the ID token of uid ${token.uid} is revoked`);
  }
  return { id: account.uid, email: account.email };
}

/** Serves the support console. */
export async function dispatchSupportCall(
  dependencies: Dependencies,
  call: Call,
): Promise<unknown> {
  const agent = await loadActiveAgent(dependencies.auth, call.token);
  return runOperation(
    handlers,
    { ...dependencies, agent },
    parseRequest(supportOperations, call.data),
  );
}
