import { createUser, type TestUser } from '@aljihu/dev/harness/builders/access';
import { createUserWithCard, submitVerification } from '@aljihu/dev/harness/builders/cards';
import { createBvn } from '@aljihu/dev/sandbox/testData';
import { screen, waitFor } from '@testing-library/react-native';
import { backend } from '../support/backend';
import { openCardDetail } from '../support/cardSteps';
import { fillField, pressControl } from '../support/controlSteps';
import { renderAtLink, renderSignedInApp } from '../support/renderApp';

async function renderVerification(user?: TestUser) {
  return renderAtLink(user ?? (await createUser(backend)), 'verification');
}

async function enterBvn(text: string) {
  await fillField('BVN (11 digits)', text);
  await pressControl('Continue');
}

async function submitCheck(bvn: string) {
  await enterBvn(bvn);
  await pressControl('Take selfie');
  await pressControl('Verify me');
}

async function passVerification() {
  await pressControl('Verify to continue');
  await submitCheck(createBvn());
  await screen.findByText('You are verified');
  await pressControl('Continue');
}

test('issuing a card asks for verification, then returns to issue it', async () => {
  await renderSignedInApp(await createUser(backend));
  await pressControl('Cards');
  await pressControl(/^Get an Aljihu card/);

  await passVerification();
  await pressControl('Get my card');

  expect(await screen.findByLabelText(/^Aljihu card, Verve/)).toBeOnTheScreen();
});

test('a limit above the basic tier asks for verification, then saves after the prompt', async () => {
  const user = await createUserWithCard(backend);
  const { platform } = await renderSignedInApp(user);
  await openCardDetail(user.card);
  await pressControl(/^Limits/);
  await fillField('Daily limit', '150,000');

  await passVerification();
  await pressControl('Save limits');

  expect(await screen.findByText('₦50,000.00 a payment ₦150,000.00 a day')).toBeOnTheScreen();
  expect(platform.biometrics.prompts).toHaveLength(1);
});

test('a phone number in the BVN field is named as one', async () => {
  await renderVerification();

  await enterBvn('0803 123 4567');

  expect(await screen.findByText('That is a phone number. Enter your BVN.')).toBeOnTheScreen();
});

test('Back on the selfie step returns to the typed BVN', async () => {
  await renderVerification();
  const bvn = createBvn();
  await enterBvn(bvn);
  await screen.findByLabelText('Take selfie');

  await pressControl('Back');

  expect(await screen.findByLabelText('BVN (11 digits)')).toHaveDisplayValue(bvn);
});

test('a denied camera leads to Settings, and works on return', async () => {
  const { platform } = await renderVerification();
  platform.camera.permission.status = 'denied';
  await enterBvn(createBvn());

  await pressControl('Open Settings');
  await waitFor(() => expect(platform.links.systemSettingsOpenCount).toBe(1));
  platform.lifecycle.setState('background');
  platform.camera.permission.status = 'granted';
  platform.lifecycle.setState('active');

  expect(await screen.findByLabelText('Take selfie')).toBeOnTheScreen();
});

test('a camera that fails to start can be tried again', async () => {
  const { platform } = await renderVerification();
  platform.camera.isAvailable = false;
  await enterBvn(createBvn());
  await screen.findByText("The camera isn't working");

  platform.camera.isAvailable = true;
  await pressControl('Try again');

  await waitFor(() => expect(screen.getByLabelText('Take selfie')).toBeEnabled());
});

test('a face mismatch returns to the camera with the number of tries left', async () => {
  await renderVerification();

  await submitCheck(createBvn('faceMismatch'));

  await screen.findByLabelText('Take selfie');
  expect(await screen.findByText(/didn't match.*You have 2 tries left/)).toBeOnTheScreen();
});

test('an unknown BVN returns to its field with the text kept', async () => {
  await renderVerification();
  const bvn = createBvn('notFound');

  await submitCheck(bvn);

  expect(await screen.findByLabelText('BVN (11 digits)')).toHaveDisplayValue(bvn);
  expect(await screen.findByText(/That BVN wasn't found/)).toBeOnTheScreen();
});

test('the last failed attempt says when to try again', async () => {
  const user = await createUser(backend);
  await submitVerification(user, createBvn('notFound'));
  await submitVerification(user, createBvn('notFound'));
  await renderVerification(user);

  await submitCheck(createBvn('notFound'));

  expect(await screen.findByText(/used all your tries for now. Try again after/)).toBeOnTheScreen();
});

test('a pending check shows its result when the app returns to the foreground', async () => {
  const { platform } = await renderVerification();
  const bvn = createBvn('pending');
  await submitCheck(bvn);
  await screen.findByText('We are checking your details');

  platform.lifecycle.setState('background');
  await backend.sandbox.settleIdentityCheck(bvn);
  platform.lifecycle.setState('active');

  expect(await screen.findByText('You are verified')).toBeOnTheScreen();
});

test('a passed check whose response was lost still shows as verified', async () => {
  const { platform } = await renderVerification();
  platform.firebase.dropResponses('submitVerification');

  await submitCheck(createBvn());

  expect(await screen.findByText('You are verified')).toBeOnTheScreen();
});
