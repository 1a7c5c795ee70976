import { createUserWithCard, createUserWithIssuedCard } from '@aljihu/dev/harness/builders/cards';
import { reloadTransaction, sendTransfer } from '@aljihu/dev/harness/builders/payments';
import { startTestBackend } from '@aljihu/dev/harness/startTestBackend';
import { createCardNumber } from '@aljihu/dev/sandbox/testData';
import { expect, test } from 'vitest';
import { expectLedgers } from '../payments/testing/expectLedgers';

test('unlists the card and refunds no fee', async () => {
  const backend = await startTestBackend();
  const { client, card } = await createUserWithCard(backend);

  await client.removeCard({ cardId: card.id });

  expect((await client.listCards({})).cards).toEqual([]);
  expect(await backend.sandbox.listRefunds()).toEqual([]);
});

test('a removed card cannot be changed', async () => {
  const { client, card } = await createUserWithCard(await startTestBackend());
  await client.removeCard({ cardId: card.id });

  await expect(client.freezeCard({ cardId: card.id })).rejects.toMatchObject({ code: 'not_found' });
});

test("the card's receipts are unchanged", async () => {
  const user = await createUserWithCard(await startTestBackend());
  const transaction = await sendTransfer(user);

  await user.client.removeCard({ cardId: user.card.id });

  expect(await reloadTransaction(user, transaction)).toEqual(transaction);
});

test('a payment whose charge is pending still finishes', async () => {
  const backend = await startTestBackend();
  const cardNumber = createCardNumber('pendingAfterFee');
  const user = await createUserWithCard(backend, { cardNumber });
  const transaction = await sendTransfer(user, { amountKobo: 200_000 });
  await user.client.removeCard({ cardId: user.card.id });

  await backend.sandbox.settleOperation(cardNumber);
  await backend.deliverWebhooks();

  await expectLedgers(backend, transaction, { cards: -200_000, payees: 200_000 });
});

test('terminates an issued card with the partner', async () => {
  const backend = await startTestBackend();
  const { client, issuedCard } = await createUserWithIssuedCard(backend);

  await client.removeCard({ cardId: issuedCard.id });

  expect(await backend.sandbox.listIssuedCards()).toMatchObject([{ status: 'terminated' }]);
});
