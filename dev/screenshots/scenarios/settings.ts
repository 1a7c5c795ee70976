import type { Page } from '@playwright/test';
import {
  createPendingDevice,
  createRecoveredDevice,
  createUser,
} from '../../harness/builders/access';
import type { Scenario } from '../Scenario';

async function openSetting(page: Page, name: string): Promise<void> {
  await page.getByLabel('Settings', { exact: true }).click();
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
      await page.getByLabel('Settings', { exact: true }).click();
      await page.getByText('Account recovery').waitFor();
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
      await page.getByText('Case updates').waitFor();
      await captureScreen('notifications');

      await page.getByRole('button', { name: 'Back' }).click();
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
      await page.getByText('Protect your account first').waitFor();
      await captureScreen('recovery-setup');

      await page.getByRole('button', { name: 'Trusted contact' }).click();
      await phone.evaluate(({ contacts }) => {
        contacts.result = { status: 'denied' };
      });
      await page.getByText('Choose from contacts').click();
      await page.getByLabel("Your contact's phone number").fill('0905 123 4567');
      await captureScreen('contact-setup');
    },
  },
  {
    name: 'recovery-change',
    async run({ page, backend, openApp, captureScreen }) {
      await openApp({ user: await createUser(backend, { recoveryMethod: 'contact' }) });
      await openSetting(page, 'Account recovery');
      await page.getByText('Change your method').waitFor();
      await captureScreen('recovery-change');

      await page.getByRole('button', { name: 'Recovery phrase' }).click();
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
      await page.getByText('Is this you signing in?').waitFor();
      await captureScreen('approval-request');

      await page.getByRole('button', { name: 'Close' }).click();
      await openSetting(page, 'Devices');
      await page.getByText('Your devices').waitFor();
      await captureScreen('devices');

      await page.getByRole('button', { name: 'Remove Tecno Spark 20' }).click();
      await page.getByText('Remove device').waitFor();
      await captureScreen('remove-device');
    },
  },
  {
    name: 'restricted-device',
    async run({ page, backend, openApp, captureScreen }) {
      await openApp({ user: await createRecoveredDevice(backend, await createUser(backend)) });
      await openSetting(page, 'Devices');
      await page.getByText('Your devices').waitFor();
      await captureScreen('devices-restricted');

      await page.getByRole('button', { name: 'Back' }).click();
      await openSetting(page, 'Account recovery');
      await page.getByText('Change your method').waitFor();
      await captureScreen('recovery-restricted');
    },
  },
];
