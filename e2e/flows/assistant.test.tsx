import { DRAFT_LIFETIME_MS } from '@aljihu/contracts';
import { createUser } from '@aljihu/dev/harness/builders/access';
import { createDraft, createReminder } from '@aljihu/dev/harness/builders/assistant';
import { createUserWithCard } from '@aljihu/dev/harness/builders/cards';
import { ha } from '@aljihu/mobile/src/i18n/locales/ha';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openHub, sendChatMessage } from '../support/assistantSteps';
import { backend } from '../support/backend';
import { pressControl } from '../support/controlSteps';
import { createEmulatorPlatform } from '../support/createEmulatorPlatform';
import { renderSignedInApp } from '../support/renderApp';

async function renderAppWithReminder() {
  const user = await createUser(backend);
  const reminder = await createReminder(user, 'buy 700 airtime for my line every Friday');
  const platform = createEmulatorPlatform();
  platform.notifications.permission.status = 'granted';
  const { restartApp } = await renderSignedInApp(user, platform);
  await waitFor(() => expect(platform.notifications.schedule).toHaveLength(1));
  return { user, reminder, notifications: platform.notifications, restartApp };
}

test('a tapped choice and a typed answer continue the draft', async () => {
  await renderSignedInApp(await createUser(backend));
  await sendChatMessage('I need airtime');

  await pressControl('My line');
  await screen.findByText(/^How much/);
  await sendChatMessage('3h');

  expect(await screen.findByText('₦300.00')).toBeOnTheScreen();
});

test('Confirm on a freeze draft freezes the card', async () => {
  const user = await createUserWithCard(backend);
  await renderSignedInApp(user);
  await sendChatMessage('I lost my card');

  await pressControl('Confirm');

  await screen.findByText('Completed');
  expect(await user.client.listCards({})).toMatchObject({ cards: [{ frozen: true }] });
});

test.each([
  ['with a card number', 'pay with 4111 1111 1111 1111', /^Remove the card number/],
  ['over 1,000 characters', 'a'.repeat(1001), /^That message is too long/],
])('a message %s never leaves the phone', async (_, text, error) => {
  const { platform } = await renderSignedInApp(await createUser(backend));

  await sendChatMessage(text);

  expect(await screen.findByText(error)).toBeOnTheScreen();
  expect(platform.firebase.countCalls('sendAssistantMessage')).toBe(0);
});

test('a message that failed to send can be retried', async () => {
  const { platform } = await renderSignedInApp(await createUser(backend));
  const restoreConnection = platform.firebase.dropRequests('sendAssistantMessage');
  await sendChatMessage('my balance');
  const retryButton = await screen.findByLabelText('Try again');

  restoreConnection();
  fireEvent.press(retryButton);

  expect(await screen.findByText('Your Rail balance is ₦0.00.')).toBeOnTheScreen();
});

test("an example chip is answered in the user's language", async () => {
  await renderSignedInApp(await createUser(backend, { language: 'ha' }));
  await pressControl(ha.common.tabs.Assistant);

  await pressControl(ha.assistant.examples.spending);

  expect(await screen.findByText('Wannan watan: ka kashe ₦0.00 gaba ɗaya.')).toBeOnTheScreen();
});

test("a draft expires by the server's clock, whatever the phone's shows", async () => {
  const user = await createUser(backend);
  await createDraft(user);
  const platform = createEmulatorPlatform();
  platform.firebase.interceptCalls('listAssistantItems', async (sendRequest) => {
    const { items, serverTime } = await sendRequest();
    return { items, serverTime: serverTime + DRAFT_LIFETIME_MS };
  });
  await renderSignedInApp(user, platform);

  await openHub();
  await pressControl('Needs you');

  expect(await screen.findByText('Expired')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Confirm')).toBeNull();
});

test('a new reminder is scheduled once notifications are allowed', async () => {
  const { platform } = await renderSignedInApp(await createUser(backend));
  await sendChatMessage('remind me to buy data every day');

  await pressControl('Allow notifications');

  await waitFor(() =>
    expect(platform.notifications.schedule).toMatchObject([{ trigger: { type: 'daily' } }]),
  );
});

test("a tap on a reminder's notification makes a fresh draft", async () => {
  const { notifications } = await renderAppWithReminder();

  notifications.tapNotification(notifications.schedule[0]);

  expect(await screen.findByText('Draft · 15 min left')).toBeOnTheScreen();
  expect(screen.getByText('₦700.00')).toBeOnTheScreen();
});

test('a reminder forgotten on another device is unscheduled at the next start', async () => {
  const { user, reminder, notifications, restartApp } = await renderAppWithReminder();
  await user.client.forgetAssistantItem({ itemId: reminder.id });

  await restartApp();

  await waitFor(() => expect(notifications.schedule).toEqual([]));
});
