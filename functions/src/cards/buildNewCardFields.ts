import type { WalletContext } from '../api/context';
import type { CardDocument } from '../database/cardCollections';
import type { PartnerCard } from '../partner/PaymentsPartner';
import type { Settings } from '../settings/settingsSchema';
import { getTierCardLimits } from './cardLimitRules';

type KindSpecificField = 'id' | 'kind' | 'status' | 'bankName' | 'fingerprint' | 'feeTransactionId';

/** Limits start at the basic tier, for a verified user too. */
export function buildNewCardFields(
  { userId, clock }: WalletContext,
  { cardToken, brand, last4, expiryMonth, expiryYear }: PartnerCard,
  settings: Settings,
): Omit<CardDocument, KindSpecificField> {
  return {
    userId,
    partnerToken: cardToken,
    brand,
    last4,
    expiryMonth,
    expiryYear,
    nickname: null,
    frozen: false,
    openDisputeIds: [],
    isTerminationPending: false,
    ...getTierCardLimits(settings.basicTier),
    addedAt: clock.now(),
  };
}
