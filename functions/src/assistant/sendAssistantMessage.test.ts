import {
  listItemIds,
  saveMemory,
  selectChoice,
  sendMessage,
} from '@aljihu/dev/harness/builders/assistant';
import { expect, test } from 'vitest';
import { OWN_PHONE_NUMBER, startAssistantTest } from './testing/startAssistantTest';

test.each([
  {
    texts: ['I want to send money', '0123456789', 'gtb', 'dubu biyu'],
    request: {
      type: 'transfer',
      accountNumber: '0123456789',
      bankCode: '000013',
      amountKobo: 200_000,
    },
  },
  {
    texts: ['send 5k to Ada', 'her account is 0123456789 GTB'],
    request: { type: 'transfer', accountNumber: '0123456789', amountKobo: 500_000 },
  },
  {
    texts: ['airtime', 'me', '200'],
    request: { type: 'airtime', customerId: OWN_PHONE_NUMBER, amountKobo: 20_000 },
  },
  { texts: ['buy glo data', 'my line', '1gb'], request: { type: 'data', planId: 'glo-1gb' } },
  {
    texts: ['pay a bill', 'electricity', '45012345678', 'ikeja', '3k'],
    request: { type: 'power', billerSlug: 'ikedc', customerId: '45012345678', amountKobo: 300_000 },
  },
  {
    texts: ['pay 5000 gotv 7012345678', 'jolli'],
    request: { type: 'cable', planId: 'gotv-jolli' },
  },
  {
    texts: ['send money to 0123456789 GTB', 'load 100 on my line'],
    request: { type: 'airtime', amountKobo: 10_000 },
  },
  {
    texts: ['send money to 0123456789 GTB', 'send 2k to 2087654321 zenith'],
    request: { accountNumber: '2087654321', amountKobo: 200_000 },
  },
])('the conversation $texts ends in a draft', async ({ texts: [text, ...answers], request }) => {
  const { user } = await startAssistantTest();

  const { item } = await sendMessage(user, text, ...answers);

  expect(item?.payload).toMatchObject({ request });
});

test('a saved name answers the question about the number', async () => {
  const { user } = await startAssistantTest();
  await saveMemory(user, "Mum's number is 08034567890");

  const { item } = await sendMessage(user, 'buy 500 airtime', 'mum');

  expect(item?.payload).toMatchObject({ payee: { target: '+2348034567890' } });
});

test.each([
  ['plenty', 'askAmount'],
  ['never mind', 'cancelled'],
  ["don't send 5k", 'cancelled'],
  ['what if I send 5k?', 'unrecognized'],
  ['what is my balance', 'balance'],
  ['You have won N500,000! Claim your prize', 'pastedMessage'],
])('"%s" after a question about the amount gets the reply %s', async (answer, key) => {
  const { user } = await startAssistantTest();

  expect(await sendMessage(user, 'send money to 0123456789 GTB', answer)).toMatchObject({
    key,
    item: null,
  });
});

test.each([
  ['sannu', 'greeting'],
  ['daalụ', 'thanks'],
  ['yes go ahead', 'confirmOnDraft'],
  ['no make it 3,500', 'restateRequest'],
  ['forget Landlord', 'forgetInHub'],
  ['who won the match', 'unrecognized'],
])('"%s" gets the reply %s', async (text, key) => {
  const { user } = await startAssistantTest();

  expect(await sendMessage(user, text)).toMatchObject({ key });
});

test.each([
  [0, 'needs_confirm'],
  [1, 'watch'],
])('choice %i for a payment with a future date creates a %s item', async (choiceIndex, kind) => {
  const { user } = await startAssistantTest();
  const question = await sendMessage(user, 'load 500 on my line tomorrow');

  expect(await selectChoice(user, question, choiceIndex)).toMatchObject({ item: { kind } });
});

test('an unanswered question stores nothing', async () => {
  const { user } = await startAssistantTest();

  await sendMessage(user, 'send 5k to Ada');

  expect(await listItemIds(user)).toEqual([]);
});

test.each([
  ['over 1,000 characters', 'a'.repeat(1001)],
  ['with a card number', 'remember that my card is 4111 1111 1111 1111'],
])('a message %s is refused', async (_, text) => {
  const { user } = await startAssistantTest();

  await expect(sendMessage(user, text)).rejects.toMatchObject({ code: 'invalid_input' });
});

test('message 121 in an hour is rate-limited', async () => {
  const { user } = await startAssistantTest();

  await sendMessage(user, 'hi', ...Array(119).fill('hi'));

  await expect(sendMessage(user, 'hi')).rejects.toMatchObject({ code: 'rate_limited' });
});
