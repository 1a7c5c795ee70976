import { buildTransferRequest, GTBANK_CODE } from '@aljihu/dev/harness/builders/payments';
import { createAccountNumber, createMeterNumber } from '@aljihu/dev/sandbox/testData';
import { expect, test } from 'vitest';
import { NAME_LOOKUP_RATE_LIMIT, PARTNER_QUERY_RATE_LIMIT, QUOTE_RATE_LIMIT } from './rateLimits';
import { startPaymentTest } from './testing/startPaymentTest';

const OPERATIONS = {
  createQuote: { limit: QUOTE_RATE_LIMIT, input: buildTransferRequest() },
  resolveAccount: {
    limit: NAME_LOOKUP_RATE_LIMIT,
    input: { bankCode: GTBANK_CODE, accountNumber: createAccountNumber() },
  },
  validateCustomer: {
    limit: NAME_LOOKUP_RATE_LIMIT,
    input: { billerSlug: 'ikedc', customerId: createMeterNumber() },
  },
  listPlans: { limit: PARTNER_QUERY_RATE_LIMIT, input: { billerSlug: 'mtn' } },
};

test.each(Object.entries(OPERATIONS))('%s is rate-limited', async (operation, { limit, input }) => {
  const { backend, user } = await startPaymentTest();
  const callOperation = () =>
    user.connection.callFunction('handleWalletCall', { operation, input });
  await callOperation();

  const counters = await backend.database.rateLimits.get();
  await Promise.all(
    counters.docs.map(({ ref }) => ref.update({ requestCount: limit.maxRequestCount })),
  );

  await expect(callOperation()).rejects.toMatchObject({ code: 'rate_limited' });
});
