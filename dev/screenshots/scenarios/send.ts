import { createUserWithCard } from '../../harness/builders/cards';
import { sendTransfer } from '../../harness/builders/payments';
import { createAccountNumber, getHolderName } from '../../sandbox/testData';
import type { Scenario } from '../Scenario';
import {
  disconnectNetwork,
  fillField,
  openTransferReview,
  pressButton,
  waitForText,
} from '../steps';

export const scenarios: Scenario[] = [
  {
    name: 'form',
    async run({ page, backend, openApp, captureScreen }) {
      const user = await createUserWithCard(backend);
      for (const bankCode of ['000014', '100004', '000021', '000015']) {
        await sendTransfer(user, { bankCode });
      }
      await openApp({ user });
      await pressButton(page, 'Send');
      await waitForText(page, 'Paid before');
      await captureScreen('form');
      await pressButton(page, 'Search');
      await captureScreen('recipient-search');
      await pressButton(page, 'Close');
      await fillField(page, 'Account number', '08031234567');
      await waitForText(page, 'That is a phone number');
      await captureScreen('phone-number');
      await pressButton(page, 'Use 8031234567');
      await waitForText(page, 'Which bank?');
      await captureScreen('banks');
      await pressButton(page, 'Likely bank: OPay');
      await waitForText(page, 'OPay · 8031234567');
      await fillField(page, 'Amount', '12500');
      await fillField(page, 'Note (optional)', 'Aso ebi');
      await captureScreen('filled');
      await pressButton(page, /^Pay with/);
      await captureScreen('source-sheet');
      await pressButton(page, 'Close');
      await pressButton(page, 'Continue');
      await waitForText(page, 'You are sending');
      await captureScreen('review');
      await pressButton(page, /^Pay ₦/);
      await waitForText(page, `delivered to ${getHolderName('8031234567')}`);
      await captureScreen('success');
      await pressButton(page, 'Repeat');
      await waitForText(page, 'Are you paying twice?');
      await captureScreen('review-duplicate');
    },
  },
  {
    name: 'lookup-failures',
    async run({ page, backend, openApp, captureScreen }) {
      const user = await createUserWithCard(backend);
      await user.client.freezeCard({ cardId: user.card.id });
      await openApp({ user });
      await pressButton(page, 'Send');
      await waitForText(page, 'Unavailable: frozen');
      await captureScreen('no-source');
      await fillField(page, 'Account number', createAccountNumber('notFound'));
      await pressButton(page, 'GTBank');
      await waitForText(page, 'Account not found');
      await captureScreen('account-not-found');
      await fillField(page, 'Account number', createAccountNumber('unavailable'));
      await pressButton(page, 'GTBank');
      await waitForText(page, "This bank isn't responding");
      await captureScreen('bank-unavailable');
      await pressButton(page, 'Back');
      await waitForText(page, 'Keep editing');
      await captureScreen('discard');
    },
  },
  {
    name: 'offline',
    async run({ page, backend, openApp, captureScreen }) {
      const phone = await openApp({ user: await createUserWithCard(backend) });
      await openTransferReview(page, createAccountNumber());
      await waitForText(page, 'You are sending');
      await disconnectNetwork(phone);
      await captureScreen('review-offline');
      await pressButton(page, 'Back');
      await captureScreen('form-offline');
    },
  },
  {
    name: 'refusals',
    async run({ page, backend, openApp, captureScreen }) {
      const user = await createUserWithCard(backend, { name: null });
      await openApp({ user });
      await openTransferReview(page, createAccountNumber(), '80000');
      await waitForText(page, 'Who is this from?');
      await captureScreen('sender-name');
      await page.getByRole('textbox').fill('Amina Bello');
      await pressButton(page, 'Save');
      await waitForText(page, 'Above your limit');
      await captureScreen('tier-limit');
      await pressButton(page, 'Back');
      await fillField(page, 'Amount', '50000');
      await pressButton(page, 'Continue');
      await waitForText(page, 'Not enough');
      await captureScreen('card-limit');
    },
  },
];
