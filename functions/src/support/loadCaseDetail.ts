import type { CaseDetail, CaseDevice, PartnerStep } from '@aljihu/contracts';
import type { DeviceDocument } from '../database/accessCollections';
import type { Step } from '../database/paymentCollections';
import type { CaseDocument } from '../database/supportCollections';
import type { Dependencies } from '../dependencies';
import { loadFrozenCard } from '../disputes/disputeRecords';
import { findBlockedStep, isAwaitingAgentDecision } from './caseRules';
import { loadCaseSubjects, loadOptionalDocument } from './loadCaseSubjects';

export async function loadCaseDetail(
  { database, clock }: Dependencies,
  supportCase: CaseDocument,
): Promise<CaseDetail> {
  const [{ transaction, device }, user, rail, card] = await Promise.all([
    loadCaseSubjects(database, supportCase),
    loadOptionalDocument(database.users, supportCase.userId),
    loadOptionalDocument(database.rails, supportCase.userId),
    loadFrozenCard(database, supportCase),
  ]);
  const blockedStep = findBlockedStep(supportCase, transaction);

  return {
    supportCase,
    customer: user && { ...user, railKobo: rail?.balanceKobo ?? 0 },
    transaction,
    steps: transaction?.steps.map(toPartnerStep) ?? [],
    blockedStep: blockedStep && toPartnerStep(blockedStep),
    card,
    device: device && toCaseDevice(supportCase, device, clock.now()),
  };
}

function toPartnerStep({ name, status, request }: Step): PartnerStep {
  return { name, status, reference: request.reference, amountKobo: request.amountKobo };
}

function toCaseDevice(supportCase: CaseDocument, device: DeviceDocument, now: number): CaseDevice {
  const approval = device.approval?.caseId === supportCase.id ? device.approval : null;
  return {
    name: device.name,
    status: device.status,
    requestCode: approval?.requestCode ?? null,
    supportApprovalEffectiveAt: approval?.supportApprovalEffectiveAt ?? null,
    isAwaitingDecision: isAwaitingAgentDecision(supportCase, device, now),
    createdAt: device.createdAt,
  };
}
