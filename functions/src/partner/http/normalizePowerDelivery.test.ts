import { expect, test } from 'vitest';
import { normalizePowerDelivery } from './normalizePowerDelivery';

const TOKEN = '01234567890123456789';
const PREPAID = { meterType: 'prepaid' as const, token: TOKEN, keyChangeTokens: [], units: '14.7' };

test.each(['0123-4567-8901-2345-6789', 'Token : 0123 4567 8901 2345 6789'])(
  'the token "%s" becomes 20 digits',
  (token) => {
    expect(normalizePowerDelivery({ ...PREPAID, token }).token).toBe(TOKEN);
  },
);

test.each(['', 'N/A', '1234', null])('the prepaid token "%s" is pending', (token) => {
  expect(normalizePowerDelivery({ ...PREPAID, token })).toMatchObject({
    token: null,
    isTokenPending: true,
  });
});

test('a postpaid meter never has a pending token', () => {
  const power = normalizePowerDelivery({ ...PREPAID, meterType: 'postpaid', token: 'N/A' });

  expect(power.isTokenPending).toBe(false);
});

test('key-change tokens lose their numbered labels and keep their order', () => {
  const keyChangeTokens = [`KCT1: ${'9'.repeat(20)}`, `KCT2 ${TOKEN}`];

  expect(normalizePowerDelivery({ ...PREPAID, keyChangeTokens }).keyChangeTokens).toEqual([
    '9'.repeat(20),
    TOKEN,
  ]);
});
