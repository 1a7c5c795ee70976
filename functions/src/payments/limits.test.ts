import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@aljihu/contracts';
import { createRecoveredDevice } from '@aljihu/dev/harness/builders/access';
import { verifyUser } from '@aljihu/dev/harness/builders/cards';
import {
  buildTransferRequest,
  createPaymentAttempt,
  earnInvitePoints,
  fetchBalances,
  RAIL_SOURCE,
  redeemPoints,
  sendPendingTransfer,
  sendTransfer,
  topUpRail,
} from '@aljihu/dev/harness/builders/payments';
import { createAccountNumber } from '@aljihu/dev/sandbox/testData';
import { describe, expect, test } from 'vitest';
import { collectOutcomes, runFiveTimes } from './testing/runConcurrently';
import { startPaymentTest, type PaymentTest } from './testing/startPaymentTest';

const SMALL_RAIL_SETTINGS = { basicTier: { maxRailBalanceKobo: 500_000 } };

async function fetchRemainingKobo({ client }: PaymentTest['user']) {
  const { maxAmountKobo, sources } = await client.getPaymentOptions({ type: 'transfer' });
  const card = sources.find((option) => option.type === 'card');
  return { tier: maxAmountKobo, card: card?.remainingTodayKobo };
}

describe('tier', () => {
  test('a payment above ₦50,000 is refused, and leads to verification', async () => {
    const { user } = await startPaymentTest();

    await expect(sendTransfer(user, { amountKobo: 5_000_001 })).rejects.toMatchObject({
      code: 'payment_limit_exceeded',
      parameters: { limitKobo: 5_000_000, canVerify: true },
    });
  });

  test("after verification, the same payment leads to the card's limits", async () => {
    const { user } = await startPaymentTest();
    await verifyUser(user);

    await expect(sendTransfer(user, { amountKobo: 5_000_001 })).rejects.toMatchObject({
      code: 'card_limit_exceeded',
      parameters: { cardId: user.card.id, limitKobo: 5_000_000 },
    });
  });

  test('the daily limit counts every source, and its refusal gives what is left', async () => {
    const { user } = await startPaymentTest({ balanceKobo: 2_000_000 });
    await sendTransfer(user, { amountKobo: 2_000_000, source: RAIL_SOURCE });
    await sendPendingTransfer(user, { amountKobo: 1_000_000 });

    await expect(sendTransfer(user, { amountKobo: 2_000_001 })).rejects.toMatchObject({
      code: 'daily_limit_exceeded',
      parameters: { remainingKobo: 2_000_000 },
    });
  });

  test('the day ends at midnight in Lagos', async () => {
    const { backend, user } = await startPaymentTest();
    backend.clock.setTime(Date.parse('2027-01-11T23:59:59+01:00'));
    await sendTransfer(user, { amountKobo: 4_000_000 });

    backend.clock.skipTime(SECOND_MS);

    expect(await fetchRemainingKobo(user)).toEqual({ tier: 5_000_000, card: 5_000_000 });
  });
});

describe('release', () => {
  test('a declined charge releases the tier and the card', async () => {
    const { user } = await startPaymentTest({ cardOutcome: 'declinedAfterFee' });

    await sendTransfer(user);

    expect(await fetchRemainingKobo(user)).toEqual({ tier: 5_000_000, card: 4_990_000 });
  });

  test.each(['fails', 'reversed'] as const)(
    'a transfer with outcome %s releases the tier, and its charge still counts',
    async (outcome) => {
      const { backend, user } = await startPaymentTest();

      await sendTransfer(user, { accountNumber: createAccountNumber(outcome) });
      await backend.advanceTime(MINUTE_MS);
      await backend.deliverWebhooks();

      expect(await fetchRemainingKobo(user)).toEqual({ tier: 5_000_000, card: 4_790_000 });
    },
  );

  test("the failure of yesterday's payment adds nothing to today's limit", async () => {
    const { backend, sandbox, user } = await startPaymentTest();
    const { target } = await sendPendingTransfer(user, { amountKobo: 1_000_000 });
    backend.clock.skipTime(20 * HOUR_MS);
    await sendTransfer(user, { amountKobo: 3_000_000 });

    await sandbox.failOperation(target);
    await backend.deliverWebhooks();

    expect((await fetchRemainingKobo(user)).tier).toBe(2_000_000);
  });
});

