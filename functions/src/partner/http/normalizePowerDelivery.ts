import type { PowerDelivery } from '../PaymentsPartner';
import type { WirePower } from '../wire/moneySchemas';

const TOKEN_DIGIT_COUNT = 20;

function extractToken(text: string | null): string | null {
  const digits = text?.replace(/\D/g, '');
  return digits?.length === TOKEN_DIGIT_COUNT ? digits : null;
}

/** Billers label and separate token digits freely, and send "" or "N/A" for a late token. */
export function normalizePowerDelivery(power: WirePower): PowerDelivery {
  if (power.meterType === 'postpaid') {
    return { token: null, keyChangeTokens: [], units: null, isTokenPending: false };
  }
  const token = extractToken(power.token);
  return {
    token,
    keyChangeTokens: power.keyChangeTokens.map(extractToken).filter((digits) => digits !== null),
    units: power.units,
    isTokenPending: token === null,
  };
}
