import type { Transaction as FirestoreTransaction } from 'firebase-admin/firestore';
import type { DeviceDocument } from '../database/accessCollections';
import type { Database } from '../database/createDatabase';
import { loadRequiredDocument } from '../database/loadDocuments';
import type { TransactionDocument } from '../database/paymentCollections';
import type { CaseDocument } from '../database/supportCollections';

interface CaseSubjects {
  transaction: TransactionDocument | null;
  device: DeviceDocument | null;
}

/** Loads the Transaction or the Device that supportCase is about. */
export async function loadCaseSubjects(
  database: Database,
  { transactionId, deviceId }: CaseDocument,
  firestoreTransaction: FirestoreTransaction,
): Promise<CaseSubjects> {
  const [transaction, device] = await Promise.all([
    transactionId === null
      ? null
      : loadRequiredDocument(database.transactions.doc(transactionId), firestoreTransaction),
    deviceId === null
      ? null
      : loadRequiredDocument(database.devices.doc(deviceId), firestoreTransaction),
  ]);
  return { transaction, device };
}
