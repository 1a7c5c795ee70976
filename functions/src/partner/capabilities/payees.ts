export interface Bank {
  /** The NIP code. */
  bankCode: string;
  slug: string;
  name: string;
  /** The 3-digit or 5-digit code in the NUBAN check digit, when the bank uses one. */
  checkCode: string | null;
  /** True when account numbers are phone numbers without the leading zero. */
  usesPhoneNumbers: boolean;
}

export type AccountResolution =
  | { status: 'resolved'; accountName: string }
  | { status: 'not_found' }
  | { status: 'bank_unavailable' };

export interface BankCapability {
  listBanks(): Promise<Bank[]>;
  resolveAccount(account: { bankCode: string; accountNumber: string }): Promise<AccountResolution>;
}

export type BillKind = 'airtime' | 'data' | 'cable' | 'power';

export interface Biller {
  slug: string;
  name: string;
  /** A mobile network sells both airtime and data. */
  kinds: BillKind[];
  minAmountKobo: number;
}

export interface Plan {
  planId: string;
  name: string;
  amountKobo: number;
  validityDays: number;
  /** Set for a data plan, where 1 GB is 1024. */
  megabytes: number | null;
}

export type Customer =
  | {
      kind: 'meter';
      name: string;
      meterType: 'prepaid' | 'postpaid';
      address: string;
      minAmountKobo: number;
      arrearsKobo: number;
    }
  | {
      kind: 'smartcard';
      name: string;
      /** The current bouquet. */
      planId: string;
      planName: string;
      dueAt: number;
      renewalAmountKobo: number;
    };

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
