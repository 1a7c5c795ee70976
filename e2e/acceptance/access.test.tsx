import { createPhoneNumber, createUser } from '@aljihu/dev/harness/builders/access';
import { yo } from '@aljihu/mobile/src/i18n/locales/yo';
import { RECOVERY_METHOD_STORAGE_KEY } from '@aljihu/mobile/src/services/accessStorageKeys';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { signInWithPhone } from '../support/accessSteps';
import { backend } from '../support/backend';
import { pressControl } from '../support/controlSteps';
import { renderApp, renderSignedInApp, type RenderedApp } from '../support/renderApp';

/** The app stores the recovery method when the call that registers its push token returns. */
async function waitForPushRegistration({ platform }: RenderedApp) {
  await waitFor(async () =>
    expect(await platform.secureStorage.getItem(RECOVERY_METHOD_STORAGE_KEY)).not.toBeNull(),
  );
}

/** Starts the app by a tap on the latest push that the server sent to its token. */
async function openLatestPush({ platform: { notifications }, restartApp }: RenderedApp) {
  const push = (await backend.sandbox.listPushes(notifications.pushToken!.value)).at(-1)!;
  notifications.launchNotification = { title: push.title, body: push.body, url: push.data.url! };
  return restartApp();
}

test('acceptance 1: a new user signs in, picks Yoruba and sees an empty wallet', async () => {
  await renderApp();

  await signInWithPhone(createPhoneNumber());
  await pressControl('Yorùbá');
  await pressControl('Tẹ̀síwájú');

  expect(await screen.findByText('₦0.00')).toBeOnTheScreen();
  expect(screen.getByText('Owó inú Rail')).toBeOnTheScreen();
  fireEvent.press(screen.getByLabelText(yo.common.tabs.Cards));
  expect(await screen.findByText(yo.cards.list.emptyTitle)).toBeOnTheScreen();
  fireEvent.press(screen.getByLabelText(yo.common.tabs.Activity));
  expect(await screen.findByText(yo.activity.list.emptyTitle)).toBeOnTheScreen();
});

test('acceptance 10: a new device waits until a trusted device approves with biometrics', async () => {
  const user = await createUser(backend);
  const deviceA = await renderSignedInApp(user);
  await waitForPushRegistration(deviceA);
  const deviceB = await renderApp();

  await signInWithPhone(user.phoneNumber);

  expect(await screen.findByText('Waiting for approval')).toBeOnTheScreen();
  const requestId = screen.getByText(/^[A-Z\d]{4}-[A-Z\d]{4}$/).props.children;
  await openLatestPush(deviceA);
  const approvalSheet = within(await screen.findByTestId('bottom-sheet'));
  expect(approvalSheet.getByText(requestId)).toBeOnTheScreen();
  expect(await deviceB.platform.firebase.restoreSession()).toBeNull();

  fireEvent.press(approvalSheet.getByLabelText('Approve'));

  await deviceB.screen.findByText('Rail balance');
  expect(await deviceB.platform.firebase.restoreSession()).toBe(user.userId);
  expect(deviceA.platform.biometrics.prompts).toHaveLength(1);
});
