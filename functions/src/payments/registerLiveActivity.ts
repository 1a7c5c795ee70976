import type { OperationInput, OperationOutput } from '@aljihu/contracts';
import type { WalletContext } from '../api/context';
import { loadOwnedDocument } from '../database/loadDocuments';
import { loadPaymentResult } from './loadPaymentResult';

/** The result is read after the write, so each change reaches the app in it or through APNs. */
export async function registerLiveActivity(
  context: WalletContext,
  { transactionId, activityToken }: OperationInput<'registerLiveActivity'>,
): Promise<OperationOutput<'registerLiveActivity'>> {
  const reference = context.database.transactions.doc(transactionId);
  await loadOwnedDocument(reference, context.userId);
  await reference.update({ liveActivity: { deviceId: context.deviceId, token: activityToken } });
  return loadPaymentResult(context, transactionId);
}
