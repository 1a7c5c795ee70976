import type { Transaction } from 'firebase-admin/firestore';
import type { UserDocument } from '../database/accessCollections';
import type { Database } from '../database/createDatabase';
import { loadDocuments, requireDocument } from '../database/loadDocuments';

export async function loadUser(
  database: Database,
  userId: string,
  firestoreTransaction?: Transaction,
): Promise<UserDocument> {
  const reference = database.users.doc(userId);
  const [user] = await loadDocuments(firestoreTransaction ?? database.firestore, reference);
  return requireDocument(user, reference.path);
}
