import { generateRecoveryPhrase, parseRecoveryPhrase } from './recoveryPhrase';

// The BIP-39 test vector for sixteen bytes of 0x7f.
const PHRASE = 'legal winner thank year wave sausage worth useful legal winner thank yellow';
const WORDS = PHRASE.split(' ');

function createFixedRandom(byte: number) {
  return {
    createBytes: (byteCount: number) => new Uint8Array(byteCount).fill(byte),
    createUuid: () => '',
  };
}

test("a phrase encodes the platform's random bytes", () => {
  expect(generateRecoveryPhrase(createFixedRandom(0x7f)).words).toEqual(WORDS);
});

test.each([
  [0x00, [0, 4, 8]],
  [0xff, [3, 7, 11]],
])('random byte %i checks one word from each third', (byte, expectedIndexes) => {
  expect(generateRecoveryPhrase(createFixedRandom(byte)).checkedIndexes).toEqual(expectedIndexes);
});

test.each([
  ['capitals and extra spaces', `  ${WORDS.join('   ').toUpperCase()} `],
  ['commas', `${WORDS.join(', ')}.`],
  ['a numbered list', WORDS.map((word, index) => `${index + 1}. ${word}`).join('\r\n')],
  ['invisible characters', WORDS.join('\u00A0').replace('sausage', 'sau\u200Bsage')],
])('a phrase with %s is accepted', (_, text) => {
  expect(parseRecoveryPhrase(text)).toEqual({ ok: true, value: PHRASE });
});

test.each([
  ['wrongWordCount', WORDS.slice(1).join(' '), { wordCount: 11 }],
  ['unknownWord', PHRASE.replace('sausage', 'sosage'), { position: 6, word: 'sosage' }],
  ['wrongChecksum', PHRASE.replace('yellow', 'year'), {}],
])('a phrase is rejected with the reason %s', (reason, text, parameters) => {
  expect(parseRecoveryPhrase(text)).toEqual({ ok: false, reason, parameters });
});
