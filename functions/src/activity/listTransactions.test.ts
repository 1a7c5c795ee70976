import { ACTIVITY_PAGE_SIZE, MINUTE_MS } from '@aljihu/contracts';
import { createUser } from '@aljihu/dev/harness/builders/access';
import { createUserWithCard } from '@aljihu/dev/harness/builders/cards';
import { writeHistory } from '@aljihu/dev/harness/builders/history';
import { sendTransfer } from '@aljihu/dev/harness/builders/payments';
import { countDocuments } from '@aljihu/dev/harness/countDocuments';
import { startTestBackend } from '@aljihu/dev/harness/startTestBackend';
import { createAccountNumber } from '@aljihu/dev/sandbox/testData';
import { expect, test } from 'vitest';

/** The card fee is one of the user's transactionCount Transactions. */
async function createUserWithHistory(backend, transactionCount) {
  const user = await createUserWithCard(backend);
  await writeHistory(backend.database, user, transactionCount - 1, { writesRelatedRecords: false });
  return { ...user, oldestAccountNumber: createAccountNumber('succeeds', transactionCount - 2) };
}

async function listAllPages({ client }, filters = {}) {
  const pages = [await client.listTransactions(filters)];
  while (pages.at(-1).nextCursor) {
    pages.push(await client.listTransactions({ ...filters, cursor: pages.at(-1).nextCursor }));
  }
  return pages;
}

test("a user sees none of another user's Transactions", async () => {
  const backend = await startTestBackend();
  await createUserWithCard(backend);
  const { client } = await createUser(backend);

  expect(await client.listTransactions({})).toMatchObject({ transactions: [], nextCursor: null });
});

test('pages hold every Transaction once, newest first', async () => {
  const user = await createUserWithHistory(await startTestBackend(), 45);

  const transactions = (await listAllPages(user)).flatMap((page) => page.transactions);

  const times = transactions.map(({ createdAt }) => createdAt);
  expect(times).toEqual(times.toSorted((first, second) => second - first));
  expect(transactions).toHaveLength(45);
  expect(new Set(transactions.map(({ id }) => id)).size).toBe(45);
});

test('a full last page has no cursor', async () => {
  const user = await createUserWithHistory(await startTestBackend(), ACTIVITY_PAGE_SIZE);

  expect(await listAllPages(user)).toHaveLength(1);
});

test('a page boundary loses no Transaction of the same millisecond', async () => {
  const backend = await startTestBackend();
  const user = await createUserWithHistory(backend, 25);
  const snapshots = await backend.database.transactions.get();
  await Promise.all(snapshots.docs.map(({ ref }) => ref.update({ createdAt: 1000 })));

  const transactions = (await listAllPages(user)).flatMap((page) => page.transactions);

  expect(new Set(transactions.map(({ id }) => id)).size).toBe(25);
});

test('a new payment does not shift the next page', async () => {
  const user = await createUserWithHistory(await startTestBackend(), 25);
  const [firstPage, secondPage] = await listAllPages(user);

  await sendTransfer(user);

  expect(await user.client.listTransactions({ cursor: firstPage.nextCursor })).toEqual(secondPage);
});

test("only the first page holds the current month's summary", async () => {
  const user = await createUserWithHistory(await startTestBackend(), 25);

  expect(await listAllPages(user)).toMatchObject([
    { currentMonth: { spentKobo: 210_000 } },
    { currentMonth: null },
  ]);
});

test('a search whose match is beyond one scan resumes from its cursor', async () => {
  const backend = await startTestBackend();
  const user = await createUserWithHistory(backend, 130);
  const oldest = await backend.database.transactions
    .where('target', '==', user.oldestAccountNumber)
    .get();
  await oldest.docs[0].ref.update({ status: 'failed' });

  const pages = await listAllPages(user, { searchText: 'gtbank', status: 'failed' });

  expect(pages).toMatchObject([
    { transactions: [] },
    { transactions: [{ target: user.oldestAccountNumber }] },
  ]);
});

test(
  'with 10,000 Transactions, search finds the oldest, and no call reads more than with 100',
  { timeout: 3 * MINUTE_MS },
  async () => {
    const backend = await startTestBackend();

    async function countReads(transactionCount) {
      const { client, oldestAccountNumber } = await createUserWithHistory(
        backend,
        transactionCount,
      );
      const page = await countDocuments(() => client.listTransactions({}));
      const search = await countDocuments(async () => {
        const { transactions } = await client.listTransactions({ searchText: oldestAccountNumber });
        expect(transactions).toMatchObject([{ target: oldestAccountNumber }]);
      });
      return { page, search };
    }

    const expectedCounts = await countReads(100);

    expect(await countReads(10_000)).toEqual(expectedCounts);
  },
);
