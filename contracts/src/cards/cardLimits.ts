import type { Card } from './card';

export type CardLimits = Pick<Card, 'perTxnLimitKobo' | 'dailyLimitKobo'>;
export type CardLimitName = keyof CardLimits;

export const CARD_LIMIT_NAMES = ['perTxnLimitKobo', 'dailyLimitKobo'] as const;

export interface CardLimitBounds {
  minLimitKobo: number;
  /** The maximums of the user's current tier. */
  maxLimits: CardLimits;
  verifiedMaxLimits: CardLimits;
}

interface CardLimitViolation {
  code:
    | 'limit_below_minimum'
    | 'limit_above_maximum'
    | 'limit_requires_verification'
    | 'limit_above_daily_limit';
  /** The bound that the limit crosses. */
  boundKobo: number;
}

/** Returns the first rule that limits[name] violates, or null. */
export function findCardLimitViolation(
  limits: CardLimits,
  name: CardLimitName,
  { minLimitKobo, maxLimits, verifiedMaxLimits }: CardLimitBounds,
): CardLimitViolation | null {
  const limitKobo = limits[name];
  if (limitKobo < minLimitKobo) {
    return { code: 'limit_below_minimum', boundKobo: minLimitKobo };
  }
  if (limitKobo > verifiedMaxLimits[name]) {
    return { code: 'limit_above_maximum', boundKobo: verifiedMaxLimits[name] };
  }
  if (limitKobo > maxLimits[name]) {
    return { code: 'limit_requires_verification', boundKobo: maxLimits[name] };
  }
  if (limitKobo > limits.dailyLimitKobo) {
    return { code: 'limit_above_daily_limit', boundKobo: limits.dailyLimitKobo };
  }
  return null;
}

/** Raising either limit needs a device signature. */
export function isAnyLimitRaised(currentLimits: CardLimits, newLimits: CardLimits): boolean {
  return CARD_LIMIT_NAMES.some((name) => newLimits[name] > currentLimits[name]);
}
