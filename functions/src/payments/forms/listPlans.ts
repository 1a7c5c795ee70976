import type { OperationInput, OperationOutput } from '@aljihu/contracts';
import { consumeRateLimit } from '../../api/consumeRateLimit';
import type { WalletContext } from '../../api/context';
import { PARTNER_QUERY_RATE_LIMIT } from '../rateLimits';

export async function listPlans(
  context: WalletContext,
  { billerSlug }: OperationInput<'listPlans'>,
): Promise<OperationOutput<'listPlans'>> {
  await consumeRateLimit(context, PARTNER_QUERY_RATE_LIMIT, context.userId);
  return { plans: await context.partner.billers.listPlans(billerSlug) };
}
