import {
  ApiError,
  CODE_RESEND_INTERVAL_SECONDS,
  formatPhoneNumber,
  SECOND_MS,
} from '@aljihu/contracts';
import { createPhoneNumber, createUser, type TestUser } from '@aljihu/dev/harness/builders/access';
import { DEVICE_KEY_STORAGE_KEY } from '@aljihu/mobile/src/services/deviceKey';
import { fireEvent, screen } from '@testing-library/react-native';
import {
  approveEscalation,
  enterCode,
  signInWithPhone,
  submitPhoneNumber,
  waitForCode,
} from '../support/accessSteps';
import { backend } from '../support/backend';
import { fillField, pressControl } from '../support/controlSteps';
import { createEmulatorPlatform } from '../support/createEmulatorPlatform';
import { renderApp } from '../support/renderApp';

describe('phone sign-in', () => {
  test('Welcome can be read in another language before signing in', async () => {
    await renderApp();

    await pressControl('Language, English');
    await pressControl('Hausa');

    expect(await screen.findByLabelText('Ci gaba da lambar waya')).toBeOnTheScreen();
  });

  test('a foreign number is refused beside its field, and no SMS is requested', async () => {
    const { platform } = await renderApp();

    await pressControl('Continue with phone number');
    await fillField('Phone number', '+233 24 123 4567');
    fireEvent.press(screen.getByLabelText('Send code'));

    expect(await screen.findByText('Use a Nigerian number (+234).')).toBeOnTheScreen();
    expect(platform.firebase.countCalls('requestSignInCode')).toBe(0);
  });

  test('a number in local form and a pasted SMS sign in', async () => {
    await renderApp();
    const phoneNumber = createPhoneNumber();
    await submitPhoneNumber(formatPhoneNumber(phoneNumber));
    await waitForCode(phoneNumber);
    const [message] = await backend.sandbox.listSms(phoneNumber);

    enterCode(message!.text);

    expect(await screen.findByText('Choose your language')).toBeOnTheScreen();
  });

  test('a wrong code shows "Wrong or expired code"', async () => {
    await renderApp();
    const phoneNumber = createPhoneNumber();
    await submitPhoneNumber(phoneNumber);
    const code = await waitForCode(phoneNumber);

    enterCode(code === '000000' ? '111111' : '000000');

    expect(await screen.findByText('Wrong or expired code')).toBeOnTheScreen();
  });

  test.each(['dropRequests', 'dropResponses'] as const)(
    'after %s the same code signs in on retry',
    async (fault) => {
      const { platform } = await renderApp();
      const restoreCalls = platform.firebase[fault]('verifySignInCode');
      await signInWithPhone(createPhoneNumber());
      await screen.findByText(/Your code is still valid/);

      restoreCalls();
      fireEvent.press(screen.getByLabelText('Try again'));

      expect(await screen.findByText('Choose your language')).toBeOnTheScreen();
    },
  );

  test('a code that arrives although its request went unanswered can be entered', async () => {
    const { platform } = await renderApp();
    platform.firebase.dropResponses('requestSignInCode');
    const phoneNumber = createPhoneNumber();
    await submitPhoneNumber(phoneNumber);

    await pressControl('I already have a code');
    enterCode(await waitForCode(phoneNumber));

    expect(await screen.findByText('Choose your language')).toBeOnTheScreen();
  });
});

describe('resending the code', () => {
  afterEach(() => jest.spyOn(Date, 'now').mockRestore());

  /** Only the phone's clock can skip the countdown, so createReply answers for the server. */
  async function resendCode(createReply: () => object) {
    const { platform } = await renderApp();
    const phoneNumber = createPhoneNumber();
    await submitPhoneNumber(phoneNumber);
    await screen.findByText(/^Get a new code in 2\d seconds/);
    platform.firebase.interceptCalls('requestSignInCode', createReply);
    const countdownEndsAt = Date.now() + CODE_RESEND_INTERVAL_SECONDS * SECOND_MS;
    jest.spyOn(Date, 'now').mockReturnValue(countdownEndsAt);
    await pressControl('Send a new code');
    return { platform, phoneNumber };
  }

  test('requests an SMS to the same number, and restarts the countdown', async () => {
    const { platform, phoneNumber } = await resendCode(() => ({}));

    expect(await screen.findByText('Get a new code in 30 seconds')).toBeOnTheScreen();
    const expectedCall = { operation: 'requestSignInCode', input: { phone: phoneNumber } };
    expect(platform.firebase.calls).toMatchObject([expectedCall, expectedCall]);
  });

  test('a refusal says how long to wait', async () => {
    await resendCode(() => {
      throw new ApiError('rate_limited', 'smsPerHour is exceeded', { retryAfterSeconds: 600 });
    });

    expect(await screen.findByText('Too many tries. Try again in 10 minutes.')).toBeOnTheScreen();
  });
});

