import { createUser } from '@aljihu/dev/harness/builders/access';
import {
  confirmDraft,
  createDraft,
  createReminder,
  listItemIds,
  saveMemory,
  sendMessage,
} from '@aljihu/dev/harness/builders/assistant';
import { expect, test } from 'vitest';
import { startAssistantTest } from './testing/startAssistantTest';

test('a forgotten memory no longer resolves', async () => {
  const { user } = await startAssistantTest();
  const { id } = await saveMemory(user, "Mum's number is 08034567890");

  await user.client.forgetAssistantItem({ itemId: id });

  expect(await sendMessage(user, 'buy 500 airtime for mum')).toMatchObject({
    key: 'askNumberOfName',
  });
});

test('a memory that is forgotten between a question and its answer no longer resolves', async () => {
  const { user } = await startAssistantTest();
  const { id } = await saveMemory(user, "Mum's number is 08034567890");
  const { openQuestion } = await sendMessage(user, 'buy airtime for mum');

  await user.client.forgetAssistantItem({ itemId: id });

  expect(await user.client.sendAssistantMessage({ text: '500', openQuestion })).toMatchObject({
    key: 'askNumberOfName',
  });
});

test('forgetting a memory deletes the reminders and drafts made from it, and no others', async () => {
  const { user } = await startAssistantTest();
  const memory = await saveMemory(user, "Mum's number is 08034567890");
  const reminder = await createReminder(user, 'buy 500 airtime for mum every Sunday');
  await user.client.openReminder({ itemId: reminder.id });
  await confirmDraft(user, await createDraft(user, 'buy 1gb for mum'));
  const unrelatedDraft = await createDraft(user);

  await user.client.forgetAssistantItem({ itemId: memory.id });

  expect(await listItemIds(user)).toEqual([unrelatedDraft.id]);
});

test('a discarded draft cannot be confirmed', async () => {
  const { user } = await startAssistantTest();
  const draft = await createDraft(user);

  await user.client.forgetAssistantItem({ itemId: draft.id });

  await expect(confirmDraft(user, draft)).rejects.toMatchObject({ code: 'not_found' });
});

test("a user cannot forget another user's item", async () => {
  const { backend, user } = await startAssistantTest();
  const { id } = await saveMemory(user);
  const otherUser = await createUser(backend);

  await expect(otherUser.client.forgetAssistantItem({ itemId: id })).rejects.toMatchObject({
    code: 'not_found',
  });
});

test("a user's list has no item of another user", async () => {
  const { backend, user } = await startAssistantTest();
  await saveMemory(user);

  expect(await listItemIds(await createUser(backend))).toEqual([]);
});
