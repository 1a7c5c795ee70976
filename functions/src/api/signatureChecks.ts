import { ApiError } from '@aljihu/contracts';
import { GrpcStatus } from 'firebase-admin/firestore';
import type { Dependencies } from '../dependencies';
import type { ParsedRequest, VerifiedSignature } from './parseRequest';

export function requireSignature({
  operation,
  signature,
}: ParsedRequest<string>): VerifiedSignature {
  if (!signature) {
    throw new ApiError('invalid_signature', `operation ${operation} requires a device signature`);
  }
  return signature;
}

/** Records the requestId of a `signed` operation, and throws `request_replayed` on its reuse. */
export async function rejectReplay(
  { database, clock }: Dependencies,
  request: ParsedRequest<string>,
): Promise<void> {
  if (request.definition.kind !== 'signed') {
    return;
  }
  const { publicKey, requestId } = requireSignature(request);
  try {
    await database.usedRequestIds.doc(`${publicKey}_${requestId}`).create({ usedAt: clock.now() });
  } catch (error) {
    if (error instanceof Error && 'code' in error && error.code === GrpcStatus.ALREADY_EXISTS) {
      throw new ApiError('request_replayed', `requestId ${requestId} was already used`);
    }
    throw error;
  }
}
