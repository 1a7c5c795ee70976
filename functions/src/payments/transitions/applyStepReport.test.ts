import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@aljihu/contracts';
import { createUserWithCard } from '@aljihu/dev/harness/builders/cards';
import {
  reloadTransaction,
  sendPendingTransfer,
  sendTransfer,
} from '@aljihu/dev/harness/builders/payments';
import { startTestBackend } from '@aljihu/dev/harness/startTestBackend';
import { describe, expect, test } from 'vitest';
import { pollTransaction } from '../pollTransaction';
import { expectLedgers } from '../testing/expectLedgers';
import { startPaymentTest } from '../testing/startPaymentTest';
import { loadTransactionDocument } from '../testing/storedRecords';

const DELIVERED = { cards: -200_000, payees: 200_000 };
const EVERY_REQUEST = 1000;

describe.each(['charge', 'transfer'] as const)('an unusable reply to a %s', (call) => {
  test.each(['reset_after', 'server_error_after', 'malformed'] as const)(
    '%s leaves it pending until a query finds the success',
    async (effect) => {
      const { backend, sandbox, user } = await startPaymentTest();
      await sandbox.injectFault({ call, effect });
      await sandbox.injectFault({ call: 'getOperation', effect: 'server_error' });

      const transfer = await sendTransfer(user);
      await backend.advanceTime(MINUTE_MS);

      expect(transfer.status).toBe('pending');
      expect((await reloadTransaction(user, transfer)).status).toBe('success');
      await expectLedgers(backend, transfer, DELIVERED);
    },
  );

  test.each(['reset_before', 'server_error', 'rate_limited'] as const)(
    '%s leads to a resend with the same reference',
    async (effect) => {
      const { backend, sandbox, user } = await startPaymentTest();
      await sandbox.injectFault({ call, effect });
      const transfer = await sendTransfer(user);
      const { partnerReferences } = await loadTransactionDocument(backend, transfer);

      await backend.advanceTime(MINUTE_MS);

      const operations = await sandbox.listOperations({ amountKobo: 200_000 });
      expect(operations.map(({ reference }) => reference)).toEqual(partnerReferences);
      await expectLedgers(backend, transfer, DELIVERED);
    },
  );
});

test('the query that follows a lost reply completes the payment within the confirm', async () => {
  const { backend, sandbox, user } = await startPaymentTest();
  await sandbox.injectFault({ call: 'charge', effect: 'reset_after' });

  const transfer = await sendTransfer(user);

  expect(transfer.status).toBe('success');
  await expectLedgers(backend, transfer, DELIVERED);
});

test('a timeout after the partner acted makes one transfer', async () => {
  const backend = await startTestBackend({ partnerTimeoutMs: 2 * SECOND_MS });
  const user = await createUserWithCard(backend);
  await backend.sandbox.injectFault({ call: 'transfer', effect: 'timeout_after' });

  await expectLedgers(backend, await sendTransfer(user), DELIVERED);
});

test('a resend that meets a duplicate reference delivers once', async () => {
  const { backend, sandbox, user } = await startPaymentTest();
  await sandbox.injectFault({ call: 'transfer', effect: 'reset_after' });
  await sandbox.injectFault({ call: 'getOperation', effect: 'not_found', count: 2 });
  const transfer = await sendTransfer(user);

  await backend.advanceTime(MINUTE_MS);

  expect((await loadTransactionDocument(backend, transfer)).steps[1]?.sendCount).toBe(2);
  await expectLedgers(backend, transfer, DELIVERED);
});

test('the rejection of a first send fails the payment', async () => {
  const { backend, sandbox, user } = await startPaymentTest();
  await sandbox.injectFault({ call: 'transfer', effect: 'reject', reason: 'account_not_found' });

  const transfer = await sendTransfer(user);

  expect(transfer).toMatchObject({ status: 'failed', failureReason: 'account_not_found' });
  await expectLedgers(backend, transfer, { cards: -200_000, rail: 200_000 });
});

test('the rejection of a resend does not fail a transfer that was delivered', async () => {
  const { backend, sandbox, user } = await startPaymentTest();
  await sandbox.injectFault({ call: 'transfer', effect: 'reset_after' });
  await sandbox.injectFault({ call: 'getOperation', effect: 'not_found', count: 2 });
  const transfer = await sendTransfer(user);
  await sandbox.injectFault({ call: 'transfer', effect: 'reject' });

  await backend.advanceTime(2 * MINUTE_MS);

  expect(await sandbox.countTriggeredFaults()).toMatchObject({ reject: 1 });
  await expectLedgers(backend, transfer, DELIVERED);
});

describe('a reference that the partner never acknowledges', () => {
  test('is resent for 5 minutes only', async () => {
    const { backend, sandbox, user } = await startPaymentTest();
    await sandbox.injectFault({ call: 'transfer', effect: 'server_error', count: EVERY_REQUEST });
    const transfer = await sendTransfer(user);
    await backend.advanceTime(5 * MINUTE_MS - 1);

    await sandbox.clearFaults();
    await backend.advanceTime(5 * MINUTE_MS);

    expect((await reloadTransaction(user, transfer)).status).toBe('pending');
    await expectLedgers(backend, transfer, { cards: -200_000, in_transit: 200_000 });
  });

  test.each([
    ['charge', {}],
    ['transfer', { cards: -200_000, rail: 200_000 }],
  ] as const)('fails its %s after 10 minutes', async (call, expected) => {
    const { backend, sandbox, user } = await startPaymentTest();
    await sandbox.injectFault({ call, effect: 'server_error' });
    const transfer = await sendTransfer(user);

    backend.clock.skipTime(10 * MINUTE_MS);
    await pollTransaction(backend, transfer.id);

    expect((await reloadTransaction(user, transfer)).status).toBe('failed');
    await expectLedgers(backend, transfer, expected);
  });

  test('is not resent as a charge while the card is frozen', async () => {
    const { backend, sandbox, user } = await startPaymentTest();
    await sandbox.injectFault({ call: 'charge', effect: 'server_error' });
    const transfer = await sendTransfer(user);

    await user.client.freezeCard({ cardId: user.card.id });
    await backend.advanceTime(2 * MINUTE_MS);

    await expectLedgers(backend, transfer, {});
  });

  test('is resent as a transfer although the charged card is frozen', async () => {
    const { backend, sandbox, user } = await startPaymentTest();
    await sandbox.injectFault({ call: 'transfer', effect: 'server_error' });
    const transfer = await sendTransfer(user);

    await user.client.freezeCard({ cardId: user.card.id });
    await backend.advanceTime(MINUTE_MS);

    await expectLedgers(backend, transfer, DELIVERED);
  });

  test('stays pending after 10 minutes while queries fail', async () => {
    const { backend, sandbox, user } = await startPaymentTest();
    await sandbox.injectFault({ call: 'transfer', effect: 'reset_after' });
    await sandbox.injectFault({ call: 'getOperation', effect: 'server_error', count: 2 });
    const transfer = await sendTransfer(user);

    backend.clock.skipTime(HOUR_MS);
    await pollTransaction(backend, transfer.id);

    expect((await reloadTransaction(user, transfer)).status).toBe('pending');
  });
});

test('not found is unknown once the partner has acknowledged the reference', async () => {
  const { backend, sandbox, user } = await startPaymentTest();
  const transfer = await sendPendingTransfer(user);
  await sandbox.injectFault({ call: 'getOperation', effect: 'not_found' });

  backend.clock.skipTime(HOUR_MS);
  await pollTransaction(backend, transfer.id);

  await expectLedgers(backend, transfer, { cards: -200_000, in_transit: 200_000 });
});
