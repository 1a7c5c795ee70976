import { ApiError, MINUTE_MS } from '@aljihu/contracts';
import { createUserWithCard, verifyUser } from '@aljihu/dev/harness/builders/cards';
import { createUserWithBalance, sendTransfer } from '@aljihu/dev/harness/builders/payments';
import { createAccountNumber, createCardNumber, getHolderName } from '@aljihu/dev/sandbox/testData';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { saveTrustedContact } from '../support/accessSteps';
import { backend } from '../support/backend';
import { fillField, pressAndroidBack, pressControl } from '../support/controlSteps';
import {
  enterRecipient,
  PAY_BUTTON,
  renderAppWithCard,
  renderTransferReview,
  submitTransferForm,
} from '../support/paymentSteps';
import { renderSignedInApp } from '../support/renderApp';

describe('the form', () => {
  test('₦49.99 is refused and ₦50 is accepted', async () => {
    await renderAppWithCard();
    await enterRecipient(createAccountNumber());

    await fillField('Amount', '49.99');
    await screen.findByText('The smallest amount is ₦50.00.');
    expect(screen.getByLabelText('Continue')).toBeDisabled();

    await fillField('Amount', '50');
    await waitFor(() => expect(screen.getByLabelText('Continue')).toBeEnabled());
  });

  test('an unknown account shows "Account not found" and cannot continue', async () => {
    await renderAppWithCard();

    await enterRecipient(createAccountNumber('notFound'));
    await fillField('Amount', '2000');

    await screen.findByText('Account not found');
    expect(screen.getByLabelText('Continue')).toBeDisabled();
  });

  test('an unavailable bank offers a retry and keeps the form', async () => {
    const accountNumber = createAccountNumber();
    const { platform } = await renderAppWithCard();
    const restoreBank = platform.firebase.interceptCalls('resolveAccount', () => {
      throw new ApiError('bank_unavailable', 'the bank did not answer');
    });
    await enterRecipient(accountNumber);
    await fillField('Amount', '2000');
    await screen.findByText("This bank isn't responding");

    restoreBank();
    await pressControl('Try again');

    await screen.findByText(getHolderName(accountNumber));
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('2000');
  });

  test('a phone number is offered as an account, and Review names the chosen bank', async () => {
    await renderAppWithCard();
    await pressControl('Send');
    await fillField('Account number', '0803 123 4567');

    await pressControl('Use 8031234567');
    await screen.findByLabelText('Likely bank: OPay');
    await pressControl('Likely bank: PalmPay');
    await fillField('Amount', '2k');
    await pressControl('Continue');

    await screen.findByLabelText('Pay ₦2,000.00');
    expect(screen.getByText('PalmPay')).toBeVisible();
  });

  test('a pasted chat message fills the account, bank and amount', async () => {
    const { platform } = await renderAppWithCard();
    platform.clipboard.text = '0123456789 GTB Ada 5k';

    await pressControl('Send');
    await pressControl('Paste');

    await screen.findByText('GTBank · 0123456789');
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('5,000');
  });

  test('a pasted card number never leaves the phone', async () => {
    const { platform } = await renderAppWithCard();
    await pressControl('Send');

    await fillField('Account number', `my card is ${createCardNumber()}`);

    await screen.findByText(/^Remove the card number/);
    expect(platform.firebase.countCalls('extractTransferDetails')).toBe(0);
  });

  test('search finds a past recipient by account number', async () => {
    const user = await createUserWithCard(backend);
    const { target } = await sendTransfer(user);
    const otherTransfer = await sendTransfer(user);
    await renderSignedInApp(user);
    await pressControl('Send');
    await pressControl('Search');

    await fillField('Name, bank or account number', target);
    await waitFor(() =>
      expect(screen.queryByLabelText(new RegExp(otherTransfer.target))).not.toBeOnTheScreen(),
    );
    await pressControl(new RegExp(target));

    await waitFor(() => expect(screen.getByLabelText('Account number')).toHaveDisplayValue(target));
  });
});

