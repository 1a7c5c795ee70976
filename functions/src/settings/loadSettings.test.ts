import { sendTransfer } from '@aljihu/dev/harness/builders/payments';
import { expect, test } from 'vitest';
import { startPaymentTest } from '../payments/testing/startPaymentTest';
import { applySettingsDefaults, getSettingsReference } from './loadSettings';

test('a stored tier with one field keeps its other limits', async () => {
  const { backend, user } = await startPaymentTest();
  await getSettingsReference(backend.database).set({ basicTier: { dailyLimitKobo: 9_000_000 } });

  await expect(sendTransfer(user, { amountKobo: 5_000_001 })).rejects.toMatchObject({
    code: 'payment_limit_exceeded',
  });
});

test('a stored supportContact can omit its email', () => {
  const { supportContact } = applySettingsDefaults({ supportContact: { phone: '+2347000000000' } });

  expect(supportContact).toEqual({ phone: '+2347000000000', email: null });
});

test.each([
  ['pointValueKobo', { pointValueKobo: 0 }],
  ['cardFeeKobo', { cardFeeKobo: 100.5 }],
  ['basicTier.dailyLimitKobo', { basicTier: { dailyLimitKobo: '50,000' } }],
])('an invalid %s throws an error that names it', (field, storedSettings) => {
  expect(() => applySettingsDefaults(storedSettings)).toThrow(field);
});
