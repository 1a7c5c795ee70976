import { ApiError, type OperationInput, type OperationOutput } from '@aljihu/contracts';
import type { WalletContext } from '../api/context';
import type { UserDocument } from '../database/accessCollections';
import { loadUser } from './loadUser';

export function updateProfile(
  { database, userId }: WalletContext,
  { language, name, notificationPreferences }: OperationInput<'updateProfile'>,
): Promise<OperationOutput<'updateProfile'>> {
  return database.firestore.runTransaction(async (firestoreTransaction) => {
    const user = await loadUser(database, userId, firestoreTransaction);
    if (name !== undefined && user.kycStatus === 'verified') {
      throw new ApiError('name_verified', `name of userId ${userId} comes from verification`);
    }

    const profile: UserDocument = {
      ...user,
      language: language ?? user.language,
      name: name ?? user.name,
      notificationPreferences: { ...user.notificationPreferences, ...notificationPreferences },
    };
    firestoreTransaction.set(database.users.doc(userId), profile);
    return { profile };
  });
}
