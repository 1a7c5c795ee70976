import { createDisputedTransfer } from '@aljihu/dev/harness/builders/support';
import { expect, test } from 'vitest';
import {
  openReconciliationCase,
  startWithAgent,
  startWithDispute,
  startWithEscalatedDevice,
} from './testing/caseBuilders';

test('a dispute comes with its customer, receipt, partner steps and card', async () => {
  const { agent, user, transaction, caseId } = await startWithDispute();

  expect(await agent.client.getCase({ caseId })).toMatchObject({
    customer: { phone: user.phoneNumber, railKobo: 0 },
    transaction,
    steps: [{ name: 'funding' }, { name: 'fulfillment' }],
    card: { id: user.card.id, frozen: true },
  });
});

test("the detail does not contain the card's partner token", async () => {
  const { backend, agent, user, caseId } = await startWithDispute();
  const { partnerToken } = (await backend.database.cards.doc(user.card.id).get()).data();

  expect(JSON.stringify(await agent.client.getCase({ caseId }))).not.toContain(partnerToken);
});

test("latestTransactions holds only this customer's payments", async () => {
  const { backend, agent, caseId } = await startWithDispute();
  await createDisputedTransfer(backend);

  const { latestTransactions } = await agent.client.getCase({ caseId });

  expect(latestTransactions.map(({ type }) => type).toSorted()).toEqual(['card_fee', 'transfer']);
});

test('a device case shows the request ID that the device displays', async () => {
  const { agent, device, caseId } = await startWithEscalatedDevice();

  expect((await agent.client.getCase({ caseId })).device).toMatchObject({
    requestCode: device.requestCode,
    isAwaitingDecision: true,
  });
});

test('a case that matches no account has no customer', async () => {
  const { backend, agent } = await startWithAgent();
  const caseId = await openReconciliationCase(backend);

  expect(await agent.client.getCase({ caseId })).toMatchObject({
    customer: null,
    transaction: null,
  });
});

test('an unknown caseId is not found', async () => {
  const { agent } = await startWithAgent();

  await expect(agent.client.getCase({ caseId: 'unknown' })).rejects.toMatchObject({
    code: 'not_found',
  });
});
