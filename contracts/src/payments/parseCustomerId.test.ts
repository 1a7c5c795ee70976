import { expect, test } from 'vitest';
import { parseCustomerId } from './parseCustomerId';

test.each(['04123456789', ' 0412 3456 789', '04/12/34/567-89', '\u202A0412\u00A03456789\u202C'])(
  '%j keeps its leading zero',
  (text) => {
    expect(parseCustomerId(text)).toEqual({ ok: true, value: '04123456789' });
  },
);

test.each([
  [' ', 'empty'],
  ['O4123456789', 'invalid_characters'],
  ['12345', 'wrong_length'],
  ['1'.repeat(21), 'wrong_length'],
])('%j is rejected as %s', (text, reason) => {
  expect(parseCustomerId(text)).toEqual({ ok: false, reason });
});
