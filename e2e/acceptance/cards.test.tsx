import { createUser } from '@aljihu/dev/harness/builders/access';
import { createUserWithCard } from '@aljihu/dev/harness/builders/cards';
import { createAccountNumber, getHolderName } from '@aljihu/dev/sandbox/testData';
import { fireEvent, screen } from '@testing-library/react-native';
import { backend } from '../support/backend';
import { confirmFeeSheet, openFeeSheet } from '../support/cardSteps';
import { fillField, pressControl } from '../support/controlSteps';
import { renderSignedInApp } from '../support/renderApp';

test('acceptance 2: the ₦100 card fee is shown before confirming, and listed in Activity', async () => {
  const { platform } = await renderSignedInApp(await createUser(backend));

  await openFeeSheet();

  expect(screen.getByText('₦100, non-refundable')).toBeOnTheScreen();
  expect(platform.firebase.countCalls('createCardForm')).toBe(0);

  await confirmFeeSheet(platform);
  await screen.findByLabelText(/^First Bank, Verve/);
  await pressControl('Activity');

  expect(await screen.findByLabelText(/^Card fee.*₦100\.00/)).toBeOnTheScreen();
});

test('acceptance 3: a frozen card is listed as unavailable, and Review cannot be reached', async () => {
  const user = await createUserWithCard(backend);
  await user.client.freezeCard({ cardId: user.card.id });
  const { platform } = await renderSignedInApp(user);
  const accountNumber = createAccountNumber();

  await pressControl('Send');
  await fillField('Account number', accountNumber);
  await pressControl('GTBank');
  await screen.findByText(getHolderName(accountNumber));
  await fillField('Amount', '2000');
  fireEvent.press(screen.getByLabelText('Continue'));

  const sourceLabel = `Verve •••• ${user.card.last4}, Unavailable: frozen`;
  expect(await screen.findByLabelText(sourceLabel)).toBeDisabled();
  expect(screen.getByLabelText('Continue')).toBeDisabled();
  expect(platform.firebase.countCalls('createQuote')).toBe(0);
});
