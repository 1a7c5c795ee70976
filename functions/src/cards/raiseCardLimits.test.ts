import { createUserWithCard, verifyUser } from '@aljihu/dev/harness/builders/cards';
import { startTestBackend } from '@aljihu/dev/harness/startTestBackend';
import { expect, test } from 'vitest';

test.each([
  [4_999, 5_000_000, 'limit_below_minimum', 5_000],
  [5_000_000, 5_000_001, 'limit_requires_verification', 5_000_000],
  [5_000_000, 20_000_001, 'limit_above_maximum', 20_000_000],
  [2_000_001, 2_000_000, 'limit_above_daily_limit', 2_000_000],
])(
  'refuses perTxnLimitKobo %d with dailyLimitKobo %d on the basic tier: %s',
  async (perTxnLimitKobo, dailyLimitKobo, code, boundKobo) => {
    const { client, card } = await createUserWithCard(await startTestBackend());
    const limits = { perTxnLimitKobo, dailyLimitKobo };

    await expect(client.raiseCardLimits({ cardId: card.id, limits })).rejects.toMatchObject({
      code,
      parameters: { boundKobo },
    });
  },
);

test('a verified user raises both limits to the maximum of the verified tier', async () => {
  const user = await createUserWithCard(await startTestBackend());
  await verifyUser(user);
  const limits = { perTxnLimitKobo: 20_000_000, dailyLimitKobo: 20_000_000 };

  await user.client.raiseCardLimits({ cardId: user.card.id, limits });

  expect((await user.client.listCards({})).cards).toMatchObject([limits]);
});
