import { buyPower, sendPendingTransfer, sendTransfer } from '@aljihu/dev/harness/builders/payments';
import { createMeterNumber } from '@aljihu/dev/sandbox/testData';
import { expect, test } from 'vitest';
import { recordOutcome } from './testing/agentDecisions';
import { expectLedgers } from './testing/expectLedgers';
import { startPaymentTest } from './testing/startPaymentTest';
import { listCaseKinds, loadTransactionDocument } from './testing/storedRecords';

const TOKEN = '12345678901234567890';

test.each([
  ['charge', { cards: -200_100, payees: 200_000, suspense: 100 }],
  ['transfer', { cards: -200_000, payees: 200_100, suspense: -100 }],
] as const)(
  'a %s confirmed at another amount posts the difference to suspense',
  async (call, expected) => {
    const { backend, sandbox, user } = await startPaymentTest();
    await sandbox.injectFault({ call, effect: 'wrong_amount' });

    const transfer = await recordOutcome(backend, await sendTransfer(user), {
      amountKobo: 200_100,
    });

    expect(transfer.status).toBe('success');
    await expectLedgers(backend, transfer, expected);
  },
);

test('the reversal of a confirmed amount clears its suspense', async () => {
  const { backend, sandbox, user } = await startPaymentTest();
  await sandbox.injectFault({ call: 'transfer', effect: 'wrong_amount' });
  const transfer = await recordOutcome(backend, await sendTransfer(user), { amountKobo: 200_100 });

  await sandbox.reverseOperation(transfer.target);
  await backend.deliverWebhooks();

  await expectLedgers(backend, transfer, { cards: -200_000, rail: 200_000 });
});

test('a reversal that differs from the confirmed outcome opens a second case', async () => {
  const { backend, sandbox, user } = await startPaymentTest();
  await sandbox.injectFault({ call: 'transfer', effect: 'wrong_currency' });
  const transfer = await recordOutcome(backend, await sendTransfer(user), {});

  await sandbox.reverseOperation(transfer.target);
  await backend.deliverWebhooks();

  expect(await listCaseKinds(backend)).toContain('reconciliation_difference');
});

test('a confirmed failure returns the total to the Rail', async () => {
  const { backend, user } = await startPaymentTest();
  const transfer = await sendPendingTransfer(user);

  await recordOutcome(backend, transfer, { outcome: 'failed' });

  await expectLedgers(backend, transfer, { cards: -200_000, rail: 200_000 });
});

test('an outcome for a step that has since completed is refused', async () => {
  const { backend, user } = await startPaymentTest();
  const transfer = await sendPendingTransfer(user);
  const [reference] = (await loadTransactionDocument(backend, transfer)).partnerReferences;

  await expect(
    recordOutcome(backend, transfer, { reference, outcome: 'failed' }),
  ).rejects.toMatchObject({ code: 'transaction_not_pending' });
});

test.each([
  ['lateToken', { token: TOKEN }, { token: TOKEN, isTokenPending: false }],
  ['lateToken', { outcome: 'failed' }, { status: 'reversed', refund: { destination: 'rail' } }],
  ['pending', { token: null }, { status: 'success', isTokenPending: true }],
] as const)(
  'power with outcome %s, confirmed as %j, becomes %j',
  async (outcome, fields, expected) => {
    const { backend, user } = await startPaymentTest();
    const purchase = await buyPower(user, { customerId: createMeterNumber(outcome) });

    expect(await recordOutcome(backend, purchase, fields)).toMatchObject(expected);
  },
);
