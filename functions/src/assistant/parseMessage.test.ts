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
  ['ha zuru kaadi m', { intent: 'freeze_card' }],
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

test.each([
  ['a fronted product', 'data 2gb ni mo fẹ́ lórí ìlà mi', { intent: 'data', dataMegabytes: 2048 }],
  ['a fronted amount', '4k ni ki o fun Bisi', { intent: 'transfer', amountKobo: 400_000 }],
  ['a fronted name', 'na Ovie I wan send 2k give', { recipientName: 'ovie' }],
  ['a relative clause', 'e get some bills wey I wan pay', { intent: 'bill' }],
  ['an Igbo repeated command', 'na-ezigara Obi 2k kwa Mọnde', { cronExpression: '0 9 * * 1' }],
  ['a Yoruba repeated command', 'máa ra 1gb lójoojúmọ́', { cronExpression: '0 9 * * *' }],
  ['a Pidgin repeated command', 'every Friday dey buy 1gb', { cronExpression: '0 9 * * 5' }],
  ['an English verb with an Igbo suffix', 'renewuoro m dstv', { intent: 'cable' }],
  ['a Hausa verb joined to its pronoun', 'zantura wa Bala 3k', { recipientName: 'bala' }],
  ['"sh" for ṣ', 'ebami fi 2k ranshe si Dele', { intent: 'transfer', recipientName: 'dele' }],
  ['a doubled vowel', 'ra yúúníìtì 3k', { intent: 'power' }],
  ['a respelled unit', 'zụta megabaịt narị ise', { intent: 'data', dataMegabytes: 500 }],
  ['tens before a multiplier', 'fi ọgọ́rin ẹgbẹ̀rún ránṣẹ́ sí Adé', { amountKobo: 8_000_000 }],
  ['"credit" as a verb', 'credit Aunty Bose 9k', { intent: 'transfer' }],
  ['a debt to a person', 'eji m Uche ụgwọ 4k, kwụọ ya', { intent: 'transfer' }],
  ['an unlisted purpose', 'give Tobi 2k for his handout', { recipientName: 'tobi' }],
  ['a day as a given name', 'send 6k to Mr Monday', { recipientName: 'mr monday' }],
  ['"tell me" with a future time', 'gaya min gobe in biya gotv', { intent: 'create_reminder' }],
])('a request with %s is understood', (_, text, expected) => {
  expect(parseMessage(text)).toMatchObject(expected);
});

test.each([
  ['a negated fronted product', 'no be data I want'],
  ["a relative's order", 'iya mi ni ki o fi 5k ranse si oun'],
  ["a relative's purchase", 'oga mi ra data 2gb'],
  ['an exhausted product alone', 'iná ti kú'],
  ['a USSD code', 'zụta 1gb ugbu a *312#'],
  ['a football score', 'how many points does Chelsea have'],
])('a message with %s is not a request', (_, text) => {
  expect(parseMessage(text)).toStrictEqual({ intent: 'unknown' });
});

test.each(['tura wa Musa dubu ashirin da biyr', 'fi egberun naira mejilelogoji ranse si Musa'])(
  '"%s" has no amount, because its last number word is unlisted',
  (text) => {
    expect(parseMessage(text)).toStrictEqual({ intent: 'transfer', recipientName: 'musa' });
  },
);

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
