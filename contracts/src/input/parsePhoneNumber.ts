import { removeDigitSeparators } from './cleanPastedText';
import type { ParseResult } from './ParseResult';

export const PHONE_REASONS = [
  'phone_empty',
  'phone_invalid',
  'phone_foreign',
  'phone_not_mobile',
  'phone_too_short',
  'phone_too_long',
] as const;

type PhoneReason = (typeof PHONE_REASONS)[number];

const SUBSCRIBER_DIGIT_COUNT = 10;

/** Parses a Nigerian mobile number to E.164. */
export function parsePhoneNumber(text: string): ParseResult<string, PhoneReason> {
  const compactText = removeDigitSeparators(text).replace(/^tel:/i, '').replace(/^00/, '+');
  if (compactText === '') {
    return { ok: false, reason: 'phone_empty' };
  }
  if (!/^\+?\d+$/.test(compactText)) {
    return { ok: false, reason: 'phone_invalid' };
  }
  if (compactText.startsWith('+') && !compactText.startsWith('+234')) {
    return { ok: false, reason: 'phone_foreign' };
  }

  const subscriberDigits = compactText.replace(/^(\+?234)?0?/, '');
  if (subscriberDigits.length >= 2 && !/^[789][01]/.test(subscriberDigits)) {
    return { ok: false, reason: 'phone_not_mobile' };
  }
  if (subscriberDigits.length < SUBSCRIBER_DIGIT_COUNT) {
    return { ok: false, reason: 'phone_too_short' };
  }
  if (subscriberDigits.length > SUBSCRIBER_DIGIT_COUNT) {
    return { ok: false, reason: 'phone_too_long' };
  }
  return { ok: true, value: `+234${subscriberDigits}` };
}
