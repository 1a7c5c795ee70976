import { createUserWithCard } from '@aljihu/dev/harness/builders/cards';
import { getCardSource, sendTransfer } from '@aljihu/dev/harness/builders/payments';
import { startTestBackend } from '@aljihu/dev/harness/startTestBackend';
import { expect, test } from 'vitest';

async function createUserWithFrozenCard() {
  const user = await createUserWithCard(await startTestBackend());
  await user.client.freezeCard({ cardId: user.card.id });
  return user;
}

test('a frozen card cannot fund a transfer', async () => {
  const user = await createUserWithFrozenCard();

  await expect(sendTransfer(user, { source: getCardSource(user.card) })).rejects.toMatchObject({
    code: 'card_frozen',
  });
});

test('a repeated freeze leaves the card frozen', async () => {
  const { client, card } = await createUserWithFrozenCard();

  expect(await client.freezeCard({ cardId: card.id })).toEqual({ card: { ...card, frozen: true } });
});

test('an unfrozen card funds a transfer again', async () => {
  const user = await createUserWithFrozenCard();

  await user.client.unfreezeCard({ cardId: user.card.id });

  expect((await sendTransfer(user, { source: getCardSource(user.card) })).status).toBe('success');
});
