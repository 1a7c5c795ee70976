import { MINUTE_MS } from '@aljihu/contracts';
import {
  buyAirtime,
  fetchBalances,
  reloadTransaction,
  sendTransfer,
} from '@aljihu/dev/harness/builders/payments';
import { createOutcomePhoneNumber } from '@aljihu/dev/sandbox/testData';
import { expect, test, vi } from 'vitest';
import { pollTransaction } from './pollTransaction';
import { expectLedgers } from './testing/expectLedgers';
import { runFiveTimes } from './testing/runConcurrently';
import { startPaymentTest } from './testing/startPaymentTest';

async function settlePendingAirtime() {
  const context = await startPaymentTest();
  const airtime = await buyAirtime(context.user, {
    customerId: createOutcomePhoneNumber('pending'),
  });
  await context.sandbox.settleOperation(airtime.target);
  const [pendingWebhook, successWebhook] = await context.sandbox.takeWebhooks();
  if (!pendingWebhook || !successWebhook) {
    throw new Error('the sandbox queued fewer than 2 webhooks');
  }
  return { ...context, airtime, pendingWebhook, successWebhook };
}

test('a signed webhook with indented JSON completes the payment', async () => {
  const { backend, user, airtime, successWebhook } = await settlePendingAirtime();

  await backend.deliverWebhook(successWebhook);

  expect(successWebhook.rawBody).toContain('\n  ');
  expect((await reloadTransaction(user, airtime)).status).toBe('success');
  await expectLedgers(backend, airtime, { cards: -50_000, payees: 50_000 });
});

test('a webhook whose body differs from the signed one is refused', async () => {
  const { backend, user, airtime, successWebhook } = await settlePendingAirtime();
  const rawBody = JSON.stringify(JSON.parse(successWebhook.rawBody));

  const { statusCode } = await backend.deliverWebhook({ ...successWebhook, rawBody });

  expect(statusCode).toBe(401);
  expect((await reloadTransaction(user, airtime)).status).toBe('pending');
});

test('the status in a webhook is not applied without a query', async () => {
  const { backend, sandbox, user, airtime, successWebhook } = await settlePendingAirtime();
  await sandbox.injectFault({ call: 'getOperation', effect: 'server_error' });

  await backend.deliverWebhook(successWebhook);

  expect((await reloadTransaction(user, airtime)).status).toBe('pending');
});

test('a pending webhook after the success changes nothing', async () => {
  const { backend, user, airtime, pendingWebhook, successWebhook } = await settlePendingAirtime();
  await backend.deliverWebhook(successWebhook);
  const expected = await reloadTransaction(user, airtime);

  await backend.deliverWebhook(pendingWebhook);

  expect(await reloadTransaction(user, airtime)).toEqual(expected);
  await expectLedgers(backend, airtime, { cards: -50_000, payees: 50_000 });
});

test('a poll and a webhook at the same time write one set of entries and one cashback', async () => {
  const { backend, user, airtime, successWebhook } = await settlePendingAirtime();
  backend.clock.skipTime(MINUTE_MS);

  await Promise.all([pollTransaction(backend, airtime.id), backend.deliverWebhook(successWebhook)]);

  expect((await fetchBalances(user)).points).toBe(5);
  await expectLedgers(backend, airtime, { cards: -50_000, payees: 50_000 });
});

test('five copies of a webhook credit the cashback once', async () => {
  const { backend, user, successWebhook } = await settlePendingAirtime();

  await runFiveTimes(() => backend.deliverWebhook(successWebhook));

  expect((await fetchBalances(user)).points).toBe(5);
});

test('five workers that see one charge succeed send the transfer once', async () => {
  const { backend, sandbox, user } = await startPaymentTest({ cardOutcome: 'pendingAfterFee' });
  const transfer = await sendTransfer(user);
  await sandbox.settleOperation(user.cardNumber);
  const sendOperation = vi.spyOn(backend.partner.money, 'sendOperation');
  backend.clock.skipTime(MINUTE_MS);

  await runFiveTimes(() => pollTransaction(backend, transfer.id));

  expect(sendOperation).toHaveBeenCalledOnce();
  await expectLedgers(backend, transfer, { cards: -200_000, payees: 200_000 });
});

test('webhooks that arrive before the HTTP responses give the same result', async () => {
  const { backend, user } = await startPaymentTest();
  const { money } = backend.partner;
  backend.partner.money = {
    ...money,
    sendOperation: (request) => money.sendOperation(request).finally(backend.deliverWebhooks),
  };

  const transfer = await sendTransfer(user);

  expect(transfer.events.map(({ type }) => type)).toEqual([
    'confirmed',
    'card_charged',
    'sent',
    'delivered',
  ]);
  await expectLedgers(backend, transfer, { cards: -200_000, payees: 200_000 });
});
