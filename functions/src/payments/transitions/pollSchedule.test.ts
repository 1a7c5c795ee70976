import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@aljihu/contracts';
import {
  reloadTransaction,
  sendPendingTransfer,
  sendTransfer,
} from '@aljihu/dev/harness/builders/payments';
import { expect, test, vi } from 'vitest';
import { pollTransaction } from '../pollTransaction';
import { expectLedgers } from '../testing/expectLedgers';
import { refundTransaction } from '../testing/refundTransaction';
import { startPaymentTest, type PaymentTest } from '../testing/startPaymentTest';
import { listCaseKinds } from '../testing/storedRecords';

/** Runs the scheduled polls for durationMs, and returns the second at which each one ran. */
async function listPollSeconds({ backend }: PaymentTest, durationMs: number) {
  const startAt = backend.clock.now();
  const firstRunAt = backend.pollScheduler.tasks.map(({ runAt }) => runAt);
  const schedulePoll = vi.spyOn(backend.pollScheduler, 'schedulePoll');
  await backend.advanceTime(durationMs);
  return [...firstRunAt, ...schedulePoll.mock.calls.map(([, runAt]) => runAt)]
    .filter((runAt) => runAt <= startAt + durationMs)
    .map((runAt) => (runAt - startAt) / SECOND_MS);
}

test('polls after 60 s, every 10 s for 10 minutes, and then with backoff up to an hour', async () => {
  const context = await startPaymentTest();
  await sendPendingTransfer(context.user);

  const pollSeconds = await listPollSeconds(context, 3 * HOUR_MS);

  const windowSeconds = Array.from({ length: 61 }, (_, index) => 60 + index * 10);
  expect(pollSeconds).toEqual([...windowSeconds, 690, 720, 780, 900, 1140, 1620, 2580, 4500, 8100]);
});

test('Retry-After postpones the next poll', async () => {
  const context = await startPaymentTest();
  await sendPendingTransfer(context.user);
  await context.sandbox.injectFault({
    call: 'getOperation',
    effect: 'rate_limited',
    retryAfterSeconds: 45,
  });

  expect(await listPollSeconds(context, 2 * MINUTE_MS)).toEqual([60, 105, 115]);
});

test('a webhook and a repeated task add no second series of polls', async () => {
  const { backend, user } = await startPaymentTest();
  const transfer = await sendPendingTransfer(user);

  await backend.deliverWebhooks();
  await backend.advanceTime(MINUTE_MS);
  await pollTransaction(backend, transfer.id);

  expect(backend.pollScheduler.tasks).toEqual([
    { transactionId: transfer.id, runAt: transfer.createdAt + 70 * SECOND_MS },
  ]);
});

test.each([
  [11 * MINUTE_MS - 1, false],
  [11 * MINUTE_MS, true],
])('a poll after %i ms leaves isDelayed %s', async (elapsedMs, expected) => {
  const { backend, user } = await startPaymentTest();
  const transfer = await sendPendingTransfer(user);

  backend.clock.skipTime(elapsedMs);
  await pollTransaction(backend, transfer.id);

  expect((await reloadTransaction(user, transfer)).isDelayed).toBe(expected);
});

test('a case opens at 24 hours, and the payment stays pending', async () => {
  const { backend, user } = await startPaymentTest();
  const transfer = await sendPendingTransfer(user);
  backend.clock.skipTime(DAY_MS - MINUTE_MS);
  await backend.advanceTime(MINUTE_MS - 1);
  expect(await listCaseKinds(backend)).toEqual([]);

  await backend.advanceTime(1);

  expect(await listCaseKinds(backend)).toEqual(['stuck_payment']);
  await expectLedgers(backend, transfer, { cards: -200_000, in_transit: 200_000 });
});

test('polling continues after the case opens', async () => {
  const { backend, sandbox, user } = await startPaymentTest();
  const transfer = await sendPendingTransfer(user);
  backend.clock.skipTime(2 * DAY_MS);
  await backend.advanceTime(0);

  await sandbox.settleOperation(transfer.target);
  await backend.advanceTime(HOUR_MS);

  expect(await reloadTransaction(user, transfer)).toMatchObject({
    status: 'success',
    isDelayed: false,
  });
});

test.each([
  [20, []],
  [21, ['stuck_payment']],
])(
  'an accepted card refund that is pending for %i days has the cases %j',
  async (dayCount, expected) => {
    const { backend, sandbox, user } = await startPaymentTest();
    await sandbox.injectFault({ call: 'refund', effect: 'stay_pending' });
    const transfer = await refundTransaction(backend, await sendTransfer(user));

    backend.clock.skipTime(dayCount * DAY_MS);
    await pollTransaction(backend, transfer.id);

    expect(await listCaseKinds(backend)).toEqual(expected);
  },
);
