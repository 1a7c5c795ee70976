import type {
  MoneyFailureReason,
  MoneyOperation,
  MoneyRequest,
  PartnerEvent,
} from '@aljihu/functions/src/partner/PaymentsPartner';
import type { WireMoneyRequest, WirePower } from '@aljihu/functions/src/partner/wire/moneySchemas';

/** A money operation as the sandbox recorded it. A wrong_amount fault changes amountKobo. */
export type SandboxOperation = WireMoneyRequest & {
  status: MoneyOperation['status'];
  requestedAmountKobo: number;
  currency: string;
  /** Its card token and number, account number, customer id, checkout id or charge reference. */
  targets: string[];
  challengeUrl: string | null;
  failureReason: MoneyFailureReason | null;
  sessionId: string | null;
  power: WirePower | null;
  createdAt: number;
};

/**
 * One movement of money. An account is `wallet` (the operator's balance at the partner),
 * `card:<cardToken>`, `bank:<bankCode>:<accountNumber>`, `biller:<slug>` or `merchant:<id or name>`.
 */
export interface SandboxLedgerEntry {
  /** The operation's reference, or the authorizationId. */
  reference: string;
  kind: Exclude<MoneyRequest['kind'], 'card_activation'> | 'card_authorization';
  /** A reversal repeats the original entry with its accounts swapped. */
  isReversal: boolean;
  fromAccount: string;
  toAccount: string;
  amountKobo: number;
  currency: string;
  createdAt: number;
}

/** A signed request, ready to deliver. */
export interface SandboxWebhook {
  type: PartnerEvent['type'];
  /** The reference or authorizationId that the event is about. */
  reference: string;
  rawBody: string;
  headers: Record<string, string>;
}

export interface SandboxSms {
  phoneNumber: string;
  text: string;
  createdAt: number;
}

export interface SandboxPush {
  token: string;
  title: string;
  body: string;
  data: Record<string, string>;
  createdAt: number;
}
