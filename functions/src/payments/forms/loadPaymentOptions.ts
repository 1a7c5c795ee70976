import type { PaymentOptions, PaymentType } from '@aljihu/contracts';
import type { WalletContext } from '../../api/context';
import { loadActiveCards } from '../../cards/loadCards';
import { getMaxAmountKobo } from '../limits';
import { loadPayer, type Payer } from '../loadWallet';
import { listSourceOptions } from '../sources';

export async function loadPaymentOptions(
  context: WalletContext,
  type: PaymentType,
): Promise<{ payer: Payer; options: PaymentOptions }> {
  const { database, userId } = context;
  const [[payer], cards, device] = await Promise.all([
    loadPayer(context, database.firestore, userId),
    loadActiveCards(database, userId),
    context.getDevice(),
  ]);
  const options = {
    sources: listSourceOptions(payer, cards, type),
    minAmountKobo: payer.settings.minPaymentKobo,
    maxAmountKobo: getMaxAmountKobo(payer, type, device),
  };
  return { payer, options };
}
