import { CRON_PATTERN, LANGUAGES, MAX_MESSAGE_LENGTH } from '@aljihu/contracts';
import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { parseMessage } from './parseMessage';
import { getLexicon } from './parser/text/lexicon';

const PROPERTY_OPTIONS = { seed: 7, numRuns: 1000 };

function createVocabularyText() {
  const word = fc.constantFrom(
    ...getLexicon().knownWords,
    'remind me every',
    'send',
    ',',
    '25/03',
    '7:30',
  );
  return fc
    .array(fc.oneof(word, word, fc.nat().map(String), fc.nat(40).map(String)), { maxLength: 12 })
    .map((words) => words.join(' '));
}

function readAppExamples(language) {
  const url = new URL(
    `../../../mobile/src/i18n/locales/${language}/assistant.json`,
    import.meta.url,
  );
  return Object.values(JSON.parse(readFileSync(url, 'utf8')).examples);
}

test.each([
  [
    'pls trasnfer 4k to Mrs Adé-Bello',
    { intent: 'transfer', amountKobo: 400_000, recipientName: 'mrs adé-bello' },
  ],
  ["send 1k to Ada's mum", { intent: 'transfer', amountKobo: 100_000, recipientName: "ada's mum" }],
  ['my phone needs 200 airtime', { intent: 'airtime', amountKobo: 20_000 }],
  ['dstv mi ti tan, ba mi san', { intent: 'cable', billerSlug: 'dstv' }],
  [
    'my driver has finished the job so send 9k to 0123456789',
    { intent: 'transfer', amountKobo: 900_000, accountNumber: '0123456789' },
  ],
  ['Kemi 3k', { intent: 'transfer', amountKobo: 300_000, recipientName: 'kemi' }],
  [
    'send 2k to my sister for data',
    { intent: 'transfer', amountKobo: 200_000, recipientName: 'sister' },
  ],
  [
    'palm pay 0906 123 4567 800',
    { intent: 'transfer', amountKobo: 80_000, accountNumber: '9061234567', bankSlug: 'palmpay' },
  ],
  [
    'send 1k to 2087654321 zenith from my gtb card',
    { intent: 'transfer', amountKobo: 100_000, accountNumber: '2087654321', bankSlug: 'zenith' },
  ],
  [
    "aika wa Sa'adatu ɗari biyar",
    { intent: 'transfer', amountKobo: 50_000, recipientName: "sa'adatu" },
  ],
  [
    'biko send puku abụọ give Ngọzị',
    { intent: 'transfer', amountKobo: 200_000, recipientName: 'ngọzị' },
  ],
  ['abeg load 5h for my line', { intent: 'airtime', amountKobo: 50_000, phoneNumber: 'self' }],
  [
    'etisalat 200 \u202A+234 809-123-4567\u202C',
    { intent: 'airtime', amountKobo: 20_000, billerSlug: '9mobile', phoneNumber: '+2348091234567' },
  ],
  ['saya min gig biyu na airtel', { intent: 'data', dataMegabytes: 2048, billerSlug: 'airtel' }],
  ['renew go tv 2012345678', { intent: 'cable', billerSlug: 'gotv', customerId: '2012345678' }],
  [
    'ra iná 2k eko disco 0412 3456 789',
    { intent: 'power', amountKobo: 200_000, billerSlug: 'ekedc', customerId: '04123456789' },
  ],
  ['biya kuɗin haya', { intent: 'bill' }],
  [
    "Mum's number is 08031234567",
    {
      intent: 'save_memory',
      paymentType: 'airtime',
      recipientName: 'mum',
      phoneNumber: '+2348031234567',
    },
  ],
  [
    'save meter 45012345678 as Shop 2',
    {
      intent: 'save_memory',
      paymentType: 'power',
      recipientName: 'shop 2',
      customerId: '45012345678',
    },
  ],
])('"%s" gives only the slots that it states', (text, expected) => {
  expect(parseMessage(text)).toStrictEqual(expected);
});

test.each([
  [
    'query_balance',
    ['chek my balanse', 'wetin dey my wallet', 'nawa ya rage', 'ego ole fọdụrụ', 'èló ló kù'],
  ],
  [
    'query_transactions',
    [
      'did Ada get the money?',
      'the 5k don enter?',
      'nawa na kashe jiya',
      'gosi m azụmahịa m',
      'èló ni mo ná',
    ],
  ],
  [
    'query_points',
    ['my cashback', 'how my points be', 'duba makina', 'akara m', 'àmì mélòó ni mo ní'],
  ],
  [
    'freeze_card',
    ['lock my visa', 'my atm don loss', 'dakatar da katina', 'kaadị m efuola', 'bá mi ti káàdì mi'],
  ],
])('%s is recognized in each language', (intent, texts) => {
  expect(texts.filter((text) => parseMessage(text).intent !== intent)).toEqual([]);
});

test.each(LANGUAGES)("the app's examples in %s are understood", (language) => {
  expect(readAppExamples(language).map(parseMessage)).toMatchObject([
    { intent: 'airtime', amountKobo: 50_000, phoneNumber: 'self' },
    { intent: 'transfer', amountKobo: 200_000, recipientName: expect.any(String) },
    { intent: 'query_transactions', historyTopic: 'spending', period: 'thisMonth' },
    { intent: 'create_reminder', paymentType: 'data', cronExpression: expect.any(String) },
    { intent: 'save_memory', paymentType: 'power', recipientName: expect.stringMatching(/^\S+$/) },
  ]);
});

test('no text makes parseMessage throw', () => {
  const texts = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string({ maxLength: MAX_MESSAGE_LENGTH + 50, size: 'max' }),
    createVocabularyText(),
  );

  fc.assert(
    fc.property(texts, (text) => {
      expect(() => parseMessage(text)).not.toThrow();
    }),
    PROPERTY_OPTIONS,
  );
});

test('every amount is positive integer kobo', () => {
  fc.assert(
    fc.property(createVocabularyText(), (text) => {
      const { amountKobo = 1 } = parseMessage(`transfer ${text}`);
      expect(Number.isSafeInteger(amountKobo) && amountKobo > 0).toBe(true);
    }),
    PROPERTY_OPTIONS,
  );
});

test('every cronExpression is one that the app can schedule', () => {
  fc.assert(
    fc.property(createVocabularyText(), (text) => {
      const { cronExpression = '0 9 * * *' } = parseMessage(`remind me every month on the ${text}`);
      expect(cronExpression).toMatch(CRON_PATTERN);
    }),
    PROPERTY_OPTIONS,
  );
});
