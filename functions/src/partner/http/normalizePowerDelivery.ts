import type { PowerDelivery } from '../PaymentsPartner';
import type { WirePower } from '../wire/moneySchemas';

const TOKEN_PATTERN = /\b\d(?:[ -]?\d){19}\b/;

function extractToken(text: string | null): string | null {
  return text?.match(TOKEN_PATTERN)?.[0].replace(/\D/g, '') ?? null;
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
