import { DAY_MS, DRAFT_LIFETIME_MS, HOUR_MS } from '@aljihu/contracts';
import { createReminder, listItemIds, sendMessage } from '@aljihu/dev/harness/builders/assistant';
import { expect, test } from 'vitest';
import { startAssistantTest } from '../testing/startAssistantTest';
import { MAX_ITEM_COUNTS } from './loadItems';

test('a recurring payment request is never paid', async () => {
  const { backend, user } = await startAssistantTest();
  await createReminder(user, 'buy 700 airtime for my line every day');

  await backend.advanceTime(2 * DAY_MS);

  expect(await backend.sandbox.listCharges({ amountKobo: 70_000 })).toEqual([]);
});

test('a one-time reminder has a time and no schedule', async () => {
  const { backend, user } = await startAssistantTest();

  const reminder = await createReminder(user, 'remind me in 2 hours to buy light');

  expect(reminder).toMatchObject({
    schedule: null,
    payload: { remindAt: backend.clock.now() + 2 * HOUR_MS },
  });
});

test('a reminder with no time takes it from the answer', async () => {
  const { user } = await startAssistantTest();

  const { item } = await sendMessage(user, 'remind me to pay dstv', 'every month on the 25th');

  expect(item).toMatchObject({ kind: 'watch', schedule: '0 9 25 * *' });
});

test('the same message sent twice creates one reminder', async () => {
  const { user } = await startAssistantTest();

  await createReminder(user);
  await createReminder(user);

  expect(await listItemIds(user)).toHaveLength(1);
});

test('a reminder beyond the maximum is not saved', async () => {
  const { user } = await startAssistantTest();
  for (let hour = 1; hour <= MAX_ITEM_COUNTS.watch; hour += 1) {
    await createReminder(user, `remind me in ${hour} hours`);
  }

  expect(await sendMessage(user, 'remind me tomorrow')).toMatchObject({ key: 'tooManyReminders' });
});

test('opening a reminder days later makes a fresh draft', async () => {
  const { backend, user } = await startAssistantTest();
  const { id } = await createReminder(user, 'buy 500 airtime for my line every Friday');
  backend.clock.skipTime(7 * DAY_MS);

  const { item } = await user.client.openReminder({ itemId: id });

  expect(item).toMatchObject({
    expiresAt: backend.clock.now() + DRAFT_LIFETIME_MS,
    payload: { amountKobo: 50_000 },
  });
});

test('opening a reminder with no payment returns its text', async () => {
  const { user } = await startAssistantTest();
  const { id, text } = await createReminder(user, 'remind me tomorrow to visit the bank');

  expect(await user.client.openReminder({ itemId: id })).toMatchObject({
    key: 'reminderDue',
    parameters: { text },
  });
});
