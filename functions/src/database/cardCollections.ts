import type { Card } from '@aljihu/contracts';
import type { CollectionReference, Firestore } from 'firebase-admin/firestore';
import { getCollection } from './getCollection';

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
}

export interface CardCollections {
  cards: CollectionReference<CardDocument>;
}

export function createCardCollections(firestore: Firestore): CardCollections {
  return {
    cards: getCollection<CardDocument>(firestore, 'cards'),
  };
}
