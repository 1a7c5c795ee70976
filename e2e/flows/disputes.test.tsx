import { createUser } from '@aljihu/dev/harness/builders/access';
import { createUserWithCard } from '@aljihu/dev/harness/builders/cards';
import { createUserWithBalance, sendTransfer } from '@aljihu/dev/harness/builders/payments';
import {
  createAgent,
  createDisputedTransfer,
  openDispute,
} from '@aljihu/dev/harness/builders/support';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openSetting } from '../support/accessSteps';
import { backend } from '../support/backend';
import { fillField, pressControl } from '../support/controlSteps';
import { renderAtLink, renderSignedInApp } from '../support/renderApp';

const FREEZE_BUTTON = 'Open case and freeze card';

async function renderDisputeForm(user, actionLabel = "I didn't make this") {
  const { platform } = await renderAtLink(user, `receipt/${(await sendTransfer(user)).id}`);
  await pressControl(actionLabel);
  return platform;
}

async function renderCaseList(user) {
  await renderSignedInApp(user);
  await openSetting('Support cases');
}

test('"It didn\'t arrive" opens a case with the chosen and typed reason, and no freeze', async () => {
  const user = await createUserWithCard(backend);
  await renderDisputeForm(user, "It didn't arrive");

  await pressControl('Nothing was received');
  await fillField('Tell us more', ' My sister checked twice. ');
  await pressControl('Open case');

  await screen.findByText('Your case is open');
  expect(screen.getByText('Nothing was received\nMy sister checked twice.')).toBeOnTheScreen();
  expect((await user.client.listCards({})).cards).toMatchObject([{ frozen: false }]);
});

test('the case of an unauthorized Rail payment leads to Devices', async () => {
  await renderDisputeForm(await createUserWithBalance(backend, 500_000));

  await pressControl('Someone else used my account');
  await pressControl('Open case');
  await pressControl(/^Check your devices/);

  expect(await screen.findByText('Tecno Spark 20')).toBeOnTheScreen();
});

test('the form promises no freeze for a card that was removed', async () => {
  const user = await createUserWithCard(backend);
  const transaction = await sendTransfer(user);
  await user.client.removeCard({ cardId: user.card.id });
  await renderAtLink(user, `receipt/${transaction.id}`);

  await pressControl("I didn't make this");

  expect(await screen.findByText(/^No card will be frozen/)).toBeOnTheScreen();
});

test.each([
  ['is blank', '  ', /^Choose a reason/],
  ['is too long', 'a'.repeat(501), /at most 500 characters/],
  ['has a card number', 'Card 5060 9902 3456 7897', /^Remove the card number/],
])('a reason that %s is explained and not sent', async (_description, text, expectedError) => {
  const platform = await renderDisputeForm(await createUserWithCard(backend));

  await fillField('Tell us more', text);
  await pressControl(FREEZE_BUTTON);

  expect(await screen.findByText(expectedError)).toBeOnTheScreen();
  expect(platform.firebase.countCalls('openDispute')).toBe(0);
});

test('a retry after a lost response opens one case', async () => {
  const user = await createUserWithCard(backend);
  const platform = await renderDisputeForm(user);
  const restoreResponses = platform.firebase.dropResponses('openDispute');
  await fillField('Tell us more', 'Not mine.');
  await pressControl(FREEZE_BUTTON);
  await screen.findByText(/couldn't reach Aljihu/);
  restoreResponses();

  await pressControl(FREEZE_BUTTON);

  await screen.findByText('Your case is open');
  expect((await user.client.listDisputes({})).entries).toHaveLength(1);
});

test('the form cannot be submitted offline', async () => {
  const platform = await renderDisputeForm(await createUserWithCard(backend));

  platform.network.setOnline(false);

  await waitFor(() => expect(screen.getByLabelText(FREEZE_BUTTON)).toBeDisabled());
});

test("a disputed payment's receipt opens its case instead of the form", async () => {
  const { user, dispute, transaction } = await createDisputedTransfer(backend);
  await renderAtLink(user, `receipt/${transaction.id}`);
  const caseLink = await screen.findByLabelText(/^View your case/);
  expect(screen.queryByLabelText("I didn't make this")).toBeNull();

  fireEvent.press(caseLink);

  expect(await screen.findByText(dispute.reference)).toBeOnTheScreen();
});

test("a push updates the open case with the agent's reason", async () => {
  const { user, caseId } = await createDisputedTransfer(backend);
  const { platform } = await renderAtLink(user, `case/${caseId}`);
  await screen.findByText('Your case is open');
  await (await createAgent(backend)).client.declineDispute({ caseId, reason: 'You approved it.' });

  platform.notifications.receiveNotification({
    title: '',
    body: '',
    url: `aljihu://case/${caseId}`,
  });

  await screen.findByText('Your case was declined');
  expect(screen.getAllByText('You approved it.')[0]).toBeOnTheScreen();
});

test('after a refund the user unfreezes the card from the case', async () => {
  const { user, caseId } = await createDisputedTransfer(backend);
  await (await createAgent(backend)).client.refundDispute({ caseId });
  await renderAtLink(user, `case/${caseId}`);

  await pressControl('Go to card');
  fireEvent(await screen.findByLabelText('Freeze card'), 'valueChange', false);
  await pressControl('Back');

  await screen.findByText('Your refund is approved');
  await waitFor(() => expect(screen.queryByText(/is frozen$/)).toBeNull());
});

test('a resolved case explains that another case keeps the card frozen', async () => {
  const user = await createUserWithCard(backend);
  const transactions = [await sendTransfer(user), await sendTransfer(user)];
  await openDispute(user, transactions[0]);
  const { dispute } = await openDispute(user, transactions[1]);
  await (await createAgent(backend)).client.refundDispute({ caseId: dispute.id });

  await renderAtLink(user, `case/${dispute.id}`);

  expect(await screen.findByText(/^Another case on this card is still open/)).toBeOnTheScreen();
});

test('the list in Settings opens a case', async () => {
  const { user, dispute } = await createDisputedTransfer(backend);
  await renderCaseList(user);

  await pressControl(/₦2,000\.00, Open, I didn't make this/);

  expect(await screen.findByText(dispute.reference)).toBeOnTheScreen();
});

test('an empty list says how to report a payment', async () => {
  await renderCaseList(await createUser(backend));

  expect(await screen.findByText(/open its receipt and report it/)).toBeOnTheScreen();
});
