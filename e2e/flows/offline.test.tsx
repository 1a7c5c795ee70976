import { formatPowerToken } from '@aljihu/contracts';
import {
  buyPower,
  createUserWithBalance,
  sendTransfer,
} from '@aljihu/dev/harness/builders/payments';
import { createUserWithCard } from '@aljihu/dev/harness/builders/cards';
import { createPhoneNumber } from '@aljihu/dev/harness/builders/access';
import { screen } from '@testing-library/react-native';
import { openSetting, signInWithPhone } from '../support/accessSteps';
import { openActivity, waitUntilCached } from '../support/activitySteps';
import { backend } from '../support/backend';
import { pressControl } from '../support/controlSteps';
import { createEmulatorPlatform } from '../support/createEmulatorPlatform';
import { renderApp, renderSignedInApp } from '../support/renderApp';

async function signUpNewUser() {
  await signInWithPhone(createPhoneNumber());
  await screen.findByLabelText(/^Yorùbá/);
  await pressControl('Continue');
}

describe('after an offline cold start, for a user who has only seen Home', () => {
  let user;
  let power;

  beforeAll(async () => {
    user = await createUserWithBalance(backend, 750_000);
    power = await buyPower(user);
  });

  beforeEach(async () => {
    const app = await renderSignedInApp(user);
    await waitUntilCached(app, power.token);
    app.platform.network.setOnline(false);
    await app.restartApp();
  });

  test('Home shows the cached balance', async () => {
    expect(await screen.findByText('₦6,500.00')).toBeOnTheScreen();
  });

  test('Activity opens a receipt with its power token', async () => {
    await pressControl('Activity');
    await pressControl(/Power · /);

    expect(await screen.findByText(formatPowerToken(power.token))).toBeOnTheScreen();
  });

  test('Cards shows the card', async () => {
    await pressControl('Cards');

    expect(
      await screen.findByLabelText(new RegExp(`^(?!Rail top-up|Card fee).*${user.card.last4}`)),
    ).toBeOnTheScreen();
  });
});

test('Activity refreshes on reconnect', async () => {
  const user = await createUserWithCard(backend);
  const { platform } = await renderSignedInApp(user);
  await openActivity();
  platform.network.setOnline(false);
  const transfer = await sendTransfer(user);

  platform.network.setOnline(true);

  expect(await screen.findByText(transfer.targetName)).toBeOnTheScreen();
});

test("offline, Activity says that the month's totals need an update", async () => {
  const { platform } = await renderSignedInApp(await createUserWithCard(backend));
  await openActivity();
  await screen.findByText('Money out');

  platform.network.setOnline(false);

  expect(await screen.findByText('Reconnect to update these totals.')).toBeOnTheScreen();
});

test("a second account on the phone never sees the first one's data", async () => {
  const user = await createUserWithCard(backend);
  const app = await renderSignedInApp(user);
  await openActivity();
  await waitUntilCached(app, user.card.id);
  await openSetting('Sign out');
  await pressControl('Yes, sign out');
  app.platform.firebase.dropRequests('getHomeSummary');
  app.platform.firebase.dropRequests('listTransactions');

  await signUpNewUser();
  await pressControl('Activity');

  expect(await screen.findByText("We couldn't load this")).toBeOnTheScreen();
  expect([...app.platform.cacheStorage.items.values()].join()).not.toContain(user.card.id);
});

test('a link that arrives signed out opens after sign-in', async () => {
  const platform = createEmulatorPlatform();
  platform.links.initialUrl = 'aljihu://receipt/unknown';
  await renderApp(platform);

  await signUpNewUser();

  expect(await screen.findByText('Receipt')).toBeOnTheScreen();
});
