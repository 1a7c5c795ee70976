import { getLagosDay, type Payment } from '@aljihu/contracts';
import type { Transaction as FirestoreTransaction } from 'firebase-admin/firestore';
import type { StepRequest, TransactionDocument } from '../../database/paymentCollections';
import type { Dependencies } from '../../dependencies';
import type { Payer } from '../loadWallet';
import { completeFunding } from '../transitions/completeStep';
import { updatePollSchedule } from '../transitions/pollSchedule';
import { addEvent, addStep, startStep } from '../transitions/TransactionChange';
import { commitChange, createChange, type TransactionCommit } from './commitChange';

type Confirmation = Pick<
  TransactionDocument,
  'idempotencyKey' | 'quoteId' | 'draftId' | 'isFromRestrictedDevice'
>;

interface NewTransaction {
  id: string;
  payment: Payment;
  /** The token of the card to charge, or null when the Rail or points pay. */
  cardToken: string | null;
  fulfillmentRequest: StepRequest | null;
  /** Omitted for card_fee and card_spend, which have no quote. */
  confirmation?: Confirmation;
}

function buildDocument(
  { user, now }: Payer,
  { id, payment, confirmation }: NewTransaction,
): TransactionDocument {
  return {
    ...payment,
    id,
    userId: user.id,
    cardId: payment.card?.id ?? null,
    reference: `ALJ-${id.slice(-12).toUpperCase()}`,
    version: 0,
    status: 'pending',
    isFunded: false,
    isDelayed: false,
    challengeUrl: null,
    failureReason: null,
    refund: null,
    sessionId: null,
    token: null,
    keyChangeTokens: [],
    units: null,
    isTokenPending: false,
    events: [],
    disputeId: null,
    createdAt: now,
    completedAt: null,
    steps: [],
    partnerReferences: [],
    nextPollAt: null,
    usageDay: getLagosDay(now),
    liveActivity: null,
    searchTokens: [],
    idempotencyKey: null,
    quoteId: null,
    draftId: null,
    isFromRestrictedDevice: false,
    ...confirmation,
  };
}

/** Writes a Transaction with both steps' references, and starts its first step. */
export function commitNewTransaction(
  dependencies: Dependencies,
  firestoreTransaction: FirestoreTransaction,
  payer: Payer,
  newTransaction: NewTransaction,
): Promise<TransactionCommit> {
  const { payment, cardToken, fulfillmentRequest } = newTransaction;
  const document = buildDocument(payer, newTransaction);
  const change = createChange(dependencies, document, payer.rail.balanceKobo);
  addEvent(change, 'confirmed');

  if (cardToken !== null) {
    const charge = addStep(change, 'funding', {
      kind: 'charge',
      reference: change.createReference('charge'),
      amountKobo: payment.totalKobo,
      cardToken,
    });
    startStep(change, charge);
  }
  if (fulfillmentRequest) {
    addStep(change, 'fulfillment', fulfillmentRequest);
  }
  if (cardToken === null) {
    completeFunding(change, payment.totalKobo);
  }
  updatePollSchedule(change);
  return commitChange(dependencies, firestoreTransaction, { wallet: payer, before: null }, change);
}
