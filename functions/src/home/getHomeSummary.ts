import {
  MAX_HOME_CHIP_COUNT,
  MAX_HOME_TRANSACTION_COUNT,
  type OperationOutput,
} from '@aljihu/contracts';
import type { WalletContext } from '../api/context';
import { loadActiveCards } from '../cards/loadActiveCards';
import { requireDocument } from '../database/loadDocuments';
import { getPendingDevicesQuery } from '../devices/loadActiveDevices';
import { getBalances, loadWallet } from '../payments/loadWallet';
import { canEnterInviteCode } from '../points/pointsRules';
import { applySettingsDefaults, getSettingsReference } from '../settings/loadSettings';

/** Reads all that Home shows in one round of concurrent, bounded requests. */
export async function getHomeSummary(
  context: WalletContext,
): Promise<OperationOutput<'getHomeSummary'>> {
  const { database, userId } = context;
  const latestQuery = database.transactions
    .where('userId', '==', userId)
    .orderBy('createdAt', 'desc')
    .limit(MAX_HOME_TRANSACTION_COUNT);
  const [[wallet, [user, storedSettings]], cards, latest, pending, devices] = await Promise.all([
    loadWallet(
      database,
      database.firestore,
      userId,
      database.users.doc(userId),
      getSettingsReference(database),
    ),
    loadActiveCards(database, userId),
    latestQuery.get(),
    latestQuery.where('status', '==', 'pending').get(),
    getPendingDevicesQuery(context, userId).get(),
  ]);
  const { pointValueKobo, cardFeeKobo, isScanPayEnabled } = applySettingsDefaults(storedSettings);

  return {
    profile: requireDocument(user, `users/${userId}`),
    balances: getBalances(wallet),
    pointValueKobo,
    cardFeeKobo,
    cards,
    repeatChips: wallet.shortcuts.repeatChips.slice(0, MAX_HOME_CHIP_COUNT),
    pendingTransactions: pending.docs.map((snapshot) => snapshot.data()),
    latestTransactions: latest.docs.map((snapshot) => snapshot.data()),
    pendingDevices: devices.docs.map((snapshot) => snapshot.data()),
    isScanPayEnabled,
    canEnterInviteCode: canEnterInviteCode(wallet.pointsAccount),
  };
}
