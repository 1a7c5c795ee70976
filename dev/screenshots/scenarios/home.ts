import { createPendingDevice, createUser } from '../../harness/builders/access';
import {
  buildDataRequest,
  buyAirtime,
  buyPower,
  createUserWithBalance,
  makePayment,
  sendPendingTransfer,
  sendTransfer,
} from '../../harness/builders/payments';
import type { Scenario } from '../Scenario';
import { disconnectNetwork, pressButton, waitForText } from '../steps';

export const scenarios: Scenario[] = [
  {
    name: 'active',
    async run({ page, backend, openApp, captureScreen }) {
      const user = await createUserWithBalance(backend, 4_850_000);
      await buyPower(user, { amountKobo: 1_000_000 });
      await makePayment(user, buildDataRequest());
      await sendTransfer(user, { amountKobo: 750_000 });
      await buyAirtime(user);
      await sendPendingTransfer(user);
      const phone = await openApp({ user });
      await waitForText(page, 'Buy again');
      await captureScreen('home');
      await captureScreen('home-full', { height: 1250 });
      await pressButton(page, 'Hide balance');
      await disconnectNetwork(phone);
      await waitForText(page, 'As of');
      await captureScreen('offline-hidden');
    },
  },
  {
    name: 'new-user',
    async run({ page, backend, openApp, captureScreen }) {
      const user = await createUser(backend, { name: null });
      await openApp({ user });
      await waitForText(page, 'Add your first card');
      await captureScreen('empty');
      await openApp({
        user,
        preparePlatform: ({ firebase }) => firebase.delayRequests('getHomeSummary'),
      });
      await waitForText(page, 'Airtime');
      await captureScreen('loading');
      await openApp({
        user,
        preparePlatform: ({ firebase }) => firebase.dropRequests('getHomeSummary'),
      });
      await waitForText(page, 'Try again');
      await captureScreen('error');
      await createPendingDevice(backend, user);
      await openApp({
        user,
        preparePlatform: ({ firebase }) => firebase.delayRequests('syncDevice'),
      });
      await waitForText(page, 'See the request');
      await captureScreen('device-request');
    },
  },
];
