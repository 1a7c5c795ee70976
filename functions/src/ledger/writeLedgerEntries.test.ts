import { startTestBackend } from '@aljihu/dev/harness/startTestBackend';
import { expect, test } from 'vitest';
import { type Posting } from './LedgerEntry';
import { moveAmount } from './postings';
import { writeLedgerEntries } from './writeLedgerEntries';

async function startLedgerTest() {
  const { database } = await startTestBackend();
  return (postings: Posting[]) =>
    database.firestore.runTransaction((firestoreTransaction) =>
      Promise.resolve(
        writeLedgerEntries(database, firestoreTransaction, {
          rail: { userId: 'user', balanceKobo: 100, incomingKobo: 0 },
          transactionId: 'transaction',
          entries: [{ event: 'funded', postings }],
          incomingChangeKobo: 0,
          now: 0,
        }),
      ),
    );
}

test('refuses postings that do not sum to zero', async () => {
  const writeEntry = await startLedgerTest();

  await expect(writeEntry([{ account: 'rail', amountKobo: 1 }])).rejects.toThrow('sum to 1');
});

test('refuses a negative Rail', async () => {
  const writeEntry = await startLedgerTest();

  await expect(writeEntry(moveAmount(101, 'rail', 'in_transit'))).rejects.toThrow('balanceKobo -1');
});

test('refuses a second entry for one Transaction and event', async () => {
  const writeEntry = await startLedgerTest();
  await writeEntry(moveAmount(1, 'rail', 'in_transit'));

  await expect(writeEntry(moveAmount(1, 'rail', 'in_transit'))).rejects.toThrow('ALREADY_EXISTS');
});
