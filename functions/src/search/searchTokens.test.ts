import { expect, test } from 'vitest';
import { buildSearchTokens, getAmountToken, getQueryTokens, listNumberForms } from './searchTokens';

const TOKENS = [
  ...buildSearchTokens([
    'Ọláolúwa Ɗanjuma',
    "Sa'adu's rent",
    'ALJ-3F9A61C07B2E',
    '0000014579',
    ...listNumberForms('+2348031234567'),
  ]),
  getAmountToken(200_000),
  getAmountToken(202_550),
];

function isMatch(query: string) {
  const queryTokens = getQueryTokens(query);
  return queryTokens.length > 0 && queryTokens.every((token) => TOKENS.includes(token));
}

test.each([
  'olaolu',
  'DANJUMA ọlá',
  'saadu',
  'alj-3f9a61c07b2e',
  '3F9A',
  '000 001 4579',
  '0803 123',
  '+234 803 123 4567',
  '8031234567',
  '2000',
  '₦2,000.00',
  '2k',
  '2025.5',
])('the query %s matches', (query) => {
  expect(isMatch(query)).toBe(true);
});

test.each(['200', '20000', 'danjuma okafor', 'oluwa', '!!'])(
  'the query %s does not match',
  (query) => {
    expect(isMatch(query)).toBe(false);
  },
);

test('a word beyond the token length matches itself', () => {
  const word = 'Oluwafunmilayomide';

  expect(buildSearchTokens([word])).toEqual(expect.arrayContaining(getQueryTokens(word)));
});

test('no prefix ends inside a surrogate pair', () => {
  expect(buildSearchTokens(['𞤣𞤤'])).toEqual(['𞤣', '𞤣𞤤']);
});
