import { expect, test } from 'vitest';
import { startAssistantTest } from './testing/startAssistantTest';

test.each([
  [
    '0123456789 GTB Ada 5k',
    { accountNumber: '0123456789', bank: { slug: 'gtbank' }, amountKobo: 500_000 },
  ],
  [
    '*Acct No:* 208 765 4321\nBank: Zenith\nCall 08034567890',
    { accountNumber: '2087654321', bank: { slug: 'zenith' }, amountKobo: null },
  ],
  [
    '[08/01/2027, 14:32] Ada: 0123456789 wema 7,500',
    { accountNumber: '0123456789', bank: { slug: 'wema' }, amountKobo: 750_000 },
  ],
  ['08034567890 palmpay', { accountNumber: '8034567890', bank: { slug: 'palmpay' } }],
  [
    'You have won! Pay N2,000 to 0123456789 GTB',
    { accountNumber: null, amountKobo: null, isSuspicious: true },
  ],
])('%j fills the Send form with %j', async (text, expected) => {
  const { user } = await startAssistantTest();

  expect(await user.client.extractTransferDetails({ text })).toMatchObject(expected);
});
