import { DAY_MS, HOUR_MS, MINUTE_MS } from '@aljihu/contracts';
import { registerPushToken } from '@aljihu/dev/harness/builders/access';
import {
  answerAuthorizationRequest,
  createAuthorizationRequest,
  spendOnCard,
} from '@aljihu/dev/harness/builders/cardSpend';
import { createUserWithIssuedCard } from '@aljihu/dev/harness/builders/cards';
import { fetchBalances, sendTransfer, topUpRail } from '@aljihu/dev/harness/builders/payments';
import { startTestBackend } from '@aljihu/dev/harness/startTestBackend';
import { expect, test } from 'vitest';
import { expectLedgers } from '../payments/testing/expectLedgers';
import { listCaseKinds } from '../payments/testing/storedRecords';
import { getSettingsReference } from '../settings/loadSettings';

const BALANCE_KOBO = 500_000;
const PURCHASE = { amountKobo: 300_000, merchantName: 'Mama Put Kitchen' };

async function createCardholder() {
  const backend = await startTestBackend();
  const user = await createUserWithIssuedCard(backend);
  await topUpRail(user, BALANCE_KOBO);
  await registerPushToken(user);
  const listSpends = async () =>
    (await user.client.listTransactions({ type: 'card_spend' })).transactions;
  return { backend, user, card: user.issuedCard, listSpends };
}

async function createHold() {
  const cardholder = await createCardholder();
  const { authorizationId } = await spendOnCard(cardholder.backend, cardholder.card, PURCHASE);
  const [hold] = await cardholder.listSpends();
  return { ...cardholder, authorizationId, hold: hold! };
}

test('an approved purchase is held on the Rail and pending in Activity', async () => {
  const { backend, user, card, hold } = await createHold();

  expect(hold).toMatchObject({
    status: 'pending',
    targetName: 'Mama Put Kitchen',
    card: { id: card.id },
  });
  expect(await fetchBalances(user)).toMatchObject({ railKobo: 200_000 });
  await expectLedgers(backend, hold, { rail: -300_000, in_transit: 300_000 });
});

test.each([300_000, 250_000, 350_000])(
  "a hold of 300000 kobo settles at the partner's %d",
  async (settledKobo) => {
    const { backend, user, authorizationId, hold, listSpends } = await createHold();

    await backend.sandbox.settleAuthorization(authorizationId, settledKobo);
    await backend.deliverWebhooks();

    expect(await listSpends()).toMatchObject([{ status: 'success', totalKobo: settledKobo }]);
    expect(await fetchBalances(user)).toMatchObject({ railKobo: BALANCE_KOBO - settledKobo });
    await expectLedgers(backend, hold, { rail: -settledKobo, payees: settledKobo });
  },
);

test('a settlement above the balance empties the Rail and posts the rest to suspense', async () => {
  const { backend, authorizationId, hold } = await createHold();

  await backend.sandbox.settleAuthorization(authorizationId, 600_000);
  await backend.deliverWebhooks();

  await expectLedgers(backend, hold, { rail: -500_000, suspense: -100_000, payees: 600_000 });
});

test('a released hold returns to the Rail', async () => {
  const { backend, user, authorizationId, hold } = await createHold();

  await backend.sandbox.releaseAuthorization(authorizationId);
  await backend.deliverWebhooks();

  expect(await fetchBalances(user)).toMatchObject({ railKobo: BALANCE_KOBO });
  await expectLedgers(backend, hold, {});
});

test("a released hold no longer counts against the day's limits", async () => {
  const { backend, user, card, authorizationId } = await createHold();

  await backend.sandbox.releaseAuthorization(authorizationId);
  await backend.deliverWebhooks();

  expect(await user.client.getCardLimits({ cardId: card.id })).toMatchObject({
    cardUsageKobo: 0,
    walletUsageKobo: 0,
  });
});

test('a poll settles a hold whose webhook was lost', async () => {
  const { backend, authorizationId, hold } = await createHold();

  await backend.sandbox.settleAuthorization(authorizationId);
  await backend.advanceTime(2 * MINUTE_MS);

  await expectLedgers(backend, hold, { rail: -300_000, payees: 300_000 });
});

