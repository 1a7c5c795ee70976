import { MINUTE_MS, SECOND_MS } from '@aljihu/contracts';
import { addCard } from '@aljihu/dev/harness/builders/cards';
import {
  buyPower,
  createCheckoutRequest,
  makePayment,
  sendPendingTransfer,
  sendTransfer,
  topUpRail,
} from '@aljihu/dev/harness/builders/payments';
import { createAccountNumber } from '@aljihu/dev/sandbox/testData';
import { describe, expect, test, vi } from 'vitest';
import type { MoneyKind } from '../partner/PaymentsPartner';
import { pollOverdueTransactions } from './pollOverdueTransactions';
import { expectLedgers } from './testing/expectLedgers';
import { refundTransaction } from './testing/refundTransaction';
import { startPaymentTest, type PaymentTest } from './testing/startPaymentTest';
import { loadTransactionDocument } from './testing/storedRecords';

interface InterruptedStep {
  kind: MoneyKind;
  startWork: (context: PaymentTest) => Promise<unknown>;
  expected: Parameters<typeof expectLedgers>[2];
}

const STEPS: InterruptedStep[] = [
  {
    kind: 'charge',
    startWork: ({ user }) => sendTransfer(user),
    expected: { cards: -200_000, payees: 200_000 },
  },
  {
    kind: 'transfer',
    startWork: ({ user }) => sendTransfer(user),
    expected: { cards: -200_000, payees: 200_000 },
  },
  {
    kind: 'bill',
    startWork: ({ user }) => topUpRail(user, 100_000).then(() => buyPower(user)),
    expected: { rail: -100_000, payees: 100_000 },
  },
  {
    kind: 'checkout_payment',
    startWork: async ({ backend, user }) => makePayment(user, await createCheckoutRequest(backend)),
    expected: { cards: -400_000, payees: 400_000 },
  },
  {
    kind: 'card_activation',
    startWork: ({ backend, user }) => addCard(backend, user),
    expected: { cards: -10_000, fee_income: 10_000 },
  },
  {
    kind: 'refund',
    startWork: async ({ backend, user }) => refundTransaction(backend, await sendTransfer(user)),
    expected: { dispute_losses: -200_000, payees: 200_000 },
  },
];

/** Stops the worker at its next send of kind, as the loss of its instance would. */
function interruptNextSend({ backend }: PaymentTest, kind: MoneyKind, timing: 'before' | 'after') {
  const { money } = backend.partner;
  backend.partner.money = {
    ...money,
    async sendOperation(request) {
      if (request.kind !== kind) {
        return money.sendOperation(request);
      }
      backend.partner.money = money;
      if (timing === 'after') {
        await money.sendOperation(request);
      }
      throw new Error(`interrupted ${timing} the send of kind ${kind}`);
    },
  };
}

async function runOverdueJob({ backend }: PaymentTest) {
  backend.clock.skipTime(2 * MINUTE_MS);
  await pollOverdueTransactions(backend);
  const transactionIds = backend.pollScheduler.tasks.map(({ transactionId }) => transactionId);
  await backend.advanceTime(0);
  return transactionIds;
}

describe.each(['before', 'after'] as const)('an interruption %s the partner call', (timing) => {
  test.each(STEPS)('of a $kind is completed once', async ({ kind, startWork, expected }) => {
    const context = await startPaymentTest();
    await context.sandbox.injectFault({ call: 'refund', effect: 'succeed' });
    interruptNextSend(context, kind, timing);
    await expect(startWork(context)).rejects.toThrow();

    const [id = ''] = await runOverdueJob(context);

    expect((await loadTransactionDocument(context.backend, { id })).nextPollAt).toBeNull();
    await expectLedgers(context.backend, { id }, expected);
  });
});

test('a payment whose task could not be enqueued is completed', async () => {
  const context = await startPaymentTest();
  vi.spyOn(context.backend.pollScheduler, 'schedulePoll').mockRejectedValueOnce(
    new Error('the queue is unavailable'),
  );
  const transfer = await sendTransfer(context.user, { accountNumber: createAccountNumber('slow') });

  await runOverdueJob(context);

  await expectLedgers(context.backend, transfer, { cards: -200_000, payees: 200_000 });
});

test('a poll that has only just become due is left to its own task', async () => {
  const { backend, user } = await startPaymentTest();
  await sendPendingTransfer(user);
  backend.clock.skipTime(MINUTE_MS + SECOND_MS);

  await pollOverdueTransactions(backend);

  expect(backend.pollScheduler.tasks).toHaveLength(1);
});
