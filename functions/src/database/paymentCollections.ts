import type {
  Payment,
  PaymentCaseKind,
  PointsEntry,
  PointsSource,
  Recipient,
  RepeatChip,
  Transaction,
  TransactionType,
} from '@aljihu/contracts';
import type { Firestore } from 'firebase-admin/firestore';
import type { LedgerEntry } from '../ledger/LedgerEntry';
import type { MoneyRequest } from '../partner/PaymentsPartner';
import { getCollection, type Collection } from './getCollection';

export type StepName = 'funding' | 'fulfillment' | 'refund';

/** The partner starts a card_authorization, so it is queried and never sent. */
export type StepRequest =
  MoneyRequest | { kind: 'card_authorization'; reference: string; amountKobo: number };

/** One operation at the partner. Every send of it uses the same stored request. */
export interface Step {
  name: StepName;
  request: StepRequest;
  /** `waiting` until the previous step succeeds. At most one step of a Transaction is `pending`. */
  status: 'waiting' | 'pending' | 'succeeded' | 'failed' | 'reversed';
  /** While status is `waiting`, these two hold the time of creation. */
  startedAt: number;
  lastSentAt: number;
  /** Committed before each send, so it is never lower than the number of requests made. */
  sendCount: number;
  /** True once the partner has reported any status for request.reference. */
  isAcknowledged: boolean;
  /** The amount that the partner moved, once the step has succeeded. */
  settledAmountKobo: number | null;
  /** The kinds of support case that the engine has opened for this step. */
  caseKinds: PaymentCaseKind[];
}

export interface TransactionDocument extends Transaction {
  userId: string;
  cardId: string | null;
  /** These two are null for card_fee and card_spend. */
  idempotencyKey: string | null;
  quoteId: string | null;
  /** In order. A debit or credit of the Rail needs no partner, and has no step. */
  steps: Step[];
  /** Each step's reference, by which webhooks and reconciliation find the Transaction. */
  partnerReferences: string[];
  /** Null when nothing is expected from the partner. */
  nextPollAt: number | null;
  /** The Lagos day whose limits the Transaction uses. */
  usageDay: string;
  isFromRestrictedDevice: boolean;
  liveActivity: { deviceId: string; token: string } | null;
  searchTokens: string[];
}

export interface QuoteDocument {
  id: string;
  userId: string;
  payment: Payment;
  /** Null when the fulfillment is a Rail credit. */
  fulfillmentRequest: MoneyRequest | null;
  draftId: string | null;
  /** Set by the confirmPayment that consumed the quote. */
  transactionId: string | null;
  isCancelled: boolean;
  expiresAt: number;
  deleteAt: Date;
}

/** The document id is userId. A user with no document has an empty Rail. */
export interface RailDocument {
  userId: string;
  balanceKobo: number;
  /** Pending top-ups, which count against the Rail maximum. */
  incomingKobo: number;
}

/** The document id is `<transactionId>_<event>`. */
export interface LedgerEntryDocument extends LedgerEntry {
  id: string;
  userId: string;
  transactionId: string;
  /** The sum of the postings to `rail`, as a field that Firestore can aggregate. */
  railChangeKobo: number;
  createdAt: number;
}

/** The document id is `<userId>_<day>`. */
export interface DailyUsageDocument {
  userId: string;
  day: string;
  /** Money that left the wallet, and the part of it that restricted devices sent. */
  spentKobo: number;
  restrictedSpentKobo: number;
  chargedKoboByCardId?: Record<string, number>;
}

/** The document id is `<userId>_<month>`. It sums the month's Transactions of status `success`. */
interface MonthTotalDocument {
  userId: string;
  month: string;
  totalKoboByType: Partial<Record<TransactionType, number>>;
}

/** The id derives from userId, bankCode and accountNumber. */
interface RecipientDocument extends Recipient {
  id: string;
  userId: string;
  searchTokens: string[];
}

/** The document id is userId. */
export interface PaymentShortcutsDocument {
  userId: string;
  /** Newest first. */
  repeatChips: RepeatChip[];
  lastCardId: string | null;
}

export interface Invite {
  inviterId: string;
  points: number;
}

/** The document id is userId. An invite credit can create it with only the first three fields. */
export interface PointsAccountDocument {
  userId: string;
  points: number;
  pointsBySource: Partial<Record<PointsSource, number>>;
  /** The code that this user entered, and the reward at that time. */
  invite: Invite | null;
  hasPaidByCard: boolean;
}

export interface PointsEntryDocument extends PointsEntry {
  userId: string;
  inviteeId: string | null;
}

/** Where the next reconcileLedger run resumes, on the partner's clock and on ours. */
interface ReconciliationCheckpointDocument {
  recordsChangedSince: number;
  entriesCreatedSince: number;
}

interface PaymentCollections {
  transactions: Collection<TransactionDocument>;
  quotes: Collection<QuoteDocument>;
  rails: Collection<RailDocument>;
  ledgerEntries: Collection<LedgerEntryDocument>;
  dailyUsages: Collection<DailyUsageDocument>;
  monthTotals: Collection<MonthTotalDocument>;
  recipients: Collection<RecipientDocument>;
  paymentShortcuts: Collection<PaymentShortcutsDocument>;
  pointsAccounts: Collection<PointsAccountDocument>;
  pointsEntries: Collection<PointsEntryDocument>;
  reconciliationCheckpoints: Collection<ReconciliationCheckpointDocument>;
}

export function createPaymentCollections(firestore: Firestore): PaymentCollections {
  return {
    transactions: getCollection(firestore, 'transactions'),
    quotes: getCollection(firestore, 'quotes'),
    rails: getCollection(firestore, 'rails'),
    ledgerEntries: getCollection(firestore, 'ledgerEntries'),
    dailyUsages: getCollection(firestore, 'dailyUsages'),
    monthTotals: getCollection(firestore, 'monthTotals'),
    recipients: getCollection(firestore, 'recipients'),
    paymentShortcuts: getCollection(firestore, 'paymentShortcuts'),
    pointsAccounts: getCollection(firestore, 'pointsAccounts'),
    pointsEntries: getCollection(firestore, 'pointsEntries'),
    reconciliationCheckpoints: getCollection(firestore, 'reconciliationCheckpoints'),
  };
}
