import { expect, test } from 'vitest';
import { parseInviteCode } from './parseInviteCode';

test.each(['K7QM2X', ' k7q-m2x ', '*K7QM2X*', 'K7QM2X.'])('%j is accepted', (text) => {
  expect(parseInviteCode(text)).toEqual({ ok: true, value: 'K7QM2X' });
});

test.each([
  ['', 'empty'],
  ['K7QM2', 'invalid_format'],
  ['K7QM2XP', 'invalid_format'],
])('%j is rejected as %s', (text, reason) => {
  expect(parseInviteCode(text)).toEqual({ ok: false, reason });
});
