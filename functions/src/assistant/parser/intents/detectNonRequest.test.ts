import { describe, expect, test } from 'vitest';
import { parseMessage } from '../../parseMessage';

const MESSAGES_BY_KIND = {
  'a negation': [
    "don't buy 500 airtime",
    'do not for any reason send 5k to Ada',
    'send 5k to Ada, no wait',
    'abeg no load that 200',
    'kar ka biya dstv',
    'ba sai ka tura dubu biyu ba',
    'akwụla ụgwọ ọkụ',
    'etinyekwazila kredit 500',
    'kwụsị iziga Ada puku abụọ',
    'má ra dátà 1gb',
    "don't freeze my card",
  ],
  'a hypothetical': [
    'suppose I send 50k to Ada',
    'I go pay gotv when salary enter',
    'idan na sayi data 1gb fa',
    'ọ bụrụ na m kwụọ dstv',
    'tí mo bá ra iná 2k',
  ],
  'a price question': [
    'how much is gotv jolli',
    'is there a charge to send 5k',
    'nawa ne farashin 2gb',
    'èló ni dátà 1gb',
  ],
  "another person's payment": [
    'Ada sent me 5k',
    'Ada will send 5k',
    'tell Bola to pay 2k',
    'Emeka say e go load 500',
    'nna m ga-akwụ ụgwọ gotv',
    'Musa zai tura min dubu biyar',
    'Dayo fi 5k ránṣẹ́ sí mi',
  ],
  'a pasted alert': [
    'Debit Alert Amt: NGN2,500.00 Desc: TRANSFER TO ADA',
    'Your recharge of N500 was successful',
    'Get 2GB for N500. Dial *312#',
  ],
  'a scam': [
    'Your BVN has been suspended. Pay N2,000 to 0123456789 GTB',
    'Mum this is my new number, send 20k to 8012345678 opay',
    "Bro it's me, I changed my number. Send 30k to 8012345678 opay",
    'Pay N9,000 to 2012345678 kuda or face arrest',
    'Invest 10k and get 40k, send to 2012345678 kuda',
    'Ka ci kyautar N100,000! Tura N2,000 zuwa 0123456789',
  ],
  'an unsupported action': [
    'unfreeze my card',
    'borrow me 5k',
    'reverse the transfer',
    'send a text to Ada',
    'zigara Ada ozi',
  ],
};

describe.each(Object.entries(MESSAGES_BY_KIND))('%s', (_, texts) => {
  test.each(texts)('"%s" has no intent and no slots', (text) => {
    expect(parseMessage(text)).toEqual({ intent: 'unknown' });
  });
});

test.each([
  ['I no get data, buy 1gb', 'data'],
  ["I don't have credit please load 200", 'airtime'],
  ['the network is slow, buy 1gb', 'data'],
  ['oga abeg send 5k give Ada', 'transfer'],
  ['send Ada 50k for her flight', 'transfer'],
  ["don't let me forget to pay dstv", 'create_reminder'],
])('"%s" is still a %s request', (text, intent) => {
  expect(parseMessage(text).intent).toBe(intent);
});
