import { CODE_RESEND_INTERVAL_SECONDS, DAY_MS, HOUR_MS, SECOND_MS } from '@aljihu/contracts';
import { consumeRateLimit, type RateLimit } from '../api/consumeRateLimit';
import type { AuthContext } from '../api/context';
import { computeHmac } from './hashes';

// Carriers put thousands of subscribers behind one address.
const IP_ADDRESS_LIMIT: RateLimit = { name: 'smsPerIp', maxRequestCount: 2000, windowMs: HOUR_MS };

const SUBJECT_LIMITS: RateLimit[] = [
  { name: 'smsResend', maxRequestCount: 1, windowMs: CODE_RESEND_INTERVAL_SECONDS * SECOND_MS },
  { name: 'smsPerHour', maxRequestCount: 5, windowMs: HOUR_MS },
  { name: 'smsPerDay', maxRequestCount: 10, windowMs: DAY_MS },
];

/** Counts one SMS against the caller's IP address and against subject, which is stored hashed. */
export async function consumeSmsQuota(context: AuthContext, subject: string): Promise<void> {
  const { hashSecret, ipAddress } = context;
  await consumeRateLimit(context, IP_ADDRESS_LIMIT, computeHmac(hashSecret, ipAddress));

  // In sequence, so that a request refused by a short window does not use up a longer one.
  for (const limit of SUBJECT_LIMITS) {
    await consumeRateLimit(context, limit, computeHmac(hashSecret, subject));
  }
}
