import { randomUUID } from 'node:crypto';
import { ApiError, HOUR_MS, type OperationInput, type OperationOutput } from '@aljihu/contracts';
import { consumeRateLimit, type RateLimit } from '../api/consumeRateLimit';
import type { WalletContext } from '../api/context';
import { PartnerUnavailableError } from '../partner/PartnerUnavailableError';
import type { IdentityCheck } from '../partner/PaymentsPartner';
import { applyIdentityCheck } from './applyIdentityCheck';
import {
  describeVerification,
  getFailedAttemptCount,
  loadVerificationState,
} from './verificationState';

const SUBMISSION_RATE_LIMIT: RateLimit = {
  name: 'submitVerification',
  maxRequestCount: 10,
  windowMs: HOUR_MS,
};

/** Returns the new check's reference, or null when the user is verified or has a pending check. */
function startCheck({ database, clock, userId }: WalletContext): Promise<string | null> {
  return database.firestore.runTransaction(async (firestoreTransaction) => {
    const state = await loadVerificationState(database, userId, firestoreTransaction);
    const now = clock.now();
    const { kycStatus, retryAt } = describeVerification(state, now);
    if (kycStatus === 'pending' || kycStatus === 'verified') {
      return null;
    }
    if (retryAt !== null) {
      throw new ApiError(
        'verification_attempts_exhausted',
        `userId ${userId} has no verification attempt until retryAt ${retryAt}`,
        { retryAt },
      );
    }
    const pendingReference = randomUUID();
    firestoreTransaction.update(database.users.doc(userId), { kycStatus: 'pending' });
    firestoreTransaction.set(database.verifications.doc(userId), {
      userId,
      pendingReference,
      submittedAt: now,
      failureReason: null,
      failedAttemptCount: getFailedAttemptCount(state, now),
    });
    return pendingReference;
  });
}

// A check moves no money, so one without a reply is abandoned and the user can submit again at once.
async function submitCheck(
  { partner, logger, userId }: WalletContext,
  reference: string,
  input: OperationInput<'submitVerification'>,
): Promise<IdentityCheck> {
  try {
    return await partner.identity.submitCheck({ reference, ...input });
  } catch (error) {
    if (!(error instanceof PartnerUnavailableError)) {
      throw error;
    }
    logger.warn('identity check submission failed', { userId, reason: error.reason });
    return { status: 'service_unavailable' };
  }
}

/** Forwards bvn and selfieBase64 to the partner, and stores neither. */
export async function submitVerification(
  context: WalletContext,
  input: OperationInput<'submitVerification'>,
): Promise<OperationOutput<'submitVerification'>> {
  const { database, clock, userId } = context;
  await consumeRateLimit(context, SUBMISSION_RATE_LIMIT, userId);
  const reference = await startCheck(context);
  if (reference !== null) {
    const check = await submitCheck(context, reference, input);
    await applyIdentityCheck(context, userId, reference, check);
  }
  return describeVerification(await loadVerificationState(database, userId), clock.now());
}
