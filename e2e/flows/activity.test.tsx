import { DAY_MS, getLagosDay } from '@aljihu/contracts';
import { createUser } from '@aljihu/dev/harness/builders/access';
import { fillActivityPage } from '@aljihu/dev/harness/builders/activity';
import { createUserWithCard } from '@aljihu/dev/harness/builders/cards';
import {
  buyAirtime,
  buyPower,
  reloadTransaction,
  sendPendingTransfer,
  sendTransfer,
} from '@aljihu/dev/harness/builders/payments';
import {
  createAccountNumber,
  createCardNumber,
  createMeterNumber,
} from '@aljihu/dev/sandbox/testData';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { openActivity } from '../support/activitySteps';
import { backend } from '../support/backend';
import { fillField, pressControl } from '../support/controlSteps';
import { createEmulatorPlatform } from '../support/createEmulatorPlatform';
import { renderSignedInApp } from '../support/renderApp';

describe('Activity', () => {
  let user;
  let platform;

  function enterSearchText(text) {
    fireEvent.changeText(screen.getByLabelText('Search name, number or amount'), text);
  }

  function expectRowAmounts(expectedAmounts) {
    return waitFor(() => {
      const labels = screen
        .queryAllByLabelText(/, ₦.* · /)
        .map(({ props }) => props.accessibilityLabel);
      expect(labels.map((label) => label.split(', ')[1]).sort()).toEqual(expectedAmounts);
    });
  }

  beforeAll(async () => {
    user = await createUserWithCard(backend);
    await sendTransfer(user, { amountKobo: 20_000, note: 'Owó ilé' });
    await sendTransfer(user, { amountKobo: 40_000, accountNumber: createAccountNumber('fails') });
    await buyAirtime(user, { amountKobo: 30_000 });
  });

  beforeEach(async () => {
    ({ platform } = await renderSignedInApp(user));
    await openActivity();
  });

  test('opens with one call', async () => {
    await expectRowAmounts(['₦100.00', '₦200.00', '₦300.00', '₦400.00']);

    expect(platform.firebase.countCalls('listTransactions')).toBe(1);
    expect(platform.firebase.countCalls('getMonthSummary')).toBe(0);
  });

  test('shows a refund and its destination', () => {
    expect(screen.getByLabelText(/₦400.00, Failed.*Returned to your Rail/)).toBeOnTheScreen();
  });

  test('finds a note typed without tone marks', async () => {
    enterSearchText('owo ile');

    await expectRowAmounts(['₦200.00']);
  });

  test('continues a search past a page with no match', async () => {
    const emptyPage = {
      transactions: [],
      nextCursor: { id: 'z', createdAt: Date.now() + DAY_MS },
      currentMonth: null,
    };
    platform.firebase.interceptCalls('listTransactions', (sendRequest, { input }) =>
      input.cursor ? sendRequest() : emptyPage,
    );

    enterSearchText('owo ile');

    await expectRowAmounts(['₦200.00']);
  });

  test('refuses to search for a card number', async () => {
    enterSearchText(user.cardNumber);

    expect(await screen.findByText(/^Remove the card number/)).toBeOnTheScreen();
  });

  test.each([
    ['Type', 'Transfer', ['₦200.00', '₦400.00']],
    ['Status', 'Failed', ['₦400.00']],
    ['Source', 'Rail', ['₦300.00']],
  ])('filters by %s', async (filterName, optionName, expectedAmounts) => {
    await pressControl(filterName);
    await pressControl(optionName);

    await expectRowAmounts(expectedAmounts);
  });

  test('offers to show everything when a date range has no payment', async () => {
    await pressControl('Date');
    await pressControl('To, Choose');
    await fillField('Date picker', getLagosDay(Date.now() - 2 * DAY_MS));
    await pressControl('Done');

    await pressControl('Show everything');

    await expectRowAmounts(['₦100.00', '₦200.00', '₦300.00', '₦400.00']);
  });

  test("moves from this month's total to the previous month's", async () => {
    expect(screen.getByText('₦600.00')).toBeOnTheScreen();

    await pressControl('Previous month');

    expect(await screen.findByText('₦0.00')).toBeOnTheScreen();
  });
});

