import { ApiError } from '@aljihu/contracts';
import type { WalletContext } from '../../api/context';
import type { TransactionDocument } from '../../database/paymentCollections';
import { findDocument } from '../../database/queryDocuments';
import type { Checkout } from '../../partner/PaymentsPartner';
import { buildPayment } from '../buildPayment';
import { assertSupportedCurrency } from '../currency';
import type { ResolvedPayment } from './ResolvedPayment';

/** Returns the partner's record of a link, and the user's pending or successful payment of it. */
export async function loadCheckout(
  { partner, database, userId }: WalletContext,
  checkoutId: string,
): Promise<{ checkout: Checkout; transaction: TransactionDocument | null }> {
  const [checkout, transaction = null] = await Promise.all([
    partner.checkouts.getCheckout(checkoutId),
    findDocument(
      database.transactions
        .where('userId', '==', userId)
        .where('target', '==', checkoutId)
        .where('type', '==', 'checkout')
        .where('status', 'in', ['pending', 'success']),
    ),
  ]);
  if (!checkout) {
    throw new ApiError('checkout_not_found', `the partner has no checkoutId ${checkoutId}`);
  }
  assertSupportedCurrency(checkout.currency);
  return { checkout, transaction };
}

export async function resolveCheckout(
  context: WalletContext,
  checkoutId: string,
): Promise<ResolvedPayment> {
  const { checkout, transaction } = await loadCheckout(context, checkoutId);
  const { status, amountKobo, merchantName, merchantReference } = checkout;
  if (transaction?.status === 'pending') {
    const message = `checkoutId ${checkoutId} has the pending transaction ${transaction.id}`;
    throw new ApiError('checkout_pending', message, { transactionId: transaction.id });
  }
  if (status !== 'open') {
    const code = status === 'paid' ? 'checkout_already_paid' : 'checkout_expired';
    throw new ApiError(code, `checkoutId ${checkoutId} has status ${status}, expected open`);
  }

  const reference = context.partner.money.createReference('checkout_payment');
  return {
    payment: buildPayment({
      type: 'checkout',
      target: checkoutId,
      targetName: merchantName,
      merchantReference,
      amountKobo,
    }),
    fulfillmentRequest: { kind: 'checkout_payment', reference, amountKobo, checkoutId },
    payableUntil: checkout.expiresAt,
  };
}
