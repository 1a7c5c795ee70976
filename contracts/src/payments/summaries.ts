import * as z from 'zod';
import { profileSchema } from '../access/schemas';
import { idSchema, koboSchema, timestampSchema } from '../api/fields';
import { cardSchema } from '../cards/card';
import { repeatChipSchema } from './payees';
import { balancesSchema, transactionSchema } from './transaction';

export const homeSummarySchema = z.object({
  profile: profileSchema,
  balances: balancesSchema,
  pointValueKobo: koboSchema,
  cardFeeKobo: koboSchema,
  cards: z.array(cardSchema),
  /** These three lists are newest first. latestTransactions can include pending ones. */
  repeatChips: z.array(repeatChipSchema),
  pendingTransactions: z.array(transactionSchema),
  latestTransactions: z.array(transactionSchema),
  /** Devices that wait for this user's approval. */
  pendingDevices: z.array(z.object({ id: idSchema, name: z.string() })),
  isScanPayEnabled: z.boolean(),
  canEnterInviteCode: z.boolean(),
});

export const pointsSourceSchema = z.enum(['cashback', 'invite', 'redeem']);

const pointsEntrySchema = z.object({
  id: idSchema,
  source: pointsSourceSchema,
  /** Negative for a redemption, and for cashback that a reversal took back. */
  points: z.int(),
  /** These two are null for an invite, whose Transaction belongs to the invitee. */
  transactionId: idSchema.nullable(),
  transactionType: transactionSchema.shape.type.nullable(),
  createdAt: timestampSchema,
});

export const pointsCursorSchema = pointsEntrySchema.pick({ createdAt: true, id: true });

export const pointsPageSchema = z.object({
  /** Newest first. */
  entries: z.array(pointsEntrySchema),
  nextCursor: pointsCursorSchema.nullable(),
});

export const pointsSummarySchema = z.object({
  points: z.int(),
  /** The net points of each source. They sum to points. */
  pointsBySource: z.record(pointsSourceSchema, z.int()),
  pointValueKobo: koboSchema,
  minRedeemPoints: z.int(),
  cashbackBasisPoints: z.record(z.enum(['airtime', 'data', 'cable', 'power', 'checkout']), z.int()),
  inviteCode: z.string(),
  invitePoints: z.int(),
  canEnterInviteCode: z.boolean(),
  firstPage: pointsPageSchema,
});

export type HomeSummary = z.infer<typeof homeSummarySchema>;
export type PointsSource = z.infer<typeof pointsSourceSchema>;
export type PointsEntry = z.infer<typeof pointsEntrySchema>;
export type PointsPage = z.infer<typeof pointsPageSchema>;
export type PointsSummary = z.infer<typeof pointsSummarySchema>;
