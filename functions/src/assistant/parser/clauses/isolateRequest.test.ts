import { describe, expect, test } from 'vitest';
import { parseMessage } from '../../parseMessage';

const NON_REQUESTS_BY_KIND = {
  'a clause with another subject': [
    'The landlord raised the light bill to 8k',
    'Osas send 4k give him mama',
    'Binta tana son sayen data',
    'Nkem chọrọ ịzụta kredit',
    'Wale ra káàdì 200',
  ],
  'a verb that is the subject': ['Transfer of 9k was declined', 'Buying data every day drains me'],
  'a request for another person to pay': [
    'I want my sister to pay the gotv',
    'I want Kemi to buy 1gb',
  ],
  'a quotation': [
    'he shouted, pay 3k to Femi',
    'She wrote: hello, kindly send 9k to 0123456789 uba',
    '"Buy 2gb for me" was all I heard',
    'send 4k to Femi, she said',
  ],
  'a subordinate clause': ['it hurts that I have to pay 20k for dstv'],
  'an unrelated object': ['there is no light, I want to buy diesel', 'I need 4k for light'],
  'an advert': ['Pay your dstv with ease', 'Recharge 300 and win a car'],
};

describe.each(Object.entries(NON_REQUESTS_BY_KIND))('%s', (_, texts) => {
  test.each(texts)('"%s" is not a request', (text) => {
    expect(parseMessage(text)).toEqual({ intent: 'unknown' });
  });
});

test.each([
  'ok just quickly send 4k to Femi',
  'I was wondering if you could send 4k to Femi',
  'would you mind sending 4k to Femi',
  'use my visa to send 4k to Femi',
  'plese send 4k to Femi',
  'shey you fit send Femi 4k',
  'za ka iya tura wa Femi 4k?',
  'ị nwere ike izigara Femi 4k',
  'mo fẹ́ kí o fi 4k ránṣẹ́ sí Femi',
])('the words before the verb in "%s" make a request', (text) => {
  expect(parseMessage(text)).toEqual({
    intent: 'transfer',
    amountKobo: 400_000,
    recipientName: 'femi',
  });
});

test.each([
  'my last transaction failed, send 4k to Femi',
  'I forgot to pay him. Send Femi 4k',
  'I travelled to Onitsha, send Femi 4k',
  'send 4k to Femi because he paid for my lunch',
  'send 4k to Femi, he has no data',
  'send 4k to Femi to buy data',
])('the reason in "%s" does not change the request', (text) => {
  expect(parseMessage(text)).toEqual({
    intent: 'transfer',
    amountKobo: 400_000,
    recipientName: 'femi',
  });
});

test('a request needs no punctuation after a product has run out', () => {
  expect(parseMessage('my credit don finish load 300').intent).toBe('airtime');
});
