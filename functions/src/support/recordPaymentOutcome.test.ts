import { createUserWithCard } from '@aljihu/dev/harness/builders/cards';
import { buyPower, fetchBalances, sendTransfer } from '@aljihu/dev/harness/builders/payments';
import {
  createAgent,
  findCase,
  skipToNextPoll,
  STUCK_PAYMENT_AGE_MS,
} from '@aljihu/dev/harness/builders/support';
import { createMeterNumber } from '@aljihu/dev/sandbox/testData';
import { expect, test } from 'vitest';
import { expectLedgers } from '../payments/testing/expectLedgers';
import { listCaseKinds } from '../payments/testing/storedRecords';
import { startWithAgent, startWithDispute, startWithStuckTransfer } from './testing/caseBuilders';

const note = 'Partner ticket 4471.';

async function buildOutcomeInput(agent, caseId, fields) {
  const { reference, amountKobo } = (await agent.client.getCase({ caseId })).blockedStep;
  return { caseId, reference, amountKobo, note, ...fields };
}

async function recordOutcome(agent, caseId, fields) {
  return agent.client.recordPaymentOutcome(await buildOutcomeInput(agent, caseId, fields));
}

async function startWithStuckPower(meterOutcome) {
  const { backend, agent } = await startWithAgent();
  const user = await createUserWithCard(backend);
  const { reference } = await buyPower(user, { customerId: createMeterNumber(meterOutcome) });
  await backend.sandbox.injectFault({ call: 'getOperation', effect: 'server_error' });
  await skipToNextPoll(backend, STUCK_PAYMENT_AGE_MS);
  const supportCase = await findCase(agent, reference);
  return { agent, supportCase };
}

/** Sends a transfer that meets fault, and records its success at amountKobo. */
async function confirmMismatch(fault, amountKobo) {
  const { backend, agent } = await startWithAgent();
  const user = await createUserWithCard(backend);
  await backend.sandbox.injectFault(fault);
  const { id } = await findCase(agent, (await sendTransfer(user)).reference);
  return { backend, ...(await recordOutcome(agent, id, { outcome: 'success', amountKobo })) };
}

test('a confirmed success completes the payment and resolves the case', async () => {
  const { agent, caseId } = await startWithStuckTransfer();

  expect(await recordOutcome(agent, caseId, { outcome: 'success' })).toMatchObject({
    supportCase: { status: 'resolved_outcome_success', notes: [{ text: note }] },
    transaction: { status: 'success' },
    blockedStep: null,
  });
});

test('a failure that two agents confirm at once returns the total to the Rail once', async () => {
  const { backend, agent, user, caseId } = await startWithStuckTransfer();
  const agents = [agent, await createAgent(backend)];
  const input = await buildOutcomeInput(agent, caseId, { outcome: 'failed' });

  await Promise.allSettled(agents.map(({ client }) => client.recordPaymentOutcome(input)));

  expect((await fetchBalances(user)).railKobo).toBe(200_000);
});

test('a confirmed failure returns the total to the Rail', async () => {
  const { backend, agent, transaction, caseId } = await startWithStuckTransfer();

  await recordOutcome(agent, caseId, { outcome: 'failed' });

  await expectLedgers(backend, transaction, { cards: -200_000, rail: 200_000 });
});

test.each([
  ['charge', { cards: -200_100, payees: 200_000, suspense: 100 }],
  ['transfer', { cards: -200_000, payees: 200_100, suspense: -100 }],
])('a %s confirmed at another amount posts the difference to suspense', async (call, expected) => {
  const { backend, transaction } = await confirmMismatch({ call, effect: 'wrong_amount' }, 200_100);

  expect(transaction.status).toBe('success');
  await expectLedgers(backend, transaction, expected);
});

test('the reversal of a confirmed amount clears its suspense', async () => {
  const fault = { call: 'transfer', effect: 'wrong_amount' };
  const { backend, transaction } = await confirmMismatch(fault, 200_100);

  await backend.sandbox.reverseOperation(transaction.target);
  await backend.deliverWebhooks();

  await expectLedgers(backend, transaction, { cards: -200_000, rail: 200_000 });
});

test('a reversal that differs from the confirmed outcome opens a second case', async () => {
  const fault = { call: 'transfer', effect: 'wrong_currency' };
  const { backend, transaction } = await confirmMismatch(fault, 200_000);

  await backend.sandbox.reverseOperation(transaction.target);
  await backend.deliverWebhooks();

  expect(await listCaseKinds(backend)).toContain('reconciliation_difference');
});

test('the failure of a purchase that awaits its token reverses it', async () => {
  const { agent, supportCase } = await startWithStuckPower('lateToken');

  const { transaction } = await recordOutcome(agent, supportCase.id, { outcome: 'failed' });

  expect(transaction).toMatchObject({ status: 'reversed', refund: { destination: 'rail' } });
});

test('the success of a prepaid power purchase is refused without its token', async () => {
  const { agent, supportCase } = await startWithStuckPower('pending');

  await expect(recordOutcome(agent, supportCase.id, { outcome: 'success' })).rejects.toMatchObject({
    code: 'invalid_input',
  });
});

test('a token that never arrived is recorded on the receipt', async () => {
  const { agent, supportCase } = await startWithStuckPower('lateToken');
  const token = '12345678901234567890';

  const { transaction } = await recordOutcome(agent, supportCase.id, { outcome: 'success', token });

  expect(transaction).toMatchObject({ token, isTokenPending: false });
});

test('an outcome is refused once the partner has settled the step', async () => {
  const { backend, agent, transaction, caseId } = await startWithStuckTransfer();
  const input = await buildOutcomeInput(agent, caseId, { outcome: 'failed' });
  await backend.sandbox.settleOperation(transaction.target);
  await backend.deliverWebhooks();

  await expect(agent.client.recordPaymentOutcome(input)).rejects.toMatchObject({
    code: 'transaction_not_pending',
  });
});

test('an outcome cannot be recorded on a dispute', async () => {
  const { agent, caseId } = await startWithDispute();
  const input = { caseId, reference: 'any', outcome: 'failed', amountKobo: 200_000, note } as const;

  await expect(agent.client.recordPaymentOutcome(input)).rejects.toMatchObject({
    code: 'case_action_unavailable',
  });
});
