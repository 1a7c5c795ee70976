import { randomUUID } from 'node:crypto';
import type { Transaction as FirestoreTransaction } from 'firebase-admin/firestore';
import type { UserDocument } from '../database/accessCollections';
import type { Database } from '../database/createDatabase';
import { generateReadableCode } from './generateReadableCode';

const INVITE_CODE_LENGTH = 6;

async function findUnusedInviteCode(
  database: Database,
  firestoreTransaction: FirestoreTransaction,
): Promise<string> {
  const inviteCode = generateReadableCode(INVITE_CODE_LENGTH);
  const snapshot = await firestoreTransaction.get(database.inviteCodes.doc(inviteCode));
  return snapshot.exists ? findUnusedInviteCode(database, firestoreTransaction) : inviteCode;
}

/** Reads and then writes in firestoreTransaction, so the caller's reads must precede it. */
export async function createAccount(
  database: Database,
  firestoreTransaction: FirestoreTransaction,
  fields: Pick<UserDocument, 'phone' | 'language' | 'createdAt'>,
): Promise<UserDocument> {
  const user: UserDocument = {
    ...fields,
    id: randomUUID(),
    name: null,
    kycStatus: 'none',
    recoveryMethod: 'none',
    inviteCode: await findUnusedInviteCode(database, firestoreTransaction),
    notificationPreferences: { payments: true, cases: true, points: true },
    lockedAt: null,
  };
  firestoreTransaction.create(database.users.doc(user.id), user);
  firestoreTransaction.create(database.phoneNumbers.doc(user.phone), { userId: user.id });
  firestoreTransaction.create(database.inviteCodes.doc(user.inviteCode), { userId: user.id });
  return user;
}
