import { createUser } from '../../harness/builders/access';
import { createCardNumber, type CardOutcome } from '../../sandbox/testData';
import type { Phone, Scenario, ScenarioContext } from '../Scenario';
import { openTab, pressButton, waitForText } from '../steps';

async function openFeeSheet({ page, backend, openApp }: ScenarioContext): Promise<Phone> {
  const phone = await openApp({ user: await createUser(backend) });
  await openTab(page, 'Cards');
  await waitForText(page, 'Contactless');
  await pressButton(page, 'Add card');
  await waitForText(page, 'non-refundable');
  return phone;
}

/** The fake browser closes at once, so checkCardForm is delayed until the form is complete. */
async function submitForm(
  { page, backend }: ScenarioContext,
  phone: Phone,
  outcome: CardOutcome,
  onChecking?: () => Promise<void>,
): Promise<void> {
  const releaseCheck = await phone.evaluateHandle(({ firebase }) =>
    firebase.delayRequests('checkCardForm'),
  );
  await waitForText(page, 'non-refundable');
  await pressButton(page, 'Add card');
  await waitForText(page, 'Checking your card');
  await onChecking?.();
  const formUrl = await phone.evaluate(({ browser }) => browser.openedUrls.at(-1) ?? '');
  const cardNumber = createCardNumber(outcome, { brand: 'mastercard' });
  await backend.sandbox.completeCardForm(formUrl, { cardNumber });
  await releaseCheck.evaluate((undoFault) => undoFault());
}

export const scenarios: Scenario[] = [
  {
    name: 'outcomes',
    async run(context) {
      const { page, captureScreen } = context;
      const phone = await openFeeSheet(context);
      await captureScreen('fee-sheet');
      await pressButton(page, 'Add card');
      await waitForText(page, "The card form wasn't finished");
      await captureScreen('form-closed');
      await submitForm(context, phone, 'foreign', () => captureScreen('checking'));
      await waitForText(page, 'Use a card from a Nigerian bank');
      await captureScreen('refused');
      await submitForm(context, phone, 'activationFails');
      await waitForText(page, 'Card not added');
      await captureScreen('reversed');
      await pressButton(page, 'Try another card');
      await submitForm(context, phone, 'challenge');
      await waitForText(page, 'Approve with your bank');
      await captureScreen('challenge');
    },
  },
  {
    name: 'interruptions',
    async run(context) {
      const { page, captureScreen } = context;
      const phone = await openFeeSheet(context);
      await phone.evaluate(({ biometrics }) => (biometrics.result = 'cancelled'));
      await submitForm(context, phone, 'succeeds');
      await waitForText(page, 'Nothing has been charged yet');
      await captureScreen('prompt-cancelled');
      const releaseLookup = await phone.evaluateHandle(({ biometrics, firebase }) => {
        biometrics.result = 'success';
        firebase.dropRequests('addCard');
        return firebase.delayRequests('cancelCardForm');
      });
      await pressButton(page, /^Pay ₦/);
      await waitForText(page, 'Checking your payment');
      await captureScreen('lost-response');
      await releaseLookup.evaluate((undoFault) => undoFault());
      await waitForText(page, "didn't reach us");
      await captureScreen('not-received');
    },
  },
];
