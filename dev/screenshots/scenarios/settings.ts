import type { Page } from '@playwright/test';
import {
  createPendingDevice,
  createRecoveredDevice,
  createUser,
} from '../../harness/builders/access';
import type { Scenario } from '../Scenario';
import { openTab, pressButton, waitForText } from '../steps';

async function openSetting(page: Page, name: string): Promise<void> {
  await openTab(page, 'Settings');
  await page.getByRole('button', { name }).click();
}

const SHEET_ROWS = {
  name: 'Amina Bello',
  language: 'Language',
  theme: 'Theme',
  signOut: 'Sign out',
};

export const scenarios: Scenario[] = [
  {
    name: 'settings',
    async run({ page, backend, openApp, captureScreen }) {
      await openApp({ user: await createUser(backend) });
      await openTab(page, 'Settings');
      await waitForText(page, 'Account recovery');
      await captureScreen('settings', { height: 1250 });

      for (const [stateName, name] of Object.entries(SHEET_ROWS)) {
        await openSetting(page, name);
        const closeButton = page.getByRole('button', { name: 'Close' });
        await closeButton.waitFor();
        await captureScreen(`${stateName}-sheet`);
        await closeButton.click();
        await closeButton.waitFor({ state: 'detached' });
      }

      await openSetting(page, 'Notifications');
      await waitForText(page, 'Case updates');
      await captureScreen('notifications');

      await pressButton(page, 'Back');
      await openSetting(page, 'Help');
      await page.getByText('What is the Rail?').click();
      await captureScreen('help', { height: 1300 });
    },
  },
  {
    name: 'recovery-setup',
    async run({ page, backend, openApp, captureScreen }) {
      const phone = await openApp({ user: await createUser(backend, { recoveryMethod: 'none' }) });
      await openSetting(page, 'Account recovery');
      await waitForText(page, 'Protect your account first');
      await captureScreen('recovery-setup');

      await pressButton(page, /^Trusted contact/);
      await phone.evaluate(({ contacts }) => {
        contacts.result = { status: 'denied' };
      });
      await pressButton(page, 'Choose from contacts');
      await page.getByLabel("Your contact's phone number").fill('0905 123 4567');
      await captureScreen('contact-setup');
    },
  },
  {
    name: 'recovery-change',
    async run({ page, backend, openApp, captureScreen }) {
      await openApp({ user: await createUser(backend, { recoveryMethod: 'contact' }) });
      await openSetting(page, 'Account recovery');
      await waitForText(page, 'Change your method');
      await captureScreen('recovery-change');

      await pressButton(page, /^Recovery phrase/);
      await captureScreen('phrase');

      await page.getByText("I've written them down").click();
      await page.getByText('Save recovery phrase').click();
      await captureScreen('phrase-check');
    },
  },
  {
    name: 'devices',
    async run({ page, backend, openApp, captureScreen }) {
      const user = await createUser(backend);
      await createPendingDevice(backend, user);
      await openApp({ user });
      await waitForText(page, 'Is this you signing in?');
      await captureScreen('approval-request');

      await pressButton(page, 'Close');
      await openSetting(page, 'Devices');
      await waitForText(page, 'Your devices');
      await captureScreen('devices');

      await pressButton(page, /^Remove Tecno Spark 20/);
      await waitForText(page, 'Remove device');
      await captureScreen('remove-device');
    },
  },
  {
    name: 'restricted-device',
    async run({ page, backend, openApp, captureScreen }) {
      await openApp({ user: await createRecoveredDevice(backend, await createUser(backend)) });
      await openSetting(page, 'Devices');
      await waitForText(page, 'Your devices');
      await captureScreen('devices-restricted');

      await pressButton(page, 'Back');
      await openSetting(page, 'Account recovery');
      await waitForText(page, 'Change your method');
      await captureScreen('recovery-restricted');
    },
  },
];
