import type { OperationOutput } from '@aljihu/contracts';
import type { WalletContext } from '../../api/context';
import { loadPaymentOptions } from './loadPaymentOptions';
import { searchRecipients } from './searchRecipients';

export async function getSendForm(context: WalletContext): Promise<OperationOutput<'getSendForm'>> {
  const [{ payer, options }, { recipients }] = await Promise.all([
    loadPaymentOptions(context, 'transfer'),
    searchRecipients(context, { query: '' }),
  ]);
  return { ...options, recipients, senderName: payer.user.name };
}
