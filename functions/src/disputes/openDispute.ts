import {
  ApiError,
  getDisputeKinds,
  type OperationInput,
  type OperationOutput,
} from '@aljihu/contracts';
import { FieldValue, type Transaction as FirestoreTransaction } from 'firebase-admin/firestore';
import type { WalletContext } from '../api/context';
import { loadUnremovedCards } from '../cards/loadCards';
import { deriveId } from '../database/deriveId';
import { loadOwnedDocument } from '../database/loadDocuments';
import type { TransactionDocument } from '../database/paymentCollections';
import { createCaseDocument } from '../support/createCaseDocument';
import { getDispute } from './getDispute';

export async function openDispute(
  context: WalletContext,
  input: OperationInput<'openDispute'>,
): Promise<OperationOutput<'openDispute'>> {
  const { database, userId } = context;
  const caseId = await database.firestore.runTransaction(async (firestoreTransaction) => {
    const transaction = await loadOwnedDocument(
      database.transactions.doc(input.transactionId),
      userId,
      firestoreTransaction,
    );
    return (
      transaction.disputeId ?? createDispute(context, firestoreTransaction, transaction, input)
    );
  });

  const detail = await getDispute(context, { caseId });
  // Returning a dispute of the other kind would tell the caller that a freeze took place.
  if (detail.dispute.kind !== input.kind) {
    throw new ApiError(
      'dispute_exists',
      `transactionId ${input.transactionId} has a dispute of kind ${detail.dispute.kind}`,
      { caseId },
    );
  }
  return detail;
}

/** Writes the case, the Transaction's disputeId and the freeze, and returns the case id. */
async function createDispute(
  context: WalletContext,
  firestoreTransaction: FirestoreTransaction,
  transaction: TransactionDocument,
  { transactionId, kind, reason }: OperationInput<'openDispute'>,
): Promise<string> {
  const { database, clock, userId } = context;
  if (!getDisputeKinds(transaction).includes(kind)) {
    throw new ApiError(
      'dispute_not_allowed',
      `transactionId ${transactionId} accepts no dispute of kind ${kind}`,
    );
  }
  const frozenCardId =
    kind === 'unauthorized' && transaction.cardId !== null
      ? await findCardToFreeze(context, firestoreTransaction, transaction.cardId)
      : null;

  const id = deriveId('dispute', transactionId);
  const supportCase = createCaseDocument(
    {
      id,
      category: 'disputes',
      kind,
      userId,
      transactionId,
      frozenCardId,
      amountKobo: transaction.totalKobo,
      description: reason,
    },
    clock.now(),
  );
  firestoreTransaction.create(database.supportCases.doc(id), supportCase);
  firestoreTransaction.update(database.transactions.doc(transactionId), {
    disputeId: id,
    version: transaction.version + 1,
  });
  if (frozenCardId !== null) {
    firestoreTransaction.update(database.cards.doc(frozenCardId), {
      frozen: true,
      openDisputeIds: FieldValue.arrayUnion(id),
    });
  }
  return id;
}

/** A card that was removed and added again has a new id and the same fingerprint. */
async function findCardToFreeze(
  { database, userId }: WalletContext,
  firestoreTransaction: FirestoreTransaction,
  cardId: string,
): Promise<string | null> {
  const card = await loadOwnedDocument(database.cards.doc(cardId), userId, firestoreTransaction);
  if (card.status !== 'removed') {
    return card.id;
  }
  if (card.fingerprint === null) {
    return null;
  }
  const cards = await loadUnremovedCards(database, userId, firestoreTransaction);
  return cards.find(({ fingerprint }) => fingerprint === card.fingerprint)?.id ?? null;
}
