import { createUser, registerPushToken } from '@aljihu/dev/harness/builders/access';
import { addCard, submitCard } from '@aljihu/dev/harness/builders/cards';
import {
  createInvitee,
  earnInvitePoints,
  fetchBalances,
  redeemPoints,
  sendTransfer,
} from '@aljihu/dev/harness/builders/payments';
import { startTestBackend } from '@aljihu/dev/harness/startTestBackend';
import { createCardNumber } from '@aljihu/dev/sandbox/testData';
import { describe, expect, test } from 'vitest';
import { collectOutcomes } from '../payments/testing/runConcurrently';
import { startPaymentTest } from '../payments/testing/startPaymentTest';

async function startInviteTest() {
  const backend = await startTestBackend();
  const inviter = await createUser(backend);
  return { backend, inviter, invitee: await createInvitee(backend, inviter) };
}

describe('the inviter', () => {
  test("gets 100 points once, on the invitee's first successful Transaction", async () => {
    const { backend, inviter, invitee } = await startInviteTest();

    await addCard(backend, invitee);
    await sendTransfer(invitee);
    await backend.deliverWebhooks();

    expect(await inviter.client.getPointsSummary({})).toMatchObject({
      points: 100,
      firstPage: { entries: [{ source: 'invite', points: 100, transactionId: null }] },
    });
  });

  test('is told by push', async () => {
    const { backend, inviter, invitee } = await startInviteTest();
    const token = await registerPushToken(inviter);

    await addCard(backend, invitee);

    expect(backend.pushSender.pushes).toMatchObject([{ token, title: 'You earned 100 points' }]);
  });

  test.each(['declined', 'challenge', 'activationFails'] as const)(
    'gets nothing for a card fee with outcome %s',
    async (outcome) => {
      const { backend, inviter, invitee } = await startInviteTest();

      await submitCard(backend, invitee, { cardNumber: createCardNumber(outcome) });

      expect((await fetchBalances(inviter)).points).toBe(0);
    },
  );

  test('is credited once for two concurrent first Transactions', async () => {
    const { backend, inviter, invitee } = await startInviteTest();
    await backend.sandbox.injectFault({
      call: 'card_activation',
      effect: 'stay_pending',
      count: 2,
    });
    const feeIds = [];
    for (const cardNumber of [createCardNumber(), createCardNumber()]) {
      feeIds.push((await submitCard(backend, invitee, { cardNumber })).transaction.id);
      await backend.sandbox.settleOperation(cardNumber);
    }

    const outcomes = await collectOutcomes(
      feeIds.map((transactionId) => invitee.client.refreshTransaction({ transactionId })),
    );

    expect(outcomes).toEqual(['success', 'success']);
    expect((await fetchBalances(inviter)).points).toBe(100);
  });

  test('gets nothing from an invitee who spends only invite points', async () => {
    const { backend, inviter, invitee } = await startInviteTest();
    await earnInvitePoints(backend, invitee);

    await redeemPoints(invitee, 100);
    await sendTransfer(invitee, { amountKobo: 10_000 });

    expect((await fetchBalances(inviter)).points).toBe(0);
  });
});

describe('a code', () => {
  test("is refused when it is the user's own", async () => {
    const { client, inviteCode } = await createUser(await startTestBackend());

    await expect(client.enterInviteCode({ inviteCode })).rejects.toMatchObject({
      code: 'invite_code_own',
    });
  });

  test('is refused when no user has it', async () => {
    const { client } = await createUser(await startTestBackend());

    await expect(client.enterInviteCode({ inviteCode: '000000' })).rejects.toMatchObject({
      code: 'invite_code_not_found',
    });
  });

  test('is refused after the first Transaction', async () => {
    const { backend, user } = await startPaymentTest();
    const { inviteCode } = await createUser(backend);

    await expect(user.client.enterInviteCode({ inviteCode })).rejects.toMatchObject({
      code: 'invite_closed',
    });
  });

  test('cannot replace another', async () => {
    const { backend, invitee } = await startInviteTest();
    const { inviteCode } = await createUser(backend);

    await expect(invitee.client.enterInviteCode({ inviteCode })).rejects.toMatchObject({
      code: 'invite_closed',
    });
  });

  test('can be sent again after a lost response', async () => {
    const { inviter, invitee } = await startInviteTest();

    expect(await invitee.client.enterInviteCode({ inviteCode: inviter.inviteCode })).toEqual({});
  });
});
