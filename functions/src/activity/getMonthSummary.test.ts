import { getLagosMonth } from '@aljihu/contracts';
import { createUserWithCard } from '@aljihu/dev/harness/builders/cards';
import {
  buyAirtime,
  sendPendingTransfer,
  sendTransfer,
  topUpRail,
} from '@aljihu/dev/harness/builders/payments';
import { startTestBackend } from '@aljihu/dev/harness/startTestBackend';
import { expect, test } from 'vitest';

const CARD_FEE_TOTAL = { type: 'card_fee', totalKobo: 10_000 };

async function startSummaryTest() {
  const backend = await startTestBackend();
  const user = await createUserWithCard(backend);
  const fetchSummary = (month = getLagosMonth(backend.clock.now())) =>
    user.client.getMonthSummary({ month });
  return { backend, user, fetchSummary };
}

test('money out is summed by type, largest first', async () => {
  const { user, fetchSummary } = await startSummaryTest();
  await buyAirtime(user, { amountKobo: 150_000 });
  await buyAirtime(user, { amountKobo: 100_000 });
  await sendTransfer(user, { amountKobo: 200_000 });

  expect(await fetchSummary()).toMatchObject({
    spentKobo: 460_000,
    spending: [
      { type: 'airtime', totalKobo: 250_000 },
      { type: 'transfer', totalKobo: 200_000 },
      CARD_FEE_TOTAL,
    ],
  });
});

test('a top-up is money added, and not money out', async () => {
  const { user, fetchSummary } = await startSummaryTest();
  await topUpRail(user, 500_000);

  expect(await fetchSummary()).toMatchObject({ addedKobo: 500_000, spending: [CARD_FEE_TOTAL] });
});

test('a pending payment is not counted', async () => {
  const { user, fetchSummary } = await startSummaryTest();
  await sendPendingTransfer(user);

  expect((await fetchSummary()).spending).toEqual([CARD_FEE_TOTAL]);
});

test('a reversed payment is no longer counted', async () => {
  const { backend, user, fetchSummary } = await startSummaryTest();
  const transfer = await sendTransfer(user);

  await backend.sandbox.reverseOperation(transfer.target);
  await backend.deliverWebhooks();

  expect((await fetchSummary()).spending).toEqual([CARD_FEE_TOTAL]);
});

test('a month with no payment has zero totals', async () => {
  const { fetchSummary } = await startSummaryTest();

  expect(await fetchSummary('2020-01')).toEqual({
    month: '2020-01',
    addedKobo: 0,
    spentKobo: 0,
    spending: [],
  });
});
