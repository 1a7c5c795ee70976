import { expect, test } from 'vitest';
import { correctSpelling } from './correctSpelling';
import { tokenizeText } from './tokenizeText';

function listCorrectedWords(text) {
  return tokenizeText(text)
    .flatMap(correctSpelling)
    .filter(({ kind }) => kind === 'word')
    .map((token) => token.text);
}

test.each([
  ['zigakwuoro', 'ziga'],
  ['kwụghachi', 'kwuo'],
  ['achọlụ', 'achoro'],
  ['mefulu', 'mefuru'],
])('the Igbo form "%s" is read as "%s"', (text, expected) => {
  expect(listCorrectedWords(text)).toEqual([expected]);
});

test.each([
  ['achọrọm', ['achoro', 'm']],
  ['nakaụntụ', ['na', 'akauntu']],
  ['turamin', ['tura', 'min']],
])('the joined words "%s" are separated', (text, expected) => {
  expect(listCorrectedWords(text)).toEqual(expected);
});

test.each(['peter', 'chinyere', 'azuka', 'folu'])('the name "%s" is not corrected', (name) => {
  expect(listCorrectedWords(name)).toEqual([name]);
});
