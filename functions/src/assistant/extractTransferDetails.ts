import type { OperationInput, OperationOutput } from '@aljihu/contracts';
import type { WalletContext } from '../api/context';
import { loadBanks } from '../catalog/loadCatalog';
import { analyzeMessage } from './parser/analyzeMessage';
import { fillSlots } from './parser/fillSlots';
import { isPastedMessage } from './parser/intents/detectNonRequest';
import { parseTarget } from './payees/parseTarget';

export async function extractTransferDetails(
  context: WalletContext,
  { text }: OperationInput<'extractTransferDetails'>,
): Promise<OperationOutput<'extractTransferDetails'>> {
  const { message, entities } = analyzeMessage(text);
  if (isPastedMessage(message)) {
    return { accountNumber: null, bank: null, amountKobo: null, isSuspicious: true };
  }
  const { accountNumber, phoneNumber, bankSlug, amountKobo } = fillSlots(
    message,
    entities,
    'transfer',
  );
  const banks = await loadBanks(context);
  return {
    accountNumber: parseTarget('transfer', accountNumber ?? phoneNumber ?? ''),
    bank: banks.find(({ slug }) => slug === bankSlug) ?? null,
    amountKobo: amountKobo ?? null,
    isSuspicious: false,
  };
}
