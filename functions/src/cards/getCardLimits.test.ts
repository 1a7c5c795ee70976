import { CARD_FEE_KOBO, createUserWithCard } from '@aljihu/dev/harness/builders/cards';
import { sendPendingTransfer, topUpRail } from '@aljihu/dev/harness/builders/payments';
import { startTestBackend } from '@aljihu/dev/harness/startTestBackend';
import { expect, test } from 'vitest';

test("the card's usage counts every charge, and the wallet's only money that left it", async () => {
  const user = await createUserWithCard(await startTestBackend());
  await sendPendingTransfer(user, { amountKobo: 200_000 });
  await topUpRail(user, 50_000);

  expect(await user.client.getCardLimits({ cardId: user.card.id })).toMatchObject({
    cardUsageKobo: CARD_FEE_KOBO + 250_000,
    walletUsageKobo: 200_000,
  });
});

test('usage returns to zero at midnight in Lagos', async () => {
  const backend = await startTestBackend({ startAt: Date.parse('2027-01-11T23:59:00+01:00') });
  const { client, card } = await createUserWithCard(backend);

  backend.clock.setTime(Date.parse('2027-01-12T00:00:00+01:00'));

  expect(await client.getCardLimits({ cardId: card.id })).toMatchObject({ cardUsageKobo: 0 });
});
