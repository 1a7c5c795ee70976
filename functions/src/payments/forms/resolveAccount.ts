import type { OperationInput, OperationOutput } from '@aljihu/contracts';
import { consumeRateLimit } from '../../api/consumeRateLimit';
import type { WalletContext } from '../../api/context';
import { NAME_LOOKUP_RATE_LIMIT } from '../rateLimits';
import { fetchAccountName } from '../types/resolveTransfer';

export async function resolveAccount(
  context: WalletContext,
  input: OperationInput<'resolveAccount'>,
): Promise<OperationOutput<'resolveAccount'>> {
  await consumeRateLimit(context, NAME_LOOKUP_RATE_LIMIT, context.userId);
  return { accountName: await fetchAccountName(context, input) };
}
