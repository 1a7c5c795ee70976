import { containsCardNumber, parseNairaAmount, removeDigitSeparators } from '@aljihu/contracts';

export type FieldResult<Value> = { ok: true; value: Value } | { ok: false; message: string };

export interface TextRules {
  maxLength: number;
  isRequired: boolean;
}

export function parseFreeText(
  text: string,
  { maxLength, isRequired }: TextRules,
): FieldResult<string> {
  const value = text.trim();
  if (isRequired && value === '') {
    return { ok: false, message: 'Fill this in to continue.' };
  }
  if (value.length > maxLength) {
    return { ok: false, message: `Use at most ${maxLength} characters. This has ${value.length}.` };
  }
  return containsCardNumber(value)
    ? { ok: false, message: 'Remove the card number. Its last four digits are enough.' }
    : { ok: true, value };
}

export function parseAmountField(text: string): FieldResult<number> {
  const result = parseNairaAmount(text);
  return result.ok && result.value > 0
    ? result
    : { ok: false, message: 'Enter an amount in Naira above zero, such as 2,000.00.' };
}

export function parseTokenField(text: string, isRequired: boolean): FieldResult<string | null> {
  const digits = removeDigitSeparators(text);
  if (digits === '' && !isRequired) {
    return { ok: true, value: null };
  }
  return /^\d{20}$/.test(digits)
    ? { ok: true, value: digits }
    : { ok: false, message: 'A power token has 20 digits.' };
}
