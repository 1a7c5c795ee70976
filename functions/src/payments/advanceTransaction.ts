import { isDeepStrictEqual } from 'node:util';
import type { Step, TransactionDocument } from '../database/paymentCollections';
import type { Dependencies } from '../dependencies';
import { createChange } from './commit/commitChange';
import { commitStepReport } from './commit/commitStepReport';
import { queryStep } from './partnerRequests';
import { resumeTransaction } from './resumeTransaction';
import { getCurrentStep } from './steps';
import { applyStepReport, type StepReport } from './transitions/applyStepReport';

/** A dry run, which avoids a Firestore transaction for a report that repeats the stored status. */
function hasEffect(
  dependencies: Dependencies,
  transaction: TransactionDocument,
  report: StepReport,
): boolean {
  const change = createChange(dependencies, transaction, 0);
  applyStepReport(change, report, false);
  return !isDeepStrictEqual(change.transaction, transaction);
}

/**
 * Queries the partner about step, applies the outcome, and continues with any step that follows.
 * transaction can be pending or final, and can be stale: the commit reads it again, so concurrent
 * calls are safe. Returns the Transaction afterwards.
 */
export async function advanceTransaction(
  dependencies: Dependencies,
  transaction: TransactionDocument,
  step: Step | undefined = getCurrentStep(transaction),
): Promise<TransactionDocument> {
  if (!step || step.status === 'waiting') {
    return transaction;
  }
  const report = await queryStep(dependencies, step.request);
  if (!hasEffect(dependencies, transaction, report)) {
    return transaction;
  }
  const commit = await commitStepReport(dependencies, transaction, report);
  return (await resumeTransaction(dependencies, commit)).transaction;
}
