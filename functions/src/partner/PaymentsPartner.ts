import type { CardFormCapability, IssuedCardCapability } from './capabilities/cards';
import type { BankCapability, BillerCapability, CheckoutCapability } from './capabilities/payees';
import type { IdentityCapability } from './capabilities/identity';
import type { MoneyCapability } from './capabilities/money';
import type { RecordCapability } from './capabilities/records';
import type { WebhookCapability } from './capabilities/webhooks';

export type * from './capabilities/cards';
export type * from './capabilities/identity';
export type * from './capabilities/money';
export type * from './capabilities/payees';
export type * from './capabilities/records';
export type * from './capabilities/webhooks';

interface SmsCapability {
  /** phoneNumber is in E.164 form. Resolves when the partner has accepted the message. */
  sendSms(message: { phoneNumber: string; text: string }): Promise<void>;
}

/**
 * Everything that the functions need from a payments vendor.
 *
 * The methods of `money` report a missing or unusable reply as the status `unknown`. Every other
 * asynchronous method throws PartnerUnavailableError.
 */
export interface PaymentsPartner {
  sms: SmsCapability;
  money: MoneyCapability;
  banks: BankCapability;
  billers: BillerCapability;
  checkouts: CheckoutCapability;
  cardForms: CardFormCapability;
  issuedCards: IssuedCardCapability;
  identity: IdentityCapability;
  records: RecordCapability;
  webhooks: WebhookCapability;
}
