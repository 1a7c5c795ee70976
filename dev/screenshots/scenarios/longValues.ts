import type { FakePlatform } from '../../fakes/createFakePlatform';
import { createUserWithCard } from '../../harness/builders/cards';
import { sendPendingTransfer, sendTransfer } from '../../harness/builders/payments';
import { createAccountNumber } from '../../sandbox/testData';
import type { Scenario } from '../Scenario';
import { openTab, openTransferReview, waitForText } from '../steps';

/** Runs in the browser. The sandbox has only short names, and the tier limits keep amounts small. */
function lengthenResponseValues({ firebase }: FakePlatform): void {
  const name = 'OLUWASEYIFUNMI CHUKWUEMEKA ABDULRAHMAN ENTERPRISES';
  for (const operation of ['getHomeSummary', 'listTransactions', 'createQuote'] as const) {
    firebase.interceptCalls(operation, async (sendRequest) => {
      const json = JSON.stringify(await sendRequest())
        .replaceAll(/"targetName":"[^"]+"/g, `"targetName":"${name}"`)
        .replaceAll(/"(amount|total|rail)Kobo":\d+/g, '"$1Kobo":98765432');
      return JSON.parse(json) as unknown;
    });
  }
}

export const scenarios: Scenario[] = [
  {
    name: 'payments',
    async run({ page, backend, openApp, captureScreen }) {
      const user = await createUserWithCard(backend, { name: 'Oluwafunmilayo Adebayo-Okonkwo' });
      await sendTransfer(user);
      await sendPendingTransfer(user);
      await openApp({ user, preparePlatform: lengthenResponseValues });
      await waitForText(page, 'In progress');
      await captureScreen('home', { height: 1100 });
      await openTab(page, 'Activity');
      await waitForText(page, 'Money out');
      await captureScreen('activity');
      await openTab(page, 'Home');
      await openTransferReview(page, createAccountNumber());
      await waitForText(page, 'You are sending');
      await captureScreen('review');
    },
  },
];
