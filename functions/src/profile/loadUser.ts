import type { Transaction as FirestoreTransaction } from 'firebase-admin/firestore';
import type { UserDocument } from '../database/accessCollections';
import type { Database } from '../database/createDatabase';
import { loadRequiredDocument } from '../database/loadDocuments';

export function loadUser(
  database: Database,
  userId: string,
  firestoreTransaction?: FirestoreTransaction,
): Promise<UserDocument> {
  return loadRequiredDocument(database.users.doc(userId), firestoreTransaction);
}
