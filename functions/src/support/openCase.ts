import type { PaymentCaseKind } from '@aljihu/contracts';
import type { Transaction as FirestoreTransaction } from 'firebase-admin/firestore';
import { deriveId } from '../database/deriveId';
import type { Dependencies } from '../dependencies';
import { createCaseDocument, type CaseFields } from './createCaseDocument';

type CaseDependencies = Pick<Dependencies, 'database' | 'clock'>;

export interface PaymentCaseRequest {
  kind: PaymentCaseKind;
  /** Identifies the fault: one case exists for each kind and key. */
  key: string;
  userId: string | null;
  transactionId: string | null;
  amountKobo: number | null;
  description: string;
}

interface DeviceCaseRequest {
  /** Identifies the approval request: one case exists for each key. */
  key: string;
  userId: string;
  deviceId: string;
  description: string;
}

/**
 * Opens the case unless it exists, and returns its id. It reads and then writes, so call it after
 * the last read and before the first write of firestoreTransaction.
 */
export function openPaymentCase(
  dependencies: CaseDependencies,
  firestoreTransaction: FirestoreTransaction,
  { key, ...fields }: PaymentCaseRequest,
): Promise<string> {
  return openCase(dependencies, firestoreTransaction, {
    ...fields,
    id: deriveId(fields.kind, key),
    category: 'payments',
  });
}

/** The same as openPaymentCase, for a device approval that the user escalated to support. */
export function openDeviceCase(
  dependencies: CaseDependencies,
  firestoreTransaction: FirestoreTransaction,
  { key, ...fields }: DeviceCaseRequest,
): Promise<string> {
  return openCase(dependencies, firestoreTransaction, {
    ...fields,
    id: deriveId('device_escalation', key),
    category: 'devices',
    kind: 'device_escalation',
  });
}

async function openCase(
  { database, clock }: CaseDependencies,
  firestoreTransaction: FirestoreTransaction,
  fields: CaseFields,
): Promise<string> {
  const snapshot = await firestoreTransaction.get(database.supportCases.doc(fields.id));
  if (!snapshot.exists) {
    firestoreTransaction.create(snapshot.ref, createCaseDocument(fields, clock.now()));
  }
  return fields.id;
}
