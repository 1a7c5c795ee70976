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
import type { Scenario } from '../Scenario';
import { disconnectNetwork, openDeepLink, openTab, pressButton, waitForText } from '../steps';

const FULL_HEIGHT = { height: 1500 };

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
      await openDeepLink(phone, `receipt/${id}`);
      await waitForText(page, 'What happened');
      await captureScreen(name, FULL_HEIGHT);

      await pressButton(page, 'Share');
      await waitForText(page, 'As image');
      await captureScreen(`${name}-share`);
    },
  };
}

export const scenarios: Scenario[] = [
  {
    name: 'list',
    async run({ page, backend, openApp, captureScreen }) {
      const user = await createUserWithBalance(backend, 1_500_000);
      await makePayment(user, buildCableRequest());
      await makePayment(user, buildDataRequest());
      await sendTransfer(user, { amountKobo: 1_250_000, note: 'School fees' });
      await buyAirtime(user);
      await sendTransfer(user, { accountNumber: createAccountNumber('fails') });
      await buyPower(user, { amountKobo: 500_000 });
      await sendPendingTransfer(user);
      const phone = await openApp({ user });
      await openTab(page, 'Activity');
      await waitForText(page, 'Money out');
      await captureScreen('list');

      await pressButton(page, 'Date');
      await waitForText(page, 'Last month');
      await captureScreen('date-filter');
      await page.getByText('This month').click();

      await pressButton(page, 'Type');
      await page.getByRole('radio', { name: 'Transfer' }).waitFor();
      await captureScreen('type-filter');
      await page.getByRole('radio', { name: 'Transfer' }).click();
      await page.getByRole('button', { name: /Power · / }).waitFor({ state: 'hidden' });
      await captureScreen('filtered');

      await page.getByLabel('Search name, number or amount').fill('Nobody');
      await waitForText(page, 'No payments match');
      await captureScreen('no-match');

      await page.getByText('Show everything').click();
      await waitForText(page, 'Money out');
      await disconnectNetwork(phone);
      await captureScreen('offline');
    },
  },
  {
    name: 'second-page',
    async run({ page, backend, openApp, captureScreen }) {
      const user = await createUserWithCard(backend);
      await fillActivityPage(user);
      await openApp({ user });
      await openTab(page, 'Activity');
      await page.getByText('Money out').hover();
      await page.mouse.wheel(0, 2000);
      await page.getByRole('button', { name: /^Card fee/ }).waitFor();
      await captureScreen('second-page');
    },
  },
  {
    name: 'states',
    async run({ page, backend, openApp, captureScreen }) {
      const phone = await openApp({
        user: await createUser(backend),
        preparePlatform({ firebase }) {
          firebase.dropRequests('getHomeSummary');
          firebase.dropRequests('listTransactions');
        },
      });
      await openTab(page, 'Activity');
      await page.getByRole('button', { name: 'Try again' }).waitFor();
      await captureScreen('error');

      const resumeRequests = await phone.evaluateHandle((platform) =>
        platform.firebase.delayRequests('listTransactions'),
      );
      await pressButton(page, 'Try again');
      await captureScreen('loading');

      await resumeRequests.evaluate((resume) => resume());
      await waitForText(page, 'Each one comes with a receipt');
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
