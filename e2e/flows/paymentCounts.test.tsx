import { storeSession } from '@aljihu/dev/app/storeSession';
import { createUserWithCard } from '@aljihu/dev/harness/builders/cards';
import { sendTransfer } from '@aljihu/dev/harness/builders/payments';
import { App } from '@aljihu/mobile/src/App';
import * as avatarModule from '@aljihu/mobile/src/components/ui/Avatar';
import * as listRowModule from '@aljihu/mobile/src/components/ui/ListRow';
import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { measureRenders } from 'reassure';
import { waitUntilCached } from '../support/activitySteps';
import { backend } from '../support/backend';
import { pressControl } from '../support/controlSteps';
import { createEmulatorPlatform, type EmulatorPlatform } from '../support/createEmulatorPlatform';
import { PAY_BUTTON, renderAppWithCard, renderTransferReview } from '../support/paymentSteps';

/** Returns a function that lists the operations called from now on. */
function recordOperations({ firebase: { calls } }: EmulatorPlatform) {
  const startIndex = calls.length;
  return () => calls.slice(startIndex).map(({ operation }) => operation);
}

test('call count: a returning user sees Home after 0 calls', async () => {
  const app = await renderAppWithCard();
  const { platform, restartApp } = app;
  await waitUntilCached(app, 'railKobo');

  // No call can succeed offline, so Home appears only if it waits for none.
  platform.network.setOnline(false);
  await restartApp();

  expect(await screen.findByText('Rail balance')).toBeVisible();
});

test('call count: refreshing Home takes 1 call', async () => {
  const { user, platform } = await renderAppWithCard();
  await screen.findByText('Rail balance');
  await sendTransfer(user);
  const listOperations = recordOperations(platform);

  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

  await screen.findByText('₦2,000.00');
  expect(listOperations()).toEqual(['getHomeSummary']);
});

test('call count: Confirm to Result, and on to an updated Home, takes 1 call', async () => {
  const { platform } = await renderTransferReview();
  const listOperations = recordOperations(platform);

  await pressControl(PAY_BUTTON);
  await screen.findByText('Successful');
  await pressControl('Done');

  await screen.findByText('Rail balance');
  expect(screen.getByText('₦2,000.00')).toBeVisible();
  expect(listOperations()).toEqual(['confirmPayment']);
});

test('render count: typing an amount re-renders no list row', async () => {
  const user = await createUserWithCard(backend);
  await sendTransfer(user);
  const platform = createEmulatorPlatform();
  await storeSession(platform, user);
  // Each recipient holds an Avatar, and the source is a ListRow.
  const rowSpies = [jest.spyOn(avatarModule, 'Avatar'), jest.spyOn(listRowModule, 'ListRow')];
  const countRowRenders = () => rowSpies.map((spy) => spy.mock.calls.length);

  async function typeAmount() {
    await screen.findByText('Rail balance');
    await pressControl('Send');
    await screen.findByLabelText(/^Send to/);
    const countsBeforeTyping = countRowRenders();

    for (const text of ['1', '12', '125', '1250', '12500']) {
      fireEvent.changeText(screen.getByLabelText('Amount'), text);
    }

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('12500');
    expect(countsBeforeTyping).not.toContain(0);
    expect(countRowRenders()).toEqual(countsBeforeTyping);
  }

  await measureRenders(<App platform={platform} />, {
    scenario: typeAmount,
    runs: 1,
    warmupRuns: 0,
    writeFile: false,
  });
});
