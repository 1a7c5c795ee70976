import { HOUR_MS } from '@aljihu/contracts';
import type { RateLimit } from '../api/consumeRateLimit';

function createHourlyLimit(name: string, maxRequestCount: number): RateLimit {
  return { name, maxRequestCount, windowMs: HOUR_MS };
}

// Both of these reveal the name behind a number, so they bound how many names a user can collect.
export const NAME_LOOKUP_RATE_LIMIT = createHourlyLimit('nameLookup', 100);
export const QUOTE_RATE_LIMIT = createHourlyLimit('quote', 200);
/** Shared by listPlans, getCheckout, refreshTransaction and cancelChallenge. */
export const PARTNER_QUERY_RATE_LIMIT = createHourlyLimit('partnerQuery', 400);
