import { createDraft } from '@aljihu/dev/harness/builders/assistant';
import { addCard, createUserWithCard } from '@aljihu/dev/harness/builders/cards';
import { createAccountNumber, createCardNumber } from '@aljihu/dev/sandbox/testData';
import { screen, waitFor } from '@testing-library/react-native';
import { waitUntilCached } from '../support/activitySteps';
import { openHub } from '../support/assistantSteps';
import { backend } from '../support/backend';
import { pressControl } from '../support/controlSteps';
import { PAY_BUTTON, renderTransferReview } from '../support/paymentSteps';
import { renderSignedInApp } from '../support/renderApp';

const CHECKING_TEXT = "Checking your payment. Don't pay again";

async function renderPendingTransfer() {
  const app = await renderTransferReview({ accountNumber: createAccountNumber('pending') });
  await pressControl(PAY_BUTTON);
  await screen.findByText(/is on its way to/);
  return app;
}

describe('a lost response', () => {
  test('Result keeps checking, then shows the one payment that was made', async () => {
    const { platform, listTransfers } = await renderTransferReview();
    platform.firebase.dropResponses('confirmPayment');
    const resumeLookup = platform.firebase.delayRequests('resolvePaymentAttempt');

    await pressControl(PAY_BUTTON);
    await screen.findByText(/^The answer didn't reach your phone/);
    resumeLookup();

    await screen.findByText('Successful');
    expect(await listTransfers()).toHaveLength(1);
  });

  test('a request that arrives after "Nothing was paid" moves no money', async () => {
    const { platform, listTransfers } = await renderTransferReview();
    const delayedRequests: (() => Promise<unknown>)[] = [];
    platform.firebase.interceptCalls('confirmPayment', (sendRequest) => {
      delayedRequests.push(sendRequest);
      throw new Error('the request timed out');
    });
    await pressControl(PAY_BUTTON);
    await screen.findByText(/^This payment never reached us/);

    await expect(delayedRequests[0]!()).rejects.toMatchObject({ code: 'quote_expired' });

    expect(await listTransfers()).toEqual([]);
  });

  test('after a restart offline, Home keeps checking until it finds the payment', async () => {
    const { platform, restartApp, listTransfers } = await renderTransferReview();
    platform.firebase.interceptCalls('confirmPayment', (sendRequest) =>
      sendRequest().then(() => new Promise(() => {})),
    );
    await pressControl(PAY_BUTTON);
    await waitFor(async () => expect(await listTransfers()).toHaveLength(1));

    platform.network.setOnline(false);
    await restartApp();
    await screen.findByText(CHECKING_TEXT);
    platform.network.setOnline(true);
    await screen.findByText('We found your payment');
    await pressControl('See status');
    await screen.findByText('Successful');
    await pressControl('Done');

    await screen.findByText('Rail balance');
    expect(screen.queryByLabelText('See status')).toBeNull();
  });
});

describe('a pending payment', () => {
  test('a late failure returns the money to the Rail, which then pays the retry', async () => {
    const { accountNumber } = await renderPendingTransfer();

    await backend.sandbox.failOperation(accountNumber);
    await screen.findByText('₦2,000.00 is back in your Rail, ready to use.');
    await pressControl('Try again');

    expect(await screen.findByLabelText(/^Pay with Rail, ₦2,000.00 available/)).toBeVisible();
  });

  test('its Live Activity ends after the user has left Result', async () => {
    const { platform, accountNumber } = await renderPendingTransfer();
    await pressControl('Done');
    await screen.findByText('In progress');

    await backend.sandbox.settleOperation(accountNumber);

    await waitFor(() =>
      expect(platform.liveActivity.events.at(-1)).toMatchObject({ type: 'end', progress: 1 }),
    );
    expect(screen.queryByText('In progress')).toBeNull();
  });

  test('its Live Activity ends after a restart', async () => {
    const app = await renderPendingTransfer();
    const { platform, accountNumber, restartApp } = app;
    await waitUntilCached(app, 'liveStatuses');
    await restartApp();

    await backend.sandbox.settleOperation(accountNumber);

    await waitFor(() => expect(platform.liveActivity.events.at(-1)).toMatchObject({ type: 'end' }));
  });

  test('it completes with notifications refused and Live Activities off', async () => {
    const { platform, accountNumber } = await renderTransferReview({
      accountNumber: createAccountNumber('pending'),
    });
    platform.notifications.permission.requestResult = 'denied';
    platform.liveActivity.isEnabled = false;
    await pressControl(PAY_BUTTON);
    await screen.findByText('Notifications are turned off');

    await backend.sandbox.settleOperation(accountNumber);

    expect(await screen.findByText('Successful')).toBeVisible();
  });
});

describe('a card charge', () => {
  test('a challenge opens by itself, and completes although the browser reports a dismissal', async () => {
    const { platform } = await renderTransferReview({
      cardNumber: createCardNumber('challengeAfterFee'),
    });
    platform.browser.handlePage = async (url) => {
      await backend.sandbox.completeChallenge(url);
      return 'dismissed';
    };

    await pressControl(PAY_BUTTON);

    expect(await screen.findByText('Successful')).toBeVisible();
  });

  test('a cancelled challenge takes no money and offers other sources', async () => {
    await renderTransferReview({ cardNumber: createCardNumber('challengeAfterFee') });
    await pressControl(PAY_BUTTON);

    await pressControl('Cancel this payment');

    await screen.findByText('No money was taken.');
    expect(screen.getByText('Pay another way')).toBeVisible();
  });

  test('after a decline, one tap opens Review with another card', async () => {
    const { user, listTransfers } = await renderTransferReview({
      cardNumber: createCardNumber('declinedAfterFee'),
    });
    await addCard(backend, user, { cardNumber: createCardNumber('succeeds', { brand: 'visa' }) });
    await pressControl(PAY_BUTTON);

    await pressControl(/^Visa/);
    await screen.findByLabelText(/^Pay with Visa/);
    await pressControl(PAY_BUTTON);

    await screen.findByText('Successful');
    expect(await listTransfers()).toHaveLength(1);
  });

  test("after a decline, paying with another card completes the assistant's draft", async () => {
    const cardNumber = createCardNumber('declinedAfterFee');
    const user = await createUserWithCard(backend, { cardNumber });
    const draft = await createDraft(user);
    await addCard(backend, user, { cardNumber: createCardNumber('succeeds', { brand: 'visa' }) });
    await renderSignedInApp(user);
    await openHub();
    await pressControl('Needs you');
    await pressControl('Confirm');
    await pressControl(PAY_BUTTON);

    await pressControl(/^Visa/);
    await pressControl(PAY_BUTTON);

    await screen.findByText('Successful');
    const { items } = await user.client.listAssistantItems({});
    expect(items).toMatchObject([{ id: draft.id, kind: 'action_done' }]);
  });
});
