import { expect, test } from 'vitest';
import { createUserWithCard } from '../../harness/builders/cards';
import { buildTransferRequest, createPaymentAttempt } from '../../harness/builders/payments';
import { startTestBackend } from '../../harness/startTestBackend';
import { createAccountNumber } from '../../sandbox/testData';
import { auditRecords } from './auditRecords';
import { loadAuditInput } from './loadAuditInput';

/** Makes one card transfer of ₦2,000 with the given sandbox outcome, and journals it. */
async function createJournaledTransfer(outcome) {
  const backend = await startTestBackend();
  const { client, userId, cardNumber } = await createUserWithCard(backend);
  const accountNumber = createAccountNumber(outcome);
  const attempt = await createPaymentAttempt({ client }, buildTransferRequest({ accountNumber }));
  const { transaction } = await client.confirmPayment(attempt);
  const journal = {
    users: [{ userId, isVerified: false }],
    fundingCards: [{ userId, cardNumber }],
    attempts: [
      {
        userId,
        idempotencyKey: attempt.idempotencyKey,
        deliveryTarget: accountNumber,
        isReportedUnpaid: false,
      },
    ],
    refundedTransactionIds: [],
  };
  const reference = backend.database.transactions.doc(transaction.id);
  return {
    backend,
    userId,
    reference,
    listViolations: async () => auditRecords(await loadAuditInput(backend, journal)),
  };
}

test.each(['succeeds', 'fails'])('a transfer that %s has no violation', async (outcome) => {
  const { listViolations } = await createJournaledTransfer(outcome);

  expect(await listViolations()).toEqual([]);
});

test('an injected double charge is reported', async () => {
  const { backend, userId, reference, listViolations } = await createJournaledTransfer('succeeds');
  const { money } = backend.partner;
  const [charge] = (await reference.get()).data().steps;

  await money.sendOperation({ ...charge.request, reference: money.createReference('charge') });

  expect(await listViolations()).toEqual([
    expect.stringMatching(/^partner charge .* belongs to no Transaction$/),
    `user ${userId} has inflowKobo 410000 and outflowKobo 210000`,
  ]);
});

test('an injected missing refund is reported', async () => {
  const { backend, userId, reference, listViolations } = await createJournaledTransfer('fails');

  await backend.database.ledgerEntries.doc(`${reference.id}_returned_to_rail`).delete();
  await backend.database.rails.doc(userId).update({ balanceKobo: 0 });

  expect(await listViolations()).toEqual([
    `transfer ${reference.id} has status failed, and 200000 kobo was not returned`,
    `user ${userId} has inflowKobo 210000 and outflowKobo 10000`,
  ]);
});

test('a payment that is left pending is reported', async () => {
  const { listViolations } = await createJournaledTransfer('pending');

  expect(await listViolations()).toContainEqual(expect.stringContaining('has status pending'));
});

test('a Rail that differs from its postings is reported', async () => {
  const { backend, userId, listViolations } = await createJournaledTransfer('fails');

  await backend.database.rails.doc(userId).update({ balanceKobo: 200_001 });

  expect(await listViolations()).toContain(
    `user ${userId} has balanceKobo 200001, and postings that sum to 200000`,
  );
});
