import type { OperationName } from '@aljihu/contracts';
import { createUserWithCard, type CardOptions } from '@aljihu/dev/harness/builders/cards';
import { createAccountNumber } from '@aljihu/dev/sandbox/testData';
import { screen } from '@testing-library/react-native';
import { backend } from './backend';
import { fillField, pressControl } from './controlSteps';
import type { EmulatorPlatform } from './createEmulatorPlatform';
import { renderSignedInApp } from './renderApp';

export const PAY_BUTTON = /^Pay ₦/;

/** Goes from Home to Send, and selects accountNumber at GTBank. */
export async function enterRecipient(accountNumber: string) {
  await pressControl('Send');
  await fillField('Account number', accountNumber);
  await pressControl('GTBank');
}

export async function submitTransferForm(accountNumber: string, amountText = '2000') {
  await enterRecipient(accountNumber);
  await fillField('Amount', amountText);
  await pressControl('Continue');
}

/** Goes from Home to Power, and enters meterNumber at Ikeja. */
export async function fillPowerForm(meterNumber: string, amountText = '1000') {
  await pressControl('Power');
  await pressControl(/^Ikeja/);
  await fillField('Meter number', meterNumber);
  await fillField('Amount', amountText);
}

export async function reviewAndConfirm() {
  await pressControl('Continue');
  await pressControl(PAY_BUTTON);
}

export async function renderAppWithCard(options?: CardOptions) {
  const user = await createUserWithCard(backend, options);
  return { user, ...(await renderSignedInApp(user)) };
}

/** Starts the app for a new user with a card, on the Review of a ₦2,000 transfer. */
export async function renderTransferReview({
  accountNumber = createAccountNumber(),
  ...cardOptions
}: CardOptions & { accountNumber?: string } = {}) {
  const app = await renderAppWithCard(cardOptions);
  await submitTransferForm(accountNumber);
  await screen.findByLabelText(PAY_BUTTON);
  return {
    ...app,
    accountNumber,
    listTransfers: () => backend.sandbox.listDeliveries({ target: accountNumber }),
  };
}

/** Simulates a changed Settings document, which test files share and therefore cannot edit. */
export function overrideResponse(
  { firebase }: EmulatorPlatform,
  operation: OperationName,
  fields: object,
) {
  firebase.interceptCalls(operation, async (sendRequest) => ({
    ...((await sendRequest()) as object),
    ...fields,
  }));
}
