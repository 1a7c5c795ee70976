import type { PaymentCaseKind, TransactionEventType } from '@aljihu/contracts';
import type {
  Step,
  StepName,
  StepRequest,
  TransactionDocument,
} from '../../database/paymentCollections';
import type { LedgerEntry, LedgerEvent, Posting } from '../../ledger/LedgerEntry';
import type { MoneyKind } from '../../partner/PaymentsPartner';
import type { PaymentCaseRequest } from '../../support/openCase';

/**
 * One commit's worth of change to a Transaction. The transitions in this directory edit it with no
 * I/O, and commitChange writes it.
 */
export interface TransactionChange {
  /** A copy that belongs to this change. */
  readonly transaction: TransactionDocument;
  readonly entries: LedgerEntry[];
  supportCase: PaymentCaseRequest | null;
  readonly now: number;
  /** The balance before entries. */
  readonly railBalanceKobo: number;
  readonly createReference: (kind: MoneyKind) => string;
}

export function addEvent(change: TransactionChange, type: TransactionEventType): void {
  change.transaction.events.push({ type, createdAt: change.now });
  change.transaction.version += 1;
}

export function addEntry(change: TransactionChange, event: LedgerEvent, postings: Posting[]): void {
  if (postings.length > 0) {
    change.entries.push({ event, postings });
  }
}

export function addStep(change: TransactionChange, name: StepName, request: StepRequest): Step {
  const step: Step = {
    name,
    request,
    status: 'waiting',
    startedAt: change.now,
    lastSentAt: change.now,
    sendCount: 0,
    isAcknowledged: false,
    settledAmountKobo: null,
    caseKinds: [],
  };
  change.transaction.steps.push(step);
  change.transaction.partnerReferences.push(request.reference);
  return step;
}

/** Only the worker whose commit increased sendCount sends the request: see resumeTransaction. */
export function claimSend(change: TransactionChange, step: Step): void {
  step.sendCount += 1;
  step.lastSentAt = change.now;
}

export function startStep(change: TransactionChange, step: Step): void {
  step.status = 'pending';
  step.startedAt = change.now;
  change.transaction.nextPollAt = null;
  claimSend(change, step);
}

/** Opens at most one case of each kind for a step, and one case in a commit. */
export function addSupportCase(
  change: TransactionChange,
  step: Step,
  kind: PaymentCaseKind,
  finding: string,
): void {
  if (step.caseKinds.includes(kind) || change.supportCase !== null) {
    return;
  }
  const { id, userId, totalKobo } = change.transaction;
  const { reference } = step.request;
  step.caseKinds.push(kind);
  change.supportCase = {
    kind,
    key: reference,
    userId,
    transactionId: id,
    amountKobo: totalKobo,
    description: `The ${step.request.kind} with reference ${reference} ${finding}.`,
  };
}
