import type { KycStatus } from '@aljihu/contracts';
import type { Settings, TierLimits } from './settingsSchema';

export function getTierLimits(settings: Settings, kycStatus: KycStatus): TierLimits {
  return kycStatus === 'verified' ? settings.verifiedTier : settings.basicTier;
}
