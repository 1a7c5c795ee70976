import type { Page } from '@playwright/test';
import { createUser } from '../../harness/builders/access';
import { submitVerification } from '../../harness/builders/cards';
import { createBvn } from '../../sandbox/testData';
import type { Scenario } from '../Scenario';
import { fillField, openTab, pressButton, waitForText } from '../steps';

async function enterBvn(page: Page, bvn: string): Promise<void> {
  await fillField(page, 'BVN (11 digits)', bvn);
  await pressButton(page, 'Continue');
}

async function submitSelfie(page: Page): Promise<void> {
  await pressButton(page, 'Take selfie');
  await pressButton(page, 'Verify me');
}

export const scenarios: Scenario[] = [
  {
    name: 'passed',
    async run({ page, backend, openApp, captureScreen }) {
      const bvn = createBvn('pending');
      await openApp({ user: await createUser(backend) });
      await openTab(page, 'Cards');
      await pressButton(page, /^Get an Aljihu card/);
      await waitForText(page, 'Spend your Rail by card');
      await captureScreen('issue-card-unverified');
      await pressButton(page, 'Verify to continue');
      await waitForText(page, 'Enter your BVN');
      await captureScreen('bvn');
      await enterBvn(page, bvn);
      await waitForText(page, /^Take selfie$/);
      await captureScreen('selfie');
      await pressButton(page, 'Take selfie');
      await waitForText(page, 'Is your face clear?');
      await captureScreen('selfie-review');
      await pressButton(page, 'Verify me');
      await waitForText(page, 'We are checking your details');
      await captureScreen('pending');
      await backend.sandbox.settleIdentityCheck(bvn);
      await waitForText(page, 'You are verified');
      await captureScreen('passed');
      await pressButton(page, 'Continue');
      await waitForText(page, 'Get my card');
      await captureScreen('issue-card');
    },
  },
  {
    name: 'failed',
    async run({ page, backend, openApp, captureScreen }) {
      const user = await createUser(backend);
      await submitVerification(user, createBvn('notFound'));
      await openApp({
        user,
        preparePlatform: ({ links }) => (links.initialUrl = 'aljihu://verification'),
      });
      await waitForText(page, "That BVN wasn't found");
      await captureScreen('bvn-not-found');
      await enterBvn(page, createBvn('faceMismatch'));
      await submitSelfie(page);
      await waitForText(page, "didn't match");
      await captureScreen('face-mismatch');
      await submitSelfie(page);
      await waitForText(page, 'used all your tries');
      await captureScreen('attempts-exhausted');
    },
  },
  {
    name: 'camera-denied',
    async run({ page, backend, openApp, captureScreen }) {
      await openApp({
        user: await createUser(backend),
        preparePlatform: ({ camera, links }) => {
          camera.permission.status = 'denied';
          links.initialUrl = 'aljihu://verification';
        },
      });
      await enterBvn(page, createBvn());
      await waitForText(page, 'Camera is turned off');
      await captureScreen('camera-denied');
    },
  },
];
