import { DAY_MS } from '@aljihu/contracts';
import type { Transaction as FirestoreTransaction } from 'firebase-admin/firestore';
import type { DeviceDocument } from '../database/accessCollections';
import type { Dependencies } from '../dependencies';
import { loadUser } from '../profile/loadUser';
import { TOKEN_COLLECTION_PERIOD_MS, type PendingDevice } from './deviceRules';
import { trustRecoveredDevice } from './trustRecoveredDevice';

// A swapped SIM also receives sign-in codes, so the owner gets time to reject the approval.
const SUPPORT_APPROVAL_DELAY_MS = DAY_MS;

/** Reads and then writes in firestoreTransaction, so the caller's reads must precede it. */
export async function approveEscalatedDevice(
  dependencies: Dependencies,
  firestoreTransaction: FirestoreTransaction,
  device: PendingDevice,
): Promise<DeviceDocument> {
  const { database, clock } = dependencies;
  const user = await loadUser(database, device.userId, firestoreTransaction);

  // An account with no recovery method has never held money.
  if (user.recoveryMethod === 'none') {
    return trustRecoveredDevice(dependencies, firestoreTransaction, device);
  }

  const supportApprovalEffectiveAt = clock.now() + SUPPORT_APPROVAL_DELAY_MS;
  const expiresAt = supportApprovalEffectiveAt + TOKEN_COLLECTION_PERIOD_MS;
  const approval = { ...device.approval, supportApprovalEffectiveAt, expiresAt };
  firestoreTransaction.update(database.devices.doc(device.id), { approval });
  return { ...device, approval };
}
