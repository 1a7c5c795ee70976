import { createUser } from '@aljihu/dev/harness/builders/access';
import { createUserWithCard, submitCard } from '@aljihu/dev/harness/builders/cards';
import {
  buyAirtime,
  createUserWithBalance,
  fetchBalances,
  RAIL_SOURCE,
  reloadTransaction,
  sendPendingTransfer,
  sendTransfer,
  topUpRail,
} from '@aljihu/dev/harness/builders/payments';
import { createAgent, openDispute } from '@aljihu/dev/harness/builders/support';
import { createAccountNumber } from '@aljihu/dev/sandbox/testData';
import { expect, test } from 'vitest';
import { startWithAgent, startWithDispute } from '../support/testing/caseBuilders';

async function sumReturnedKobo(backend, user) {
  const refunds = await backend.sandbox.listRefunds();
  return {
    cardKobo: refunds.reduce((sum, refund) => sum + refund.amountKobo, 0),
    railKobo: (await fetchBalances(user)).railKobo,
  };
}

async function disputeAndRefund(agent, user, transaction) {
  const { dispute } = await openDispute(user, transaction);
  return agent.client.refundDispute({ caseId: dispute.id });
}

test('a refund reverses the Transaction and returns its total to the card', async () => {
  const { backend, agent, user, caseId } = await startWithDispute();

  const detail = await agent.client.refundDispute({ caseId });

  expect(detail.supportCase).toMatchObject({ status: 'resolved_refund', isResolved: true });
  expect(detail.transaction).toMatchObject({ status: 'reversed', refund: { destination: 'card' } });
  expect(await sumReturnedKobo(backend, user)).toEqual({ cardKobo: 200_000, railKobo: 0 });
});

test('a payment from the Rail is refunded to the Rail', async () => {
  const { backend, agent } = await startWithAgent();
  const user = await createUserWithBalance(backend, 200_000);

  await disputeAndRefund(agent, user, await sendTransfer(user, { source: RAIL_SOURCE }));

  expect(await sumReturnedKobo(backend, user)).toEqual({ cardKobo: 0, railKobo: 200_000 });
});

test('a refund takes the cashback back', async () => {
  const { backend, agent } = await startWithAgent();
  const user = await createUserWithCard(backend);
  const transaction = await buyAirtime(user, { amountKobo: 100_000 });
  expect((await fetchBalances(user)).points).toBe(10);

  await disputeAndRefund(agent, user, transaction);

  expect((await fetchBalances(user)).points).toBe(0);
});

test('after a refund the card stays frozen until the user unfreezes it', async () => {
  const { agent, user, caseId } = await startWithDispute();

  const detail = await agent.client.refundDispute({ caseId });
  const { card } = await user.client.unfreezeCard({ cardId: user.card.id });

  expect([detail.card.frozen, card.frozen]).toEqual([true, false]);
});

test('with two open disputes on one card, resolving one leaves the card blocked', async () => {
  const { backend, agent } = await startWithAgent();
  const user = await createUserWithCard(backend);
  const transactions = [await sendTransfer(user), await sendTransfer(user)];
  await openDispute(user, transactions[0]);

  await disputeAndRefund(agent, user, transactions[1]);

  await expect(user.client.unfreezeCard({ cardId: user.card.id })).rejects.toMatchObject({
    code: 'card_disputed',
  });
});

test('two agents who refund at once pay once', async () => {
  const { backend, agent, user, caseId } = await startWithDispute();
  const agents = [agent, await createAgent(backend)];

  const results = await Promise.allSettled(
    agents.map(({ client }) => client.refundDispute({ caseId })),
  );

  expect(results.flatMap((result) => result.reason?.code ?? [])).toEqual(['case_resolved']);
  expect(await sumReturnedKobo(backend, user)).toEqual({ cardKobo: 200_000, railKobo: 0 });
});

test('when a refund races a decline, the money follows the one that is recorded', async () => {
  const { backend, agent, user, caseId } = await startWithDispute();
  const otherAgent = await createAgent(backend);

  await Promise.allSettled([
    agent.client.refundDispute({ caseId }),
    otherAgent.client.declineDispute({ caseId, reason: 'You approved it.' }),
  ]);

  const { dispute } = await user.client.getDispute({ caseId });
  const expectedKobo = dispute.status === 'resolved_refund' ? 200_000 : 0;
  expect(dispute.history).toHaveLength(2);
  expect(await sumReturnedKobo(backend, user)).toEqual({ cardKobo: expectedKobo, railKobo: 0 });
});

test.each([
  ['races', (refund, reverse) => Promise.all([refund(), reverse()])],
  ['precedes', (refund, reverse) => refund().then(reverse)],
  ['follows', (refund, reverse) => reverse().then(refund)],
])('a refund that %s a partner reversal pays once', async (_order, runInOrder) => {
  const { backend, agent, user, caseId, transaction } = await startWithDispute();
  await backend.sandbox.takeWebhooks();
  await backend.sandbox.reverseOperation(transaction.target);

  await runInOrder(() => agent.client.refundDispute({ caseId }), backend.deliverWebhooks);

  expect(await sumReturnedKobo(backend, user)).toEqual({ cardKobo: 200_000, railKobo: 0 });
});

test('a card refund that fails is credited to the Rail', async () => {
  const { backend, agent, user, caseId, transaction } = await startWithDispute();
  await backend.sandbox.injectFault({ call: 'refund', effect: 'fail' });

  await agent.client.refundDispute({ caseId });

  expect((await reloadTransaction(user, transaction)).refund.destination).toBe('rail');
  expect((await fetchBalances(user)).railKobo).toBe(200_000);
});

test.each([
  ['top-up', (user) => topUpRail(user, 200_000)],
  [
    'returned payment',
    (user) => sendTransfer(user, { accountNumber: createAccountNumber('fails') }),
  ],
])('refunding a %s moves its total from the Rail to the card', async (_name, createTransaction) => {
  const { backend, agent } = await startWithAgent();
  const user = await createUserWithCard(backend);

  await disputeAndRefund(agent, user, await createTransaction(user));

  expect(await sumReturnedKobo(backend, user)).toEqual({ cardKobo: 200_000, railKobo: 0 });
});

test('a top-up that was partly spent is refused with the shortfall, and nothing changes', async () => {
  const { backend, agent } = await startWithAgent();
  const user = await createUserWithCard(backend);
  const topUp = await topUpRail(user, 500_000);
  await sendTransfer(user, { source: RAIL_SOURCE, amountKobo: 120_000 });

  await expect(disputeAndRefund(agent, user, topUp)).rejects.toMatchObject({
    code: 'rail_shortfall',
    parameters: { shortfallKobo: 120_000 },
  });

  expect((await user.client.listDisputes({})).entries[0].dispute.status).toBe('open');
  expect(await sumReturnedKobo(backend, user)).toEqual({ cardKobo: 0, railKobo: 380_000 });
});

test('a pending Transaction cannot be refunded', async () => {
  const { backend, agent } = await startWithAgent();
  const user = await createUserWithCard(backend);
  const transaction = await sendPendingTransfer(user);

  await expect(disputeAndRefund(agent, user, transaction)).rejects.toMatchObject({
    code: 'transaction_not_final',
  });
});

test('the fee of an added card cannot be refunded', async () => {
  const { backend, agent } = await startWithAgent();
  const user = await createUser(backend);
  const { transaction } = await submitCard(backend, user);

  await expect(disputeAndRefund(agent, user, transaction)).rejects.toMatchObject({
    code: 'transaction_not_refundable',
  });
});
