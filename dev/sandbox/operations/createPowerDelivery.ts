import type { MoneyRequest } from '@aljihu/functions/src/partner/PaymentsPartner';
import type { WirePower } from '@aljihu/functions/src/partner/wire/moneySchemas';
import { findBiller } from '../catalog/billers';
import { createRandomDigits } from '../identifiers';
import { getNumberOutcome } from '../testData';

export const LATE_TOKEN_TEXT = 'N/A';

const KOBO_PER_KILOWATT_HOUR = 6_800;

export function createPowerToken(): string {
  return createRandomDigits(20);
}

/** Returns null unless request is a power bill. */
export function createPowerDelivery(request: MoneyRequest, isLate: boolean): WirePower | null {
  if (request.kind !== 'bill' || !findBiller(request.billerSlug)?.kinds.includes('power')) {
    return null;
  }
  const outcome = getNumberOutcome(request.customerId);
  if (outcome === 'postpaid') {
    return { meterType: 'postpaid', token: '', keyChangeTokens: [], units: null };
  }
  return {
    meterType: 'prepaid',
    token: isLate ? LATE_TOKEN_TEXT : createPowerToken(),
    keyChangeTokens: outcome === 'keyChange' ? [createPowerToken(), createPowerToken()] : [],
    units: (request.amountKobo / KOBO_PER_KILOWATT_HOUR).toFixed(1),
  };
}
