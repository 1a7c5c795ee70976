// The auditor imports only types from the product, so an engine defect cannot also be in the audit.
import type {
  LedgerEntryDocument,
  PointsAccountDocument,
  PointsEntryDocument,
  RailDocument,
  TransactionDocument,
} from '@aljihu/functions/src/database/paymentCollections';
import type { SandboxLedgerEntry, SandboxOperation } from '../../sandbox/sandboxTypes';

/** What the simulated users and the agent did, as they saw it. */
export interface Journal {
  users: { userId: string; isVerified: boolean }[];
  fundingCards: { userId: string; cardNumber: string }[];
  attempts: {
    userId: string;
    idempotencyKey: string;
    /** No other attempt has the same target. */
    deliveryTarget: string | null;
    /** True if the server answered that this attempt paid nothing. */
    isReportedUnpaid: boolean;
  }[];
  refundedTransactionIds: string[];
}

export interface AuditInput {
  journal: Journal;
  transactions: TransactionDocument[];
  /** In commit order. Entries of one commit have the same commitTime. */
  ledgerEntries: (LedgerEntryDocument & { commitTime: string })[];
  rails: RailDocument[];
  pointsAccounts: PointsAccountDocument[];
  pointsEntries: PointsEntryDocument[];
  partnerOperations: SandboxOperation[];
  partnerLedger: SandboxLedgerEntry[];
}
