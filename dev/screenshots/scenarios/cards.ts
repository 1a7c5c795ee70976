import type { OperationOutput } from '@aljihu/contracts';
import { createUser } from '../../harness/builders/access';
import {
  addCard,
  createUserWithCard,
  createUserWithIssuedCard,
  submitCard,
} from '../../harness/builders/cards';
import { sendTransfer } from '../../harness/builders/payments';
import { createDisputedTransfer } from '../../harness/builders/support';
import { createCardNumber } from '../../sandbox/testData';
import type { Scenario } from '../Scenario';
import { fillField, openTab, pressButton, waitForText } from '../steps';

const FULL_HEIGHT = { height: 1100 };

export const scenarios: Scenario[] = [
  {
    name: 'empty',
    async run({ page, backend, openApp, captureScreen }) {
      const phone = await openApp({
        user: await createUser(backend),
        // Without Home's copy of the cards, the tab has its own loading and error states.
        preparePlatform: ({ firebase }) => firebase.dropRequests('getHomeSummary'),
      });
      const restoreRequests = await phone.evaluateHandle(({ firebase }) =>
        firebase.dropRequests('listCards'),
      );
      await openTab(page, 'Cards');
      await waitForText(page, "We couldn't load this");
      await captureScreen('error');
      await restoreRequests.evaluate((undoFault) => undoFault());
      const releaseRequests = await phone.evaluateHandle(({ firebase }) =>
        firebase.delayRequests('listCards'),
      );
      await pressButton(page, 'Try again');
      await captureScreen('loading');
      await releaseRequests.evaluate((undoFault) => undoFault());
      await waitForText(page, 'Contactless');
      await captureScreen('empty');
    },
  },
  {
    name: 'list',
    async run({ page, backend, openApp, captureScreen }) {
      const user = await createUserWithIssuedCard(backend);
      const secondCard = await addCard(backend, user, {
        cardNumber: createCardNumber('succeeds', { brand: 'mastercard' }),
      });
      await user.client.renameCard({ cardId: user.card.id, nickname: 'Salary' });
      await user.client.renameCard({ cardId: secondCard.id, nickname: 'Market and school money' });
      await user.client.freezeCard({ cardId: secondCard.id });
      const phone = await openApp({ user });
      await openTab(page, 'Cards');
      await waitForText(page, 'Salary');
      await captureScreen('list');
      await pressButton(page, /^Aljihu card, Verve/);
      await waitForText(page, 'Manage card');
      await captureScreen('issued-detail', FULL_HEIGHT);
      await pressButton(page, /^Show PIN/);
      await waitForText(page, 'Hides in');
      await captureScreen('pin');
      await phone.evaluate(({ lifecycle, network }) => {
        lifecycle.setState('background');
        lifecycle.setState('active');
        network.setOnline(false);
      });
      await page.getByText('Your card PIN').waitFor({ state: 'hidden' });
      await captureScreen('detail-offline');
    },
  },
  {
    name: 'controls',
    async run({ page, backend, openApp, captureScreen }) {
      const user = await createUserWithCard(backend, {
        cardNumber: createCardNumber('succeeds', { brand: 'visa' }),
      });
      await sendTransfer(user, { amountKobo: 1_850_000 });
      await submitCard(backend, user, { cardNumber: createCardNumber('challenge') });
      await openApp({ user });
      await openTab(page, 'Cards');
      await waitForText(page, 'Not added yet');
      await captureScreen('list-pending');
      await pressButton(page, /^Access Bank, Visa/);
      await waitForText(page, 'Manage card');
      await captureScreen('detail');
      await pressButton(page, /^Nickname/);
      await fillField(page, 'Card nickname', 'Salary');
      await captureScreen('nickname');
      await pressButton(page, 'Save');
      await pressButton(page, 'Remove card');
      await waitForText(page, 'Your receipts stay');
      await captureScreen('remove');
      await pressButton(page, 'Cancel');
      await pressButton(page, /^Limits/);
      await waitForText(page, 'Whole wallet');
      await captureScreen('limits');
      await fillField(page, 'Daily limit', '10,000');
      await pressButton(page, 'Save limits');
      await waitForText(page, "One payment can't be more");
      await captureScreen('limits-error', FULL_HEIGHT);
    },
  },
  {
    name: 'disputed',
    async run({ page, backend, openApp, captureScreen }) {
      await openApp({ user: (await createDisputedTransfer(backend)).user });
      await openTab(page, 'Cards');
      await pressButton(page, /^First Bank, Verve/);
      await waitForText(page, 'View case');
      await captureScreen('disputed', FULL_HEIGHT);
    },
  },
  {
    name: 'expired',
    async run({ page, backend, openApp, captureScreen }) {
      const phone = await openApp({ user: await createUserWithCard(backend) });
      // The emulators use the system clock, so no real operation yields an expired card.
      await phone.evaluate(({ firebase }) => {
        firebase.interceptCalls('listCards', async (sendRequest) => {
          const cardList = (await sendRequest()) as OperationOutput<'listCards'>;
          return {
            ...cardList,
            cards: cardList.cards.map((card) => ({ ...card, expiryYear: 2025 })),
          };
        });
      });
      await openTab(page, 'Cards');
      await pressButton(page, /^First Bank, Verve/);
      await waitForText(page, 'This card has expired');
      await captureScreen('expired');
    },
  },
];
