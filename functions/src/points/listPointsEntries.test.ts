import { POINTS_PAGE_SIZE } from '@aljihu/contracts';
import { buyAirtime, earnInvitePoints, redeemPoints } from '@aljihu/dev/harness/builders/payments';
import { expect, test } from 'vitest';
import { startPaymentTest } from '../payments/testing/startPaymentTest';

test('pages list every entry once, although their times are equal', async () => {
  const { user } = await startPaymentTest({ balanceKobo: 2_000_000 });
  const expectedIds = [];
  for (let index = 0; index <= POINTS_PAGE_SIZE; index += 1) {
    expectedIds.push((await buyAirtime(user)).id);
  }

  const { firstPage } = await user.client.getPointsSummary({});
  const secondPage = await user.client.listPointsEntries({ cursor: firstPage.nextCursor });

  const entries = [...firstPage.entries, ...secondPage.entries];
  expect(entries.map(({ transactionId }) => transactionId).sort()).toEqual(expectedIds.sort());
  expect(secondPage.nextCursor).toBeNull();
});

test('filters by source', async () => {
  const { backend, user } = await startPaymentTest();
  await buyAirtime(user);
  await earnInvitePoints(backend, user);
  await redeemPoints(user, 60);

  const { entries } = await user.client.listPointsEntries({ source: 'redeem' });

  expect(entries).toMatchObject([{ source: 'redeem', points: -60 }]);
});
