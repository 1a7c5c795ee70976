import type { Page } from '@playwright/test';
import type { Backend } from '../../harness/Backend';
import { createPhoneNumber, createUser, readLatestCode } from '../../harness/builders/access';
import { createAgent, findCase } from '../../harness/builders/support';
import type { Scenario } from '../Scenario';
import { fillField, pressButton, waitForText } from '../steps';

async function signIn(page: Page, backend: Backend, phoneNumber: string): Promise<void> {
  await pressButton(page, 'Continue with phone number');
  await fillField(page, 'Phone number', phoneNumber);
  await pressButton(page, 'Send code');
  await waitForText(page, 'Enter the 6-digit code');
  await fillField(page, '6-digit code', await readLatestCode(backend, phoneNumber));
}

export const scenarios: Scenario[] = [
  {
    name: 'new-account',
    async run({ page, backend, openApp, captureScreen }) {
      const phone = await openApp();
      const phoneNumber = createPhoneNumber();
      await waitForText(page, 'All your cards');
      await captureScreen('welcome');

      await pressButton(page, 'Continue with phone number');
      await fillField(page, 'Phone number', '0803 123');
      await pressButton(page, 'Send code');
      await captureScreen('phone-error');

      await fillField(page, 'Phone number', phoneNumber);
      await pressButton(page, 'Send code');
      await fillField(page, '6-digit code', '000000');
      await waitForText(page, 'Wrong or expired code');
      await captureScreen('code-refused');

      const restoreRequests = await phone.evaluateHandle(({ firebase }) =>
        firebase.dropRequests('verifySignInCode'),
      );
      await fillField(page, '6-digit code', await readLatestCode(backend, phoneNumber));
      await waitForText(page, 'Your code is still valid');
      await captureScreen('code-unanswered');

      await restoreRequests.evaluate((restore) => restore());
      await pressButton(page, 'Try again');
      await waitForText(page, 'Choose your language');
      await captureScreen('first-run');
    },
  },
  {
    name: 'new-device',
    async run({ page, backend, openApp, captureScreen }) {
      const user = await createUser(backend);
      await openApp();
      await signIn(page, backend, user.phoneNumber);
      await waitForText(page, 'Waiting for approval');
      await captureScreen('pending');

      await pressButton(page, 'Ask support');
      await fillField(page, 'Your message', 'My old phone fell in water.');
      await captureScreen('escalation');

      await pressButton(page, 'Send to support');
      await waitForText(page, 'Support has your request');
      await captureScreen('escalated');

      await pressButton(page, 'Use my recovery phrase');
      await fillField(page, 'Your 12 words', `${user.recoveryPhrase}x`);
      await pressButton(page, 'Recover my account');
      await captureScreen('phrase-recovery');

      const agent = await createAgent(backend);
      const { id: caseId } = await findCase(agent, user.phoneNumber);
      await agent.client.resolveDeviceCase({
        caseId,
        decision: 'approve',
        note: 'Checked by call',
      });
      await fillField(page, 'Your 12 words', '');
      await pressButton(page, 'Back');
      await waitForText(page, '24-hour wait');
      await captureScreen('support-approved');
    },
  },
  {
    name: 'contact-recovery',
    async run({ page, backend, openApp, captureScreen }) {
      const user = await createUser(backend, { recoveryMethod: 'contact' });
      await openApp();
      await signIn(page, backend, user.phoneNumber);
      await pressButton(page, /^Use my trusted contact/);
      await waitForText(page, 'Call them and ask for it');
      await captureScreen('contact-recovery');

      const { devices } = await user.client.listDevices({});
      for (const { id } of devices.filter((device) => device.status === 'pending')) {
        await user.client.rejectDevice({ deviceId: id });
      }
      await pressButton(page, 'Back');
      await waitForText(page, 'This request was rejected');
      await captureScreen('rejected');
    },
  },
  {
    name: 'account-lock',
    async run({ page, backend, openApp, captureScreen }) {
      const user = await createUser(backend);
      await user.client.revokeDevice({ deviceId: user.deviceId });
      await openApp({ user });
      await waitForText(page, "If you didn't expect this");
      await captureScreen('revoked');

      await pressButton(page, 'Lost your phone?');
      await fillField(page, "Your account's phone number", user.phoneNumber);
      await fillField(page, 'Your 12 words', user.recoveryPhrase);
      await captureScreen('account-lock');

      await pressButton(page, 'Trusted contact');
      await fillField(page, "Your contact's phone number", '0905 123 4567');
      await captureScreen('account-lock-by-contact');

      await pressButton(page, 'Send code');
      await waitForText(page, 'Enter the 6-digit code');
      await captureScreen('account-lock-code');

      await pressButton(page, 'Back');
      await pressButton(page, 'Recovery phrase');
      await pressButton(page, 'Lock my account');
      await waitForText(page, 'Your account is locked');
      await captureScreen('account-locked');
    },
  },
];
