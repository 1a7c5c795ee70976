import { createUserWithCard } from '@aljihu/dev/harness/builders/cards';
import { startTestBackend } from '@aljihu/dev/harness/startTestBackend';
import { createCardNumber } from '@aljihu/dev/sandbox/testData';
import { expect, test } from 'vitest';

test.each([
  ['  Owó oúnjẹ ', 'Owó oúnjẹ'],
  ['a'.repeat(24), 'a'.repeat(24)],
  [null, null],
])('stores the nickname %j as %j', async (nickname, expectedNickname) => {
  const { client, card } = await createUserWithCard(await startTestBackend());
  await client.renameCard({ cardId: card.id, nickname: 'Salary' });

  await client.renameCard({ cardId: card.id, nickname });

  expect((await client.listCards({})).cards).toMatchObject([{ nickname: expectedNickname }]);
});

test.each([
  ['25 characters', 'a'.repeat(25)],
  ['only spaces', '   '],
  ['a card number', createCardNumber()],
])('refuses a nickname of %s', async (_description, nickname) => {
  const { client, card } = await createUserWithCard(await startTestBackend());

  await expect(client.renameCard({ cardId: card.id, nickname })).rejects.toMatchObject({
    code: 'invalid_input',
  });
});
