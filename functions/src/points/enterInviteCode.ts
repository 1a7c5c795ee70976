import { ApiError, type OperationInput, type OperationOutput } from '@aljihu/contracts';
import type { WalletContext } from '../api/context';
import { loadDocuments } from '../database/loadDocuments';
import { applySettingsDefaults, getSettingsReference } from '../settings/loadSettings';
import { applyPointsAccountDefaults, canEnterInviteCode } from './pointsRules';

/** Records who invited the user. Entering the same code again succeeds, so a retry is safe. */
export async function enterInviteCode(
  { database, userId }: WalletContext,
  { inviteCode }: OperationInput<'enterInviteCode'>,
): Promise<OperationOutput<'enterInviteCode'>> {
  const accountReference = database.pointsAccounts.doc(userId);

  await database.firestore.runTransaction(async (firestoreTransaction) => {
    const [inviter, storedAccount, storedSettings] = await loadDocuments(
      firestoreTransaction,
      database.inviteCodes.doc(inviteCode),
      accountReference,
      getSettingsReference(database),
    );
    if (!inviter) {
      throw new ApiError('invite_code_not_found', `no user has inviteCode ${inviteCode}`);
    }
    if (inviter.userId === userId) {
      throw new ApiError('invite_code_own', `inviteCode ${inviteCode} belongs to the caller`);
    }
    const account = applyPointsAccountDefaults(userId, storedAccount);
    if (account.invite?.inviterId === inviter.userId) {
      return;
    }
    if (!canEnterInviteCode(account)) {
      throw new ApiError('invite_closed', `user ${userId} has an inviter or a completed payment`);
    }
    const points = applySettingsDefaults(storedSettings).invitePoints;
    const invite = { inviterId: inviter.userId, points };
    firestoreTransaction.set(accountReference, { ...account, invite });
  });
  return {};
}
