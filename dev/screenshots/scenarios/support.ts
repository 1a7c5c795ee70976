import type { Page } from '@playwright/test';
import { createUser, type TestUser } from '../../harness/builders/access';
import { createUserWithCard } from '../../harness/builders/cards';
import { buyAirtime, buyPower, sendTransfer } from '../../harness/builders/payments';
import { createAgent, openDispute } from '../../harness/builders/support';
import type { Scenario, ScenarioContext } from '../Scenario';

const LONG_SCREEN = { height: 1200 };

function clickButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

async function openReceipt(
  { openApp }: ScenarioContext,
  user: TestUser,
  transactionId: string,
): ReturnType<ScenarioContext['openApp']> {
  const phone = await openApp({ user });
  await phone.evaluate(
    (platform, url) => platform.links.receiveUrl(url),
    `aljihu://receipt/${transactionId}`,
  );
  return phone;
}

async function openCaseList(page: Page): Promise<void> {
  await page.getByLabel('Settings', { exact: true }).click();
  await clickButton(page, 'Support cases');
}

export const scenarios: Scenario[] = [
  {
    name: 'unauthorized',
    async run(context) {
      const { page, backend, captureScreen } = context;
      const user = await createUserWithCard(backend);
      await openReceipt(context, user, (await sendTransfer(user)).id);
      await clickButton(page, "I didn't make this");
      await page.getByText('What happened?').waitFor();
      await captureScreen('form');

      await clickButton(page, 'Open case and freeze card');
      await page.getByText('Choose a reason').waitFor();
      await captureScreen('form-error', LONG_SCREEN);

      await page.getByLabel('My card or phone was lost or stolen').click();
      await clickButton(page, 'Open case and freeze card');
      await page.getByText('Your case is open').waitFor();
      await captureScreen('case-open', LONG_SCREEN);
    },
  },
  {
    name: 'not-delivered',
    async run(context) {
      const { page, backend, captureScreen } = context;
      const user = await createUserWithCard(backend);
      const phone = await openReceipt(context, user, (await buyPower(user)).id);
      await clickButton(page, "It didn't arrive");
      await page.getByLabel("The token is missing or doesn't work").click();
      await captureScreen('form-not-delivered');

      await phone.evaluate((platform) => void platform.firebase.dropRequests('openDispute'));
      await clickButton(page, 'Open case');
      await page.getByText("We couldn't reach Aljihu").waitFor();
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
      await page.getByText('Investigating').waitFor();
      await captureScreen('list');

      const labelsByState = {
        investigating: /Investigating/,
        refunded: /Refund approved/,
        declined: /Declined/,
      };
      for (const [stateName, label] of Object.entries(labelsByState)) {
        await clickButton(page, label);
        await page.getByText('Your report').waitFor();
        await captureScreen(`case-${stateName}`, LONG_SCREEN);
        await clickButton(page, 'Back');
      }
    },
  },
  {
    name: 'no-cases',
    async run({ page, backend, openApp, captureScreen }) {
      await openApp({ user: await createUser(backend) });
      await openCaseList(page);
      await page.getByText('No cases').waitFor();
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

      await phone.evaluate((platform) => platform.network.setOnline(false));
      await page.getByText('This needs a connection').waitFor();
      await captureScreen('list-offline');
    },
  },
];
