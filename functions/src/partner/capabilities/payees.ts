import type { Bank, BillKind, Customer, Plan } from '@aljihu/contracts';

export type AccountResolution =
  | { status: 'resolved'; accountName: string }
  | { status: 'not_found' }
  | { status: 'bank_unavailable' };

export interface BankCapability {
  listBanks(): Promise<Bank[]>;
  resolveAccount(account: { bankCode: string; accountNumber: string }): Promise<AccountResolution>;
}

export interface Biller {
  slug: string;
  name: string;
  /** A mobile network sells both airtime and data. */
  kinds: BillKind[];
  minAmountKobo: number;
}

export type CustomerValidation =
  | { status: 'valid'; customer: Customer }
  | { status: 'not_found' }
  | { status: 'biller_unavailable' };

export interface BillerCapability {
  listBillers(): Promise<Biller[]>;
  /** Current data plans or cable bouquets. Empty for any other billerSlug. */
  listPlans(billerSlug: string): Promise<Plan[]>;
  /** For meters and smartcards. Phone numbers need no validation. */
  validateCustomer(query: { billerSlug: string; customerId: string }): Promise<CustomerValidation>;
}

export interface Checkout {
  checkoutId: string;
  status: 'open' | 'paid' | 'expired';
  merchantName: string;
  merchantReference: string;
  amountKobo: number;
  currency: string;
  expiresAt: number;
}

export interface CheckoutCapability {
  /** Returns null for an unknown checkoutId. */
  getCheckout(checkoutId: string): Promise<Checkout | null>;
}
