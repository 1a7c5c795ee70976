import { DAY_MS, MAX_FUNDING_CARD_COUNT, MINUTE_MS } from '@aljihu/contracts';
import { createUser } from '@aljihu/dev/harness/builders/access';
import {
  addCard,
  CARD_FEE_KOBO,
  completeCardForm,
  createUserWithCard,
  submitCard,
} from '@aljihu/dev/harness/builders/cards';
import { startTestBackend } from '@aljihu/dev/harness/startTestBackend';
import { createCardNumber, type CardOutcome } from '@aljihu/dev/sandbox/testData';
import { expect, test } from 'vitest';
import { expectLedgers } from '../payments/testing/expectLedgers';
import { getSettingsReference } from '../settings/loadSettings';

async function createCompletedForm(outcome?: CardOutcome) {
  const backend = await startTestBackend();
  const user = await createUser(backend);
  const cardNumber = createCardNumber(outcome);
  const formId = await completeCardForm(backend, user, { cardNumber });
  const request = { formId, feeKobo: CARD_FEE_KOBO };
  return { backend, user, client: user.client, cardNumber, request };
}

test('lists the card with the limits of the basic tier and without its token', async () => {
  const { client, cardNumber, request } = await createCompletedForm();

  const { card } = await client.addCard(request);

  expect(card).toMatchObject({
    kind: 'funding',
    last4: cardNumber.slice(-4),
    frozen: false,
    perTxnLimitKobo: 5_000_000,
    dailyLimitKobo: 5_000_000,
  });
  expect(card).not.toHaveProperty('partnerToken');
  expect((await client.listCards({})).cards).toEqual([card]);
});

test('records the fee as a card_fee Transaction in both ledgers', async () => {
  const { backend, client, request } = await createCompletedForm();

  const { transaction } = await client.addCard(request);

  expect(transaction).toMatchObject({ type: 'card_fee', status: 'success', totalKobo: 10_000 });
  await expectLedgers(backend, transaction, { cards: -10_000, fee_income: 10_000 });
});

test('a repeated request adds one card and charges one fee', async () => {
  const { backend, client, request } = await createCompletedForm();

  const firstResult = await client.addCard(request);
  const secondResult = await client.addCard(request);

  expect(secondResult).toEqual(firstResult);
  expect(await backend.sandbox.listCharges()).toHaveLength(1);
});

test('three concurrent requests add one card and charge one fee', async () => {
  const { backend, client, request } = await createCompletedForm();

  const [result] = await Promise.all([1, 2, 3].map(() => client.addCard(request)));

  expect((await client.listCards({})).cards).toHaveLength(1);
  expect(await backend.sandbox.listCharges()).toHaveLength(1);
  await expectLedgers(backend, result!.transaction, { cards: -10_000, fee_income: 10_000 });
});

test('a form that is reloaded and submitted again charges one fee', async () => {
  const backend = await startTestBackend();
  const { client } = await createUser(backend);
  const { formId, formUrl } = await client.createCardForm({});
  const { cardNumber } = await backend.sandbox.completeCardForm(formUrl);
  await client.addCard({ formId, feeKobo: CARD_FEE_KOBO });

  await backend.sandbox.completeCardForm(formUrl, { cardNumber });
  await client.addCard({ formId, feeKobo: CARD_FEE_KOBO });

  expect((await client.listCards({})).cards).toHaveLength(1);
  expect(await backend.sandbox.listCharges()).toHaveLength(1);
});

test('two concurrent forms for one card add it once', async () => {
  const { backend, user, client, cardNumber, request } = await createCompletedForm();
  const formId = await completeCardForm(backend, user, { cardNumber });

  const results = await Promise.allSettled([
    client.addCard(request),
    client.addCard({ ...request, formId }),
  ]);

  expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: { code: 'card_already_added' } },
  ]);
  expect(await backend.sandbox.listCharges()).toHaveLength(1);
});

test('a declined fee adds no card and moves no money', async () => {
  const { backend, client, request } = await createCompletedForm('declined');

  const { card, transaction } = await client.addCard(request);

  expect([card, transaction.status]).toEqual([null, 'failed']);
  expect(await client.listCards({})).toMatchObject({ cards: [], pendingCards: [] });
  await expectLedgers(backend, transaction, {});
});

