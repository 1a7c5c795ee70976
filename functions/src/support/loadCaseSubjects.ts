import type { DocumentData, Transaction as FirestoreTransaction } from 'firebase-admin/firestore';
import type { DeviceDocument } from '../database/accessCollections';
import type { Database } from '../database/createDatabase';
import type { Collection } from '../database/getCollection';
import type { TransactionDocument } from '../database/paymentCollections';
import type { CaseDocument } from '../database/supportCollections';

interface CaseSubjects {
  transaction: TransactionDocument | null;
  device: DeviceDocument | null;
}

/** Returns null when id is null or its document does not exist. */
export async function loadOptionalDocument<Document extends DocumentData>(
  collection: Collection<Document>,
  id: string | null,
  firestoreTransaction?: FirestoreTransaction,
): Promise<Document | null> {
  if (id === null) {
    return null;
  }
  const reference = collection.doc(id);
  return (await (firestoreTransaction?.get(reference) ?? reference.get())).data() ?? null;
}

/** Loads the Transaction or the Device that supportCase is about. */
export async function loadCaseSubjects(
  database: Database,
  { transactionId, deviceId }: CaseDocument,
  firestoreTransaction?: FirestoreTransaction,
): Promise<CaseSubjects> {
  const [transaction, device] = await Promise.all([
    loadOptionalDocument(database.transactions, transactionId, firestoreTransaction),
    loadOptionalDocument(database.devices, deviceId, firestoreTransaction),
  ]);
  return { transaction, device };
}
