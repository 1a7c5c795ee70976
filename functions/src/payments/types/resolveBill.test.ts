import {
  buildAirtimeRequest,
  buildCableRequest,
  buildDataRequest,
  buildPowerRequest,
  buyPower,
  createPaymentAttempt,
  makePayment,
} from '@aljihu/dev/harness/builders/payments';
import {
  createMeterNumber,
  createSmartcardNumber,
  getHolderName,
} from '@aljihu/dev/sandbox/testData';
import { expect, test } from 'vitest';
import { expectLedgers } from '../testing/expectLedgers';
import { startPaymentTest } from '../testing/startPaymentTest';

test.each([
  { request: buildAirtimeRequest(), amountKobo: 50_000 },
  { request: buildDataRequest(), amountKobo: 80_000 },
  { request: buildCableRequest(), amountKobo: 580_000 },
  { request: buildPowerRequest(), amountKobo: 100_000 },
])('$request.type is delivered for amountKobo $amountKobo', async ({ request, amountKobo }) => {
  const { backend, user } = await startPaymentTest();

  const purchase = await makePayment(user, request);

  await expectLedgers(backend, purchase, { cards: -amountKobo, payees: amountKobo });
});

test("a power quote shows the meter's owner and type", async () => {
  const { user } = await startPaymentTest();
  const request = buildPowerRequest();

  expect(await user.client.createQuote(request)).toMatchObject({
    targetName: getHolderName(request.customerId),
    meter: { type: 'prepaid' },
  });
});

test('prepaid power returns a token and its units', async () => {
  const { user } = await startPaymentTest();

  const { token, units } = await buyPower(user);

  expect(token).toMatch(/^\d{20}$/);
  expect(Number(units)).toBeGreaterThan(0);
});

test('postpaid power never has a pending token', async () => {
  const { user } = await startPaymentTest();

  const purchase = await buyPower(user, { customerId: createMeterNumber('postpaid') });

  expect(purchase).toMatchObject({ status: 'success', token: null, isTokenPending: false });
});

test('cable with no planId renews the current bouquet', async () => {
  const { user } = await startPaymentTest();
  const request = buildCableRequest({ planId: null });

  const { plan, amountKobo } = await user.client.createQuote(request);

  expect(await user.client.validateCustomer(request)).toMatchObject({
    planId: plan?.id,
    renewalAmountKobo: amountKobo,
  });
});

test.each([
  [
    'an unknown meter',
    'customer_not_found',
    buildPowerRequest({ customerId: createMeterNumber('notFound') }),
  ],
  [
    'an unavailable biller',
    'biller_unavailable',
    buildCableRequest({ customerId: createSmartcardNumber('unavailable') }),
  ],
  ['a biller of another kind', 'biller_unavailable', buildAirtimeRequest({ billerSlug: 'dstv' })],
  ["another network's plan", 'plan_unavailable', buildDataRequest({ billerSlug: 'glo' })],
  [
    "less than the biller's minimum",
    'amount_below_minimum',
    buildPowerRequest({ billerSlug: 'ibedc' }),
  ],
])('%s gives %s', async (_, code, request) => {
  const { user } = await startPaymentTest();

  await expect(user.client.createQuote(request)).rejects.toMatchObject({ code });
});

test('a price that changes after the quote is never charged', async () => {
  const { backend, sandbox, user } = await startPaymentTest();
  const attempt = await createPaymentAttempt(user, buildDataRequest());
  await sandbox.setPlanPrice('mtn-1gb', 90_000);

  const { transaction } = await user.client.confirmPayment(attempt);

  expect(transaction.failureReason).toBe('price_changed');
  await expectLedgers(backend, transaction, { cards: -80_000, rail: 80_000 });
});