describe('Review', () => {
  test('the first transfer asks for the name of the sender', async () => {
    await renderSignedInApp(await createUserWithCard(backend, { name: null }));
    await submitTransferForm(createAccountNumber());

    await fillField('Full name', 'Ngozi Okafor');
    await pressControl('Save');

    await screen.findByLabelText(PAY_BUTTON);
    expect(screen.getByText('Ngozi Okafor')).toBeVisible();
  });

  test('a double tap prompts and pays once', async () => {
    const { platform, listTransfers } = await renderTransferReview();
    const button = screen.getByLabelText(PAY_BUTTON);

    // One act batches both presses before the render that disables the button.
    act(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    await screen.findByText('Successful');
    expect(platform.biometrics.prompts).toHaveLength(1);
    expect(await listTransfers()).toHaveLength(1);
  });

  test('a cancelled prompt sends nothing and leaves Review usable', async () => {
    const { platform } = await renderTransferReview();
    platform.biometrics.result = 'cancelled';

    await pressControl(PAY_BUTTON);
    await waitFor(() => expect(platform.biometrics.prompts).toHaveLength(1));
    platform.biometrics.result = 'success';
    await pressControl(PAY_BUTTON);

    await screen.findByText('Successful');
    expect(platform.firebase.countCalls('confirmPayment')).toBe(1);
  });

  test('a prompt that never resolves times out, and leaves Review usable', async () => {
    const { platform } = await renderTransferReview();
    platform.biometrics.result = 'unresolved';

    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
    fireEvent.press(screen.getByLabelText(PAY_BUTTON));
    await jest.advanceTimersByTimeAsync(2 * MINUTE_MS);
    jest.useRealTimers();

    await screen.findByText(/^Confirming took too long/);
    expect(screen.getByLabelText(PAY_BUTTON)).toBeEnabled();
    expect(platform.firebase.countCalls('confirmPayment')).toBe(0);
  });

  test('Back is blocked while the payment is being sent', async () => {
    const { platform } = await renderTransferReview();
    const resumeRequest = platform.firebase.delayRequests('confirmPayment');
    await pressControl(PAY_BUTTON);
    await waitFor(() => expect(screen.getByLabelText(PAY_BUTTON)).toBeBusy());

    await pressControl('Back');
    await screen.findByText(/^Your payment is being sent/);
    resumeRequest();

    expect(await screen.findByText('Successful')).toBeVisible();
  });

  test('a refusal for missing recovery leads to its set-up, and then to the quote', async () => {
    const { platform } = await renderAppWithCard();
    // A user who has a card always has a recovery method, so the refusal is supplied here.
    const stopRefusing = platform.firebase.interceptCalls('createQuote', () => {
      throw new ApiError('recovery_required', 'recoveryMethod is none');
    });
    await submitTransferForm(createAccountNumber());

    await pressControl('Set up recovery');
    stopRefusing();
    await saveTrustedContact();

    expect(await screen.findByLabelText('Pay ₦2,000.00')).toBeVisible();
  });

  test('an expired quote is renewed, and needs a second confirmation', async () => {
    const { platform } = await renderTransferReview();
    const stopRefusing = platform.firebase.interceptCalls('confirmPayment', () => {
      throw new ApiError('quote_expired', 'the quote is past expiresAt');
    });
    await pressControl(PAY_BUTTON);
    await screen.findByText('Nothing was paid');

    stopRefusing();
    await pressControl(PAY_BUTTON);

    await screen.findByText('Successful');
    expect(platform.firebase.countCalls('createQuote')).toBe(2);
  });

  test('a card that was frozen after the quote is refused, with other sources offered', async () => {
    const { user, listTransfers } = await renderTransferReview();
    await user.client.freezeCard({ cardId: user.card.id });

    await pressControl(PAY_BUTTON);

    await screen.findByText('Pay another way');
    expect(await listTransfers()).toEqual([]);
  });

  test('the source sheet moves a payment from the Rail to a card', async () => {
    await renderSignedInApp(await createUserWithBalance(backend, 500_000));
    await submitTransferForm(createAccountNumber());
    await screen.findByLabelText(PAY_BUTTON);

    await pressControl(/^Pay with Rail/);
    await pressControl(/^Verve/);
    await screen.findByLabelText(/^Pay with Verve/);
    await pressControl(PAY_BUTTON);

    expect(await screen.findByText('Card charged')).toBeVisible();
  });

  test("a limit refusal leads to verification, and then to the card's limits", async () => {
    const { user } = await renderAppWithCard();
    await submitTransferForm(createAccountNumber(), '80,000');

    await pressControl('Verify to raise it');
    await verifyUser(user);
    await pressControl('Back');

    await screen.findByText('This card can pay up to ₦50,000.00 at a time.');
    expect(screen.getByLabelText('Change card limits')).toBeEnabled();
  });
});

describe("Android's Back", () => {
  test('closes an open sheet and stays on its screen', async () => {
    await renderTransferReview();
    await pressControl(/^Pay with Verve/);
    await screen.findByTestId('bottom-sheet');

    pressAndroidBack();

    expect(await screen.findByLabelText(PAY_BUTTON)).toBeVisible();
  });

  test('goes from Result to Home', async () => {
    await renderTransferReview();
    await pressControl(PAY_BUTTON);
    await screen.findByText('Successful');

    pressAndroidBack();

    expect(await screen.findByText('Rail balance')).toBeVisible();
  });
});
