import { MINUTE_MS } from '@aljihu/contracts';
import {
  buyAirtime,
  createPaymentAttempt,
  earnInvitePoints,
  fetchBalances,
  redeemPoints,
} from '@aljihu/dev/harness/builders/payments';
import { createOutcomePhoneNumber } from '@aljihu/dev/sandbox/testData';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { expectLedgers } from '../payments/testing/expectLedgers';
import { refundTransaction } from '../payments/testing/refundTransaction';
import { collectOutcomes } from '../payments/testing/runConcurrently';
import { startPaymentTest, type PaymentTest } from '../payments/testing/startPaymentTest';
import { getSettingsReference } from '../settings/loadSettings';

async function startWithHundredPoints() {
  const context = await startPaymentTest();
  return { ...context, airtime: await buyAirtime(context.user, { amountKobo: 1_000_000 }) };
}

describe('cashback', () => {
  test('is credited as quoted, with an entry that links to the receipt', async () => {
    const { user, airtime } = await startWithHundredPoints();

    const { points, firstPage } = await user.client.getPointsSummary({});

    expect([airtime.cashbackPoints, points]).toEqual([100, 100]);
    expect(firstPage.entries).toMatchObject([
      { source: 'cashback', points: 100, transactionId: airtime.id },
    ]);
  });

  test.each(['pending', 'fails'] as const)('is not earned with outcome %s', async (outcome) => {
    const { user } = await startPaymentTest();

    await buyAirtime(user, { customerId: createOutcomePhoneNumber(outcome) });

    expect((await fetchBalances(user)).points).toBe(0);
  });
});

describe('redemption', () => {
  test('credits the Rail at the current pointValueKobo', async () => {
    const { backend, user } = await startWithHundredPoints();
    await getSettingsReference(backend.database).set({ pointValueKobo: 80 });

    const redemption = await redeemPoints(user, 60);

    expect(await fetchBalances(user)).toEqual({ railKobo: 4_800, points: 40 });
    await expectLedgers(backend, redemption, { points_expense: -4_800, rail: 4_800 });
  });

  test.each([
    [49, 'points_below_minimum'],
    [101, 'insufficient_points'],
  ])('of %i points gives %s', async (points, code) => {
    const { user } = await startWithHundredPoints();

    await expect(redeemPoints(user, points)).rejects.toMatchObject({ code });
  });

  test('cannot spend the same points twice at once', async () => {
    const { user } = await startWithHundredPoints();
    const first = await createPaymentAttempt(user, { type: 'cashback', points: 100 });
    const second = await createPaymentAttempt(user, { type: 'cashback', points: 100 });

    const outcomes = await collectOutcomes([
      user.client.confirmPayment(first),
      user.client.confirmPayment(second),
    ]);

    expect(outcomes).toEqual(['insufficient_points', 'success']);
    expect(await fetchBalances(user)).toEqual({ railKobo: 10_000, points: 0 });
  });

  test('is blocked by the negative total that follows a reversal of redeemed cashback', async () => {
    const { backend, sandbox, user, airtime } = await startWithHundredPoints();
    await redeemPoints(user, 50);

    await sandbox.reverseOperation(airtime.target);
    await backend.deliverWebhooks();

    await expect(redeemPoints(user, 50)).rejects.toMatchObject({
      code: 'insufficient_points',
      parameters: { points: -50 },
    });
  });
});

describe('for any sequence of actions', () => {
  const actionArbitrary = fc.record({
    name: fc.constantFrom(
      'succeeds',
      'fails',
      'slow',
      'reversed',
      'refund',
      'redeem',
      'invite',
      'wait',
    ),
    points: fc.integer({ min: 30, max: 50 }),
  });
  type Action = typeof actionArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

  async function runAction({ backend, user }: PaymentTest, { name, points }: Action) {
    const amountKobo = points * 10_000;
    if (name === 'invite') {
      await earnInvitePoints(backend, user);
    } else if (name === 'refund') {
      await refundTransaction(backend, await buyAirtime(user, { amountKobo }));
    } else if (name === 'redeem') {
      await redeemPoints(user, points).catch((error: unknown) => {
        expect(error).toMatchObject({ code: 'insufficient_points' });
      });
    } else if (name === 'wait') {
      await backend.advanceTime(MINUTE_MS);
      await backend.deliverWebhooks();
    } else {
      await buyAirtime(user, { amountKobo, customerId: createOutcomePhoneNumber(name) });
    }
  }

  function sumNumbers(numbers: number[]) {
    return numbers.reduce((sum, number) => sum + number, 0);
  }

  test('the points total equals the sum of its entries', async () => {
    const actionsArbitrary = fc.array(actionArbitrary, { minLength: 8, maxLength: 9 });
    const property = fc.asyncProperty(actionsArbitrary, async (actions) => {
      const context = await startPaymentTest({ settings: { minRedeemPoints: 1 } });
      for (const action of actions) {
        await runAction(context, action);

        const { points, pointsBySource, firstPage } = await context.user.client.getPointsSummary(
          {},
        );
        expect(sumNumbers(firstPage.entries.map((entry) => entry.points))).toBe(points);
        expect(sumNumbers(Object.values(pointsBySource))).toBe(points);
      }
    });

    await fc.assert(property, { seed: 4, numRuns: 8 });
  });
});
