import { HOUR_MS, MINUTE_MS } from '@aljihu/contracts';
import { createUser } from '@aljihu/dev/harness/builders/access';
import { addCard, createUserWithIssuedCard } from '@aljihu/dev/harness/builders/cards';
import {
  buildTransferRequest,
  getCardSource,
  RAIL_SOURCE,
  sendPendingTransfer,
  sendTransfer,
} from '@aljihu/dev/harness/builders/payments';
import { startTestBackend } from '@aljihu/dev/harness/startTestBackend';
import { createAccountNumber } from '@aljihu/dev/sandbox/testData';
import { describe, expect, test } from 'vitest';
import { startPaymentTest } from './testing/startPaymentTest';

test('₦50 is accepted', async () => {
  const { user } = await startPaymentTest();

  const quote = await user.client.createQuote(buildTransferRequest({ amountKobo: 5_000 }));

  expect(quote.totalKobo).toBe(5_000);
});

test('₦49.99 is refused', async () => {
  const { user } = await startPaymentTest();

  await expect(
    user.client.createQuote(buildTransferRequest({ amountKobo: 4_999 })),
  ).rejects.toMatchObject({ code: 'amount_below_minimum', parameters: { minAmountKobo: 5_000 } });
});

test('a quote creates no Transaction', async () => {
  const { user } = await startPaymentTest();

  await user.client.createQuote(buildTransferRequest());

  const { latestTransactions } = await user.client.getHomeSummary({});
  expect(latestTransactions.map(({ type }) => type)).toEqual(['card_fee']);
});

test.each([
  ['no recovery method', 'recovery_required', { recoveryMethod: 'none' }],
  ['no name', 'sender_name_required', { name: null }],
  ['no card and an empty Rail', 'no_usable_source', {}],
] as const)('a user with %s gets %s', async (_, code, options) => {
  const user = await createUser(await startTestBackend(), options);

  await expect(user.client.createQuote(buildTransferRequest())).rejects.toMatchObject({ code });
});

describe('source', () => {
  test.each([
    [200_000, 'rail'],
    [200_001, 'card'],
  ])('with ₦2,000 in the Rail, amountKobo %i defaults to the %s', async (amountKobo, expected) => {
    const { user } = await startPaymentTest({ balanceKobo: 200_000 });

    const quote = await user.client.createQuote(buildTransferRequest({ amountKobo }));

    expect(quote.sourceType).toBe(expected);
  });

  test('the default card is the one that paid last', async () => {
    const { backend, user } = await startPaymentTest();
    backend.clock.skipTime(MINUTE_MS);
    const secondCard = await addCard(backend, user);
    await addCard(backend, user);
    await sendTransfer(user, { source: getCardSource(secondCard) });

    expect((await user.client.createQuote(buildTransferRequest())).card?.id).toBe(secondCard.id);
  });

  test('each source is listed with the reason why it cannot pay', async () => {
    const { backend, user } = await startPaymentTest();
    const frozenCard = await addCard(backend, user);
    await user.client.freezeCard({ cardId: frozenCard.id });

    const { sources } = await user.client.createQuote(buildTransferRequest());

    expect(sources).toMatchObject([
      { type: 'rail', unavailableReason: 'insufficient_balance' },
      { card: { id: frozenCard.id }, unavailableReason: 'card_frozen' },
      { card: { id: user.card.id }, unavailableReason: null },
    ]);
  });

  test('a frozen card is refused', async () => {
    const { user } = await startPaymentTest();
    await user.client.freezeCard({ cardId: user.card.id });

    await expect(sendTransfer(user)).rejects.toMatchObject({ code: 'card_frozen' });
  });

  test('an expired card is refused', async () => {
    const { backend, user } = await startPaymentTest();
    backend.clock.setTime(Date.UTC(user.card.expiryYear + 1, 1));

    await expect(sendTransfer(user)).rejects.toMatchObject({ code: 'card_expired' });
  });

  test('an issued card is not a source', async () => {
    const user = await createUserWithIssuedCard(await startTestBackend());

    await expect(
      sendTransfer(user, { source: getCardSource(user.issuedCard) }),
    ).rejects.toMatchObject({ code: 'not_found' });
  });

  test('the Rail is refused with its balance when that is too low', async () => {
    const { user } = await startPaymentTest({ balanceKobo: 150_000 });

    await expect(sendTransfer(user, { source: RAIL_SOURCE })).rejects.toMatchObject({
      code: 'insufficient_balance',
      parameters: { balanceKobo: 150_000 },
    });
  });

  test('the Rail cannot top itself up', async () => {
    const { user } = await startPaymentTest({ balanceKobo: 500_000 });

    await expect(
      user.client.createQuote({ type: 'top_up', amountKobo: 100_000, source: RAIL_SOURCE }),
    ).rejects.toMatchObject({ code: 'card_required' });
  });
});

describe('duplicate warning', () => {
  test('names a pending payment to the target, whatever its amount and age', async () => {
    const { backend, user } = await startPaymentTest();
    const { id, target } = await sendPendingTransfer(user, { amountKobo: 70_000 });
    backend.clock.skipTime(HOUR_MS);

    const quote = await user.client.createQuote(buildTransferRequest({ accountNumber: target }));

    expect(quote.duplicate).toMatchObject({ id, status: 'pending' });
  });

  test.each([
    { outcome: 'succeeds', amountKobo: 200_000, minutes: 10, expected: true },
    { outcome: 'succeeds', amountKobo: 200_000, minutes: 11, expected: false },
    { outcome: 'succeeds', amountKobo: 300_000, minutes: 1, expected: false },
    { outcome: 'fails', amountKobo: 200_000, minutes: 1, expected: false },
  ] as const)(
    'is $expected for ₦2,000, $minutes minutes after amountKobo $amountKobo $outcome',
    async ({ outcome, amountKobo, minutes, expected }) => {
      const { backend, user } = await startPaymentTest();
      const accountNumber = createAccountNumber(outcome);
      await sendTransfer(user, { accountNumber, amountKobo });
      backend.clock.skipTime(minutes * MINUTE_MS);

      const quote = await user.client.createQuote(buildTransferRequest({ accountNumber }));

      expect(quote.duplicate !== null).toBe(expected);
    },
  );
});