test('a hold stays pending for days and opens no case', async () => {
  const { backend, listSpends } = await createHold();

  backend.clock.skipTime(5 * DAY_MS);
  await backend.advanceTime(HOUR_MS);

  expect(await listSpends()).toMatchObject([{ status: 'pending', isDelayed: false }]);
  expect(await listCaseKinds(backend)).toEqual([]);
});

test('a hold is released when the partner never received the approval', async () => {
  const { backend, user, card } = await createCardholder();
  await backend.deliverWebhook(await createAuthorizationRequest(backend, card, PURCHASE));

  await backend.advanceTime(2 * MINUTE_MS);

  expect(await fetchBalances(user)).toMatchObject({ railKobo: BALANCE_KOBO });
});

test('a hold is released when the partner does not know it', async () => {
  const { backend, hold } = await createHold();
  backend.partner.issuedCards.getAuthorization = () => Promise.resolve(null);

  await backend.advanceTime(HOUR_MS);

  await expectLedgers(backend, hold, {});
});

test('a repeated request is approved and holds the amount once', async () => {
  const { backend, user, card } = await createCardholder();
  const request = await createAuthorizationRequest(backend, card, PURCHASE);
  await backend.deliverWebhook(request);

  expect(await answerAuthorizationRequest(backend, request)).toMatchObject({ status: 'approved' });
  expect(await fetchBalances(user)).toMatchObject({ railKobo: 200_000 });
});

test('two concurrent purchases cannot overdraw the Rail', async () => {
  const { backend, card } = await createCardholder();
  const requests = [
    await createAuthorizationRequest(backend, card, PURCHASE),
    await createAuthorizationRequest(backend, card, PURCHASE),
  ];

  const authorizations = await Promise.all(
    requests.map((request) => answerAuthorizationRequest(backend, request)),
  );

  expect(authorizations.map(({ status }) => status).sort()).toEqual(['approved', 'declined']);
});

test('a frozen card is declined', async () => {
  const { backend, user, card, listSpends } = await createCardholder();
  await user.client.freezeCard({ cardId: card.id });

  expect(await spendOnCard(backend, card, PURCHASE)).toMatchObject({ status: 'declined' });
  expect(await listSpends()).toEqual([]);
});

test("a pending hold counts against the card's daily limit", async () => {
  const { backend, user, card } = await createHold();
  const limits = { perTxnLimitKobo: 350_000, dailyLimitKobo: 350_000 };
  await user.client.lowerCardLimits({ cardId: card.id, limits });

  const authorization = await spendOnCard(backend, card, { amountKobo: 50_001 });

  expect(authorization.status).toBe('declined');
});

test.each([
  [{ amountKobo: BALANCE_KOBO + 1 }, 'Your Rail balance is too low'],
  [{ amountKobo: 5_000_001 }, 'above your limit'],
  [{ currency: 'USD' }, 'Naira only'],
])('a purchase with %j is declined, and the push says "%s"', async (fields, expectedText) => {
  const { backend, card } = await createCardholder();

  const authorization = await spendOnCard(backend, card, { ...PURCHASE, ...fields });

  expect(authorization.status).toBe('declined');
  expect(backend.pushSender.pushes.at(-1)?.body).toContain(expectedText);
});

test("a purchase above the tier's remaining daily limit is declined", async () => {
  const { backend, user, card } = await createCardholder();
  await getSettingsReference(backend.database).set({ verifiedTier: { dailyLimitKobo: 400_000 } });
  await sendTransfer(user, { amountKobo: 100_001 });

  expect(await spendOnCard(backend, card, PURCHASE)).toMatchObject({ status: 'declined' });
});

test('a removed card is declined, even if the partner missed its termination', async () => {
  const { backend, user, card } = await createCardholder();
  await backend.sandbox.injectFault({ call: 'terminateCard', effect: 'server_error' });
  await user.client.removeCard({ cardId: card.id });

  expect(await spendOnCard(backend, card, PURCHASE)).toMatchObject({ status: 'declined' });
});

test('a hold settles after its card is removed', async () => {
  const { backend, user, card, authorizationId, hold } = await createHold();
  await user.client.removeCard({ cardId: card.id });

  await backend.sandbox.settleAuthorization(authorizationId);
  await backend.deliverWebhooks();

  await expectLedgers(backend, hold, { rail: -300_000, payees: 300_000 });
});
