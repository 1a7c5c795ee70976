import { MINUTE_MS, type KycStatus } from '@aljihu/contracts';
import type { VerificationDocument } from '../database/cardCollections';
import type { Dependencies } from '../dependencies';
import { applyIdentityCheck } from './applyIdentityCheck';

/** Longer than a callable's timeout, so a check that is still unknown was never submitted. */
const SUBMISSION_TIMEOUT_MS = 2 * MINUTE_MS;

/** Queries the pending check. Returns the new kycStatus, or null when it changed nothing. */
export async function pollIdentityCheck(
  dependencies: Dependencies,
  { userId, submittedAt }: VerificationDocument,
  reference: string,
): Promise<KycStatus | null> {
  const check = await dependencies.partner.identity.getCheck(reference);
  if (check === null && dependencies.clock.now() < submittedAt + SUBMISSION_TIMEOUT_MS) {
    return null;
  }
  return applyIdentityCheck(
    dependencies,
    userId,
    reference,
    check ?? { status: 'service_unavailable' },
  );
}
