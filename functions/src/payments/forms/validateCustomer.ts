import type { OperationInput, OperationOutput } from '@aljihu/contracts';
import { consumeRateLimit } from '../../api/consumeRateLimit';
import type { WalletContext } from '../../api/context';
import { NAME_LOOKUP_RATE_LIMIT } from '../rateLimits';
import { fetchCustomer } from '../types/resolveBill';

export async function validateCustomer(
  context: WalletContext,
  input: OperationInput<'validateCustomer'>,
): Promise<OperationOutput<'validateCustomer'>> {
  await consumeRateLimit(context, NAME_LOOKUP_RATE_LIMIT, context.userId);
  return fetchCustomer(context, input);
}
