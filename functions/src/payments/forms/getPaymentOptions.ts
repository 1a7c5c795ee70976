import type { OperationInput, OperationOutput } from '@aljihu/contracts';
import type { WalletContext } from '../../api/context';
import { loadPaymentOptions } from './loadPaymentOptions';

export async function getPaymentOptions(
  context: WalletContext,
  { type }: OperationInput<'getPaymentOptions'>,
): Promise<OperationOutput<'getPaymentOptions'>> {
  return (await loadPaymentOptions(context, type)).options;
}
