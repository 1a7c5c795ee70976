import { cleanPastedText, type CardBrand } from '@aljihu/contracts';
import { computeLuhnCheckDigit } from '../testData';

/** The card form's fields, as typed. */
export interface CardEntry {
  cardNumber: string;
  expiry: string;
  cvv: string;
}

export type CardEntryErrors = Partial<Record<keyof CardEntry, string>>;

interface CardExpiry {
  expiryMonth: number;
  expiryYear: number;
}

export interface EnteredCard extends CardExpiry {
  cardNumber: string;
  brand: CardBrand;
}

const EXPIRY = /^(0?[1-9]|1[0-2])\s*[/.-]?\s*(?:20)?(\d{2})$/;
const CARD_VALIDITY_YEARS = 3;

/** A card is valid through the last day of its expiry month. */
export function isCardExpired({ expiryMonth, expiryYear }: CardExpiry, now: number): boolean {
  return now >= Date.UTC(expiryYear, expiryMonth);
}

export function createFutureExpiry(now: number): CardExpiry {
  return { expiryMonth: 12, expiryYear: new Date(now).getUTCFullYear() + CARD_VALIDITY_YEARS };
}

export function formatExpiry({ expiryMonth, expiryYear }: CardExpiry): string {
  return `${String(expiryMonth).padStart(2, '0')}/${String(expiryYear).slice(-2)}`;
}

export function formatCardNumber(cardNumber: string): string {
  return cardNumber.replace(/\d{4}(?=\d)/g, '$& ');
}

function parseExpiry(text: string): CardExpiry | null {
  const match = EXPIRY.exec(cleanPastedText(text));
  return match && { expiryMonth: Number(match[1]), expiryYear: 2000 + Number(match[2]) };
}

function findBrand(cardNumber: string): CardBrand | null {
  if (/^(50[67]|65)/.test(cardNumber)) return 'verve';
  if (/^(5[1-5]|2[2-7])/.test(cardNumber)) return 'mastercard';
  return cardNumber.startsWith('4') ? 'visa' : null;
}

function findCardNumberError(cardNumber: string): string | undefined {
  if (!/^\d{16,19}$/.test(cardNumber)) return 'Enter the 16 to 19 digits on your card.';
  if (!cardNumber.endsWith(computeLuhnCheckDigit(cardNumber.slice(0, -1)))) {
    return 'This card number has a mistake. Check each digit.';
  }
  return findBrand(cardNumber) === null ? 'Use a Verve, Mastercard or Visa card.' : undefined;
}

function findExpiryError(expiry: CardExpiry | null, now: number): string | undefined {
  if (expiry === null) return 'Enter the expiry date as MM/YY.';
  return isCardExpired(expiry, now) ? 'This card has expired.' : undefined;
}

export function parseCardEntry(
  entry: CardEntry,
  now: number,
): { ok: true; card: EnteredCard } | { ok: false; errors: CardEntryErrors } {
  const cardNumber = cleanPastedText(entry.cardNumber).replace(/[\s-]/g, '');
  const brand = findBrand(cardNumber);
  const expiry = parseExpiry(entry.expiry);
  const errors = {
    cardNumber: findCardNumberError(cardNumber),
    expiry: findExpiryError(expiry, now),
    cvv: /^\d{3}$/.test(entry.cvv.trim()) ? undefined : 'Enter the 3 digits on the back.',
  };
  if (brand === null || expiry === null || Object.values(errors).some(Boolean)) {
    return { ok: false, errors };
  }
  return { ok: true, card: { cardNumber, brand, ...expiry } };
}