describe('Rail maximum', () => {
  test('a pending top-up counts against it', async () => {
    const { user } = await startPaymentTest({
      settings: SMALL_RAIL_SETTINGS,
      cardOutcome: 'pendingAfterFee',
    });
    await topUpRail(user, 400_000);

    await expect(topUpRail(user, 100_001)).rejects.toMatchObject({
      code: 'rail_limit_exceeded',
      parameters: { remainingKobo: 100_000 },
    });
  });

  test('a declined top-up does not', async () => {
    const { sandbox, user } = await startPaymentTest({ settings: SMALL_RAIL_SETTINGS });
    await sandbox.injectFault({ call: 'charge', effect: 'fail' });
    await topUpRail(user, 400_000);

    expect((await topUpRail(user, 500_000)).status).toBe('success');
  });

  test('a redemption cannot exceed it', async () => {
    const { backend, user } = await startPaymentTest({
      settings: SMALL_RAIL_SETTINGS,
      balanceKobo: 500_000,
    });
    await earnInvitePoints(backend, user);

    await expect(redeemPoints(user, 50)).rejects.toMatchObject({ code: 'rail_limit_exceeded' });
  });

  test('returned money ignores it', async () => {
    const { user } = await startPaymentTest({ settings: SMALL_RAIL_SETTINGS });

    await sendTransfer(user, { accountNumber: createAccountNumber('fails'), amountKobo: 900_000 });

    expect((await fetchBalances(user)).railKobo).toBe(900_000);
  });
});

describe('a recovered device', () => {
  async function spendFromRecoveredDevice(amountKobo: number) {
    const { backend, user } = await startPaymentTest();
    const device = await createRecoveredDevice(backend, user);
    await sendTransfer(device, { amountKobo });
    return { backend, device };
  }

  test('can spend ₦20,000 in total, also across midnight', async () => {
    const { backend, device } = await spendFromRecoveredDevice(1_500_000);
    backend.clock.skipTime(23 * HOUR_MS);

    await expect(sendTransfer(device, { amountKobo: 500_001 })).rejects.toMatchObject({
      code: 'device_limit_exceeded',
      parameters: { remainingKobo: 500_000 },
    });
  });

  test('has no such limit after 24 hours', async () => {
    const { backend, device } = await spendFromRecoveredDevice(2_000_000);
    backend.clock.skipTime(DAY_MS);

    expect((await sendTransfer(device, { amountKobo: 3_000_000 })).status).toBe('success');
  });
});

test.each([
  {
    code: 'insufficient_balance',
    options: { balanceKobo: 500_000 },
    request: buildTransferRequest({ source: RAIL_SOURCE }),
  },
  {
    code: 'daily_limit_exceeded',
    options: {},
    request: buildTransferRequest({ amountKobo: 2_000_000 }),
  },
  {
    code: 'card_daily_limit_exceeded',
    options: {},
    request: { type: 'top_up', amountKobo: 2_000_000 },
  },
  {
    code: 'rail_limit_exceeded',
    options: { settings: SMALL_RAIL_SETTINGS },
    request: { type: 'top_up', amountKobo: 200_000 },
  },
] as const)(
  'of five concurrent payments where two fit, three get $code',
  async ({ code, options, request }) => {
    const { user } = await startPaymentTest(options);
    const attempts = await runFiveTimes(() => createPaymentAttempt(user, request));

    const outcomes = await collectOutcomes(
      attempts.map((attempt) => user.client.confirmPayment(attempt)),
    );

    expect(outcomes).toEqual([code, code, code, 'success', 'success']);
  },
);
