import { sendMessage } from '@aljihu/dev/harness/builders/assistant';
import { buyAirtime } from '@aljihu/dev/harness/builders/payments';
import { expect, test } from 'vitest';
import { startAssistantTest } from '../testing/startAssistantTest';

test('points come with their value', async () => {
  const { user } = await startAssistantTest();
  await buyAirtime(user, { amountKobo: 100_000 });

  expect(await sendMessage(user, 'my points')).toMatchObject({
    key: 'points',
    parameters: { points: 10, valueKobo: 1000 },
  });
});