test('a failed activation reverses the fee to the card', async () => {
  const { backend, client, request } = await createCompletedForm('activationFails');

  const { transaction } = await client.addCard(request);
  await backend.advanceTime(4 * DAY_MS);

  expect(await client.getTransaction({ transactionId: transaction.id })).toMatchObject({
    transaction: { status: 'reversed', refund: { destination: 'card', status: 'completed' } },
    balances: { railKobo: 0 },
  });
  expect(await client.listCards({})).toMatchObject({ cards: [], pendingCards: [] });
  expect(await backend.sandbox.listRefunds()).toMatchObject([
    { status: 'succeeded', amountKobo: 10_000 },
  ]);
  await expectLedgers(backend, transaction, {});
});

test('a card is pending while its fee awaits a challenge', async () => {
  const { client, request } = await createCompletedForm('challenge');

  const { transaction } = await client.addCard(request);

  expect(await client.listCards({})).toMatchObject({
    cards: [],
    pendingCards: [{ feeTransactionId: transaction.id }],
  });
});

test('an approved challenge adds the card', async () => {
  const { backend, client, request } = await createCompletedForm('challenge');
  const { transaction } = await client.addCard(request);

  await backend.sandbox.completeChallenge(transaction.challengeUrl!);
  await backend.deliverWebhooks();

  expect(await client.listCards({})).toMatchObject({
    cards: [{ id: request.formId }],
    pendingCards: [],
  });
});

test('a card can be submitted again after its challenge is cancelled', async () => {
  const { backend, user, client, cardNumber, request } = await createCompletedForm('challenge');
  const { transaction } = await client.addCard(request);
  await client.cancelChallenge({ transactionId: transaction.id });

  const secondResult = await submitCard(backend, user, { cardNumber });

  expect(secondResult.transaction.status).toBe('pending');
});

test('a connection reset after the charge adds the card on the next poll, for one fee', async () => {
  const { backend, client, request } = await createCompletedForm();
  await backend.sandbox.injectFault({ call: 'charge', effect: 'reset_after' });

  await client.addCard(request);
  await backend.advanceTime(2 * MINUTE_MS);

  expect((await client.listCards({})).cards).toHaveLength(1);
  expect(await backend.sandbox.listCharges()).toHaveLength(1);
});

test('refuses a fee that differs from the one that the user saw', async () => {
  const { backend, client, request } = await createCompletedForm();
  await getSettingsReference(backend.database).set({ cardFeeKobo: 20_000 });

  await expect(client.addCard(request)).rejects.toMatchObject({ code: 'card_fee_changed' });
  expect(await backend.sandbox.listCharges()).toEqual([]);
});

test('refuses a foreign card although checkCardForm was not called', async () => {
  const { backend, client, request } = await createCompletedForm('foreign');

  await expect(client.addCard(request)).rejects.toMatchObject({ code: 'card_foreign' });
  expect(await backend.sandbox.listCharges()).toEqual([]);
});

test('a removed card can be added again, for a second fee', async () => {
  const backend = await startTestBackend();
  const user = await createUserWithCard(backend);
  await user.client.removeCard({ cardId: user.card.id });

  const card = await addCard(backend, user, { cardNumber: user.cardNumber });

  expect((await user.client.listCards({})).cards).toEqual([card]);
  expect(await backend.sandbox.listCharges()).toHaveLength(2);
});

test('a replay does not restore a removed card', async () => {
  const { client, request } = await createCompletedForm();
  const { card } = await client.addCard(request);
  await client.removeCard({ cardId: card!.id });

  await client.addCard(request);

  expect((await client.listCards({})).cards).toEqual([]);
});

test('refuses a completed form once the user has the maximum number of cards', async () => {
  const { backend, user, client, request } = await createCompletedForm();
  for (let index = 0; index < MAX_FUNDING_CARD_COUNT; index += 1) {
    await addCard(backend, user);
  }

  await expect(client.addCard(request)).rejects.toMatchObject({
    code: 'card_count_exceeded',
    parameters: { maxCardCount: MAX_FUNDING_CARD_COUNT },
  });
});
