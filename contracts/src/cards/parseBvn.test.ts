import { expect, test } from 'vitest';
import { parseBvn } from './parseBvn';

test.each([
  '22123456789',
  ' 221 2345 6789 ',
  '2212-345-6789',
  'BVN: 22123456789',
  '\u202A22123456789\u202C',
])('parses %j', (text) => {
  expect(parseBvn(text)).toEqual({ ok: true, value: '22123456789' });
});

test.each([
  ['', 'bvn_empty'],
  ['2212345678O', 'bvn_invalid'],
  ['2212345678', 'bvn_wrong_length'],
  ['221234567890', 'bvn_wrong_length'],
  ['08031234567', 'bvn_is_phone_number'],
])('rejects %j with reason %s', (text, reason) => {
  expect(parseBvn(text)).toEqual({ ok: false, reason });
});
