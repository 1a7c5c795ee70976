import { cleanPastedText } from './cleanPastedText';
import type { ParseResult } from './ParseResult';

export const AMOUNT_REASONS = [
  'amount_empty',
  'amount_invalid',
  'amount_negative',
  'amount_ambiguous_separator',
  'amount_too_precise',
  'amount_too_large',
] as const;

type AmountReason = (typeof AMOUNT_REASONS)[number];

const CURRENCY_PREFIX = /^(?:naira|ngn\.?|=n=|[₦n#]) ?/;
const CURRENCY_SUFFIX = / ?(?:naira|ngn|[₦n#])(?: only)?$/;
const NUMBER_WITH_MULTIPLIER = /^([\d.,][\d., ]*?) ?(k|thousand|m|million)?$/;
const DECIMAL_NUMBER = /^(\d*|[1-9]\d{0,2}(?:(?:, ?| )\d{3})+)(?:\.(\d*))?$/;
const DOT_GROUPED_THOUSANDS = /^[1-9]\d{0,2}\.\d{3}$/;
const MULTIPLIER_EXPONENTS: Record<string, number> = { k: 3, thousand: 3, m: 6, million: 6 };
const KOBO_EXPONENT = 2;

/** Parses an amount in naira to integer kobo. It shifts digits, so no floating-point step occurs. */
export function parseNairaAmount(text: string): ParseResult<number, AmountReason> {
  const amountText = cleanPastedText(text)
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(CURRENCY_PREFIX, '')
    .replace(CURRENCY_SUFFIX, '');
  if (amountText === '') {
    return { ok: false, reason: 'amount_empty' };
  }
  if (amountText.startsWith('-')) {
    return { ok: false, reason: 'amount_negative' };
  }

  const [, numberText = '', multiplier = ''] = NUMBER_WITH_MULTIPLIER.exec(amountText) ?? [];
  if (!/\d/.test(numberText)) {
    return { ok: false, reason: 'amount_invalid' };
  }

  const decimalMatch = DECIMAL_NUMBER.exec(numberText);
  if (!decimalMatch || (multiplier === '' && DOT_GROUPED_THOUSANDS.test(numberText))) {
    return { ok: false, reason: 'amount_ambiguous_separator' };
  }

  const [, integerText = '', fractionDigits = ''] = decimalMatch;
  const integerDigits = integerText.replace(/\D/g, '');
  // Invoices write kobo as a trailing "k" (N500.50k), which would otherwise be read as thousands.
  if (multiplier === 'k' && fractionDigits.length === 2 && integerDigits.length > 1) {
    return { ok: false, reason: 'amount_ambiguous_separator' };
  }

  const exponent = KOBO_EXPONENT + (MULTIPLIER_EXPONENTS[multiplier] ?? 0);
  if (fractionDigits.length > exponent) {
    return { ok: false, reason: 'amount_too_precise' };
  }

  const amountKobo = Number(integerDigits + fractionDigits.padEnd(exponent, '0'));
  return Number.isSafeInteger(amountKobo)
    ? { ok: true, value: amountKobo }
    : { ok: false, reason: 'amount_too_large' };
}
