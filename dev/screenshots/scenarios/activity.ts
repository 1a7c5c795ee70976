import type { Transaction } from '@aljihu/contracts';
import { createUser, type TestUser } from '../../harness/builders/access';
import { fillActivityPage } from '../../harness/builders/activity';
import { createUserWithCard } from '../../harness/builders/cards';
import {
  buildCableRequest,
  buildDataRequest,
  buyAirtime,
  buyPower,
  createUserWithBalance,
  makePayment,
  sendPendingTransfer,
  sendTransfer,
} from '../../harness/builders/payments';
import { createAccountNumber, createCardNumber, createMeterNumber } from '../../sandbox/testData';
import type { Scenario, ScenarioContext } from '../Scenario';

const RECEIPT_HEIGHT = 1500;

async function openActivityTab({ page }: ScenarioContext): Promise<void> {
  await page.getByLabel('Activity', { exact: true }).click();
}

function createReceiptScenario(
  name: string,
  createPayment: (user: TestUser) => Promise<Transaction>,
  cardNumber?: string,
): Scenario {
  return {
    name,
    async run({ page, backend, openApp, captureScreen }) {
      const user = await createUserWithCard(backend, { cardNumber });
      const { id } = await createPayment(user);
      const phone = await openApp({ user });
      await phone.evaluate(
        (platform, url) => platform.links.receiveUrl(url),
        `aljihu://receipt/${id}`,
      );
      await page.getByText('What happened').waitFor();
      await captureScreen(name, { height: RECEIPT_HEIGHT });

      await page.getByRole('button', { name: 'Share', exact: true }).click();
      await page.getByText('As image').waitFor();
      await captureScreen(`${name}-share`);
    },
  };
}

export const scenarios: Scenario[] = [
  {
    name: 'list',
    async run(context) {
      const { page, backend, openApp, captureScreen } = context;
      const user = await createUserWithBalance(backend, 1_500_000);
      await makePayment(user, buildCableRequest());
      await makePayment(user, buildDataRequest());
      await sendTransfer(user, { amountKobo: 1_250_000, note: 'School fees' });
      await buyAirtime(user);
      await sendTransfer(user, { accountNumber: createAccountNumber('fails') });
      await buyPower(user, { amountKobo: 500_000 });
      await sendPendingTransfer(user);
      const phone = await openApp({ user });
      await openActivityTab(context);
      await page.getByText('Money out').waitFor();
      await captureScreen('list');

      await page.getByRole('button', { name: 'Date', exact: true }).click();
      await page.getByText('Last month').waitFor();
      await captureScreen('date-filter');
      await page.getByText('This month').click();

      await page.getByRole('button', { name: 'Type', exact: true }).click();
      await page.getByRole('radio', { name: 'Transfer' }).waitFor();
      await captureScreen('type-filter');
      await page.getByRole('radio', { name: 'Transfer' }).click();
      await page.getByRole('button', { name: /Power · / }).waitFor({ state: 'hidden' });
      await captureScreen('filtered');

      await page.getByLabel('Search name, number or amount').fill('Nobody');
      await page.getByText('No payments match').waitFor();
      await captureScreen('no-match');

      await page.getByText('Show everything').click();
      await page.getByText('Money out').waitFor();
      await phone.evaluate((platform) => platform.network.setOnline(false));
      await captureScreen('offline');
    },
  },
  {
    name: 'second-page',
    async run(context) {
      const { page, backend, openApp, captureScreen } = context;
      const user = await createUserWithCard(backend);
      await fillActivityPage(user);
      await openApp({ user });
      await openActivityTab(context);
      await page.getByText('Money out').hover();
      await page.mouse.wheel(0, 2000);
      await page.getByRole('button', { name: /^Card fee/ }).waitFor();
      await captureScreen('second-page');
    },
  },
  {
    name: 'states',
    async run(context) {
      const { page, backend, openApp, captureScreen } = context;
      const phone = await openApp({
        user: await createUser(backend),
        preparePlatform({ firebase }) {
          firebase.dropRequests('getHomeSummary');
          firebase.dropRequests('listTransactions');
        },
      });
      await openActivityTab(context);
      await page.getByRole('button', { name: 'Try again' }).waitFor();
      await captureScreen('error');

      const resumeRequests = await phone.evaluateHandle((platform) =>
        platform.firebase.delayRequests('listTransactions'),
      );
      await page.getByRole('button', { name: 'Try again' }).click();
      await captureScreen('loading');

      await resumeRequests.evaluate((resume) => resume());
      await page.getByText('Each one comes with a receipt').waitFor();
      await captureScreen('empty');
    },
  },
  createReceiptScenario('receipt-transfer', (user) => sendTransfer(user, { note: 'School fees' })),
  createReceiptScenario('receipt-pending', sendPendingTransfer),
  createReceiptScenario('receipt-failed', (user) =>
    sendTransfer(user, { accountNumber: createAccountNumber('fails') }),
  ),
  createReceiptScenario('receipt-challenge', sendTransfer, createCardNumber('challengeAfterFee')),
  createReceiptScenario('receipt-power', (user) =>
    buyPower(user, { customerId: createMeterNumber('keyChange') }),
  ),
  createReceiptScenario('receipt-token-pending', (user) =>
    buyPower(user, { customerId: createMeterNumber('lateToken') }),
  ),
];
