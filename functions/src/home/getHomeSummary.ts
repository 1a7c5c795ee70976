import {
  MAX_HOME_CHIP_COUNT,
  MAX_HOME_TRANSACTION_COUNT,
  type OperationOutput,
} from '@aljihu/contracts';
import type { WalletContext } from '../api/context';
import { loadActiveCards } from '../cards/loadCards';
import { requireDocument } from '../database/loadDocuments';
import { queryDocuments } from '../database/queryDocuments';
import { selectTransactionFields } from '../database/selectTransactionFields';
import { getPendingDevicesQuery } from '../devices/loadActiveDevices';
import { getBalances, loadWallet } from '../payments/loadWallet';
import { canEnterInviteCode } from '../points/pointsRules';
import { applySettingsDefaults, getSettingsReference } from '../settings/loadSettings';

const MAX_PENDING_DEVICE_COUNT = 10;

/** Reads all that Home shows in one round of concurrent, bounded requests. */
export async function getHomeSummary(
  context: WalletContext,
): Promise<OperationOutput<'getHomeSummary'>> {
  const { database, userId } = context;
  const latestQuery = selectTransactionFields(database.transactions)
    .where('userId', '==', userId)
    .orderBy('createdAt', 'desc')
    .limit(MAX_HOME_TRANSACTION_COUNT);
  const [
    [wallet, [user, storedSettings]],
    cards,
    latestTransactions,
    pendingTransactions,
    pendingDevices,
  ] = await Promise.all([
    loadWallet(
      database,
      database.firestore,
      userId,
      database.users.doc(userId),
      getSettingsReference(database),
    ),
    loadActiveCards(database, userId),
    queryDocuments(latestQuery),
    queryDocuments(latestQuery.where('status', '==', 'pending')),
    queryDocuments(getPendingDevicesQuery(context, userId).limit(MAX_PENDING_DEVICE_COUNT)),
  ]);
  const { pointValueKobo, cardFeeKobo, isScanPayEnabled } = applySettingsDefaults(storedSettings);

  return {
    profile: requireDocument(user, `users/${userId}`),
    balances: getBalances(wallet),
    pointValueKobo,
    cardFeeKobo,
    cards,
    repeatChips: wallet.shortcuts.repeatChips.slice(0, MAX_HOME_CHIP_COUNT),
    pendingTransactions,
    latestTransactions,
    pendingDevices,
    isScanPayEnabled,
    canEnterInviteCode: canEnterInviteCode(wallet.pointsAccount),
  };
}
