import type { Dependencies } from '../dependencies';
import { translateMessage } from '../i18n/translateMessage';
import { notifyUser } from '../notifications/notifyUser';
import { pollIdentityCheck } from './pollIdentityCheck';

/** Handles the partner's `identity_check_updated` event, and pushes a final result once. */
export async function handleIdentityCheckUpdate(
  dependencies: Dependencies,
  reference: string,
): Promise<void> {
  const snapshots = await dependencies.database.verifications
    .where('pendingReference', '==', reference)
    .limit(1)
    .get();
  const verification = snapshots.docs[0]?.data();
  if (!verification) {
    return;
  }
  const kycStatus = await pollIdentityCheck(dependencies, verification, reference);
  if (kycStatus === null) {
    return;
  }
  const messageName = kycStatus === 'verified' ? 'verificationPassed' : 'verificationFailed';
  await notifyUser(dependencies, verification.userId, 'security', (language) => ({
    title: translateMessage(language, `cards.${messageName}.title`),
    body: translateMessage(language, `cards.${messageName}.body`),
    url: 'aljihu://verification',
    collapseKey: 'verification',
  }));
}
