import { DAY_MS, getLagosDay, getLagosDayStart } from '@aljihu/contracts';
import { createUserWithCard } from '@aljihu/dev/harness/builders/cards';
import {
  buyAirtime,
  buyPower,
  getCardSource,
  RAIL_SOURCE,
  sendTransfer,
} from '@aljihu/dev/harness/builders/payments';
import { startInProcessBackend } from '@aljihu/dev/harness/startInProcessBackend';
import { startTestBackend } from '@aljihu/dev/harness/startTestBackend';
import { createAccountNumber } from '@aljihu/dev/sandbox/testData';
import { afterAll, beforeAll, expect, test } from 'vitest';

let backend;
let history;

/** fee and transfer are in the last millisecond of firstDay, and the rest at the start of the next. */
async function createHistory() {
  const firstDay = getLagosDay(backend.clock.now());
  const secondDayStart = getLagosDayStart(firstDay) + DAY_MS;
  backend.clock.setTime(secondDayStart - 1);
  const user = await createUserWithCard(backend);
  const source = getCardSource(user.card);
  const [fee] = (await user.client.listTransactions({})).transactions;
  const transfer = await sendTransfer(user, { amountKobo: 1_250_050, note: 'Owó ilé Ɗinkin' });
  backend.clock.setTime(secondDayStart);
  const failed = await sendTransfer(user, {
    accountNumber: createAccountNumber('fails'),
    note: 'Owo epo',
  });
  const airtime = await buyAirtime(user, { customerId: '+2348031234567', source: RAIL_SOURCE });
  const power = await buyPower(user, { source });
  const secondDay = getLagosDay(secondDayStart);
  return {
    user,
    source,
    firstDay,
    secondDay,
    transactions: { fee, transfer, failed, airtime, power },
  };
}

async function listMatchingNames(filters) {
  const page = await history.user.client.listTransactions(filters);
  return Object.keys(history.transactions).filter((name) =>
    page.transactions.some(({ id }) => id === history.transactions[name].id),
  );
}

beforeAll(async () => {
  backend = await startInProcessBackend();
  history = await createHistory();
});

afterAll(() => backend.close());

test.each([
  ['a note without its marks', 'dinkin', ['transfer']],
  ['a note with marks that it lacks', 'ÈPÒ', ['failed']],
  ['the starts of words in any order', 'ile ow', ['transfer']],
  ['a bank', 'GTBank', ['transfer', 'failed']],
  ['a local phone number', '0803 123 4567', ['airtime']],
  ['an international phone number', '+234 803 123 4567', ['airtime']],
  ['the start of a phone number', '0803 1234', ['airtime']],
  ['an amount as displayed', '₦12,500.50', ['transfer']],
  ['words of different Transactions', 'epo ikedc', []],
  ['punctuation alone', '?!', []],
])('a search for %s', async (_description, searchText, expectedNames) => {
  expect(await listMatchingNames({ searchText })).toEqual(expectedNames);
});

test.each([
  ['transfer', 'targetName'],
  ['transfer', 'target'],
  ['transfer', 'reference'],
  ['power', 'target'],
])('a search finds a %s by its %s', async (name, field) => {
  expect(await listMatchingNames({ searchText: history.transactions[name][field] })).toContain(
    name,
  );
});

test.each([
  [{ type: 'transfer' }, ['transfer', 'failed']],
  [{ status: 'failed' }, ['failed']],
  [{ source: RAIL_SOURCE }, ['airtime']],
  [{ type: 'transfer', status: 'success' }, ['transfer']],
  [{ searchText: 'owo', status: 'failed' }, ['failed']],
  [{ searchText: '  ', type: 'power' }, ['power']],
])('the filters %j', async (filters, expectedNames) => {
  expect(await listMatchingNames(filters)).toEqual(expectedNames);
});

test('a card filter finds the payments of that card', async () => {
  expect(await listMatchingNames({ source: history.source })).toEqual([
    'fee',
    'transfer',
    'failed',
    'power',
  ]);
});

test('toDay ends at midnight in Lagos', async () => {
  expect(await listMatchingNames({ toDay: history.firstDay })).toEqual(['fee', 'transfer']);
});

test('fromDay starts at midnight in Lagos', async () => {
  expect(await listMatchingNames({ fromDay: history.secondDay })).toEqual([
    'failed',
    'airtime',
    'power',
  ]);
});

test('a day that does not exist is refused', async () => {
  await expect(listMatchingNames({ fromDay: '2027-02-30' })).rejects.toMatchObject({
    code: 'invalid_input',
  });
});

// startTestBackend fails a test whose query has no index in firestore.indexes.json.
test('every combination of filters has an index', async () => {
  const { client } = await createUserWithCard(await startTestBackend());
  const choicesByFilter = [
    [{}, { searchText: 'ada' }],
    [{}, { type: 'transfer' }],
    [{}, { status: 'failed' }],
    [{}, { source: RAIL_SOURCE }, { source: history.source }],
    [{}, { fromDay: '2027-01-01', toDay: '2027-01-31' }],
  ];
  const combinations = choicesByFilter.reduce((partials, choices) =>
    partials.flatMap((partial) => choices.map((choice) => ({ ...partial, ...choice }))),
  );

  const pages = await Promise.all(combinations.map((filters) => client.listTransactions(filters)));

  expect(pages).toHaveLength(48);
});
