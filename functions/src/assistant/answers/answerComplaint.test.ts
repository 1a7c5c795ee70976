import { MINUTE_MS } from '@aljihu/contracts';
import { sendMessage } from '@aljihu/dev/harness/builders/assistant';
import { sendTransfer } from '@aljihu/dev/harness/builders/payments';
import { expect, test } from 'vitest';
import { startAssistantTest } from '../testing/startAssistantTest';

test.each([
  'I was debited but the person did not receive it',
  'my money is hanging',
  'dem debit me but e no enter',
  'ewepụrụ ego m mana o rughị',
])('"%s" leads to the receipt of the latest payment', async (text) => {
  const { backend, user } = await startAssistantTest();
  backend.clock.skipTime(MINUTE_MS);
  const transfer = await sendTransfer(user);

  const { key, transactions } = await sendMessage(user, text);

  expect([key, transactions[0].id]).toEqual(['reportOnReceipt', transfer.id]);
});
