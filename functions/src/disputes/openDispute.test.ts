import { MAX_DISPUTE_REASON_LENGTH } from '@aljihu/contracts';
import { createUser } from '@aljihu/dev/harness/builders/access';
import {
  addCard,
  createUserWithCard,
  createUserWithIssuedCard,
} from '@aljihu/dev/harness/builders/cards';
import {
  createUserWithBalance,
  RAIL_SOURCE,
  reloadTransaction,
  sendPendingTransfer,
  sendTransfer,
  topUpRail,
} from '@aljihu/dev/harness/builders/payments';
import { openDispute } from '@aljihu/dev/harness/builders/support';
import { startTestBackend } from '@aljihu/dev/harness/startTestBackend';
import { createCardNumber } from '@aljihu/dev/sandbox/testData';
import { expect, test } from 'vitest';
import { startWithDispute } from '../support/testing/caseBuilders';

test('an unauthorized payment opens a dispute and freezes its card', async () => {
  const { dispute, transaction, card } = await startWithDispute({ reason: 'Not my payment.' });

  expect(dispute).toMatchObject({ status: 'open', reason: 'Not my payment.' });
  expect(transaction.disputeId).toBe(dispute.id);
  expect(card).toMatchObject({ frozen: true, openDisputeIds: [dispute.id] });
});

test('the case and the freeze have the same commit time', async () => {
  const { backend, user, caseId } = await startWithDispute();

  const caseSnapshot = await backend.database.supportCases.doc(caseId).get();
  const cardSnapshot = await backend.database.cards.doc(user.card.id).get();

  expect(cardSnapshot.updateTime).toEqual(caseSnapshot.createTime);
});

test.each(['unfreezeCard', 'removeCard'] as const)('an open dispute blocks %s', async (name) => {
  const { user } = await startWithDispute();

  await expect(user.client[name]({ cardId: user.card.id })).rejects.toMatchObject({
    code: 'card_disputed',
  });
});

test('a payment that did not arrive opens a dispute without a freeze', async () => {
  const { user, dispute } = await startWithDispute({ kind: 'not_delivered' });

  const { cards } = await user.client.listCards({});

  expect(dispute.status).toBe('open');
  expect(cards).toMatchObject([{ frozen: false, openDisputeIds: [] }]);
});

test('an unauthorized payment from the Rail freezes no card', async () => {
  const user = await createUserWithBalance(await startTestBackend(), 500_000);
  const transaction = await sendTransfer(user, { source: RAIL_SOURCE });

  await openDispute(user, transaction);

  expect((await user.client.listCards({})).cards).toMatchObject([{ frozen: false }]);
});

test('an unauthorized card_spend freezes the issued card', async () => {
  const backend = await startTestBackend();
  const user = await createUserWithIssuedCard(backend);
  await topUpRail(user, 500_000);
  await backend.sandbox.spendOnCard({ last4: user.issuedCard.last4, amountKobo: 100_000 });
  await backend.deliverWebhooks();
  const spends = await backend.database.transactions.where('type', '==', 'card_spend').get();

  const { card } = await openDispute(user, spends.docs[0]);

  expect(card).toMatchObject({ id: user.issuedCard.id, frozen: true });
});

test('a payment from a removed card can be disputed', async () => {
  const user = await createUserWithCard(await startTestBackend());
  const transaction = await sendTransfer(user);
  await user.client.removeCard({ cardId: user.card.id });

  const detail = await openDispute(user, transaction);

  expect(detail).toMatchObject({ dispute: { status: 'open' }, card: null });
});

test('a card that was removed and added again is frozen under its new id', async () => {
  const backend = await startTestBackend();
  const user = await createUserWithCard(backend);
  const transaction = await sendTransfer(user);
  await user.client.removeCard({ cardId: user.card.id });
  const newCard = await addCard(backend, user, { cardNumber: user.cardNumber });

  const { card } = await openDispute(user, transaction);

  expect(card).toMatchObject({ id: newCard.id, frozen: true });
});

test('a pending transfer keeps its disputeId when it settles', async () => {
  const backend = await startTestBackend();
  const user = await createUserWithCard(backend);
  const transaction = await sendPendingTransfer(user);
  const { dispute } = await openDispute(user, transaction);

  await backend.sandbox.settleOperation(transaction.target);
  await backend.deliverWebhooks();

  expect(await reloadTransaction(user, transaction)).toMatchObject({
    status: 'success',
    disputeId: dispute.id,
  });
});

test('a declined charge cannot be disputed', async () => {
  const cardNumber = createCardNumber('declinedAfterFee');
  const user = await createUserWithCard(await startTestBackend(), { cardNumber });

  await expect(openDispute(user, await sendTransfer(user))).rejects.toMatchObject({
    code: 'dispute_not_allowed',
  });
});

test('two concurrent requests open one dispute', async () => {
  const user = await createUserWithCard(await startTestBackend());
  const transaction = await sendTransfer(user);

  await Promise.all([openDispute(user, transaction), openDispute(user, transaction)]);

  expect((await user.client.listDisputes({})).entries).toHaveLength(1);
});

test('a second dispute of the other kind is refused', async () => {
  const { user, transaction, caseId } = await startWithDispute({ kind: 'not_delivered' });

  await expect(openDispute(user, transaction, { kind: 'unauthorized' })).rejects.toMatchObject({
    code: 'dispute_exists',
    parameters: { caseId },
  });
});

test('a repeated request does not reopen a declined dispute', async () => {
  const { agent, user, transaction, caseId } = await startWithDispute();
  await agent.client.declineDispute({ caseId, reason: 'You approved it.' });

  const { dispute, card } = await openDispute(user, transaction);

  expect(dispute.status).toBe('resolved_declined');
  expect(card.openDisputeIds).toEqual([]);
});

test.each([
  ['is blank', ' \n '],
  ['is too long', 'a'.repeat(MAX_DISPUTE_REASON_LENGTH + 1)],
  ['contains a card number', `My card is ${createCardNumber()}`],
])('a reason that %s is refused', async (_description, reason) => {
  const user = await createUser(await startTestBackend());

  await expect(openDispute(user, { id: 'unused' }, { reason })).rejects.toMatchObject({
    code: 'invalid_input',
  });
});
