export interface TierLimits {
  perPaymentLimitKobo: number;
  dailyLimitKobo: number;
  maxRailBalanceKobo: number;
}

/** Values that an operator changes in the document `settings/global`, with no deployment. */
export interface Settings {
  pointValueKobo: number;
  cardFeeKobo: number;
  minPaymentKobo: number;
  /** A transfer pays the fee of the band with the highest minAmountKobo that it reaches. */
  transferFeeBands: { minAmountKobo: number; feeKobo: number }[];
  basicTier: TierLimits;
  verifiedTier: TierLimits;
  /** The total that a recovered device can spend until its restrictedUntil. */
  restrictedDeviceLimitKobo: number;
  cashbackBasisPoints: Record<'airtime' | 'data' | 'cable' | 'power' | 'checkout', number>;
  invitePoints: number;
  minRedeemPoints: number;
  isScanPayEnabled: boolean;
  supportContact: { email: string | null; phone: string | null };
}

export const DEFAULT_SETTINGS: Settings = {
  pointValueKobo: 100,
  cardFeeKobo: 10_000,
  minPaymentKobo: 5_000,
  transferFeeBands: [],
  basicTier: {
    perPaymentLimitKobo: 5_000_000,
    dailyLimitKobo: 5_000_000,
    maxRailBalanceKobo: 30_000_000,
  },
  verifiedTier: {
    perPaymentLimitKobo: 20_000_000,
    dailyLimitKobo: 20_000_000,
    maxRailBalanceKobo: 50_000_000,
  },
  restrictedDeviceLimitKobo: 2_000_000,
  cashbackBasisPoints: { airtime: 100, data: 100, cable: 50, power: 50, checkout: 50 },
  invitePoints: 100,
  minRedeemPoints: 50,
  isScanPayEnabled: false,
  supportContact: { email: null, phone: null },
};
