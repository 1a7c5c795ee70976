import { ApiError, type PaymentRequest } from '@aljihu/contracts';
import { loadBanks } from '../../catalog/loadCatalog';
import type { Dependencies } from '../../dependencies';
import type { Settings } from '../../settings/settingsSchema';
import { buildPayment } from '../buildPayment';
import type { Payer } from '../loadWallet';
import type { ResolvedPayment } from './ResolvedPayment';

export async function fetchAccountName(
  { partner }: Dependencies,
  { bankCode, accountNumber }: { bankCode: string; accountNumber: string },
): Promise<string> {
  const resolution = await partner.banks.resolveAccount({ bankCode, accountNumber });
  if (resolution.status === 'not_found') {
    throw new ApiError('account_not_found', `bankCode ${bankCode} has no such accountNumber`);
  }
  if (resolution.status === 'bank_unavailable') {
    throw new ApiError('bank_unavailable', `bankCode ${bankCode} did not answer the name lookup`);
  }
  return resolution.accountName;
}

function getTransferFeeKobo({ transferFeeBands }: Settings, amountKobo: number): number {
  const band = transferFeeBands
    .toSorted((first, second) => second.minAmountKobo - first.minAmountKobo)
    .find(({ minAmountKobo }) => amountKobo >= minAmountKobo);
  return band?.feeKobo ?? 0;
}

export async function resolveTransfer(
  dependencies: Dependencies,
  { user, settings }: Payer,
  request: PaymentRequest & { type: 'transfer' },
): Promise<ResolvedPayment> {
  const { bankCode, accountNumber, amountKobo } = request;
  const senderName = user.name;
  if (senderName === null) {
    throw new ApiError('sender_name_required', `name of user ${user.id} is null`);
  }
  const bank = (await loadBanks(dependencies)).find((item) => item.bankCode === bankCode);
  if (!bank) {
    throw new ApiError('account_not_found', `bankCode ${bankCode} is not in the partner's list`);
  }

  // A bank narration is a single line.
  const note = request.note ? request.note.replace(/\s+/g, ' ') : null;
  return {
    payment: buildPayment({
      type: 'transfer',
      target: accountNumber,
      targetName: await fetchAccountName(dependencies, request),
      provider: { id: bankCode, name: bank.name },
      amountKobo,
      feeKobo: getTransferFeeKobo(settings, amountKobo),
      note,
      senderName,
    }),
    fulfillmentRequest: {
      kind: 'transfer',
      reference: dependencies.partner.money.createReference('transfer'),
      amountKobo,
      bankCode,
      accountNumber,
      senderName,
      note,
    },
  };
}
