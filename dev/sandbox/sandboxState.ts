import type {
  CardAuthorization,
  Checkout,
  IdentityCheck,
  PartnerCard,
  PartnerRecord,
  TokenizedCard,
} from '@aljihu/functions/src/partner/PaymentsPartner';
import type { Fault, FaultEffect } from './faults';
import type {
  SandboxLedgerEntry,
  SandboxOperation,
  SandboxPush,
  SandboxSms,
  SandboxWebhook,
} from './sandboxTypes';

export interface FundingCard {
  card: TokenizedCard;
  cardNumber: string;
  isRevoked: boolean;
}

export interface StoredCardForm {
  returnUrl: string;
  expiresAt: number;
  isCancelled: boolean;
  fundingCard: FundingCard | null;
}

export interface IssuedCard {
  card: PartnerCard;
  holderName: string;
  cardNumber: string;
  cvv: string;
  pin: string;
  status: 'active' | 'terminated';
}

/** Short-lived access to an issued card's PIN or details. */
export interface CardGrant {
  issuedCard: IssuedCard;
  expiresAt: number;
}

export interface StoredIdentityCheck {
  reference: string;
  bvn: string;
  result: IdentityCheck;
}

interface SandboxConfiguration {
  clock: { now(): number };
  /** The address of the hosted pages, as a browser reaches it. */
  publicUrl: string;
  webhookUrl: string | null;
  /** Aborted when the sandbox closes. */
  closeSignal: AbortSignal;
}

export interface SandboxState extends SandboxConfiguration {
  /** By reference. */
  operations: Map<string, SandboxOperation>;
  operationsByTarget: Map<string, SandboxOperation[]>;
  ledger: SandboxLedgerEntry[];
  /** Every version of every record, oldest first. */
  recordVersions: PartnerRecord[];
  latestRecords: Map<string, PartnerRecord>;
  cardForms: Map<string, StoredCardForm>;
  /** By cardToken. */
  fundingCards: Map<string, FundingCard>;
  /** By cardToken. */
  issuedCards: Map<string, IssuedCard>;
  pinGrants: Map<string, CardGrant>;
  detailsGrants: Map<string, CardGrant>;
  authorizations: Map<string, CardAuthorization>;
  checkouts: Map<string, Omit<Checkout, 'status'>>;
  identityChecks: Map<string, StoredIdentityCheck>;
  /** Prices that replace the catalog's, by planId. */
  planPricesKobo: Map<string, number>;
  smsMessages: SandboxSms[];
  pushMessages: SandboxPush[];
  faults: Map<string, Fault[]>;
  triggeredFaultCounts: Partial<Record<FaultEffect, number>>;
  /** Sorted by dueAt. */
  jobs: { dueAt: number; run(): void }[];
  queuedWebhooks: SandboxWebhook[];
  activeDeliveries: Set<Promise<unknown>>;
}

export function createSandboxState(configuration: SandboxConfiguration): SandboxState {
  return {
    ...configuration,
    operations: new Map(),
    operationsByTarget: new Map(),
    ledger: [],
    recordVersions: [],
    latestRecords: new Map(),
    cardForms: new Map(),
    fundingCards: new Map(),
    issuedCards: new Map(),
    pinGrants: new Map(),
    detailsGrants: new Map(),
    authorizations: new Map(),
    checkouts: new Map(),
    identityChecks: new Map(),
    planPricesKobo: new Map(),
    smsMessages: [],
    pushMessages: [],
    faults: new Map(),
    triggeredFaultCounts: {},
    jobs: [],
    queuedWebhooks: [],
    activeDeliveries: new Set(),
  };
}
