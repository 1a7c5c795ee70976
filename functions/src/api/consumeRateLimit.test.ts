import { startTestBackend } from '@aljihu/dev/harness/startTestBackend';
import { expect, test } from 'vitest';
import { consumeRateLimit } from './consumeRateLimit';
import { findOperationEntry, startOperationTest } from './testing/startOperationTest';

const RATE_LIMIT = { name: 'lookup', maxRequestCount: 1, windowMs: 60_000 };

async function startExhaustedBackend() {
  const backend = await startTestBackend();
  await consumeRateLimit(backend, RATE_LIMIT, 'user-1');
  return backend;
}

test('a request past maxRequestCount is refused with the time left in the window', async () => {
  const backend = await startExhaustedBackend();
  backend.clock.skipTime(20_000);

  await expect(consumeRateLimit(backend, RATE_LIMIT, 'user-1')).rejects.toMatchObject({
    code: 'rate_limited',
    parameters: { retryAfterSeconds: 40 },
  });
});

test('the next window accepts a request', async () => {
  const backend = await startExhaustedBackend();
  backend.clock.skipTime(RATE_LIMIT.windowMs);

  await expect(consumeRateLimit(backend, RATE_LIMIT, 'user-1')).resolves.toBeUndefined();
});

test('each subjectId has its own count', async () => {
  await expect(
    consumeRateLimit(await startExhaustedBackend(), RATE_LIMIT, 'user-2'),
  ).resolves.toBeUndefined();
});

test('concurrent requests cannot exceed maxRequestCount', async () => {
  const backend = await startTestBackend();

  const results = await Promise.allSettled(
    Array.from({ length: 5 }, () => consumeRateLimit(backend, RATE_LIMIT, 'user-1')),
  );

  expect(results.filter(({ status }) => status === 'fulfilled').length).toBeLessThanOrEqual(1);
});

test.each([
  ['resolveAccount', 100],
  ['validateCustomer', 100],
  ['createQuote', 200],
  ['listPlans', 400],
  ['getCheckout', 400],
  ['refreshTransaction', 400],
  ['createCardForm', 15],
  ['createCardPinToken', 30],
  ['createCardDetailsPage', 30],
  ['submitVerification', 10],
])('%s is refused after %i requests', async (operation, maxRequestCount) => {
  const { backend, user, input } = await startOperationTest(findOperationEntry(operation));
  await user.client[operation](input);
  const counters = await backend.database.rateLimits.listDocuments();
  await Promise.all(
    counters.map((counter) => counter.update({ requestCount: maxRequestCount - 1 })),
  );
  await user.client[operation](input);

  await expect(user.client[operation](input)).rejects.toMatchObject({ code: 'rate_limited' });
});
