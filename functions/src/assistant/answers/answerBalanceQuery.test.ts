import { sendMessage } from '@aljihu/dev/harness/builders/assistant';
import { topUpRail } from '@aljihu/dev/harness/builders/payments';
import { expect, test } from 'vitest';
import { startAssistantTest } from '../testing/startAssistantTest';

test('the balance is that of the Rail', async () => {
  const { user } = await startAssistantTest();
  await topUpRail(user, 123_400);

  expect(await sendMessage(user, 'how much remain')).toMatchObject({
    key: 'balance',
    parameters: { balanceKobo: 123_400 },
  });
});
