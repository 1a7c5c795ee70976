import { removeDigitSeparators } from '../input/cleanPastedText';
import type { ParseResult } from '../input/ParseResult';

/** Lengths vary between billers, so the biller decides whether the number exists. */
export const CUSTOMER_ID_PATTERN = /^\d{6,20}$/;

/** Parses a meter or smartcard number, and keeps its leading zeros. */
export function parseCustomerId(
  text: string,
): ParseResult<string, 'empty' | 'invalid_characters' | 'wrong_length'> {
  const digits = removeDigitSeparators(text).replaceAll('/', '');
  if (digits === '') {
    return { ok: false, reason: 'empty' };
  }
  if (/\D/.test(digits)) {
    return { ok: false, reason: 'invalid_characters' };
  }
  return CUSTOMER_ID_PATTERN.test(digits)
    ? { ok: true, value: digits }
    : { ok: false, reason: 'wrong_length' };
}
