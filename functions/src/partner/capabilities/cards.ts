import type { CardBrand } from '@aljihu/contracts';

export interface PartnerCard {
  cardToken: string;
  last4: string;
  brand: CardBrand;
  /** 1 to 12. */
  expiryMonth: number;
  /** Four digits. */
  expiryYear: number;
}

export interface TokenizedCard extends PartnerCard {
  bankName: string;
  /** ISO 3166-1 alpha-2, such as "NG". */
  countryCode: string;
  isReusable: boolean;
  /** Equal for every tokenization of one card number, whereas cardToken differs. */
  fingerprint: string;
}

export type CardForm =
  { status: 'open' | 'cancelled' | 'expired' } | { status: 'completed'; card: TokenizedCard };

export interface CardFormCapability {
  /** The hosted form only tokenizes, then redirects the browser to returnUrl. */
  createForm(request: {
    returnUrl: string;
  }): Promise<{ formId: string; formUrl: string; expiresAt: number }>;
  /** Returns null for an unknown formId. */
  getForm(formId: string): Promise<CardForm | null>;
  /** Idempotent. Unless its card was activated, revokes the form's token and refunds any charge. */
  cancelForm(formId: string): Promise<void>;
}

export interface CardAuthorization {
  authorizationId: string;
  /** `requested` awaits our decision. `approved` is a hold that is later settled or released. */
  status: 'requested' | 'approved' | 'declined' | 'settled' | 'released';
  cardToken: string;
  merchantName: string;
  /** Once settled, the settled amount, which can differ from the amount held. */
  amountKobo: number;
  currency: string;
}

export interface IssuedCardCapability {
  /** The caller chooses reference. A repeated reference returns the same card. */
  issueCard(request: { reference: string; holderName: string }): Promise<PartnerCard>;
  /** Idempotent. */
  terminateCard(cardToken: string): Promise<void>;
  /** The phone POSTs the JSON `{ token }` to url, once, and receives `{ pin }`. */
  createPinToken(cardToken: string): Promise<{ token: string; url: string; expiresAt: number }>;
  /** A hosted page that shows the card number, expiry and CVV. */
  createDetailsPage(cardToken: string): Promise<{ url: string; expiresAt: number }>;
  /** Returns null for an unknown authorizationId. */
  getAuthorization(authorizationId: string): Promise<CardAuthorization | null>;
}
