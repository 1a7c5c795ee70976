import { removeDigitSeparators } from '../input/cleanPastedText';
import type { ParseResult } from '../input/ParseResult';
import { BVN_DIGIT_COUNT } from './constants';

type BvnReason = 'bvn_empty' | 'bvn_invalid' | 'bvn_wrong_length' | 'bvn_is_phone_number';

/** A mobile number also has 11 digits, and sending one would use a verification attempt. */
const MOBILE_NUMBER_PREFIX = /^0[789][01]/;

export function parseBvn(text: string): ParseResult<string, BvnReason> {
  const digits = removeDigitSeparators(text).replace(/^bvn:?/i, '');
  if (digits === '') {
    return { ok: false, reason: 'bvn_empty' };
  }
  if (!/^\d+$/.test(digits)) {
    return { ok: false, reason: 'bvn_invalid' };
  }
  if (digits.length !== BVN_DIGIT_COUNT) {
    return { ok: false, reason: 'bvn_wrong_length' };
  }
  return MOBILE_NUMBER_PREFIX.test(digits)
    ? { ok: false, reason: 'bvn_is_phone_number' }
    : { ok: true, value: digits };
}
