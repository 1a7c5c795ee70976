import {
  ApiError,
  CODE_RESEND_INTERVAL_SECONDS,
  DAY_MS,
  HOUR_MS,
  SECOND_MS,
} from '@aljihu/contracts';
import { consumeRateLimit, type RateLimit } from '../api/consumeRateLimit';
import type { AuthContext } from '../api/context';
import { loadDocument } from '../database/loadDocuments';
import { computeHmac } from './hashes';

// Carriers put thousands of subscribers behind one address.
const IP_ADDRESS_LIMIT: RateLimit = { name: 'smsPerIp', maxRequestCount: 2000, windowMs: HOUR_MS };

const SUBJECT_LIMITS: RateLimit[] = [
  { name: 'smsPerHour', maxRequestCount: 5, windowMs: HOUR_MS },
  { name: 'smsPerDay', maxRequestCount: 10, windowMs: DAY_MS },
];

// A fixed window would allow two messages around its end, so the interval starts at the last one.
async function startResendInterval(
  { database, clock }: AuthContext,
  subjectId: string,
): Promise<void> {
  const reference = database.rateLimits.doc(`${subjectId}_smsResend`);
  await database.firestore.runTransaction(async (firestoreTransaction) => {
    const interval = await loadDocument(reference, firestoreTransaction);
    const now = clock.now();
    const remainingMs = (interval?.windowEndsAt ?? now) - now;
    if (remainingMs > 0) {
      throw new ApiError('rate_limited', `the resend interval ends in ${remainingMs} ms`, {
        retryAfterSeconds: Math.ceil(remainingMs / SECOND_MS),
      });
    }
    const windowEndsAt = now + CODE_RESEND_INTERVAL_SECONDS * SECOND_MS;
    firestoreTransaction.set(reference, {
      requestCount: 1,
      windowEndsAt,
      deleteAt: new Date(windowEndsAt),
    });
  });
}

/** Counts one SMS against the caller's IP address and against subject, which is stored hashed. */
export async function consumeSmsQuota(context: AuthContext, subject: string): Promise<void> {
  const { hashSecret, ipAddress } = context;
  await consumeRateLimit(context, IP_ADDRESS_LIMIT, computeHmac(hashSecret, ipAddress));

  // In sequence, so that a request refused by a short window does not use up a longer one.
  const subjectId = computeHmac(hashSecret, subject);
  await startResendInterval(context, subjectId);
  for (const limit of SUBJECT_LIMITS) {
    await consumeRateLimit(context, limit, subjectId);
  }
}