test('Activity loads further pages until the history ends', async () => {
  const user = await createUserWithCard(backend);
  await fillActivityPage(user);
  const { platform } = await renderSignedInApp(user);
  await openActivity();

  await pressControl('Show more');

  await waitFor(() => expect(screen.queryByLabelText('Show more')).not.toBeOnTheScreen());
  expect(platform.firebase.countCalls('listTransactions')).toBe(2);
});

describe('Receipt', () => {
  async function openReceipt(createPayment, cardOptions) {
    const user = await createUserWithCard(backend, cardOptions);
    const transaction = await createPayment(user);
    const platform = createEmulatorPlatform();
    platform.notifications.launchNotification = {
      title: '',
      body: '',
      url: `aljihu://receipt/${transaction.id}`,
    };
    await renderSignedInApp(user, platform);
    await screen.findByText(transaction.reference);
    return { user, transaction, platform };
  }

  test('is shared as text', async () => {
    const { platform, transaction } = await openReceipt(sendTransfer);

    await pressControl('Share');
    await pressControl('As text');

    await waitFor(() =>
      expect(platform.sharing.sharedTexts).toEqual([
        expect.stringContaining(transaction.sessionId),
      ]),
    );
  });

  test('is shared as an image that warns of a pending payment', async () => {
    const { platform } = await openReceipt(sendPendingTransfer);

    await pressControl('Share');
    await pressControl('As image');

    await waitFor(() => expect(platform.sharing.sharedImageCount).toBe(1));
    expect(
      within(screen.getByTestId('bottom-sheet')).getByText('Not proof of payment'),
    ).toBeOnTheScreen();
  });

  test('follows a push that reports the result', async () => {
    const { user, platform, transaction } = await openReceipt(sendPendingTransfer);
    await backend.sandbox.settleOperation(transaction.target);
    await waitFor(async () =>
      expect((await reloadTransaction(user, transaction)).status).toBe('success'),
    );

    platform.notifications.receiveNotification({ title: '', body: '', url: null });

    // The timeout is shorter than the receipt's poll interval.
    expect(await screen.findByText('Successful', {}, { timeout: 5000 })).toBeOnTheScreen();
  });

  test('shows a late power token after Check again, and copies it', async () => {
    const { user, platform, transaction } = await openReceipt((buyer) =>
      buyPower(buyer, { customerId: createMeterNumber('lateToken') }),
    );
    expect(screen.getByText('Token pending')).toBeOnTheScreen();
    await backend.sandbox.deliverPowerToken(transaction.target);

    await pressControl('Check again');
    await pressControl('Copy: Token');

    const { token } = await reloadTransaction(user, transaction);
    expect(platform.clipboard.text).toBe(token);
  });

  test("completes the bank's challenge", async () => {
    const { platform } = await openReceipt(sendTransfer, {
      cardNumber: createCardNumber('challengeAfterFee'),
    });
    platform.browser.handlePage = async (url) => {
      await backend.sandbox.completeChallenge(url);
      return 'dismissed';
    };

    await pressControl('Approve with your bank');

    expect(await screen.findByText('Successful')).toBeOnTheScreen();
  });

  test("cancels the bank's challenge", async () => {
    await openReceipt(sendTransfer, { cardNumber: createCardNumber('challengeAfterFee') });

    await pressControl('Cancel this payment');

    expect(
      await screen.findByText('The bank approval was cancelled. No money was taken.'),
    ).toBeOnTheScreen();
  });

  test("is not found through a link to another user's payment", async () => {
    const transfer = await sendTransfer(await createUserWithCard(backend));
    const { platform } = await renderSignedInApp(await createUser(backend));

    platform.links.receiveUrl(`aljihu://receipt/${transfer.id}`);

    expect(await screen.findByText("We couldn't find that in your account.")).toBeOnTheScreen();
  });
});
