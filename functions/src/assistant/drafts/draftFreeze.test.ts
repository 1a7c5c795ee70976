import { createUser } from '@aljihu/dev/harness/builders/access';
import { createDraft, sendMessage } from '@aljihu/dev/harness/builders/assistant';
import { addCard } from '@aljihu/dev/harness/builders/cards';
import { expect, test } from 'vitest';
import { startAssistantTest } from '../testing/startAssistantTest';

test('a freeze draft leaves the card unfrozen', async () => {
  const { user } = await startAssistantTest();

  await createDraft(user, 'dem don thief my card, block am');

  expect(await user.client.listCards({})).toMatchObject({ cards: [{ frozen: false }] });
});

test('freezing the card completes the draft', async () => {
  const { user } = await startAssistantTest();
  const draft = await createDraft(user, 'freeze my card');

  await user.client.freezeCard({ cardId: user.card.id, draftId: draft.id });

  expect(await user.client.listAssistantItems({})).toMatchObject({
    items: [{ kind: 'action_done' }],
  });
});

test('with two cards the assistant asks which one', async () => {
  const { backend, user } = await startAssistantTest();
  await addCard(backend, user);

  expect(await sendMessage(user, 'freeze my card')).toMatchObject({
    key: 'askCard',
    choices: [{}, {}],
  });
});

test('a nickname answers the question', async () => {
  const { backend, user } = await startAssistantTest();
  const { id } = await addCard(backend, user);
  await user.client.renameCard({ cardId: id, nickname: 'Market' });

  const { item } = await sendMessage(user, 'freeze my card', 'the market one');

  expect(item?.payload).toMatchObject({ action: 'freeze', card: { id } });
});

test('a frozen card gets no draft', async () => {
  const { user } = await startAssistantTest();
  await user.client.freezeCard({ cardId: user.card.id });

  expect(await sendMessage(user, 'freeze my card')).toMatchObject({
    key: 'alreadyFrozen',
    item: null,
  });
});

test('a user with no card is told so', async () => {
  const { backend } = await startAssistantTest();

  expect(await sendMessage(await createUser(backend), 'freeze my card')).toMatchObject({
    key: 'noCards',
  });
});
