import { MINUTE_MS, type KycStatus } from '@aljihu/contracts';
import type { VerificationDocument } from '../database/cardCollections';
import type { Dependencies } from '../dependencies';
import { translateMessage } from '../i18n/translateMessage';
import { notifyUser } from '../notifications/notifyUser';
import { applyIdentityCheck } from './applyIdentityCheck';

/** Longer than a callable's timeout, so a check that is still unknown was never submitted. */
const SUBMISSION_TIMEOUT_MS = 2 * MINUTE_MS;

function notifyResult(
  dependencies: Dependencies,
  userId: string,
  kycStatus: KycStatus,
): Promise<void> {
  const messageName = kycStatus === 'verified' ? 'verificationPassed' : 'verificationFailed';
  return notifyUser(dependencies, userId, 'security', (language) => ({
    title: translateMessage(language, `cards.${messageName}.title`),
    body: translateMessage(language, `cards.${messageName}.body`),
    url: 'aljihu://verification',
    collapseKey: 'verification',
  }));
}

/** Queries the user's pending check. A final result is committed and pushed once. */
export async function pollIdentityCheck(
  dependencies: Dependencies,
  { userId, pendingReference, submittedAt }: VerificationDocument,
): Promise<void> {
  if (pendingReference === null) {
    return;
  }
  const check = await dependencies.partner.identity.getCheck(pendingReference);
  if (check === null && dependencies.clock.now() < submittedAt + SUBMISSION_TIMEOUT_MS) {
    return;
  }
  const result = check ?? { status: 'service_unavailable' };
  const kycStatus = await applyIdentityCheck(dependencies, userId, pendingReference, result);
  if (kycStatus !== null) {
    await notifyResult(dependencies, userId, kycStatus);
  }
}
