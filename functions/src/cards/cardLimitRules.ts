import {
  ApiError,
  CARD_LIMIT_NAMES,
  findCardLimitViolation,
  type CardLimitBounds,
  type CardLimits,
} from '@aljihu/contracts';
import type { TierLimits } from '../settings/settingsSchema';

export function getTierCardLimits(tier: TierLimits): CardLimits {
  return { perTxnLimitKobo: tier.perPaymentLimitKobo, dailyLimitKobo: tier.dailyLimitKobo };
}

export function assertValidCardLimits(limits: CardLimits, bounds: CardLimitBounds): void {
  for (const name of CARD_LIMIT_NAMES) {
    const violation = findCardLimitViolation(limits, name, bounds);
    if (violation) {
      const { code, boundKobo } = violation;
      throw new ApiError(code, `${name} ${limits[name]} crosses boundKobo ${boundKobo}`, {
        boundKobo,
      });
    }
  }
}
