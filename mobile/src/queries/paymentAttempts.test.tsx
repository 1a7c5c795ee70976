import { ApiError } from '@aljihu/contracts';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import type { PaymentAttempt } from '../services/paymentAttemptStorage';
import { buildTransaction } from '../testing/buildTransaction';
import { createScreenWrapper } from '../testing/createScreenWrapper';
import { useAttemptOutcome, useConfirmPayment } from './paymentAttempts';

const BILL_ATTEMPT: PaymentAttempt = {
  quoteId: 'quote-1',
  idempotencyKey: 'key-1',
  request: {
    type: 'airtime',
    billerSlug: 'mtn',
    customerId: '+2348031234567',
    amountKobo: 200_000,
  },
  payment: buildTransaction({ type: 'airtime' }),
};
const NOT_PAID_EVENTS = [{ type: 'start' }, { type: 'end', title: 'Airtime: Nothing was paid' }];

async function confirmBill({ wrapper }: ReturnType<typeof createScreenWrapper>) {
  const { result } = renderHook(useConfirmPayment, { wrapper });
  act(() => result.current.mutate({ attempt: BILL_ATTEMPT, promptMessage: 'Pay' }));
  await waitFor(() => expect(result.current.status).toMatch(/success|error/));
}

test('a cancelled prompt starts no Lock Screen status', async () => {
  const app = createScreenWrapper();
  app.platform.biometrics.result = 'cancelled';

  await confirmBill(app);

  expect(app.platform.liveActivity.events).toEqual([]);
});

test("a refusal ends the bill's Lock Screen status", async () => {
  const app = createScreenWrapper();
  app.platform.firebase.interceptCalls('confirmPayment', () => {
    throw new ApiError('card_frozen', 'the card is frozen');
  });

  await confirmBill(app);

  expect(app.platform.liveActivity.events).toMatchObject(NOT_PAID_EVENTS);
});

test('an unanswered bill stays pending on the Lock Screen', async () => {
  const app = createScreenWrapper();
  app.platform.firebase.dropRequests('confirmPayment');

  await confirmBill(app);

  expect(app.platform.liveActivity.events).toMatchObject([{ title: 'Airtime: Pending' }]);
});

test('a lookup that finds no payment ends the Lock Screen status', async () => {
  const app = createScreenWrapper();
  app.platform.firebase.dropRequests('confirmPayment');
  app.platform.firebase.interceptCalls('resolvePaymentAttempt', () => ({ result: null }));
  await confirmBill(app);

  const { result } = renderHook(() => useAttemptOutcome(BILL_ATTEMPT), { wrapper: app.wrapper });
  await waitFor(() => expect(result.current.data).toBeNull());

  expect(app.platform.liveActivity.events).toMatchObject(NOT_PAID_EVENTS);
});
