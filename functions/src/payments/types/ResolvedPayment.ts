import type { Payment } from '@aljihu/contracts';
import type { MoneyRequest } from '../../partner/PaymentsPartner';

/** All that a payment type supplies to the engine. */
export interface ResolvedPayment {
  payment: Payment;
  /** Null when the fulfillment is a Rail credit. */
  fulfillmentRequest: MoneyRequest | null;
  /** The time after which the payee accepts no payment, if there is one. */
  payableUntil?: number;
}
