import { buildTransferRequest, createPaymentAttempt } from '@aljihu/dev/harness/builders/payments';
import { expect, test } from 'vitest';
import { collectOutcomes } from './testing/runConcurrently';
import { startPaymentTest } from './testing/startPaymentTest';

test('returns the payment whose response was lost', async () => {
  const { user } = await startPaymentTest();
  const attempt = await createPaymentAttempt(user, buildTransferRequest());
  const result = await user.client.confirmPayment(attempt);

  expect(await user.client.resolvePaymentAttempt(attempt)).toEqual({ result });
});

test('a delayed confirm cannot commit after a lookup found nothing', async () => {
  const { user } = await startPaymentTest();
  const attempt = await createPaymentAttempt(user, buildTransferRequest());

  expect(await user.client.resolvePaymentAttempt(attempt)).toEqual({ result: null });
  await expect(user.client.confirmPayment(attempt)).rejects.toMatchObject({
    code: 'quote_expired',
  });
});

test('a lookup that races the confirm agrees with what the partner did', async () => {
  const { sandbox, user } = await startPaymentTest();
  const attempt = await createPaymentAttempt(user, buildTransferRequest());

  const [, { result }] = await Promise.all([
    collectOutcomes([user.client.confirmPayment(attempt)]),
    user.client.resolvePaymentAttempt(attempt),
  ]);

  expect(await sandbox.listDeliveries()).toHaveLength(result === null ? 0 : 1);
});

test('finds nothing when the unused quote has been deleted', async () => {
  const { backend, user } = await startPaymentTest();
  const attempt = await createPaymentAttempt(user, buildTransferRequest());
  await backend.database.quotes.doc(attempt.quoteId).delete();

  expect(await user.client.resolvePaymentAttempt(attempt)).toEqual({ result: null });
});
