import { startTestBackend } from '@aljihu/dev/harness/startTestBackend';
import { expect, test } from 'vitest';
import { iteratePages } from './iteratePages';

test('yields each document once across pages', async () => {
  const { database } = await startTestBackend();
  const expectedBalances = Array.from({ length: 205 }, (_, index) => index);
  const batch = database.firestore.batch();
  for (const balanceKobo of expectedBalances) {
    batch.create(database.rails.doc(), { userId: 'user', balanceKobo, incomingKobo: 0 });
  }
  await batch.commit();

  const balances = [];
  for await (const rails of iteratePages(database.rails.orderBy('balanceKobo'))) {
    balances.push(...rails.map(({ balanceKobo }) => balanceKobo));
  }

  expect(balances).toEqual(expectedBalances);
});
