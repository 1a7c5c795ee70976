import { ApiError, type OperationInput, type OperationOutput } from '@aljihu/contracts';
import type { SupportContext } from '../api/context';
import { approveEscalatedDevice } from '../devices/approveEscalatedDevice';
import { REVOKED_DEVICE_FIELDS } from '../devices/deviceRules';
import { sendSecurityAlert } from '../devices/sendSecurityAlert';
import { isAwaitingAgentDecision } from './caseRules';
import { getCase } from './getCase';
import { createUnavailableActionError, loadUnresolvedCase } from './loadCase';
import { loadCaseSubjects } from './loadCaseSubjects';
import { writeCaseStatus } from './writeCaseStatus';

export async function resolveDeviceCase(
  context: SupportContext,
  { caseId, decision, note }: OperationInput<'resolveDeviceCase'>,
): Promise<OperationOutput<'resolveDeviceCase'>> {
  const { database, clock } = context;

  const approvedDevice = await database.firestore.runTransaction(async (firestoreTransaction) => {
    const supportCase = await loadUnresolvedCase(database, caseId, firestoreTransaction);
    const { device } = await loadCaseSubjects(database, supportCase, firestoreTransaction);
    if (!device) {
      throw createUnavailableActionError(supportCase, 'has no device');
    }
    if (!isAwaitingAgentDecision(supportCase, device, clock.now())) {
      throw new ApiError('approval_not_pending', `deviceId ${device.id} awaits no agent decision`);
    }

    if (decision === 'reject') {
      firestoreTransaction.update(database.devices.doc(device.id), REVOKED_DEVICE_FIELDS);
      const status = 'resolved_device_rejected';
      writeCaseStatus(context, firestoreTransaction, supportCase, { status, note });
      return null;
    }
    const changedDevice = await approveEscalatedDevice(context, firestoreTransaction, device);
    const status = 'resolved_device_approved';
    writeCaseStatus(context, firestoreTransaction, supportCase, { status, note });
    return changedDevice;
  });

  if (approvedDevice?.status === 'pending') {
    await sendSecurityAlert(context, 'supportApproved', approvedDevice);
  }
  return getCase(context, { caseId });
}
