// Jest and the browser preview load this module, so its only value import is the credentials.
import type {
  CardAuthorization,
  Checkout,
  MoneyFailureReason,
} from '@aljihu/functions/src/partner/PaymentsPartner';
import type { SpendInput } from './cards/authorizations';
import type { CardEntry } from './cards/parseCardEntry';
import type { CheckoutInput } from './checkouts';
import type { CompletedCardForm } from './control/completeCardForm';
import type { ControlName } from './control/controlHandlers';
import { SANDBOX_SECRET_KEY } from './credentials';
import type { FaultEffect, FaultInput } from './faults';
import type { IdentityOutcome } from './identityChecks';
import type { ChallengeResult } from './operations/challenges';
import type { OperationFilter } from './operations/findOperations';
import type { IssuedCard } from './sandboxState';
import type {
  SandboxLedgerEntry,
  SandboxOperation,
  SandboxPush,
  SandboxSms,
  SandboxWebhook,
} from './sandboxTypes';

/**
 * Controls a running sandbox. Lists are oldest first. A `target` is an operation's reference, or a
 * card token or number, account number, customer id or checkout id, which selects its latest
 * operation. With a webhook URL, a call resolves after its webhook has been answered.
 */
export interface SandboxClient {
  listSms(phoneNumber?: string): Promise<SandboxSms[]>;
  listPushes(token?: string): Promise<SandboxPush[]>;
  addPush(push: Omit<SandboxPush, 'createdAt'>): Promise<void>;

  /** Submits the hosted form. The default is a new card that succeeds. expiry is MM/YY. */
  completeCardForm(formUrl: string, entry?: Partial<CardEntry>): Promise<CompletedCardForm>;
  /** The default result is approved. */
  completeChallenge(challengeUrl: string, result?: ChallengeResult): Promise<SandboxOperation>;

  createCheckout(input: CheckoutInput): Promise<Checkout>;
  getCheckout(checkoutId: string): Promise<Checkout>;
  expireCheckout(checkoutId: string): Promise<Checkout>;

  /** Includes each card's number, CVV and PIN. */
  listIssuedCards(): Promise<IssuedCard[]>;
  listAuthorizations(): Promise<CardAuthorization[]>;
  /** With no webhook URL the request is queued, and has status `requested` until answered. */
  spendOnCard(input: SpendInput): Promise<CardAuthorization>;
  getAuthorization(authorizationId: string): Promise<CardAuthorization>;
  /** reply is the JSON response to a queued request. Any other value counts as a timeout. */
  answerAuthorization(authorizationId: string, reply: unknown): Promise<CardAuthorization>;
  settleAuthorization(authorizationId: string, amountKobo?: number): Promise<CardAuthorization>;
  releaseAuthorization(authorizationId: string): Promise<CardAuthorization>;

  injectFault(fault: FaultInput): Promise<void>;
  /** Removes the unused faults of target, or of every target. */
  clearFaults(target?: string): Promise<void>;
  countTriggeredFaults(): Promise<Partial<Record<FaultEffect, number>>>;

  /** Makes a pending or failed operation succeed. */
  settleOperation(target: string): Promise<SandboxOperation>;
  failOperation(target: string, reason?: MoneyFailureReason): Promise<SandboxOperation>;
  reverseOperation(target: string): Promise<SandboxOperation>;
  deliverPowerToken(target: string): Promise<SandboxOperation>;
  /** The default outcome is passed. */
  settleIdentityCheck(referenceOrBvn: string, outcome?: IdentityOutcome): Promise<void>;
  setPlanPrice(planId: string, amountKobo: number): Promise<void>;

  /** With null, later webhooks are queued for takeWebhooks. */
  setWebhookUrl(webhookUrl: string | null): Promise<void>;
  /** Empties the queue. The caller can deliver, duplicate, reorder or drop the requests. */
  takeWebhooks(): Promise<SandboxWebhook[]>;

  listOperations(filter?: OperationFilter): Promise<SandboxOperation[]>;
  listCharges(filter?: OperationFilter): Promise<SandboxOperation[]>;
  listRefunds(filter?: OperationFilter): Promise<SandboxOperation[]>;
  /** Transfers, bills and checkout payments. */
  listDeliveries(filter?: OperationFilter): Promise<SandboxOperation[]>;
  listLedgerEntries(): Promise<SandboxLedgerEntry[]>;
}

const DELIVERY_KINDS = ['transfer', 'bill', 'checkout_payment'];

function getLastPathSegment(pageUrl: string): string {
  return pageUrl.slice(pageUrl.lastIndexOf('/') + 1);
}

export function createSandboxClient(url: string): SandboxClient {
  async function callControl<Result>(name: ControlName, input: object = {}): Promise<Result> {
    const response = await fetch(`${url}/control/${name}`, {
      method: 'POST',
      headers: { authorization: `Bearer ${SANDBOX_SECRET_KEY}` },
      body: JSON.stringify(input),
    });
    const body = await response.text();
    if (!response.ok) {
      throw new Error(`Sandbox control ${name} returned status ${response.status}: ${body}`);
    }
    return (JSON.parse(body) as { result: Result }).result;
  }

  return {
    listSms: (target) => callControl('listSms', { target }),
    listPushes: (target) => callControl('listPushes', { target }),
    addPush: (push) => callControl('addPush', push),
    completeCardForm: (formUrl, entry) =>
      callControl('completeCardForm', { ...entry, formId: getLastPathSegment(formUrl) }),
    completeChallenge: (challengeUrl, result = 'approved') =>
      callControl('completeChallenge', { target: getLastPathSegment(challengeUrl), result }),
    createCheckout: (input) => callControl('createCheckout', input),
    getCheckout: (target) => callControl('getCheckout', { target }),
    expireCheckout: (target) => callControl('expireCheckout', { target }),
    listIssuedCards: () => callControl('listIssuedCards'),
    listAuthorizations: () => callControl('listAuthorizations'),
    spendOnCard: (input) => callControl('spendOnCard', input),
    getAuthorization: (target) => callControl('getAuthorization', { target }),
    answerAuthorization: (target, reply) => callControl('answerAuthorization', { target, reply }),
    settleAuthorization: (target, amountKobo) =>
      callControl('settleAuthorization', { target, amountKobo }),
    releaseAuthorization: (target) => callControl('releaseAuthorization', { target }),
    injectFault: (fault) => callControl('injectFault', fault),
    clearFaults: (target) => callControl('clearFaults', { target }),
    countTriggeredFaults: () => callControl('countTriggeredFaults'),
    settleOperation: (target) => callControl('settleOperation', { target }),
    failOperation: (target, reason) => callControl('failOperation', { target, reason }),
    reverseOperation: (target) => callControl('reverseOperation', { target }),
    deliverPowerToken: (target) => callControl('deliverPowerToken', { target }),
    settleIdentityCheck: (target, outcome = 'passed') =>
      callControl('settleIdentityCheck', { target, outcome }),
    setPlanPrice: (planId, amountKobo) => callControl('setPlanPrice', { planId, amountKobo }),
    setWebhookUrl: (webhookUrl) => callControl('setWebhookUrl', { webhookUrl }),
    takeWebhooks: () => callControl('takeWebhooks'),
    listOperations: (filter) => callControl('listOperations', filter),
    listCharges: (filter) => callControl('listOperations', { ...filter, kinds: ['charge'] }),
    listRefunds: (filter) => callControl('listOperations', { ...filter, kinds: ['refund'] }),
    listDeliveries: (filter) => callControl('listOperations', { kinds: DELIVERY_KINDS, ...filter }),
    listLedgerEntries: () => callControl('listLedgerEntries'),
  };
}
