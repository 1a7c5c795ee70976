import { DAY_MS, HOUR_MS } from '@aljihu/contracts';
import { spendOnCard } from '@aljihu/dev/harness/builders/cardSpend';
import { createUserWithIssuedCard } from '@aljihu/dev/harness/builders/cards';
import {
  buyAirtime,
  buyPower,
  redeemPoints,
  sendPendingTransfer,
  sendTransfer,
} from '@aljihu/dev/harness/builders/payments';
import { startTestBackend } from '@aljihu/dev/harness/startTestBackend';
import { createAccountNumber } from '@aljihu/dev/sandbox/testData';
import { describe, expect, test, vi } from 'vitest';
import { expectLedgers } from '../payments/testing/expectLedgers';
import { refundTransaction } from '../payments/testing/refundTransaction';
import { startPaymentTest, type PaymentTest } from '../payments/testing/startPaymentTest';
import { listCaseKinds } from '../payments/testing/storedRecords';
import { reconcileLedger } from './reconcileLedger';

test('finds no difference after payments of every outcome', async () => {
  const backend = await startTestBackend();
  const user = await createUserWithIssuedCard(backend);
  await buyAirtime(user, { amountKobo: 600_000 });
  await redeemPoints(user, 50);
  await sendPendingTransfer(user);
  await refundTransaction(backend, await buyPower(user));
  await sendTransfer(user, { accountNumber: createAccountNumber('fails') });
  await spendOnCard(backend, user.issuedCard, { amountKobo: 100_000 });
  await spendOnCard(backend, user.issuedCard, { amountKobo: 900_000 });

  await reconcileLedger(backend);

  expect(await listCaseKinds(backend)).toEqual([]);
});

describe("the partner's records", () => {
  async function reverseTransferWithoutWebhook() {
    const context = await startPaymentTest();
    const transfer = await sendTransfer(context.user);
    await context.sandbox.reverseOperation(transfer.target);
    return { ...context, transfer };
  }

  test('a reversal whose webhook was lost is applied, with no case', async () => {
    const { backend, transfer } = await reverseTransferWithoutWebhook();

    await reconcileLedger(backend);

    expect(await listCaseKinds(backend)).toEqual([]);
    await expectLedgers(backend, transfer, { cards: -200_000, rail: 200_000 });
  });

  test('a difference whose query fails is applied by the next run', async () => {
    const { backend, sandbox, user, transfer } = await reverseTransferWithoutWebhook();
    backend.clock.skipTime(HOUR_MS);
    await buyAirtime(user);
    await sandbox.injectFault({ call: 'getOperation', effect: 'server_error' });
    await reconcileLedger(backend);

    await reconcileLedger(backend);

    await expectLedgers(backend, transfer, { cards: -200_000, rail: 200_000 });
  });

  test('a difference that no query confirms for three days opens a case', async () => {
    const { backend, sandbox } = await reverseTransferWithoutWebhook();
    await sandbox.injectFault({ call: 'getOperation', effect: 'not_found' });
    backend.clock.skipTime(3 * DAY_MS);

    await reconcileLedger(backend);

    expect(await listCaseKinds(backend)).toEqual(['reconciliation_difference']);
  });

  test('a success after a failure opens one case over two runs', async () => {
    const { backend, sandbox, user } = await startPaymentTest();
    const { target } = await sendTransfer(user, { accountNumber: createAccountNumber('fails') });
    await sandbox.settleOperation(target);

    await reconcileLedger(backend);
    await reconcileLedger(backend);

    expect(await listCaseKinds(backend)).toEqual(['success_after_failure']);
  });

  test('an operation of no Transaction opens a case, also on a later page', async () => {
    const { backend } = await startPaymentTest();
    const record = {
      kind: 'transfer',
      reference: 'unknown',
      status: 'succeeded',
      amountKobo: 700_000,
      currency: 'NGN',
      updatedAt: backend.clock.now(),
    } as const;
    vi.spyOn(backend.partner.records, 'listRecords').mockImplementation(({ cursor }) =>
      Promise.resolve(
        cursor === null
          ? { records: [], nextCursor: '1' }
          : { records: [record], nextCursor: null },
      ),
    );

    await reconcileLedger(backend);

    expect(await listCaseKinds(backend)).toEqual(['reconciliation_difference']);
  });

  test('a run starts at the latest change that the previous one saw', async () => {
    const { backend } = await startPaymentTest();
    const changedSince = backend.clock.now();
    backend.clock.skipTime(DAY_MS);
    await reconcileLedger(backend);
    const listRecords = vi.spyOn(backend.partner.records, 'listRecords');

    await reconcileLedger(backend);

    expect(listRecords).toHaveBeenCalledExactlyOnceWith({ changedSince, cursor: null });
  });
});

test.each<[string, (context: PaymentTest, transactionId: string) => Promise<unknown>]>([
  [
    'Rail balance',
    ({ backend, user }) => backend.database.rails.doc(user.userId).update({ balanceKobo: 1 }),
  ],
  [
    'points total',
    ({ backend, user }) => backend.database.pointsAccounts.doc(user.userId).update({ points: 900 }),
  ],
  [
    'ledger entry',
    ({ backend }, transactionId) =>
      backend.database.ledgerEntries
        .doc(`${transactionId}_delivered`)
        .update({ postings: [{ account: 'payees', amountKobo: 1 }] }),
  ],
])('an altered %s opens one case over two runs', async (_, injectDifference) => {
  const context = await startPaymentTest({ balanceKobo: 500_000 });
  await injectDifference(context, (await buyAirtime(context.user)).id);

  await reconcileLedger(context.backend);
  await reconcileLedger(context.backend);

  expect(await listCaseKinds(context.backend)).toEqual(['reconciliation_difference']);
});
