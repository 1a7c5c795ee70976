import { buyAirtime, buyPower } from '@aljihu/dev/harness/builders/payments';
import { expect, test } from 'vitest';
import { startPaymentTest } from '../testing/startPaymentTest';

test('lists the billers of its kind', async () => {
  const { user } = await startPaymentTest();

  const { billers } = await user.client.getBillForm({ kind: 'cable' });

  expect(billers.map(({ slug }) => slug)).toEqual(['dstv', 'gotv', 'startimes']);
});

test('lists the recent customers of its kind', async () => {
  const { user } = await startPaymentTest();
  const { target, targetName } = await buyPower(user);
  await buyAirtime(user);

  const { recentPurchases } = await user.client.getBillForm({ kind: 'power' });

  expect(recentPurchases).toMatchObject([{ target, targetName }]);
});
