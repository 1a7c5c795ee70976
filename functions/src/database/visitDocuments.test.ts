import { startTestBackend } from '@aljihu/dev/harness/startTestBackend';
import { expect, test } from 'vitest';
import { visitDocuments } from './visitDocuments';

test('visits each document once across pages', async () => {
  const { database } = await startTestBackend();
  const expectedBalances = Array.from({ length: 205 }, (_, index) => index);
  const batch = database.firestore.batch();
  for (const balanceKobo of expectedBalances) {
    batch.create(database.rails.doc(), { userId: 'user', balanceKobo, incomingKobo: 0 });
  }
  await batch.commit();

  const balances = [];
  await visitDocuments(database.rails.orderBy('balanceKobo'), async ({ balanceKobo }) => {
    balances.push(balanceKobo);
  });

  expect(balances).toEqual(expectedBalances);
});
