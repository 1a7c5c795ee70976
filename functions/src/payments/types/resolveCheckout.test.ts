import { MINUTE_MS } from '@aljihu/contracts';
import { createUser } from '@aljihu/dev/harness/builders/access';
import { createUserWithCard } from '@aljihu/dev/harness/builders/cards';
import {
  createCheckoutRequest,
  createPaymentAttempt,
  makePayment,
  RAIL_SOURCE,
} from '@aljihu/dev/harness/builders/payments';
import { describe, expect, test } from 'vitest';
import { expectLedgers } from '../testing/expectLedgers';
import { startPaymentTest } from '../testing/startPaymentTest';

async function startCheckoutTest(options?: Parameters<typeof startPaymentTest>[0]) {
  const context = await startPaymentTest(options);
  return { ...context, request: await createCheckoutRequest(context.backend, 400_000) };
}

test("a request with another amount and merchant pays only the partner's", async () => {
  const { backend, user, request } = await startCheckoutTest();
  const alteredRequest = { ...request, amountKobo: 5_000, merchantName: 'Another Shop' };

  const payment = await makePayment(user, alteredRequest);

  expect(payment.targetName).toBe('Balogun Fabrics');
  await expectLedgers(backend, payment, { cards: -400_000, payees: 400_000 });
});

test('the Rail cannot pay a link', async () => {
  const { user, request } = await startCheckoutTest({ balanceKobo: 500_000 });

  await expect(makePayment(user, { ...request, source: RAIL_SOURCE })).rejects.toMatchObject({
    code: 'card_required',
  });
});

test('an unknown link is refused', async () => {
  const { user } = await startPaymentTest();

  await expect(user.client.getCheckout({ checkoutId: 'chk_unknown' })).rejects.toMatchObject({
    code: 'checkout_not_found',
  });
});

test('an expired link is refused', async () => {
  const { sandbox, user, request } = await startCheckoutTest();
  await sandbox.expireCheckout(request.checkoutId);

  await expect(makePayment(user, request)).rejects.toMatchObject({ code: 'checkout_expired' });
});

test('a paid link is refused', async () => {
  const { user, request } = await startCheckoutTest();
  await makePayment(user, request);

  await expect(makePayment(user, request)).rejects.toMatchObject({ code: 'checkout_already_paid' });
});

test('a link in another currency is refused', async () => {
  const { sandbox, user } = await startPaymentTest();
  const { checkoutId } = await sandbox.createCheckout({ amountKobo: 400_000, currency: 'USD' });

  await expect(makePayment(user, { type: 'checkout', checkoutId })).rejects.toMatchObject({
    code: 'currency_unsupported',
  });
});

test('a link that the merchant expires after the quote returns the total to the Rail', async () => {
  const { backend, sandbox, user, request } = await startCheckoutTest();
  const attempt = await createPaymentAttempt(user, request);
  await sandbox.expireCheckout(request.checkoutId);

  const { transaction } = await user.client.confirmPayment(attempt);

  await expectLedgers(backend, transaction, { cards: -400_000, rail: 400_000 });
});

test('a quote expires with its link, so that the card is not charged', async () => {
  const { backend, sandbox, user } = await startPaymentTest();
  const { checkoutId } = await sandbox.createCheckout({
    amountKobo: 400_000,
    lifetimeMs: MINUTE_MS,
  });
  const attempt = await createPaymentAttempt(user, { type: 'checkout', checkoutId });

  backend.clock.skipTime(MINUTE_MS);

  await expect(user.client.confirmPayment(attempt)).rejects.toMatchObject({
    code: 'quote_expired',
  });
});

test('when two users pay at once, the merchant is paid once and the other loses nothing', async () => {
  const { backend, sandbox, user, request } = await startCheckoutTest();
  const otherUser = await createUserWithCard(backend);
  const attempt = await createPaymentAttempt(user, request);
  const otherAttempt = await createPaymentAttempt(otherUser, request);

  const results = await Promise.all([
    user.client.confirmPayment(attempt),
    otherUser.client.confirmPayment(otherAttempt),
  ]);

  const outcomes = results.map(({ transaction, balances }) => [transaction.status, balances]);
  expect(Object.fromEntries(outcomes)).toEqual({
    success: { railKobo: 0, points: 20 },
    failed: { railKobo: 400_000, points: 0 },
  });
  expect(await sandbox.listDeliveries({ status: 'succeeded' })).toHaveLength(1);
});

describe('a link with a pending payment', () => {
  async function startPendingCheckout() {
    const context = await startCheckoutTest({ cardOutcome: 'pendingAfterFee' });
    return { ...context, payment: await makePayment(context.user, context.request) };
  }

  test('shows that payment to its payer', async () => {
    const { user, request, payment } = await startPendingCheckout();

    expect((await user.client.getCheckout(request)).transaction).toEqual(payment);
  });

  test('shows no payment to another user', async () => {
    const { backend, request } = await startPendingCheckout();
    const otherUser = await createUser(backend);

    expect((await otherUser.client.getCheckout(request)).transaction).toBeNull();
  });

  test('cannot be quoted again by its payer', async () => {
    const { user, request, payment } = await startPendingCheckout();

    await expect(user.client.createQuote(request)).rejects.toMatchObject({
      code: 'checkout_pending',
      parameters: { transactionId: payment.id },
    });
  });
});
