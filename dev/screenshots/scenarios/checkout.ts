import { createUserWithCard } from '../../harness/builders/cards';
import { createCheckoutRequest, makePayment } from '../../harness/builders/payments';
import type { Scenario } from '../Scenario';
import { openDeepLink, pressButton, waitForText } from '../steps';

export const scenarios: Scenario[] = [
  {
    name: 'links',
    async run({ page, backend, openApp, captureScreen }) {
      const user = await createUserWithCard(backend);
      const phone = await openApp({ user });

      async function captureLink(
        checkoutId: string,
        expectedText: string,
        stateName: string,
      ): Promise<void> {
        await openDeepLink(phone, `checkout/${checkoutId}`);
        await waitForText(page, expectedText);
        await captureScreen(stateName);
      }

      const pending = await createCheckoutRequest(backend);
      await backend.sandbox.injectFault({
        call: 'checkout_payment',
        effect: 'stay_pending',
        target: pending.checkoutId,
      });
      await makePayment(user, pending);
      await captureLink(pending.checkoutId, 'Your payment: Pending', 'pending');

      const expired = await createCheckoutRequest(backend);
      await backend.sandbox.expireCheckout(expired.checkoutId);
      await captureLink(expired.checkoutId, 'This link has expired', 'expired');

      const paid = await createCheckoutRequest(backend);
      await makePayment(await createUserWithCard(backend), paid);
      await captureLink(paid.checkoutId, 'Already paid', 'paid');

      await captureLink('unknown', 'Link not found', 'unknown');
      await captureLink('%%%', 'This link is broken', 'malformed');
      await captureLink((await createCheckoutRequest(backend)).checkoutId, 'Pay with', 'open');
      await pressButton(page, 'Continue');
      await waitForText(page, 'You are paying');
      await captureScreen('review');
    },
  },
  {
    name: 'scan-pay',
    async run({ page, backend, openApp, captureScreen }) {
      const phone = await openApp({
        user: await createUserWithCard(backend),
        preparePlatform: ({ firebase }) =>
          firebase.interceptCalls('getHomeSummary', async (sendRequest) => ({
            ...((await sendRequest()) as object),
            isScanPayEnabled: true,
          })),
      });
      await pressButton(page, 'Scan Pay');
      await waitForText(page, 'Scan to pay');
      await captureScreen('scan-permission');
      await pressButton(page, 'Allow the camera');
      await waitForText(page, 'Point the camera');
      await phone.evaluate(({ camera }) => camera.scanQrCode('WIFI:S:Cafe;;'));
      await captureScreen('scan-other-code');
    },
  },
];
