import type { DisputeKind, DisputeStatus, SupportCase } from '@aljihu/contracts';
import type { Firestore } from 'firebase-admin/firestore';
import { getCollection, type Collection } from './getCollection';

export interface CaseDocument extends SupportCase {
  /** Null when reconciliation finds a partner record that matches no account. */
  userId: string | null;
  transactionId: string | null;
  deviceId: string | null;
  /** The card that this dispute froze. */
  frozenCardId: string | null;
}

export interface DisputeDocument extends CaseDocument {
  category: 'disputes';
  kind: DisputeKind;
  status: DisputeStatus;
  history: (CaseDocument['history'][number] & { status: DisputeStatus })[];
  userId: string;
  transactionId: string;
}

interface SupportCollections {
  supportCases: Collection<CaseDocument>;
}

export function createSupportCollections(firestore: Firestore): SupportCollections {
  return { supportCases: getCollection(firestore, 'supportCases') };
}
