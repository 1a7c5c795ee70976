import { ApiError, SECOND_MS, type SupportOperationName } from '@aljihu/contracts';
import { supportOperations } from '@aljihu/contracts/schemas';
import type { Auth } from 'firebase-admin/auth';
import type { Dependencies } from '../dependencies';
import type { Handlers, SupportContext } from './context';
import { supportHandlers } from './handlers/supportHandlers';
import { parseRequest } from './parseRequest';
import { releaseOutputAfterCheck, runOperation, type Call } from './runOperation';

const handlers: Handlers<SupportContext, SupportOperationName> = supportHandlers;

// An ID token stays valid for an hour after its account is removed, so every call reads the account.
async function assertActiveAgent(auth: Auth, uid: string, signedInAt: number): Promise<void> {
  const [account] = (await auth.getUsers([{ uid }])).users;
  if (!account || account.disabled || account.customClaims?.role !== 'support') {
    throw new ApiError('permission_denied', `uid ${uid} is not an active support agent`);
  }
  if (account.tokensValidAfterTime && signedInAt < Date.parse(account.tokensValidAfterTime)) {
    throw new ApiError('permission_denied', `the ID token of uid ${uid} is revoked`);
  }
}

/** Serves the support console. */
export async function dispatchSupportCall(
  dependencies: Dependencies,
  { data, token }: Call,
): Promise<unknown> {
  if (!token) {
    throw new ApiError('unauthenticated', 'the call has no ID token');
  }
  if (token.role !== 'support' || typeof token.email !== 'string') {
    throw new ApiError(
      'permission_denied',
      `uid ${token.uid} lacks the support role or email claim`,
    );
  }
  const context: SupportContext = { ...dependencies, agent: { id: token.uid, email: token.email } };
  const agentCheck = assertActiveAgent(dependencies.auth, token.uid, token.auth_time * SECOND_MS);

  async function runRequest(): Promise<unknown> {
    const request = parseRequest(supportOperations, data);
    if (request.definition.kind !== 'read') {
      await agentCheck;
    }
    return runOperation(handlers, context, request);
  }

  return releaseOutputAfterCheck(agentCheck, runRequest());
}
