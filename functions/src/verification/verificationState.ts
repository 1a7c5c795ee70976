import { DAY_MS, type Verification } from '@aljihu/contracts';
import type { UserDocument } from '../database/accessCollections';
import type { VerificationDocument } from '../database/cardCollections';
import type { Database } from '../database/createDatabase';
import { loadDocuments, requireDocument, type DocumentReader } from '../database/loadDocuments';

const MAX_FAILED_ATTEMPT_COUNT = 3;
const ATTEMPT_RESET_DELAY_MS = DAY_MS;

interface VerificationState {
  user: UserDocument;
  /** Undefined before the first submission. */
  verification: VerificationDocument | undefined;
}

export async function loadVerificationState(
  database: Database,
  userId: string,
  reader: DocumentReader = database.firestore,
): Promise<VerificationState> {
  const userReference = database.users.doc(userId);
  const [user, verification] = await loadDocuments(
    reader,
    userReference,
    database.verifications.doc(userId),
  );
  return { user: requireDocument(user, userReference.path), verification };
}

/** The count returns to 0 when ATTEMPT_RESET_DELAY_MS has passed since the latest submission. */
export function getFailedAttemptCount({ verification }: VerificationState, now: number): number {
  return verification && now < verification.submittedAt + ATTEMPT_RESET_DELAY_MS
    ? verification.failedAttemptCount
    : 0;
}

export function describeVerification(state: VerificationState, now: number): Verification {
  const { user, verification } = state;
  const remainingAttemptCount = MAX_FAILED_ATTEMPT_COUNT - getFailedAttemptCount(state, now);
  const isExhausted = verification && remainingAttemptCount === 0;
  return {
    kycStatus: user.kycStatus,
    failureReason: verification?.failureReason ?? null,
    remainingAttemptCount,
    retryAt: isExhausted ? verification.submittedAt + ATTEMPT_RESET_DELAY_MS : null,
    verifiedName: user.kycStatus === 'verified' ? user.name : null,
  };
}
