import type { OperationInput, OperationOutput } from '@aljihu/contracts';
import type { WalletContext } from '../../api/context';
import { loadBillers } from '../../catalog/loadCatalog';
import { loadPaymentOptions } from './loadPaymentOptions';

export async function getBillForm(
  context: WalletContext,
  { kind }: OperationInput<'getBillForm'>,
): Promise<OperationOutput<'getBillForm'>> {
  const [{ payer, options }, billers] = await Promise.all([
    loadPaymentOptions(context, kind),
    loadBillers(context),
  ]);
  return {
    ...options,
    billers: billers.filter(({ kinds }) => kinds.includes(kind)),
    recentPurchases: payer.shortcuts.repeatChips.filter(({ type }) => type === kind),
  };
}
