import { ApiError, type OperationInput, type OperationOutput } from '@aljihu/contracts';
import type { Transaction as FirestoreTransaction } from 'firebase-admin/firestore';
import type { WalletContext } from '../api/context';
import type { CardDocument } from '../database/cardCollections';
import { deriveId } from '../database/deriveId';
import { loadOwnedDocument, requireOwnedDocument } from '../database/loadDocuments';
import type { QuoteDocument, TransactionDocument } from '../database/paymentCollections';
import { getRestrictionEnd } from '../devices/assertDeviceUnrestricted';
import { assertRedeemable } from '../points/pointsRules';
import { assertRecoverySetUp } from '../recovery/assertRecoverySetUp';
import { createEmptyCommit, type TransactionCommit } from './commit/commitChange';
import { commitNewTransaction } from './commit/commitNewTransaction';
import { assertWithinLimits } from './limits';
import { loadPayer, type Payer } from './loadWallet';
import { resumeTransaction } from './resumeTransaction';
import { assertSourceUsable, getCardOption, getRailOption } from './sources';

function assertSameQuote(existing: TransactionDocument, quoteId: string): void {
  if (existing.quoteId !== quoteId) {
    throw new ApiError(
      'idempotency_conflict',
      `idempotencyKey was used with quoteId ${existing.quoteId}, not ${quoteId}`,
      { transactionId: existing.id },
    );
  }
}

function assertQuoteOpen(quote: QuoteDocument, now: number): void {
  const { id, transactionId, isCancelled, expiresAt } = quote;
  if (transactionId !== null) {
    const message = `quote ${id} was consumed by transaction ${transactionId}`;
    throw new ApiError('quote_used', message, { transactionId });
  }
  if (isCancelled || now >= expiresAt) {
    const message = `quote ${id} has isCancelled ${isCancelled} and expiresAt ${expiresAt}`;
    throw new ApiError('quote_expired', message);
  }
}

function assertSourceCanPay(
  payer: Payer,
  { payment }: QuoteDocument,
  card: CardDocument | null,
): void {
  if (payment.sourceType === 'points') {
    assertRedeemable(payer, payment.redeemedPoints);
  } else if (card === null) {
    assertSourceUsable(getRailOption(payer, payment.type), payment.totalKobo);
  } else if (card.status === 'active') {
    assertSourceUsable(getCardOption(payer, card), payment.totalKobo);
  } else {
    throw new ApiError('not_found', `card ${card.id} has status ${card.status}, expected active`);
  }
}

async function startPayment(
  context: WalletContext,
  firestoreTransaction: FirestoreTransaction,
  { quoteId, idempotencyKey }: OperationInput<'confirmPayment'>,
): Promise<TransactionCommit> {
  const { database, userId } = context;
  const id = deriveId(userId, idempotencyKey);
  const quoteReference = database.quotes.doc(quoteId);
  const [payer, [existing, storedQuote]] = await loadPayer(
    context,
    firestoreTransaction,
    userId,
    database.transactions.doc(id),
    quoteReference,
  );
  if (existing) {
    assertSameQuote(existing, quoteId);
    return createEmptyCommit(payer, existing);
  }

  const quote = requireOwnedDocument(storedQuote, userId);
  const { payment, fulfillmentRequest, draftId } = quote;
  const device = await context.getDevice();
  const card =
    payment.card &&
    (await loadOwnedDocument(database.cards.doc(payment.card.id), userId, firestoreTransaction));
  assertQuoteOpen(quote, payer.now);
  assertRecoverySetUp(payer.user);
  assertWithinLimits(payer, payment, device);
  assertSourceCanPay(payer, quote, card);

  const isFromRestrictedDevice = getRestrictionEnd(device, payer.now) !== null;
  const commit = await commitNewTransaction(context, firestoreTransaction, payer, {
    id,
    payment,
    cardToken: card?.partnerToken ?? null,
    fulfillmentRequest,
    confirmation: { idempotencyKey, quoteId, draftId, isFromRestrictedDevice },
  });
  firestoreTransaction.update(quoteReference, { transactionId: id });
  return commit;
}

/** Starts the quoted payment once per idempotencyKey, and returns its latest state. */
export async function confirmPayment(
  context: WalletContext,
  input: OperationInput<'confirmPayment'>,
): Promise<OperationOutput<'confirmPayment'>> {
  const commit = await context.database.firestore.runTransaction((firestoreTransaction) =>
    startPayment(context, firestoreTransaction, input),
  );
  return resumeTransaction(context, commit);
}
