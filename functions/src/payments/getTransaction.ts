import type { OperationInput, OperationOutput } from '@aljihu/contracts';
import type { WalletContext } from '../api/context';
import { loadPaymentResult } from './loadPaymentResult';

export async function getTransaction(
  context: WalletContext,
  { transactionId }: OperationInput<'getTransaction'>,
): Promise<OperationOutput<'getTransaction'>> {
  return loadPaymentResult(context, transactionId);
}
