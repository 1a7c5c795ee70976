import type { KycStatus, VerificationFailureReason } from '@aljihu/contracts';
import type { Transaction as FirestoreTransaction } from 'firebase-admin/firestore';
import { computeHmac } from '../auth/hashes';
import type { VerificationDocument } from '../database/cardCollections';
import type { Dependencies } from '../dependencies';
import type { IdentityCheck } from '../partner/PaymentsPartner';

function recordFailure(
  { database }: Dependencies,
  firestoreTransaction: FirestoreTransaction,
  verification: VerificationDocument,
  failureReason: VerificationFailureReason,
): KycStatus {
  const { userId } = verification;
  const usedAttemptCount = failureReason === 'service_unavailable' ? 0 : 1;
  const failedAttemptCount = verification.failedAttemptCount + usedAttemptCount;
  const kycStatus = failedAttemptCount > 0 ? 'failed' : 'none';
  firestoreTransaction.update(database.users.doc(userId), { kycStatus });
  firestoreTransaction.update(database.verifications.doc(userId), {
    pendingReference: null,
    failureReason,
    failedAttemptCount,
  });
  return kycStatus;
}

// The BVN is claimed only after its selfie matched, so knowing a BVN cannot reserve or probe it.
async function recordPass(
  dependencies: Dependencies,
  firestoreTransaction: FirestoreTransaction,
  verification: VerificationDocument,
  { fullName, fingerprint }: Extract<IdentityCheck, { status: 'passed' }>,
): Promise<KycStatus> {
  const { database, clock, hashSecret } = dependencies;
  const { userId } = verification;
  const identityReference = database.verifiedIdentities.doc(
    computeHmac(hashSecret, `identity:${fingerprint}`),
  );
  if ((await firestoreTransaction.get(identityReference)).exists) {
    return recordFailure(dependencies, firestoreTransaction, verification, 'bvn_in_use');
  }
  firestoreTransaction.create(identityReference, { userId, createdAt: clock.now() });
  firestoreTransaction.update(database.users.doc(userId), {
    kycStatus: 'verified',
    name: fullName,
  });
  firestoreTransaction.update(database.verifications.doc(userId), { pendingReference: null });
  return 'verified';
}

/**
 * Commits a final check if reference is still the user's pending check. Returns the new kycStatus,
 * or null when it changed nothing, so that it is safe to call twice at once.
 */
export async function applyIdentityCheck(
  dependencies: Dependencies,
  userId: string,
  reference: string,
  check: IdentityCheck,
): Promise<KycStatus | null> {
  if (check.status === 'pending') {
    return null;
  }
  const { database } = dependencies;
  return database.firestore.runTransaction(async (firestoreTransaction) => {
    const snapshot = await firestoreTransaction.get(database.verifications.doc(userId));
    const verification = snapshot.data();
    if (verification?.pendingReference !== reference) {
      return null;
    }
    if (check.status === 'passed') {
      return recordPass(dependencies, firestoreTransaction, verification, check);
    }
    const failureReason = check.status === 'failed' ? check.reason : check.status;
    return recordFailure(dependencies, firestoreTransaction, verification, failureReason);
  });
}
