import { formatCardLabel, formatPhoneNumber } from '@aljihu/contracts';
import { createUser } from '@aljihu/dev/harness/builders/access';
import { listItemIds, saveMemory } from '@aljihu/dev/harness/builders/assistant';
import { createUserWithCard } from '@aljihu/dev/harness/builders/cards';
import { fireEvent, screen } from '@testing-library/react-native';
import { openChat, openHub, sendChatMessage } from '../support/assistantSteps';
import { backend } from '../support/backend';
import { pressControl } from '../support/controlSteps';
import { renderSignedInApp } from '../support/renderApp';

async function requestAirtimeDraft() {
  const user = await createUserWithCard(backend);
  const { platform } = await renderSignedInApp(user);
  await sendChatMessage('Buy ₦500 airtime for my number');
  await screen.findByText('Draft · 15 min left');
  return { user, platform };
}

async function listAirtimeTransactions({ client }) {
  return (await client.listTransactions({ type: 'airtime' })).transactions;
}

test('acceptance 7: the assistant shows a draft, and after Discard nothing is charged', async () => {
  const { user } = await requestAirtimeDraft();
  expect(screen.getByText('₦500.00')).toBeOnTheScreen();
  expect(screen.getByText(`MTN · ${formatPhoneNumber(user.phoneNumber)}`)).toBeOnTheScreen();
  expect(screen.getByText(formatCardLabel(user.card))).toBeOnTheScreen();

  fireEvent.press(screen.getByLabelText('Discard'));

  expect(await screen.findByText('Discarded')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Confirm')).toBeNull();
  expect(await listAirtimeTransactions(user)).toEqual([]);
});

test('acceptance 7: no transaction exists until Confirm and the biometric prompt', async () => {
  const { user, platform } = await requestAirtimeDraft();
  fireEvent.press(screen.getByLabelText('Confirm'));
  const payButton = await screen.findByLabelText('Pay ₦500.00');
  expect(await listAirtimeTransactions(user)).toEqual([]);

  fireEvent.press(payButton);

  await screen.findByText('Successful');
  expect(platform.biometrics.prompts).toHaveLength(1);
  expect(await listAirtimeTransactions(user)).toMatchObject([
    { amountKobo: 50_000, target: user.phoneNumber },
  ]);
  fireEvent.press(screen.getByLabelText('Done'));
  await openChat();
  expect(await screen.findByText('Completed')).toBeOnTheScreen();
});

test('acceptance 8: a forgotten memory disappears and does not return after a reload', async () => {
  const user = await createUser(backend);
  await saveMemory(user, "Mum's number is 08034567890");
  const { restartApp } = await renderSignedInApp(user);
  await openHub();

  await pressControl('Forget Mum');

  expect(await screen.findByText('No saved numbers yet')).toBeOnTheScreen();
  await restartApp();
  await openHub();
  expect(await screen.findByText('No saved numbers yet')).toBeOnTheScreen();
  expect(await listItemIds(user)).toEqual([]);
});
