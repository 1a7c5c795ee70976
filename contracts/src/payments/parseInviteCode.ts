import { removeDigitSeparators } from '../input/cleanPastedText';
import type { ParseResult } from '../input/ParseResult';

export const INVITE_CODE_PATTERN = /^[A-Z0-9]{6}$/;

export function parseInviteCode(text: string): ParseResult<string, 'empty' | 'invalid_format'> {
  const inviteCode = removeDigitSeparators(text).toUpperCase();
  if (inviteCode === '') {
    return { ok: false, reason: 'empty' };
  }
  return INVITE_CODE_PATTERN.test(inviteCode)
    ? { ok: true, value: inviteCode }
    : { ok: false, reason: 'invalid_format' };
}
