import type { Transaction as FirestoreTransaction } from 'firebase-admin/firestore';
import type { CardDocument } from '../database/cardCollections';
import { deriveId } from '../database/deriveId';
import type { TransactionDocument } from '../database/paymentCollections';
import type { Dependencies } from '../dependencies';
import type { CardAuthorization } from '../partner/PaymentsPartner';
import { buildPayment } from './buildPayment';
import { commitNewTransaction } from './commit/commitNewTransaction';
import { assertSupportedCurrency } from './currency';
import { assertWithinLimits } from './limits';
import { loadPayer } from './loadWallet';
import { assertSourceUsable, getCardOption, getCardSnapshot, getRailOption } from './sources';

/**
 * Debits the Rail for an issued card's authorization, or throws the ApiError that declines it. A
 * repeated authorizationId returns its existing Transaction. Call it after the last read and before
 * the first write of firestoreTransaction, and pass the result to scheduleNextPoll.
 */
export async function holdCardSpend(
  dependencies: Dependencies,
  firestoreTransaction: FirestoreTransaction,
  { card, authorization }: { card: CardDocument; authorization: CardAuthorization },
): Promise<TransactionDocument> {
  const { authorizationId, merchantName, amountKobo, currency } = authorization;
  const id = deriveId('card_spend', authorizationId);
  const [payer, [existing]] = await loadPayer(
    dependencies,
    firestoreTransaction,
    card.userId,
    dependencies.database.transactions.doc(id),
  );
  if (existing) {
    return existing;
  }

  const payment = buildPayment({
    type: 'card_spend',
    target: merchantName,
    targetName: merchantName,
    amountKobo,
    card: getCardSnapshot(card),
  });
  assertSupportedCurrency(currency);
  assertSourceUsable(getCardOption(payer, card), amountKobo);
  assertWithinLimits(payer, payment, null);
  assertSourceUsable(getRailOption(payer, payment.type), amountKobo);

  const { transaction } = await commitNewTransaction(dependencies, firestoreTransaction, payer, {
    id,
    payment,
    cardToken: null,
    fulfillmentRequest: { kind: 'card_authorization', reference: authorizationId, amountKobo },
  });
  return transaction;
}
