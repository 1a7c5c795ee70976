import { ApiError, SECOND_MS } from '@aljihu/contracts';
import { FieldValue } from 'firebase-admin/firestore';
import type { Dependencies } from '../dependencies';

export interface RateLimit {
  name: string;
  maxRequestCount: number;
  windowMs: number;
}

/**
 * Counts one request of subjectId (a user id or a hash) in a fixed window, and throws
 * `rate_limited` past maxRequestCount. It increments and then reads, without a Firestore
 * transaction: concurrent requests wait for no lock, and cannot exceed the limit.
 */
export async function consumeRateLimit(
  { database, clock }: Pick<Dependencies, 'database' | 'clock'>,
  { name, maxRequestCount, windowMs }: RateLimit,
  subjectId: string,
): Promise<void> {
  const now = clock.now();
  const windowEndsAt = (Math.floor(now / windowMs) + 1) * windowMs;
  const counterReference = database.rateLimits.doc(`${subjectId}_${name}_${windowEndsAt}`);

  await counterReference.set(
    { requestCount: FieldValue.increment(1), windowEndsAt, deleteAt: new Date(windowEndsAt) },
    { merge: true },
  );
  const requestCount = (await counterReference.get()).data()?.requestCount ?? 0;

  if (requestCount > maxRequestCount) {
    throw new ApiError(
      'rate_limited',
      `rate limit ${name} allows ${maxRequestCount} requests in ${windowMs} ms`,
      { retryAfterSeconds: Math.ceil((windowEndsAt - now) / SECOND_MS) },
    );
  }
}
