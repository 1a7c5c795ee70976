import type { OperationOutput } from '@aljihu/contracts';
import type { WalletContext } from '../api/context';
import { loadDocuments, requireDocument } from '../database/loadDocuments';
import { applySettingsDefaults, getSettingsReference } from '../settings/loadSettings';
import { listPointsEntries } from './listPointsEntries';
import { applyPointsAccountDefaults, canEnterInviteCode } from './pointsRules';

export async function getPointsSummary(
  context: WalletContext,
): Promise<OperationOutput<'getPointsSummary'>> {
  const { database, userId } = context;
  const [[user, storedAccount, storedSettings], firstPage] = await Promise.all([
    loadDocuments(
      database.firestore,
      database.users.doc(userId),
      database.pointsAccounts.doc(userId),
      getSettingsReference(database),
    ),
    listPointsEntries(context, {}),
  ]);
  const account = applyPointsAccountDefaults(userId, storedAccount);
  const settings = applySettingsDefaults(storedSettings);

  return {
    points: account.points,
    pointsBySource: { cashback: 0, invite: 0, redeem: 0, ...account.pointsBySource },
    pointValueKobo: settings.pointValueKobo,
    minRedeemPoints: settings.minRedeemPoints,
    cashbackBasisPoints: settings.cashbackBasisPoints,
    inviteCode: requireDocument(user, `users/${userId}`).inviteCode,
    invitePoints: settings.invitePoints,
    canEnterInviteCode: canEnterInviteCode(account),
    firstPage,
  };
}
