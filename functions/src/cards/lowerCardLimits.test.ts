import { createUserWithCard } from '@aljihu/dev/harness/builders/cards';
import { getCardSource, sendTransfer } from '@aljihu/dev/harness/builders/payments';
import { startTestBackend } from '@aljihu/dev/harness/startTestBackend';
import { expect, test } from 'vitest';

const LIMITS = { perTxnLimitKobo: 100_000, dailyLimitKobo: 500_000 };

async function createUserWithLowLimits() {
  const user = await createUserWithCard(await startTestBackend());
  await user.client.lowerCardLimits({ cardId: user.card.id, limits: LIMITS });
  return user;
}

test('the lowered limit applies to the next payment', async () => {
  const user = await createUserWithLowLimits();

  await expect(
    sendTransfer(user, { amountKobo: 100_001, source: getCardSource(user.card) }),
  ).rejects.toMatchObject({ code: 'card_limit_exceeded', parameters: { limitKobo: 100_000 } });
});

test.each([
  { perTxnLimitKobo: 100_001, dailyLimitKobo: 400_000 },
  { perTxnLimitKobo: 50_000, dailyLimitKobo: 500_001 },
])('refuses %j, which raises one limit', async (limits) => {
  const { client, card } = await createUserWithLowLimits();

  await expect(client.lowerCardLimits({ cardId: card.id, limits })).rejects.toMatchObject({
    code: 'limit_not_lowered',
  });
});
