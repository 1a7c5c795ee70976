import { ApiError, type Payment, type TransactionType } from '@aljihu/contracts';
import type { PointsAccountDocument } from '../database/paymentCollections';
import type { Settings } from '../settings/settingsSchema';

const BASIS_POINTS_PER_UNIT = 10_000;

export function applyPointsAccountDefaults(
  userId: string,
  stored: PointsAccountDocument | undefined,
): PointsAccountDocument {
  return { userId, points: 0, pointsBySource: {}, invite: null, hasPaidByCard: false, ...stored };
}

export function canEnterInviteCode({ invite, hasPaidByCard }: PointsAccountDocument): boolean {
  return invite === null && !hasPaidByCard;
}

/** The rate applies to the amount without its fee, and buys whole points at pointValueKobo. */
export function computeCashbackPoints(
  { cashbackBasisPoints, pointValueKobo }: Settings,
  { type, amountKobo }: Pick<Payment, 'type' | 'amountKobo'>,
): number {
  const rates: Partial<Record<TransactionType, number>> = cashbackBasisPoints;
  return Math.floor((amountKobo * (rates[type] ?? 0)) / (BASIS_POINTS_PER_UNIT * pointValueKobo));
}

export function assertRedeemable(
  { settings, pointsAccount }: { settings: Settings; pointsAccount: PointsAccountDocument },
  redeemedPoints: number,
): void {
  const minPoints = settings.minRedeemPoints;
  const { points } = pointsAccount;
  if (redeemedPoints < minPoints) {
    const message = `redeemedPoints ${redeemedPoints} is below minPoints ${minPoints}`;
    throw new ApiError('points_below_minimum', message, { minPoints });
  }
  if (redeemedPoints > points) {
    const message = `redeemedPoints ${redeemedPoints} exceeds points ${points}`;
    throw new ApiError('insufficient_points', message, { points });
  }
}
