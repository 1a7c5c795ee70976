import { formatPhoneNumber } from '@aljihu/contracts';
import { createUserWithCard } from '@aljihu/dev/harness/builders/cards';
import { buyAirtime } from '@aljihu/dev/harness/builders/payments';
import {
  createMeterNumber,
  createSmartcardNumber,
  getHolderName,
} from '@aljihu/dev/sandbox/testData';
import { screen, waitFor } from '@testing-library/react-native';
import { backend } from '../support/backend';
import { fillField, pressControl } from '../support/controlSteps';
import {
  fillPowerForm,
  PAY_BUTTON,
  renderAppWithCard,
  reviewAndConfirm,
} from '../support/paymentSteps';
import { renderSignedInApp } from '../support/renderApp';

test('a top-up shows in the balance on Home', async () => {
  await renderAppWithCard();
  await pressControl('Add money');
  await pressControl('₦5,000');

  await reviewAndConfirm();
  await pressControl('Done');

  expect(await screen.findByText('₦5,000.00')).toBeVisible();
});

test('the prefix preselects the network, and a ported number can change it', async () => {
  await renderAppWithCard();
  await pressControl('Airtime');
  await fillField('Phone number', '0803 123 4567');
  await waitFor(() => expect(screen.getByLabelText('MTN')).toBeSelected());

  await pressControl('Glo');
  await pressControl('₦500');
  await pressControl('Continue');

  await screen.findByLabelText('Pay ₦500.00');
  expect(screen.getByText('Glo')).toBeVisible();
});

test("one tap enters the user's own number", async () => {
  const { user } = await renderAppWithCard();
  await pressControl('Airtime');

  await pressControl('My number');

  expect(await screen.findByDisplayValue(formatPhoneNumber(user.phoneNumber))).toBeVisible();
});

test('data for a contact shows its cashback on Review and Result', async () => {
  const { platform } = await renderAppWithCard();
  platform.contacts.result = { status: 'picked', name: 'Mum', phoneNumbers: ['+234 803 555 0177'] };
  await pressControl('Data');
  await pressControl(/contacts/i);
  await pressControl(/^1GB/);

  await pressControl('Continue');
  await screen.findByText('Earns 8 points');
  await pressControl('Pay ₦800.00');

  expect(await screen.findByText('You earned 8 points')).toBeVisible();
});

test("cable shows the customer's name and preselects the current bouquet", async () => {
  const smartcardNumber = createSmartcardNumber();
  await renderAppWithCard();
  await pressControl('Cable');
  await pressControl('GOtv');

  await fillField('Smartcard number', smartcardNumber);

  await screen.findByText(getHolderName(smartcardNumber));
  expect(await screen.findByLabelText(/Your plan$/)).toBeChecked();
});

test('an unknown meter cannot continue', async () => {
  await renderAppWithCard();

  await fillPowerForm(createMeterNumber('notFound'));

  await screen.findByText('Number not found');
  expect(screen.getByLabelText('Continue')).toBeDisabled();
});

test("an amount below the biller's minimum names that minimum", async () => {
  await renderAppWithCard();
  await pressControl('Power');
  await pressControl(/^Ibadan/);

  await fillField('Amount', '1000');

  expect(await screen.findByText('The smallest amount is ₦2,000.00.')).toBeVisible();
});

test('"Token pending" is replaced by the token when it arrives', async () => {
  const meterNumber = createMeterNumber('lateToken');
  await renderAppWithCard();
  await fillPowerForm(meterNumber);
  await reviewAndConfirm();
  await screen.findByText('Token pending');

  await backend.sandbox.deliverPowerToken(meterNumber);

  expect(await screen.findByText(/^\d{4}( \d{4}){4}$/)).toBeVisible();
});

test('a postpaid meter never shows "Token pending"', async () => {
  await renderAppWithCard();
  await fillPowerForm(createMeterNumber('postpaid'));

  await reviewAndConfirm();

  await screen.findByText('Successful');
  expect(screen.queryByText('Token pending')).toBeNull();
});

async function renderRepeatReview() {
  const user = await createUserWithCard(backend);
  await buyAirtime(user);
  const app = await renderSignedInApp(user);
  await pressControl(/^Buy again: Airtime/);
  return app;
}

test('a repeat chip opens Review with the duplicate warning', async () => {
  await renderRepeatReview();

  expect(await screen.findByText(/^You already paid ₦500.00/)).toBeVisible();
});

test("a bill's Lock Screen status starts before the server answers, and ends with its result", async () => {
  const { platform } = await renderRepeatReview();
  const { events } = platform.liveActivity;
  const resumeRequest = platform.firebase.delayRequests('confirmPayment');

  await pressControl(PAY_BUTTON);
  await waitFor(() => expect(events).toMatchObject([{ type: 'start', title: 'Airtime: Pending' }]));
  resumeRequest();

  await waitFor(() =>
    expect(events.at(-1)).toMatchObject({
      type: 'end',
      title: 'Airtime: Successful',
      transactionId: events[0].transactionId,
    }),
  );
});
