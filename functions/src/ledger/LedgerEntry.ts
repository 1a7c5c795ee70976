/** `rail` is the Rail of the entry's user. The others are system accounts, with no balance document. */
export type LedgerAccount =
  | 'rail'
  // Money charged from, and refunded to, funding cards.
  | 'cards'
  // Money taken from its source, and not yet delivered or returned.
  | 'in_transit'
  // Money delivered to banks, billers and merchants.
  | 'payees'
  | 'fee_income'
  | 'points_expense'
  | 'dispute_losses'
  // Differences between the amount requested and the amount that the partner moved.
  | 'suspense';

/** Each event occurs at most once for a Transaction. */
export type LedgerEvent =
  | 'funded'
  | 'hold_adjusted'
  | 'delivered'
  | 'delivery_reversed'
  | 'refund_funded'
  | 'returned_to_rail'
  | 'refunded_to_card'
  | 'card_refund_reversed'
  | 'card_refund_failed'
  | 'charge_reversed'
  | 'loss_recovered';

export interface Posting {
  account: LedgerAccount;
  /** Positive for money into the account, and negative for money out of it. */
  amountKobo: number;
}

export interface LedgerEntry {
  event: LedgerEvent;
  /** They sum to zero. */
  postings: Posting[];
}
