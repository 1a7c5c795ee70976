import { addCard, createUserWithCard } from '../../harness/builders/cards';
import { createAccountNumber, createCardNumber } from '../../sandbox/testData';
import type { Scenario } from '../Scenario';
import { openTransferReview, pressButton, waitForText } from '../steps';

const PAY_LABEL = 'Pay ₦2,000.00';

export const scenarios: Scenario[] = [
  {
    name: 'slow-transfer',
    async run({ page, backend, openApp, captureScreen }) {
      const accountNumber = createAccountNumber('pending');
      await openApp({ user: await createUserWithCard(backend) });
      await openTransferReview(page, accountNumber);
      await pressButton(page, PAY_LABEL);
      await waitForText(page, 'You can leave this screen');
      await captureScreen('pending');
      await backend.sandbox.failOperation(accountNumber);
      await waitForText(page, 'is back in your Rail');
      await captureScreen('returned-to-rail');
    },
  },
  {
    name: 'challenge',
    async run({ page, backend, openApp, captureScreen }) {
      const user = await createUserWithCard(backend);
      const card = await addCard(backend, user, {
        cardNumber: createCardNumber('challengeAfterFee', { brand: 'visa' }),
      });
      await openApp({ user });
      await openTransferReview(page, createAccountNumber());
      await waitForText(page, PAY_LABEL);
      await pressButton(page, /^Pay with/);
      await page.getByRole('radio', { name: card.last4 }).click();
      await pressButton(page, PAY_LABEL);
      await waitForText(page, 'Approve with your bank');
      await captureScreen('challenge');
      await pressButton(page, 'Cancel this payment');
      await waitForText(page, 'Not enough');
      await captureScreen('declined');
    },
  },
  {
    name: 'lost-response',
    async run({ page, backend, openApp, captureScreen }) {
      const phone = await openApp({
        user: await createUserWithCard(backend),
        preparePlatform: ({ firebase }) => firebase.dropRequests('confirmPayment'),
      });
      const resumeLookup = await phone.evaluateHandle(({ firebase }) =>
        firebase.delayRequests('resolvePaymentAttempt'),
      );
      await openTransferReview(page, createAccountNumber());
      await pressButton(page, PAY_LABEL);
      await waitForText(page, 'We will keep asking');
      await captureScreen('checking');
      await pressButton(page, 'Done');
      await captureScreen('checking-on-home');
      await pressButton(page, 'See status');
      await resumeLookup.evaluate((resumeRequests) => resumeRequests());
      await waitForText(page, 'never reached us');
      await captureScreen('not-paid');
    },
  },
];
