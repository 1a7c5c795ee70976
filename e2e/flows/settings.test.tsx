import {
  createApprovedDevice,
  createEscalatedDevice,
  createPendingDevice,
  createUser,
  pollApproval,
  type TestUser,
  type UserOptions,
} from '@aljihu/dev/harness/builders/access';
import { themes } from '@aljihu/mobile/src/constants/theme';
import { CACHE_STORAGE_KEY } from '@aljihu/mobile/src/queries/persistedCache';
import { DEVICE_KEY_STORAGE_KEY } from '@aljihu/mobile/src/services/deviceKey';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  approveEscalation,
  openSetting,
  returnToForeground,
  signInWithPhone,
} from '../support/accessSteps';
import { backend } from '../support/backend';
import { fillField, pressControl } from '../support/controlSteps';
import { renderApp, renderSignedInApp } from '../support/renderApp';

async function renderNewAccount(options?: UserOptions) {
  const user = await createUser(backend, options);
  return { ...(await renderSignedInApp(user)), user };
}

async function fetchProfile({ client }: TestUser) {
  return (await client.getProfile({})).profile;
}

/** Includes the screen behind an open sheet. */
function countTexts(text: string | RegExp) {
  return screen.queryAllByText(text, { includeHiddenElements: true }).length;
}

