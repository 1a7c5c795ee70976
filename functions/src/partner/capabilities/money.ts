import type { FailureReason } from '@aljihu/contracts';

/** An adapter makes a finished 3-D Secure page redirect here, which closes the phone's browser. */
export const CHALLENGE_RETURN_URL = 'aljihu://card-challenge';

interface BaseRequest {
  /** From createReference, stored by the caller before the first send. */
  reference: string;
  amountKobo: number;
}

export type MoneyRequest = BaseRequest &
  (
    | { kind: 'charge'; cardToken: string }
    | { kind: 'refund'; chargeReference: string }
    | {
        kind: 'transfer';
        bankCode: string;
        accountNumber: string;
        senderName: string;
        note: string | null;
      }
    // customerId is an E.164 phone number for airtime and data. planId is null for airtime and power.
    | { kind: 'bill'; billerSlug: string; customerId: string; planId: string | null }
    | { kind: 'checkout_payment'; checkoutId: string }
    // amountKobo is the card fee. The partner records it and moves no money.
    | { kind: 'card_activation'; cardToken: string }
  );

export type MoneyKind = MoneyRequest['kind'];

export type MoneyFailureReason = Exclude<FailureReason, 'hold_released'>;

export interface PowerDelivery {
  /** 20 digits. Null while a prepaid token is late, and always for a postpaid meter. */
  token: string | null;
  /** Empty, or the tokens to enter before `token`, in entry order. */
  keyChangeTokens: string[];
  /** Kilowatt-hours as a decimal string, such as "14.7". */
  units: string | null;
  /** True for a prepaid purchase whose token a later getOperation will supply. */
  isTokenPending: boolean;
}

/** An operation that the partner has recorded. Compare amountKobo and currency with the request. */
export type MoneyOperation = { amountKobo: number; currency: string } & (
  | { status: 'pending'; challengeUrl: string | null }
  // sessionId is a transfer's NIP session ID. power is set for a power bill only.
  | { status: 'succeeded'; sessionId: string | null; power: PowerDelivery | null }
  | { status: 'failed'; reason: MoneyFailureReason }
  | { status: 'reversed' }
);

/** A timeout, 5xx, 429, malformed reply or duplicate reference: the partner may have acted. */
export interface UnknownResult {
  status: 'unknown';
  retryAfterMs: number | null;
}

export type MoneySendResult =
  | MoneyOperation
  | UnknownResult
  // The partner recorded nothing for this request, which proves nothing about an earlier send.
  | { status: 'rejected'; reason: MoneyFailureReason };

export type MoneyQueryResult = MoneyOperation | UnknownResult | { status: 'not_found' };

export interface MoneyCapability {
  /** Returns a unique reference in the vendor's format, without a network request. */
  createReference(kind: MoneyKind): string;
  sendOperation(request: MoneyRequest): Promise<MoneySendResult>;
  getOperation(query: { kind: MoneyKind; reference: string }): Promise<MoneyQueryResult>;
  /** Returns the charge afterwards: failed, or unchanged when the challenge had already ended. */
  cancelChallenge(chargeReference: string): Promise<MoneyQueryResult>;
}