describe('the first run', () => {
  async function submitInviteCode(text: string) {
    const app = await renderApp();
    await signInWithPhone(createPhoneNumber());
    await fillField('Invite code', text);
    fireEvent.press(screen.getByLabelText('Continue'));
    return app;
  }

  test('accepts an invite code typed in lower case', async () => {
    const { inviteCode } = await createUser(backend);

    const { platform } = await submitInviteCode(` ${inviteCode.toLowerCase()} `);

    await screen.findByLabelText('Settings');
    expect(platform.firebase.calls).toContainEqual(
      expect.objectContaining({ operation: 'enterInviteCode', input: { inviteCode } }),
    );
  });

  test('stays open with an error for a malformed invite code', async () => {
    await submitInviteCode('ABC');

    expect(await screen.findByText('An invite code has 6 letters and digits.')).toBeOnTheScreen();
  });
});

describe('a new device', () => {
  async function renderPendingDevice() {
    const user = await createUser(backend);
    const app = await renderApp();
    await signInWithPhone(user.phoneNumber);
    await screen.findByText('Waiting for approval');
    return { ...app, user };
  }

  async function findPendingDevice({ client }: TestUser) {
    return (await client.listDevices({})).devices.find(({ status }) => status === 'pending')!;
  }

  test('shows the same request after a restart', async () => {
    const { user, restartApp } = await renderPendingDevice();

    await restartApp();

    const { approval } = await findPendingDevice(user);
    expect(await screen.findByText(approval!.requestCode)).toBeOnTheScreen();
  });

  test('shows a rejection', async () => {
    const { user } = await renderPendingDevice();

    await user.client.rejectDevice({ deviceId: (await findPendingDevice(user)).id });

    expect(await screen.findByText('This request was rejected')).toBeOnTheScreen();
  });

  test('starts again from the phone number when its request has expired', async () => {
    const { platform } = await renderPendingDevice();
    // The emulator runs on the system clock, so its reply after 30 minutes is supplied here.
    platform.firebase.interceptCalls('getApprovalStatus', () => ({ status: 'expired' }));
    await screen.findByText('This request has expired');

    fireEvent.press(screen.getByLabelText('Start again'));

    expect(await screen.findByLabelText('Phone number')).toBeOnTheScreen();
  });

  test('shows the 24-hour wait after support approves its escalation', async () => {
    const { user, restartApp } = await renderPendingDevice();
    fireEvent.press(screen.getByLabelText('Ask support'));
    await fillField('Your message', 'My phone was stolen');
    fireEvent.press(screen.getByLabelText('Send to support'));
    await screen.findByText('Support has your request');

    await approveEscalation(user.phoneNumber);
    await restartApp();

    expect(await screen.findByText('24-hour wait')).toBeOnTheScreen();
  });

  test('replaces a revoked key that outlasted a reinstall, and is pending', async () => {
    const user = await createUser(backend);
    await user.client.revokeDevice({ deviceId: user.deviceId });
    const platform = createEmulatorPlatform();
    await platform.secureStorage.setItem(DEVICE_KEY_STORAGE_KEY, user.privateKey);
    await renderApp(platform);

    await signInWithPhone(user.phoneNumber);

    expect(await screen.findByLabelText('Use my recovery phrase')).toBeOnTheScreen();
    expect(await platform.secureStorage.getItem(DEVICE_KEY_STORAGE_KEY)).not.toBe(user.privateKey);
  });
});
