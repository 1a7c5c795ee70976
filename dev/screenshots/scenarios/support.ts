import type { Page } from '@playwright/test';
import { createUser } from '../../harness/builders/access';
import { createUserWithCard } from '../../harness/builders/cards';
import { buyAirtime, buyPower, sendTransfer } from '../../harness/builders/payments';
import { createAgent, openDispute } from '../../harness/builders/support';
import type { Scenario } from '../Scenario';
import { disconnectNetwork, openDeepLink, openTab, pressButton, waitForText } from '../steps';

const FULL_HEIGHT = { height: 1200 };

async function openCaseList(page: Page): Promise<void> {
  await openTab(page, 'Settings');
  await pressButton(page, 'Support cases');
}

export const scenarios: Scenario[] = [
  {
    name: 'unauthorized',
    async run({ page, backend, openApp, captureScreen }) {
      const user = await createUserWithCard(backend);
      const { id } = await sendTransfer(user);
      const phone = await openApp({ user });
      await openDeepLink(phone, `receipt/${id}`);
      await pressButton(page, "I didn't make this");
      await waitForText(page, 'What happened?');
      await captureScreen('form');

      await pressButton(page, 'Open case and freeze card');
      await waitForText(page, 'Choose a reason');
      await captureScreen('form-error', FULL_HEIGHT);

      await page.getByLabel('My card or phone was lost or stolen').click();
      await pressButton(page, 'Open case and freeze card');
      await waitForText(page, 'Your case is open');
      await captureScreen('case-open', FULL_HEIGHT);
    },
  },
  {
    name: 'not-delivered',
    async run({ page, backend, openApp, captureScreen }) {
      const user = await createUserWithCard(backend);
      const { id } = await buyPower(user);
      const phone = await openApp({ user });
      await openDeepLink(phone, `receipt/${id}`);
      await pressButton(page, "It didn't arrive");
      await page.getByLabel("The token is missing or doesn't work").click();
      await captureScreen('form-not-delivered');

      await phone.evaluate((platform) => void platform.firebase.dropRequests('openDispute'));
      await pressButton(page, 'Open case');
      await waitForText(page, "We couldn't reach Aljihu");
      await captureScreen('form-send-failed');
    },
  },
  {
    name: 'cases',
    async run({ page, backend, openApp, captureScreen }) {
      const user = await createUserWithCard(backend);
      const { client } = await createAgent(backend);
      const options = { kind: 'not_delivered', reason: 'Nothing was received' } as const;
      const power = await openDispute(user, await buyPower(user), options);
      const airtime = await openDispute(user, await buyAirtime(user), options);
      const transfer = await openDispute(user, await sendTransfer(user, { amountKobo: 3_250_000 }));
      await client.declineDispute({
        caseId: power.dispute.id,
        reason: 'Ikeja Electric confirms that this token was loaded on your meter.',
      });
      await client.updateCaseStatus({
        caseId: airtime.dispute.id,
        status: 'investigating',
        message: 'We have asked MTN to trace this top-up.',
      });
      await client.refundDispute({ caseId: transfer.dispute.id });

      await openApp({ user });
      await openCaseList(page);
      await waitForText(page, 'Investigating');
      await captureScreen('list');

      const labelsByState = {
        investigating: /Investigating/,
        refunded: /Refund approved/,
        declined: /Declined/,
      };
      for (const [stateName, label] of Object.entries(labelsByState)) {
        await pressButton(page, label);
        await waitForText(page, 'Your report');
        await captureScreen(`case-${stateName}`, FULL_HEIGHT);
        await pressButton(page, 'Back');
      }
    },
  },
  {
    name: 'no-cases',
    async run({ page, backend, openApp, captureScreen }) {
      await openApp({ user: await createUser(backend) });
      await openCaseList(page);
      await waitForText(page, 'No cases');
      await captureScreen('list-empty');
    },
  },
  {
    name: 'load-failed',
    async run({ page, backend, openApp, captureScreen }) {
      const phone = await openApp({
        user: await createUser(backend),
        preparePlatform: (platform) => platform.firebase.dropRequests('listDisputes'),
      });
      await openCaseList(page);
      await page.getByRole('button', { name: 'Try again' }).waitFor();
      await captureScreen('list-error');

      await disconnectNetwork(phone);
      await waitForText(page, 'This needs a connection');
      await captureScreen('list-offline');
    },
  },
];
