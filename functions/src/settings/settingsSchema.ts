import { koboSchema } from '@aljihu/contracts/schemas';
import * as z from 'zod';

const basisPointsSchema = z.int().min(0).max(10_000);

/** The document `settings/global`, which an operator edits with no deployment, and its defaults. */
export const settingsSchema = z.object({
  pointValueKobo: koboSchema.min(1).default(100),
  cardFeeKobo: koboSchema.min(1).default(10_000),
  minPaymentKobo: koboSchema.min(1).default(5_000),
  /** A transfer pays the fee of the band with the highest minAmountKobo that it reaches. */
  transferFeeBands: z
    .array(z.object({ minAmountKobo: koboSchema, feeKobo: koboSchema }))
    .default([]),
  basicTier: z
    .object({
      perPaymentLimitKobo: koboSchema.default(5_000_000),
      dailyLimitKobo: koboSchema.default(5_000_000),
      maxRailBalanceKobo: koboSchema.default(30_000_000),
    })
    .prefault({}),
  verifiedTier: z
    .object({
      perPaymentLimitKobo: koboSchema.default(20_000_000),
      dailyLimitKobo: koboSchema.default(20_000_000),
      maxRailBalanceKobo: koboSchema.default(50_000_000),
    })
    .prefault({}),
  /** The total that a recovered device can spend until its restrictedUntil. */
  restrictedDeviceLimitKobo: koboSchema.default(2_000_000),
  cashbackBasisPoints: z
    .object({
      airtime: basisPointsSchema.default(100),
      data: basisPointsSchema.default(100),
      cable: basisPointsSchema.default(50),
      power: basisPointsSchema.default(50),
      checkout: basisPointsSchema.default(50),
    })
    .prefault({}),
  invitePoints: z.int().min(0).default(100),
  minRedeemPoints: z.int().min(1).default(50),
  isScanPayEnabled: z.boolean().default(false),
  supportContact: z
    .object({
      email: z.string().nullable().default(null),
      phone: z.string().nullable().default(null),
    })
    .prefault({}),
});

export type SettingsDocument = z.input<typeof settingsSchema>;
export type Settings = z.output<typeof settingsSchema>;
export type TierLimits = Settings['basicTier'];
