import type { Card, VerificationFailureReason } from '@aljihu/contracts';
import type { Firestore } from 'firebase-admin/firestore';
import { getCollection, type Collection } from './getCollection';

export interface CardDocument extends Card {
  userId: string;
  /**
   * `pending` while the card_fee Transaction is pending. A `removed` card keeps its document, so
   * that its receipts stay readable and its pending payments and refunds finish.
   */
  status: 'pending' | 'active' | 'removed';
  partnerToken: string;
  /** The partner's stable identifier of the card number. Null for an issued card. */
  fingerprint: string | null;
  /** Null for an issued card. */
  feeTransactionId: string | null;
  /** True from the removal of an issued card until the partner confirms its termination. */
  isTerminationPending: boolean;
}

/** A funding card has the id of the form that tokenized it, so one form yields at most one card. */
export interface CardFormDocument {
  id: string;
  userId: string;
  partnerFormId: string;
  /** addCard refuses a closed form that has no card yet. */
  isClosed: boolean;
  /** When cancelAbandonedCardForms next examines the form. Null once it needs no cancellation. */
  cancelDueAt: number | null;
  deleteAt: Date;
}

/** The document id is userId. */
export interface VerificationDocument {
  userId: string;
  /** Set exactly while the User's kycStatus is `pending`. */
  pendingReference: string | null;
  submittedAt: number;
  failureReason: VerificationFailureReason | null;
  failedAttemptCount: number;
}

/** The document id is an HMAC of the partner's fingerprint of the BVN. */
interface VerifiedIdentityDocument {
  userId: string;
  createdAt: number;
}

interface CardCollections {
  cards: Collection<CardDocument>;
  cardForms: Collection<CardFormDocument>;
  verifications: Collection<VerificationDocument>;
  verifiedIdentities: Collection<VerifiedIdentityDocument>;
}

export function createCardCollections(firestore: Firestore): CardCollections {
  return {
    cards: getCollection(firestore, 'cards'),
    cardForms: getCollection(firestore, 'cardForms'),
    verifications: getCollection(firestore, 'verifications'),
    verifiedIdentities: getCollection(firestore, 'verifiedIdentities'),
  };
}
