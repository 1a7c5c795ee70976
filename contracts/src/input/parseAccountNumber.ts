import { removeDigitSeparators } from './cleanPastedText';
import { parsePhoneNumber } from './parsePhoneNumber';
import type { ParseResult } from './ParseResult';

export const ACCOUNT_REASONS = [
  'account_empty',
  'account_invalid',
  'account_too_short',
  'account_too_long',
  'account_is_phone_number',
] as const;

type AccountReason = (typeof ACCOUNT_REASONS)[number];

const ACCOUNT_DIGIT_COUNT = 10;

/**
 * Returns the OPay or PalmPay account number that the phone number in text stands for, or null if
 * text is not a phone number. Forms offer it when the reason is `account_is_phone_number`.
 */
export function suggestAccountNumber(text: string): string | null {
  const phoneNumber = parsePhoneNumber(text);
  return phoneNumber.ok ? phoneNumber.value.slice(-ACCOUNT_DIGIT_COUNT) : null;
}

export function parseAccountNumber(text: string): ParseResult<string, AccountReason> {
  const compactText = removeDigitSeparators(text);
  const isNumeric = /^\d+$/.test(compactText);
  if (isNumeric && compactText.length === ACCOUNT_DIGIT_COUNT) {
    return { ok: true, value: compactText };
  }
  if (compactText === '') {
    return { ok: false, reason: 'account_empty' };
  }
  if (suggestAccountNumber(text) !== null) {
    return { ok: false, reason: 'account_is_phone_number' };
  }
  if (!isNumeric) {
    return { ok: false, reason: 'account_invalid' };
  }
  const isTooShort = compactText.length < ACCOUNT_DIGIT_COUNT;
  return { ok: false, reason: isTooShort ? 'account_too_short' : 'account_too_long' };
}