describe('preferences', () => {
  test("the app adopts the User record's language", async () => {
    await renderNewAccount({ language: 'ig' });

    expect(await screen.findByLabelText('Ntọala')).toBeOnTheScreen();
  });

  test('a language applies before the server answers, and is then stored', async () => {
    const { user, platform } = await renderNewAccount();
    const resumeRequests = platform.firebase.delayRequests('updateProfile');
    await openSetting('Language, English');

    await pressControl('Hausa');

    expect(await screen.findByLabelText('Harshe, Hausa')).toBeOnTheScreen();
    resumeRequests();
    await waitFor(async () => expect((await fetchProfile(user)).language).toBe('ha'));
  });

  test('a language chosen offline is stored on reconnect', async () => {
    const { user, platform } = await renderNewAccount();
    await openSetting('Language, English');
    platform.network.setOnline(false);
    await pressControl('Hausa');
    await screen.findByText('Babu intanet');

    platform.network.setOnline(true);

    await waitFor(async () => expect((await fetchProfile(user)).language).toBe('ha'));
  });

  test('the dark theme outlasts a restart', async () => {
    const { restartApp } = await renderNewAccount();
    await openSetting('Theme, Same as phone');
    await pressControl('Dark');

    await restartApp();

    await pressControl('Settings');
    expect(await screen.findByText('Preferences')).toHaveStyle({ color: themes.dark.colors.text });
  });

  test('a notification switch is stored', async () => {
    const { user } = await renderNewAccount();
    await openSetting('Notifications');

    fireEvent(await screen.findByLabelText('Case updates'), 'valueChange', false);

    await waitFor(async () =>
      expect((await fetchProfile(user)).notificationPreferences.cases).toBe(false),
    );
  });

  test('a notification switch moves back when its save fails', async () => {
    const { platform } = await renderNewAccount();
    platform.firebase.dropRequests('updateProfile');
    await openSetting('Notifications');

    fireEvent(await screen.findByLabelText('Case updates'), 'valueChange', false);

    await screen.findByText(/We couldn't reach Aljihu/);
    await waitFor(() => expect(screen.getByLabelText('Case updates')).toHaveProp('on', true));
  });

  test('an edited name shows in Settings', async () => {
    await renderNewAccount({ name: null });
    await openSetting(/^Add your name/);

    await fillField('Full name', ' Ọláolúwa Adé ');
    fireEvent.press(screen.getByLabelText('Save'));

    expect(await screen.findByLabelText(/^Ọláolúwa Adé, 0803/)).toBeOnTheScreen();
  });

  test('a name is saved with single spaces', async () => {
    const { user } = await renderNewAccount({ name: null });
    await openSetting(/^Add your name/);

    await fillField('Full name', 'Ada   Obi');
    fireEvent.press(screen.getByLabelText('Save'));
    await screen.findByLabelText(/^Ada Obi/);

    expect(await fetchProfile(user)).toMatchObject({ name: 'Ada Obi' });
  });

  test('a name of one emoji is refused beside its field', async () => {
    await renderNewAccount({ name: null });
    await openSetting(/^Add your name/);

    await fillField('Full name', '😀');
    fireEvent.press(screen.getByLabelText('Save'));

    expect(await screen.findByText('Enter your name.')).toBeOnTheScreen();
  });
});

describe('an approval request', () => {
  const SUPPORT_APPROVAL_WARNING = /^Support approved this request. Unless you reject it before \d/;

  async function receiveRequest() {
    const { user, platform } = await renderNewAccount();
    const device = await createPendingDevice(backend, user, { deviceName: 'Itel A70' });
    platform.notifications.receiveNotification({ title: '', body: '', url: 'aljihu://devices' });
    await screen.findByText('Itel A70 wants to use your account.');
    return { user, platform, device };
  }

  test('is rejected with no prompt', async () => {
    const { platform, device } = await receiveRequest();

    fireEvent.press(screen.getByLabelText('Reject'));

    await screen.findByText(/^Rejected/);
    expect(await pollApproval(device)).toEqual({ status: 'rejected' });
    expect(platform.biometrics.prompts).toEqual([]);
  });

  test('leaves Home once it is answered', async () => {
    await receiveRequest();
    await waitFor(() => expect(countTexts(/Itel A70/)).toBe(2));

    fireEvent.press(screen.getByLabelText('Reject'));

    await waitFor(() => expect(countTexts(/Itel A70/)).toBe(0));
  });

  test('stays pending when the prompt is cancelled', async () => {
    const { platform, device } = await receiveRequest();
    platform.biometrics.result = 'cancelled';

    fireEvent.press(screen.getByLabelText('Approve'));

    await waitFor(() => expect(platform.biometrics.prompts).toHaveLength(1));
    expect((await pollApproval(device)).status).toBe('pending');
    expect(platform.firebase.countCalls('approveDevice')).toBe(0);
  });

  test('can be approved from Devices after it was dismissed', async () => {
    const { device } = await receiveRequest();
    fireEvent.press(screen.getByLabelText('Close'));

    await openSetting('Devices, Waiting for your approval');
    await pressControl(`Itel A70, ${device.requestCode}`);
    await pressControl('Approve');

    expect(await screen.findByLabelText('Remove Itel A70')).toBeOnTheScreen();
  });

  test('that was dismissed shows again when support approves it', async () => {
    const { user, platform, device } = await receiveRequest();
    fireEvent.press(screen.getByLabelText('Close'));
    await device.client.escalateDeviceApproval({ deviceId: device.deviceId, reason: 'New SIM' });

    await approveEscalation(user.phoneNumber);
    returnToForeground(platform);

    expect(await screen.findByText(SUPPORT_APPROVAL_WARNING)).toBeOnTheScreen();
  });

  test('that support approved can be rejected during the wait', async () => {
    const user = await createUser(backend);
    const device = await createEscalatedDevice(backend, user);
    await approveEscalation(user.phoneNumber);
    await renderSignedInApp(user);
    await screen.findByText(SUPPORT_APPROVAL_WARNING);

    fireEvent.press(screen.getByLabelText('Reject'));

    await screen.findByText(/^Rejected/);
    expect(await pollApproval(device)).toEqual({ status: 'rejected' });
  });
});

describe('ending a session', () => {
  async function removeDevice(name: string) {
    await openSetting('Devices');
    await pressControl(`Remove ${name}`);
    await pressControl('Remove device');
  }

  test('removing another device takes the prompt and ends its access', async () => {
    const user = await createUser(backend);
    const otherDevice = await createApprovedDevice(backend, user, { deviceName: 'Itel A70' });
    const { platform } = await renderSignedInApp(user);

    await removeDevice('Itel A70');

    await waitFor(() => expect(countTexts('Itel A70')).toBe(0));
    expect(platform.biometrics.prompts).toHaveLength(1);
    await expect(fetchProfile(otherDevice)).rejects.toMatchObject({ code: 'device_revoked' });
  });

  test('removing this phone returns to Welcome', async () => {
    await renderNewAccount({ deviceName: 'Itel A70' });

    await removeDevice('Itel A70');

    expect(await screen.findByLabelText('Continue with phone number')).toBeOnTheScreen();
  });

  test('a revoked phone says so, and discards its cache and key', async () => {
    const { user, platform } = await renderNewAccount();
    await waitFor(() => expect(platform.cacheStorage.items.has(CACHE_STORAGE_KEY)).toBe(true));

    await user.client.revokeDevice({ deviceId: user.deviceId });
    returnToForeground(platform);

    expect(await screen.findByText(/Sign in to add it again/)).toBeOnTheScreen();
    expect(await platform.cacheStorage.getItem(CACHE_STORAGE_KEY)).toBeNull();
    expect(await platform.secureStorage.getItem(DEVICE_KEY_STORAGE_KEY)).toBeNull();
  });

  test('after sign-out, a code alone signs in again', async () => {
    const { user } = await renderNewAccount();
    await openSetting('Sign out');
    await pressControl('Yes, sign out');

    await signInWithPhone(user.phoneNumber);

    expect(await screen.findByLabelText('Settings')).toBeOnTheScreen();
  });
});

test('a rotated push token is registered', async () => {
  const { platform } = await renderNewAccount();
  await waitFor(() => expect(platform.firebase.countCalls('syncDevice')).toBe(1));
  const pushToken = { provider: 'fcm', value: crypto.randomUUID() } as const;

  platform.notifications.rotatePushToken(pushToken);

  await waitFor(() =>
    expect(platform.firebase.calls).toContainEqual(
      expect.objectContaining({ operation: 'syncDevice', input: { pushToken } }),
    ),
  );
});

test('signed out, Help calls the configured support number', async () => {
  const { platform } = await renderApp();
  // The emulator's Settings document is shared with other tests, so the reply is supplied here.
  platform.firebase.interceptCalls('getSupportContact', () => ({
    phone: '0700 000 0000',
    email: null,
  }));

  await pressControl('Help');
  await pressControl('Call us, 0700 000 0000');

  expect(platform.links.openedUrls).toEqual(['tel:07000000000']);
});
