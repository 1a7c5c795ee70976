import { ApiError, type OperationInput, type OperationOutput } from '@aljihu/contracts';
import { consumeRateLimit } from '../api/consumeRateLimit';
import type { WalletContext } from '../api/context';
import { commitStepReport } from './commit/commitStepReport';
import { loadPaymentResult } from './loadPaymentResult';
import { PARTNER_QUERY_RATE_LIMIT } from './rateLimits';
import { resumeTransaction } from './resumeTransaction';
import { findStep } from './steps';

/** The charge fails only when the partner confirms it, because the challenge may just have passed. */
export async function cancelChallenge(
  context: WalletContext,
  { transactionId }: OperationInput<'cancelChallenge'>,
): Promise<OperationOutput<'cancelChallenge'>> {
  const { transaction, balances } = await loadPaymentResult(context, transactionId);
  const reference = findStep(transaction, 'funding')?.request.reference;
  if (transaction.challengeUrl === null || reference === undefined) {
    return { transaction, balances };
  }

  await consumeRateLimit(context, PARTNER_QUERY_RATE_LIMIT, context.userId);
  const requestedAt = context.clock.now();
  const result = await context.partner.money.cancelChallenge(reference);
  if (result.status === 'unknown' || result.status === 'not_found') {
    throw new ApiError(
      'partner_unavailable',
      `cancellation of reference ${reference} has status ${result.status}`,
    );
  }
  const commit = await commitStepReport(context, transaction, { reference, result, requestedAt });
  return resumeTransaction(context, commit);
}
