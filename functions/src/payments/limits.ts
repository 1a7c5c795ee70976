import {
  ApiError,
  isRailCredit,
  type ErrorCode,
  type ErrorParameters,
  type Payment,
  type TransactionType,
} from '@aljihu/contracts';
import type { DeviceDocument } from '../database/accessCollections';
import { getRestrictionEnd } from '../devices/assertDeviceUnrestricted';
import { getTierLimits } from '../settings/getTierLimits';
import type { Payer } from './loadWallet';

interface Limit {
  code: ErrorCode;
  limitKobo: number;
  usedKobo: number;
  parameters: ErrorParameters;
}

function getRemainingKobo({ limitKobo, usedKobo }: Limit): number {
  return Math.max(0, limitKobo - usedKobo);
}

/** Returns the limits that apply whatever the source. device is null for an issued card's spend. */
function listLimits(payer: Payer, type: TransactionType, device: DeviceDocument | null): Limit[] {
  const { user, settings, rail } = payer;
  const tier = getTierLimits(settings, user.kycStatus);
  const parameters = { canVerify: user.kycStatus !== 'verified' };
  if (isRailCredit(type)) {
    const usedKobo = rail.balanceKobo + rail.incomingKobo;
    return [
      { code: 'rail_limit_exceeded', limitKobo: tier.maxRailBalanceKobo, usedKobo, parameters },
    ];
  }

  const limits: Limit[] = [
    {
      code: 'payment_limit_exceeded',
      limitKobo: tier.perPaymentLimitKobo,
      usedKobo: 0,
      parameters,
    },
    {
      code: 'daily_limit_exceeded',
      limitKobo: tier.dailyLimitKobo,
      usedKobo: payer.spentTodayKobo,
      parameters,
    },
  ];
  const restrictionEndsAt = device && getRestrictionEnd(device, payer.now);
  if (restrictionEndsAt !== null) {
    // It is first, because verification would not lift it.
    limits.unshift({
      code: 'device_limit_exceeded',
      limitKobo: settings.restrictedDeviceLimitKobo,
      usedKobo: payer.restrictedSpentKobo,
      parameters: { restrictionEndsAt },
    });
  }
  return limits;
}

export function getMaxAmountKobo(
  payer: Payer,
  type: TransactionType,
  device: DeviceDocument,
): number {
  return Math.min(...listLimits(payer, type, device).map(getRemainingKobo));
}

export function assertWithinLimits(
  payer: Payer,
  { type, totalKobo }: Payment,
  device: DeviceDocument | null,
): void {
  for (const limit of listLimits(payer, type, device)) {
    const { code, limitKobo, parameters } = limit;
    const remainingKobo = getRemainingKobo(limit);
    if (totalKobo > remainingKobo) {
      throw new ApiError(
        code,
        `totalKobo ${totalKobo} exceeds remainingKobo ${remainingKobo} of limitKobo ${limitKobo}`,
        { ...parameters, limitKobo, remainingKobo },
      );
    }
  }
}

export function assertMinimumAmount(amountKobo: number, minAmountKobo: number): void {
  if (amountKobo < minAmountKobo) {
    throw new ApiError(
      'amount_below_minimum',
      `amountKobo ${amountKobo} is below minAmountKobo ${minAmountKobo}`,
      { minAmountKobo },
    );
  }
}
