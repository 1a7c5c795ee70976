import {
  MAX_CASE_TRANSACTION_COUNT,
  type CaseDetail,
  type CaseDevice,
  type PartnerStep,
  type Transaction,
} from '@aljihu/contracts';
import type { DeviceDocument } from '../database/accessCollections';
import type { Database } from '../database/createDatabase';
import { loadDocuments } from '../database/loadDocuments';
import type { Step } from '../database/paymentCollections';
import { queryDocuments } from '../database/queryDocuments';
import { selectTransactionFields } from '../database/selectTransactionFields';
import type { CaseDocument } from '../database/supportCollections';
import type { Dependencies } from '../dependencies';
import { findBlockedStep, isAwaitingAgentDecision } from './caseRules';

/** No document has this id. It stands for a null id, so that one request reads every record. */
const ABSENT_ID = 'absent';

export async function loadCaseDetail(
  { database, clock }: Dependencies,
  supportCase: CaseDocument,
): Promise<CaseDetail> {
  const [[transaction = null, device, user, rail, card], latestTransactions] = await Promise.all([
    loadDocuments(
      database.firestore,
      database.transactions.doc(supportCase.transactionId ?? ABSENT_ID),
      database.devices.doc(supportCase.deviceId ?? ABSENT_ID),
      database.users.doc(supportCase.userId ?? ABSENT_ID),
      database.rails.doc(supportCase.userId ?? ABSENT_ID),
      database.cards.doc(supportCase.frozenCardId ?? ABSENT_ID),
    ),
    loadLatestTransactions(database, supportCase),
  ]);
  const blockedStep = findBlockedStep(supportCase, transaction);

  return {
    supportCase,
    customer: user ? { ...user, railKobo: rail?.balanceKobo ?? 0 } : null,
    transaction,
    steps: transaction?.steps.map(toPartnerStep) ?? [],
    blockedStep: blockedStep && toPartnerStep(blockedStep),
    card: card?.status === 'active' ? card : null,
    device: device ? toCaseDevice(supportCase, device, clock.now()) : null,
    latestTransactions,
  };
}

function loadLatestTransactions(
  database: Database,
  { userId }: CaseDocument,
): Promise<Transaction[]> {
  return queryDocuments(
    selectTransactionFields(database.transactions)
      .where('userId', '==', userId)
      .orderBy('createdAt', 'desc')
      .limit(MAX_CASE_TRANSACTION_COUNT),
  );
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
