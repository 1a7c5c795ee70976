import type { CardAuthorization } from './cards';
import type { MoneyKind, MoneyOperation } from './money';

export type PartnerRecord = {
  /** For a card authorization, its authorizationId. */
  reference: string;
  amountKobo: number;
  currency: string;
  updatedAt: number;
} & (
  | { kind: MoneyKind; status: MoneyOperation['status'] }
  | { kind: 'card_authorization'; status: CardAuthorization['status'] }
);

export interface RecordCapability {
  /** One page of the records with updatedAt >= changedSince, oldest change first. */
  listRecords(query: {
    changedSince: number;
    cursor: string | null;
  }): Promise<{ records: PartnerRecord[]; nextCursor: string | null }>;
}
