import { createUserWithCard } from '@aljihu/dev/harness/builders/cards';
import { buyAirtime, earnInvitePoints, sendTransfer } from '@aljihu/dev/harness/builders/payments';
import {
  createAccountNumber,
  createMeterNumber,
  getHolderName,
} from '@aljihu/dev/sandbox/testData';
import { screen, waitFor } from '@testing-library/react-native';
import { backend } from '../support/backend';
import { fillField, pressControl } from '../support/controlSteps';
import {
  enterRecipient,
  fillPowerForm,
  renderAppWithCard,
  reviewAndConfirm,
} from '../support/paymentSteps';
import { renderSignedInApp } from '../support/renderApp';

const ZENITH_BANK_CODE = '000015';

test('acceptance 4: a transfer succeeds, and its recipient is suggested first', async () => {
  const user = await createUserWithCard(backend);
  await sendTransfer(user, { bankCode: ZENITH_BANK_CODE });
  const { platform } = await renderSignedInApp(user);
  const accountNumber = createAccountNumber();
  const accountName = getHolderName(accountNumber);

  await enterRecipient(accountNumber);
  expect(await screen.findByText(accountName)).toBeVisible();
  await fillField('Amount', '2,000');
  await reviewAndConfirm();

  expect(await screen.findByText(`₦2,000.00 was delivered to ${accountName}.`)).toBeVisible();
  expect(platform.biometrics.prompts).toHaveLength(1);

  await pressControl('Done');
  await pressControl('Send');
  await waitFor(() =>
    expect(screen.getAllByLabelText(/^Send to/)[0]).toHaveAccessibleName(
      `Send to ${accountName}, GTBank`,
    ),
  );
});

test('acceptance 5: nine digits show an inline error, and Continue stays disabled', async () => {
  await renderAppWithCard();

  await pressControl('Send');
  await fillField('Amount', '2000');
  await fillField('Account number', '012345678');

  expect(await screen.findByText('Too short. An account number has 10 digits.')).toBeVisible();
  expect(screen.getByLabelText('Continue')).toBeDisabled();
});

test('acceptance 6: power has a Live Activity, a token and a repeat chip', async () => {
  const { platform } = await renderAppWithCard();
  const meterNumber = createMeterNumber('pending');
  const { events } = platform.liveActivity;

  await fillPowerForm(meterNumber, '1000');
  await reviewAndConfirm();
  await screen.findByText(/is on its way to/);
  expect(events[0]).toMatchObject({ type: 'start', title: 'Power: Pending' });

  await backend.sandbox.settleOperation(meterNumber);
  await waitFor(() =>
    expect(events.at(-1)).toMatchObject({ type: 'end', title: 'Power: Successful' }),
  );

  await pressControl('See receipt');
  await screen.findByText('Receipt');
  expect(screen.getByText(/^\d{4}( \d{4}){4}$/)).toBeVisible();

  await pressControl('Back');
  await pressControl('Done');
  expect(await screen.findByLabelText(/^Buy again: Power, ₦1,000.00/)).toBeVisible();
});

test('acceptance 12: 250 points show as ₦250.00, with their history by source', async () => {
  const user = await createUserWithCard(backend);
  await buyAirtime(user, { amountKobo: 1_500_000 });
  await earnInvitePoints(backend, user);
  await renderSignedInApp(user);

  await pressControl('250 points');

  expect(await screen.findByText('₦250.00')).toBeOnTheScreen();
  expect(await screen.findByLabelText(/^Cashback, Airtime.*150 points$/)).toBeOnTheScreen();
  expect(await screen.findByText('Invited a friend')).toBeOnTheScreen();
  expect(screen.getByLabelText('Invites +100')).toBeOnTheScreen();
});
