import type { Transaction as FirestoreTransaction } from 'firebase-admin/firestore';
import type { CardDocument } from '../database/cardCollections';
import type { Dependencies } from '../dependencies';
import { assertRecoverySetUp } from '../recovery/assertRecoverySetUp';
import { buildPayment } from './buildPayment';
import type { TransactionCommit } from './commit/commitChange';
import { commitNewTransaction } from './commit/commitNewTransaction';
import { loadPayer } from './loadWallet';
import { getCardSnapshot } from './sources';

/**
 * Writes the card_fee Transaction of a pending card. Call it after the last read and before the
 * first write of firestoreTransaction, and pass the result to resumeTransaction.
 */
export async function startCardFee(
  dependencies: Dependencies,
  firestoreTransaction: FirestoreTransaction,
  { transactionId, card }: { transactionId: string; card: CardDocument },
): Promise<TransactionCommit> {
  const [payer] = await loadPayer(dependencies, firestoreTransaction, card.userId);
  assertRecoverySetUp(payer.user);

  const amountKobo = payer.settings.cardFeeKobo;
  const cardToken = card.partnerToken;
  const reference = dependencies.partner.money.createReference('card_activation');
  return commitNewTransaction(dependencies, firestoreTransaction, payer, {
    id: transactionId,
    payment: buildPayment({
      type: 'card_fee',
      target: card.last4,
      amountKobo,
      sourceType: 'card',
      card: getCardSnapshot(card),
    }),
    cardToken,
    fulfillmentRequest: { kind: 'card_activation', reference, amountKobo, cardToken },
  });
}
