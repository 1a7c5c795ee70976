import type { DeviceDocument } from '../database/accessCollections';
import type { Step, TransactionDocument } from '../database/paymentCollections';
import type { CaseDocument } from '../database/supportCollections';
import { isAwaitingApproval, type PendingDevice } from '../devices/deviceRules';
import { getCurrentStep } from '../payments/steps';

/** Returns the step for which the engine opened supportCase, while that step has no outcome. */
export function findBlockedStep(
  supportCase: CaseDocument,
  transaction: TransactionDocument | null,
): Step | null {
  const step = transaction && getCurrentStep(transaction);
  return step?.caseKinds.some((kind) => kind === supportCase.kind) ? step : null;
}

/** A device can make a later approval request, which an earlier case must not decide. */
export function isAwaitingAgentDecision(
  supportCase: CaseDocument,
  device: DeviceDocument | null,
  now: number,
): device is PendingDevice {
  return (
    device !== null &&
    isAwaitingApproval(device, now) &&
    device.approval.caseId === supportCase.id &&
    device.approval.supportApprovalEffectiveAt === null
  );
}
