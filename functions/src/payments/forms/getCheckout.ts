import type { OperationInput, OperationOutput } from '@aljihu/contracts';
import { consumeRateLimit } from '../../api/consumeRateLimit';
import type { WalletContext } from '../../api/context';
import { PARTNER_QUERY_RATE_LIMIT } from '../rateLimits';
import { loadCheckout } from '../types/resolveCheckout';
import { loadPaymentOptions } from './loadPaymentOptions';

export async function getCheckout(
  context: WalletContext,
  { checkoutId }: OperationInput<'getCheckout'>,
): Promise<OperationOutput<'getCheckout'>> {
  const [{ options }] = await Promise.all([
    loadPaymentOptions(context, 'checkout'),
    consumeRateLimit(context, PARTNER_QUERY_RATE_LIMIT, context.userId),
  ]);
  return { ...options, ...(await loadCheckout(context, checkoutId)) };
}
