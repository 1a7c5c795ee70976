import { ApiError } from '@aljihu/contracts';
import { createFakePlatform } from '@aljihu/dev/fakes/createFakePlatform';
import { ConnectionError } from '../platform/ConnectionError';
import { createRuntime } from '../runtime/createRuntime';
import { buildTransaction } from '../testing/buildTransaction';
import { loadPaymentAttempts, type PaymentAttempt } from './paymentAttemptStorage';
import { sendPaymentAttempt } from './sendPaymentAttempt';

const ATTEMPT: PaymentAttempt = {
  quoteId: 'quote-1',
  idempotencyKey: 'key-1',
  request: { type: 'top_up', amountKobo: 200_000 },
  payment: buildTransaction({ type: 'top_up' }),
};
const RESULT = { transaction: ATTEMPT.payment };

function createSender(respond: () => unknown = () => RESULT) {
  const platform = createFakePlatform();
  platform.firebase.interceptCalls('confirmPayment', respond);
  return {
    platform,
    sendAttempt: () =>
      sendPaymentAttempt(createRuntime(platform), ATTEMPT, { promptMessage: 'Pay' }),
    listStoredAttempts: () => loadPaymentAttempts(platform.cacheStorage),
  };
}

test('the attempt is in storage when the request is sent', async () => {
  const { platform, sendAttempt, listStoredAttempts } = createSender();
  platform.firebase.interceptCalls('confirmPayment', listStoredAttempts);

  expect(await sendAttempt()).toEqual([ATTEMPT]);
});

test('an answered attempt is deleted', async () => {
  const { sendAttempt, listStoredAttempts } = createSender();

  await sendAttempt();

  expect(await listStoredAttempts()).toEqual([]);
});

test.each([
  new ConnectionError('no answer'),
  new ApiError('internal', 'the function crashed'),
  new ApiError('quote_used', 'another key consumed the quote'),
  new SyntaxError('a proxy answered with HTML'),
])('the outcome stays unknown after %s', async (error) => {
  const { sendAttempt, listStoredAttempts } = createSender(() => Promise.reject(error));

  expect(await sendAttempt()).toBeNull();
  expect(await listStoredAttempts()).toEqual([ATTEMPT]);
});

test('a refusal rejects and leaves nothing to look up', async () => {
  const refusal = new ApiError('card_frozen', 'the card is frozen');
  const { sendAttempt, listStoredAttempts } = createSender(() => Promise.reject(refusal));

  await expect(sendAttempt()).rejects.toBe(refusal);
  expect(await listStoredAttempts()).toEqual([]);
});

test('nothing is sent when the attempt cannot be stored', async () => {
  const { platform, sendAttempt } = createSender();
  platform.cacheStorage.setItem = () => Promise.reject(new Error('the disk is full'));

  await expect(sendAttempt()).rejects.toThrow('the disk is full');
  expect(platform.firebase.calls).toEqual([]);
});

test('a storage error after the answer does not hide the result', async () => {
  const { platform, sendAttempt } = createSender(() => {
    platform.cacheStorage.setItem = () => Promise.reject(new Error('the disk is full'));
    return RESULT;
  });

  expect(await sendAttempt()).toBe(RESULT);
});
