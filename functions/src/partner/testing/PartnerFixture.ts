import type { PaymentsPartner, WebhookCapability } from '../PaymentsPartner';

type WebhookRequest = Parameters<WebhookCapability['parseWebhook']>[0];

export type CardCase = 'succeeds' | 'declined' | 'challenge';
export type AccountCase = 'succeeds' | 'pending' | 'fails' | 'notFound' | 'unavailable';
export type CustomerCase =
  'phone' | 'smartcard' | 'prepaid' | 'postpaid' | 'lateToken' | 'keyChange' | 'notFound';

/** What the contract tests need from a vendor's test environment, besides the adapter. */
export interface PartnerFixture {
  partner: PaymentsPartner;
  accounts: Record<AccountCase, { bankCode: string; accountNumber: string }>;
  customers: Record<CustomerCase, { billerSlug: string; customerId: string }>;
  bvns: Record<'succeeds' | 'pending' | 'notFound' | 'faceMismatch' | 'unavailable', string>;
  /** Enters the same card number each time for one cardCase. */
  completeCardForm(formUrl: string, cardCase: CardCase): Promise<unknown>;
  approveChallenge(challengeUrl: string): Promise<unknown>;
  settleOperation(reference: string): Promise<unknown>;
  reverseOperation(reference: string): Promise<unknown>;
  deliverPowerToken(reference: string): Promise<unknown>;
  passIdentityCheck(reference: string): Promise<unknown>;
  createCheckout(amountKobo: number): Promise<{ checkoutId: string }>;
  expireCheckout(checkoutId: string): Promise<unknown>;
  spendOnCard(cardToken: string, amountKobo: number): Promise<{ authorizationId: string }>;
  answerAuthorization(authorizationId: string, reply: object): Promise<unknown>;
  settleAuthorization(authorizationId: string, amountKobo: number): Promise<unknown>;
  releaseAuthorization(authorizationId: string): Promise<unknown>;
  listSms(phoneNumber: string): Promise<{ text: string }[]>;
  /** Returns the requests that the vendor has sent since the previous call. */
  takeWebhooks(): Promise<WebhookRequest[]>;
}

export type CreateFixture = () => Promise<PartnerFixture>;
