import { DAY_MS } from '@aljihu/contracts';
import { saveMemory, sendMessage } from '@aljihu/dev/harness/builders/assistant';
import {
  buyAirtime,
  buyPower,
  sendTransfer,
  topUpRail,
} from '@aljihu/dev/harness/builders/payments';
import { createAccountNumber } from '@aljihu/dev/sandbox/testData';
import { expect, test } from 'vitest';
import { startAssistantTest } from '../testing/startAssistantTest';

test.each([
  ['how much did I spend this month', 260_000],
  ['nawa na kashe yau', 260_000],
  ['how much did I spend on airtime this year', 50_000],
  ['wetin I don spend for credit this week', 50_000],
  ['how much have I sent to mum', 200_000],
  ['elo ni mo na lana', 0],
  ['how much did I spend last month', 0],
])('"%s" is %i kobo, without top-ups and failures', async (text, totalKobo) => {
  const { user } = await startAssistantTest();
  await topUpRail(user, 500_000);
  await buyAirtime(user, { amountKobo: 50_000 });
  const { target } = await sendTransfer(user, { amountKobo: 200_000 });
  await sendTransfer(user, { accountNumber: createAccountNumber('fails') });
  await saveMemory(user, `save ${target} GTB as Mum`);

  expect(await sendMessage(user, text)).toMatchObject({ parameters: { totalKobo } });
});

test.each([
  [undefined, 'paymentSucceeded'],
  ['pending', 'paymentPending'],
  ['fails', 'paymentFailed'],
])('a transfer with outcome %s is reported as %s', async (outcome, key) => {
  const { backend, user } = await startAssistantTest();
  const { id, createdAt } = await sendTransfer(user, {
    accountNumber: createAccountNumber(outcome),
  });
  backend.clock.skipTime(1000);
  await buyAirtime(user);

  expect(await sendMessage(user, 'did my transfer go through?')).toMatchObject({
    key,
    parameters: { createdAt },
    transactions: [{ id }],
  });
});

test.each(['did I send 9k?', 'did I send 2k to Zubairu?', 'have I paid for dstv'])(
  '"%s" is not answered with another payment',
  async (text) => {
    const { user } = await startAssistantTest();
    await sendTransfer(user, { accountNumber: '0123456789', amountKobo: 200_000 });

    expect(await sendMessage(user, text)).toMatchObject({ key: 'noPayments' });
  },
);

test('the last token comes from the latest power purchase', async () => {
  const { backend, user } = await startAssistantTest();
  await buyPower(user);
  backend.clock.skipTime(DAY_MS);
  const { token } = await buyPower(user);

  expect(await sendMessage(user, 'what was my last token')).toMatchObject({
    key: 'lastToken',
    transactions: [{ token }],
  });
});

test("a list for yesterday leaves out today's payments", async () => {
  const { backend, user } = await startAssistantTest();
  backend.clock.skipTime(DAY_MS);
  await buyAirtime(user);

  expect(await sendMessage(user, 'show my transactions from yesterday')).toMatchObject({
    transactions: [{ type: 'card_fee' }],
  });
});
