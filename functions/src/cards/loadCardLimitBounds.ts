import type { CardLimitBounds } from '@aljihu/contracts';
import type { WalletContext } from '../api/context';
import { loadDocuments, requireDocument } from '../database/loadDocuments';
import { getTierLimits } from '../settings/getTierLimits';
import { applySettingsDefaults, getSettingsReference } from '../settings/loadSettings';
import { getTierCardLimits } from './cardLimitRules';

export async function loadCardLimitBounds({
  database,
  userId,
}: WalletContext): Promise<CardLimitBounds> {
  const [user, storedSettings] = await loadDocuments(
    database.firestore,
    database.users.doc(userId),
    getSettingsReference(database),
  );
  const { kycStatus } = requireDocument(user, `users/${userId}`);
  const settings = applySettingsDefaults(storedSettings);
  return {
    minLimitKobo: settings.minPaymentKobo,
    maxLimits: getTierCardLimits(getTierLimits(settings, kycStatus)),
    verifiedMaxLimits: getTierCardLimits(settings.verifiedTier),
  };
}
