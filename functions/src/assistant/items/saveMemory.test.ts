import {
  createDraft,
  listItemIds,
  saveMemory,
  selectChoice,
  sendMessage,
} from '@aljihu/dev/harness/builders/assistant';
import { buyPower } from '@aljihu/dev/harness/builders/payments';
import { expect, test } from 'vitest';
import { startAssistantTest } from '../testing/startAssistantTest';
import { MAX_ITEM_COUNTS } from './loadItems';

test.each([
  ["Mum's number is 0803 456 7890", 'buy 1gb for my mummy', '+2348034567890'],
  ['àkáǹtì Bọ́lá ni 0123456789 GTB', 'send 2k give bola', '0123456789'],
  ['save 0123456789 GTB as Rent', 'pay rent 20k', '0123456789'],
  ['my IKEDC meter number is 45012345678', 'buy 2k light', '45012345678'],
])('after "%s", "%s" goes to %s', async (memoryText, requestText, target) => {
  const { user } = await startAssistantTest();
  await saveMemory(user, memoryText);

  const draft = await createDraft(user, requestText);

  expect(draft.payload).toMatchObject({ payee: { target } });
});

test('"save this meter as Home" offers the meter that was last paid', async () => {
  const { user } = await startAssistantTest();
  const { target } = await buyPower(user);

  const { item } = await selectChoice(user, await sendMessage(user, 'save this meter as Home'), 0);

  expect(item?.payload).toMatchObject({
    payee: { name: 'Home', target, provider: { slug: 'ikedc' } },
  });
});

test('an account is saved once its bank and name are given', async () => {
  const { user } = await startAssistantTest();

  const { item } = await sendMessage(user, 'save 0123456789', 'gtbank', 'Tailor');

  expect(item?.payload).toMatchObject({ payee: { name: 'Tailor', provider: { slug: 'gtbank' } } });
});

test('a new number for a name replaces the old one', async () => {
  const { user } = await startAssistantTest();
  const { id } = await saveMemory(user, "Mum's number is 08034567890");

  await saveMemory(user, "Mum's new number is 08051234567");

  expect(await listItemIds(user)).toEqual([id]);
});

test('a saved phone number is not used as an account', async () => {
  const { user } = await startAssistantTest();
  await saveMemory(user, "Mum's number is 08034567890");

  expect(await sendMessage(user, 'send 5k to mum')).toMatchObject({ key: 'askNumberOfName' });
});

test('a fact with no number is saved as a note', async () => {
  const { user } = await startAssistantTest();

  const memory = await saveMemory(user, 'remember that my rent is due in March');

  expect(memory.payload.payee).toBeNull();
});

test('a memory beyond the maximum is not saved', async () => {
  const { user } = await startAssistantTest();
  for (let index = 0; index < MAX_ITEM_COUNTS.memory; index += 1) {
    await saveMemory(user, `remember that shop ${index} is open`);
  }

  expect(await sendMessage(user, "Mum's number is 08034567890")).toMatchObject({
    key: 'tooManyMemories',
  });
});
