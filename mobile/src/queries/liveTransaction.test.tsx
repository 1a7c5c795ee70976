import {
  FIRST_POLL_DELAY_MS,
  MAX_WAIT_TIMEOUT_MS,
  MINUTE_MS,
  POLL_INTERVAL_MS,
  SECOND_MS,
  type Transaction,
} from '@aljihu/contracts';
import { act, renderHook } from '@testing-library/react-native';
import { buildTransaction } from '../testing/buildTransaction';
import { createScreenWrapper } from '../testing/createScreenWrapper';
import { useLiveTransaction } from './liveTransaction';
import { storeTransaction } from './transactionCache';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Follows a Transaction that never changes on the server, and returns the recording client. */
function followTransaction(fields: Partial<Transaction> = {}) {
  const transaction = buildTransaction({ status: 'pending', ...fields });
  const { platform, queryClient, wrapper } = createScreenWrapper();
  storeTransaction(queryClient, { transaction });
  platform.firebase.interceptCalls('getTransaction', () => ({ transaction }));
  platform.firebase.interceptCalls(
    'waitForTransaction',
    () => new Promise((resolve) => setTimeout(resolve, MAX_WAIT_TIMEOUT_MS, { transaction })),
  );

  renderHook(() => useLiveTransaction(transaction.id), { wrapper });
  return platform.firebase;
}

/** Advances by single seconds, so that React renders between timers. */
async function advanceTime(durationMs: number) {
  for (let elapsedMs = 0; elapsedMs <= durationMs; elapsedMs += SECOND_MS) {
    await act(() => jest.advanceTimersByTimeAsync(SECOND_MS));
  }
}

test('the first minute has only long polls', async () => {
  const firebase = followTransaction();

  await advanceTime(FIRST_POLL_DELAY_MS);

  expect(firebase.calls.map(({ operation }) => operation)).toEqual(
    Array(3).fill('waitForTransaction'),
  );
});

test('after the first minute it polls every 10 seconds', async () => {
  const firebase = followTransaction();

  await advanceTime(FIRST_POLL_DELAY_MS + 3 * POLL_INTERVAL_MS);

  expect(firebase.countCalls('getTransaction')).toBe(3);
});

test('a failed long poll starts the interval early', async () => {
  const firebase = followTransaction();
  firebase.dropRequests('waitForTransaction');

  await advanceTime(POLL_INTERVAL_MS);

  expect(firebase.countCalls('getTransaction')).toBe(1);
});

test('a delayed Transaction is polled once a minute', async () => {
  const firebase = followTransaction({ isDelayed: true });

  await advanceTime(2 * MINUTE_MS);

  expect(firebase.calls.map(({ operation }) => operation)).toEqual(Array(2).fill('getTransaction'));
});

test('a final Transaction is not polled', async () => {
  const firebase = followTransaction({ status: 'success' });

  await advanceTime(2 * MINUTE_MS);

  expect(firebase.calls).toEqual([]);
});
