import {
  ApiError,
  CARD_LIMIT_NAMES,
  findCardLimitViolation,
  type CardLimitBounds,
  type CardLimits,
} from '@aljihu/contracts';
import type { WalletContext } from '../api/context';
import { loadDocuments } from '../database/loadDocuments';
import { applySettingsDefaults, getSettingsReference } from '../settings/loadSettings';
import type { TierLimits } from '../settings/settingsSchema';

export function getTierCardLimits(tier: TierLimits): CardLimits {
  return { perTxnLimitKobo: tier.perPaymentLimitKobo, dailyLimitKobo: tier.dailyLimitKobo };
}

export async function loadCardLimitBounds({
  database,
  userId,
}: WalletContext): Promise<CardLimitBounds> {
  const [user, storedSettings] = await loadDocuments(
    database.firestore,
    database.users.doc(userId),
    getSettingsReference(database),
  );
  const { minPaymentKobo, basicTier, verifiedTier } = applySettingsDefaults(storedSettings);
  return {
    minLimitKobo: minPaymentKobo,
    maxLimits: getTierCardLimits(user?.kycStatus === 'verified' ? verifiedTier : basicTier),
    verifiedMaxLimits: getTierCardLimits(verifiedTier),
  };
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
