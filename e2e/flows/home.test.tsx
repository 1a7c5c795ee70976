import { MINUTE_MS } from '@aljihu/contracts';
import { createUser } from '@aljihu/dev/harness/builders/access';
import { createUserWithBalance, topUpRail } from '@aljihu/dev/harness/builders/payments';
import { screen, waitFor } from '@testing-library/react-native';
import { returnToForeground } from '../support/accessSteps';
import { waitUntilCached } from '../support/activitySteps';
import { backend } from '../support/backend';
import { pressControl } from '../support/controlSteps';
import { createEmulatorPlatform } from '../support/createEmulatorPlatform';
import { renderAppWithCard } from '../support/paymentSteps';
import { renderSignedInApp } from '../support/renderApp';

test('Home shows an error, and never ₦0.00, when the balance cannot be loaded', async () => {
  const platform = createEmulatorPlatform();
  platform.firebase.dropRequests('getHomeSummary');

  await renderSignedInApp(await createUser(backend), platform);

  expect(await screen.findByLabelText('Try again')).toBeOnTheScreen();
  expect(screen.queryByText('₦0.00')).toBeNull();
});

test('Home shows a cached balance with its time, until it is refreshed', async () => {
  const app = await renderAppWithCard();
  const { platform, restartApp } = app;
  await waitUntilCached(app, 'railKobo');
  platform.network.setOnline(false);
  await restartApp();
  await screen.findByText(/^As of/);

  platform.network.setOnline(true);
  await restartApp();

  await screen.findByText('Rail balance');
  await waitFor(() => expect(screen.queryByText(/^As of/)).not.toBeOnTheScreen());
});

describe('a balance that changed with no push', () => {
  afterEach(() => jest.spyOn(Date, 'now').mockRestore());

  /** Home shows ₦1,000.00, and the Rail holds ₦3,000.00. */
  async function renderOutdatedHome() {
    const user = await createUserWithBalance(backend, 100_000);
    const { platform } = await renderSignedInApp(user);
    await screen.findByText('Rail balance');
    await topUpRail(user, 200_000);
    return platform;
  }

  test('shows when the app returns to the foreground', async () => {
    const platform = await renderOutdatedHome();

    returnToForeground(platform);

    expect(await screen.findByText('₦3,000.00')).toBeOnTheScreen();
  });

  test('shows when the user returns to Home a minute later', async () => {
    await renderOutdatedHome();
    const returnedAt = Date.now() + MINUTE_MS;
    jest.spyOn(Date, 'now').mockReturnValue(returnedAt);
    await pressControl('Settings');
    await screen.findByText('Preferences');

    await pressControl('Home');

    expect(await screen.findByText('₦3,000.00')).toBeOnTheScreen();
  });
});
