import { DAY_MS } from '@aljihu/contracts';
import type { Step } from '../database/paymentCollections';
import type { Dependencies } from '../dependencies';
import type { MoneyOperation, PartnerRecord } from '../partner/PaymentsPartner';
import { advanceTransaction } from '../payments/advanceTransaction';
import { findTransactionByReference } from '../payments/findTransactionByReference';
import { convertAuthorization } from '../payments/partnerRequests';
import { getStepByReference } from '../payments/steps';
import { findContradiction } from '../payments/transitions/findContradiction';
import { reportDifference } from './reportDifference';

// A difference that the partner's query still does not confirm after this time gets a case.
const RETRY_PERIOD_MS = 3 * DAY_MS;

function getRecordStatus(record: PartnerRecord): MoneyOperation['status'] {
  return record.kind === 'card_authorization' ? convertAuthorization(record).status : record.status;
}

function describeRecord({ kind, reference, status, amountKobo, currency }: PartnerRecord): string {
  return `The partner's ${kind} ${reference} (${status}, amountKobo ${amountKobo}, ${currency})`;
}

/** Returns true when step agrees with record, or has the support case for their difference. */
function isReconciled(step: Step, record: PartnerRecord): boolean {
  const status = getRecordStatus(record);
  const caseKind = findContradiction(step, { ...record, status });
  if (caseKind !== null) {
    return step.caseKinds.includes(caseKind);
  }
  // A pending record is listed again when it becomes final, and a reversed one has moved nothing.
  const hasMovedNothing = step.status === 'failed' && status === 'reversed';
  return status === step.status || status === 'pending' || hasMovedNothing;
}

/** Returns false when the next run must examine record again. */
async function reconcileRecord(
  dependencies: Dependencies,
  record: PartnerRecord,
): Promise<boolean> {
  const { reference, amountKobo } = record;
  const transaction = await findTransactionByReference(dependencies.database, reference);
  if (!transaction) {
    // A declined authorization has no Transaction, and a requested one may have none yet.
    if (getRecordStatus(record) !== 'failed' && record.status !== 'requested') {
      const description = `${describeRecord(record)} belongs to no Transaction.`;
      await reportDifference(dependencies, { key: reference, amountKobo, description });
    }
    return true;
  }

  const storedStep = getStepByReference(transaction, reference);
  if (isReconciled(storedStep, record)) {
    return true;
  }
  const advanced = await advanceTransaction(dependencies, transaction, storedStep);
  const step = getStepByReference(advanced, reference);
  if (isReconciled(step, record)) {
    return true;
  }
  if (dependencies.clock.now() - record.updatedAt < RETRY_PERIOD_MS) {
    return false;
  }
  await reportDifference(dependencies, {
    key: `record_${reference}`,
    userId: transaction.userId,
    transactionId: transaction.id,
    amountKobo,
    description: `${describeRecord(record)} differs from our step, which has status ${step.status}.`,
  });
  return true;
}

/** Pages through the partner's records from changedSince, and returns the next run's value. */
export async function reconcilePartnerRecords(
  dependencies: Dependencies,
  changedSince: number,
): Promise<number> {
  let latestUpdatedAt = changedSince;
  let firstUnreconciledAt: number | undefined;
  let cursor: string | null = null;
  do {
    const { records, nextCursor } = await dependencies.partner.records.listRecords({
      changedSince,
      cursor,
    });
    const results = await Promise.all(
      records.map((record) => reconcileRecord(dependencies, record)),
    );
    firstUnreconciledAt ??= records.find((_, index) => !results[index])?.updatedAt;
    latestUpdatedAt = records.at(-1)?.updatedAt ?? latestUpdatedAt;
    cursor = nextCursor;
  } while (cursor !== null);
  return firstUnreconciledAt ?? latestUpdatedAt;
}
