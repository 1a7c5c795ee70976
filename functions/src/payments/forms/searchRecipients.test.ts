import { MINUTE_MS } from '@aljihu/contracts';
import { sendTransfer } from '@aljihu/dev/harness/builders/payments';
import { createAccountNumber } from '@aljihu/dev/sandbox/testData';
import { expect, test } from 'vitest';
import { startPaymentTest } from '../testing/startPaymentTest';

test('the Send form lists each recipient once, the most recently paid first', async () => {
  const { backend, user } = await startPaymentTest();
  const [first, second] = [createAccountNumber(), createAccountNumber()];
  for (const accountNumber of [first, second, first]) {
    backend.clock.skipTime(MINUTE_MS);
    await sendTransfer(user, { accountNumber });
  }

  const { recipients } = await user.client.getSendForm({});

  expect(recipients.map(({ accountNumber }) => accountNumber)).toEqual([first, second]);
});

test.each(['fails', 'pending'] as const)(
  'a transfer with outcome %s adds no recipient',
  async (outcome) => {
    const { user } = await startPaymentTest();

    await sendTransfer(user, { accountNumber: createAccountNumber(outcome) });

    expect((await user.client.getSendForm({})).recipients).toEqual([]);
  },
);

test.each(['ƊANJ', 'bello dan', '0000000003'])(
  'the query %s finds only Danjuma Bello',
  async (query) => {
    const { user } = await startPaymentTest();
    await sendTransfer(user, { accountNumber: '0000000003' });
    await sendTransfer(user, { accountNumber: '0000000016' });

    const { recipients } = await user.client.searchRecipients({ query });

    expect(recipients).toMatchObject([{ accountName: 'Danjuma Bello' }]);
  },
);
