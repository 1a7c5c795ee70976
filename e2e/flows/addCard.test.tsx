import {
  createPhoneNumber,
  createUser,
  type UserOptions,
} from '@aljihu/dev/harness/builders/access';
import { createCardNumber, type CardOutcome } from '@aljihu/dev/sandbox/testData';
import { screen, waitFor } from '@testing-library/react-native';
import { backend } from '../support/backend';
import { confirmFeeSheet, getCardTileLabel, openFeeSheet } from '../support/cardSteps';
import { fillField, pressControl, pressSheetButton } from '../support/controlSteps';
import { renderSignedInApp } from '../support/renderApp';

async function renderFeeSheet(outcome?: CardOutcome, userOptions?: UserOptions) {
  const app = await renderSignedInApp(await createUser(backend, userOptions));
  await openFeeSheet();
  return { ...app, cardNumber: createCardNumber(outcome) };
}

function listCharges(cardNumber: string) {
  return backend.sandbox.listCharges({ target: cardNumber });
}

async function expectCardAddedOnce(cardNumber: string) {
  await screen.findByText('Bank cards');
  const tileLabel = getCardTileLabel({ last4: cardNumber.slice(-4) });
  expect(await screen.findByLabelText(tileLabel)).toBeOnTheScreen();
  expect(await listCharges(cardNumber)).toHaveLength(1);
}

test('adds the card when Android reports a completed form as dismissed', async () => {
  const { platform, cardNumber } = await renderFeeSheet();

  await confirmFeeSheet(platform, { cardNumber, browserResult: 'dismissed' });

  await expectCardAddedOnce(cardNumber);
});

test('recovery set-up comes between the fee sheet and the form', async () => {
  const { platform, cardNumber } = await renderFeeSheet('succeeds', { recoveryMethod: 'none' });

  await confirmFeeSheet(platform, { cardNumber });
  await pressControl(/^Trusted contact/);
  expect(platform.browser.openedUrls).toEqual([]);
  await fillField("Your contact's phone number", createPhoneNumber());
  await pressControl('Save trusted contact');

  await expectCardAddedOnce(cardNumber);
});

test('closing the form returns to the fee sheet without a prompt', async () => {
  const { platform } = await renderFeeSheet();

  await pressSheetButton('Add card');

  expect(await screen.findByText(/The card form wasn't finished/)).toBeOnTheScreen();
  expect(platform.biometrics.prompts).toEqual([]);
});

test('a foreign card is refused before the prompt', async () => {
  const { platform, cardNumber } = await renderFeeSheet('foreign');

  await confirmFeeSheet(platform, { cardNumber });

  expect(await screen.findByText(/Use a card from a Nigerian bank/)).toBeOnTheScreen();
  expect(platform.biometrics.prompts).toEqual([]);
});

test('leaving after a cancelled prompt cancels the form and charges nothing', async () => {
  const { platform, cardNumber } = await renderFeeSheet();
  platform.biometrics.result = 'cancelled';
  await confirmFeeSheet(platform, { cardNumber });
  await screen.findByText(/Nothing has been charged yet/);

  await pressControl('Back');

  await waitFor(() => expect(platform.firebase.countCalls('cancelCardForm')).toBe(1));
  expect(platform.firebase.countCalls('addCard')).toBe(0);
});

test('a cancelled prompt can be repeated without typing the card again', async () => {
  const { platform, cardNumber } = await renderFeeSheet();
  platform.biometrics.result = 'cancelled';
  await confirmFeeSheet(platform, { cardNumber });
  await screen.findByText(/Nothing has been charged yet/);

  platform.biometrics.result = 'success';
  await pressControl('Pay ₦100.00 and add card');

  await expectCardAddedOnce(cardNumber);
  expect(platform.browser.openedUrls).toHaveLength(1);
});

test('a lost response says not to pay again, then lists the card', async () => {
  const { platform, cardNumber } = await renderFeeSheet();
  platform.firebase.dropResponses('addCard');
  const releaseLookup = platform.firebase.delayRequests('cancelCardForm');

  await confirmFeeSheet(platform, { cardNumber });
  await screen.findByText(/Don't pay again/);
  releaseLookup();

  await expectCardAddedOnce(cardNumber);
});

test('a lost request ends with no money taken', async () => {
  const { platform, cardNumber } = await renderFeeSheet();
  platform.firebase.dropRequests('addCard');

  await confirmFeeSheet(platform, { cardNumber });

  expect(await screen.findByText(/didn't reach us. No money was taken/)).toBeOnTheScreen();
  expect(await listCharges(cardNumber)).toEqual([]);
});

test("adds the card after the bank's challenge", async () => {
  const { platform, cardNumber } = await renderFeeSheet('challenge');
  await confirmFeeSheet(platform, { cardNumber });
  await screen.findByLabelText('Approve with your bank');
  platform.browser.handlePage = async (url) => {
    await backend.sandbox.completeChallenge(url);
    return 'redirected';
  };

  await pressControl('Approve with your bank');

  await expectCardAddedOnce(cardNumber);
});

test('after a restart, Cards leads to the unfinished challenge', async () => {
  const { platform, cardNumber, restartApp } = await renderFeeSheet('challenge');
  await confirmFeeSheet(platform, { cardNumber });
  await screen.findByLabelText('Approve with your bank');

  await restartApp();
  await pressControl('Cards');
  await pressControl(/Not added yet/);

  expect(await screen.findByLabelText('Approve with your bank')).toBeOnTheScreen();
});

test('a failed activation says that the fee is going back to the card', async () => {
  const { platform, cardNumber } = await renderFeeSheet('activationFails');

  await confirmFeeSheet(platform, { cardNumber });

  expect(await screen.findByText(/₦100.00 is going back to your card/)).toBeOnTheScreen();
  expect(screen.getByText('Card not added')).toBeOnTheScreen();
});
