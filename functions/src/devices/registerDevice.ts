import type { OperationInput } from '@aljihu/contracts';
import type { AuthContext } from '../api/context';
import { createAccount } from '../auth/createAccount';
import { generateReadableCode } from '../auth/generateReadableCode';
import type { DeviceApproval, DeviceDocument, UserDocument } from '../database/accessCollections';
import { loadDocuments } from '../database/loadDocuments';
import { loadUser } from '../profile/loadUser';
import {
  APPROVAL_REQUEST_LIFETIME_MS,
  assertDeviceNotRevoked,
  isAwaitingApproval,
} from './deviceRules';

interface RegisteredDevice {
  user: UserDocument;
  device: DeviceDocument;
  isNewRequest: boolean;
}

function createApproval(now: number): DeviceApproval {
  return {
    requestCode: `${generateReadableCode(4)}-${generateReadableCode(4)}`,
    requestedAt: now,
    expiresAt: now + APPROVAL_REQUEST_LIFETIME_MS,
    caseId: null,
    supportApprovalEffectiveAt: null,
  };
}

/**
 * Finds or creates the account and the Device of a caller that entered a correct sign-in code.
 * Only the device that creates an account is trusted without approval.
 */
export function registerDevice(
  { database, clock, publicKey }: AuthContext,
  deviceId: string,
  { phone, language, deviceName }: Omit<OperationInput<'verifySignInCode'>, 'code'>,
): Promise<RegisteredDevice> {
  return database.firestore.runTransaction(async (firestoreTransaction) => {
    const now = clock.now();
    const [knownDevice, account] = await loadDocuments(
      firestoreTransaction,
      database.devices.doc(deviceId),
      database.phoneNumbers.doc(phone),
    );
    assertDeviceNotRevoked(knownDevice);

    const user = account
      ? await loadUser(database, account.userId, firestoreTransaction)
      : await createAccount(database, firestoreTransaction, { phone, language, createdAt: now });
    if (knownDevice && (knownDevice.status === 'trusted' || isAwaitingApproval(knownDevice, now))) {
      return { user, device: knownDevice, isNewRequest: false };
    }

    const needsApproval = account !== undefined;
    const device: DeviceDocument = {
      id: deviceId,
      userId: user.id,
      name: deviceName,
      publicKey,
      status: needsApproval ? 'pending' : 'trusted',
      approval: needsApproval ? createApproval(now) : null,
      pushToken: null,
      restrictedUntil: null,
      lastSeenAt: now,
      createdAt: now,
    };
    firestoreTransaction.set(database.devices.doc(deviceId), device);
    return { user, device, isNewRequest: needsApproval };
  });
}
