import { expect, test } from 'vitest';
import { normalizeSearchText } from './normalizeSearchText';

test.each([
  ['Ọláolúwa', 'olaoluwa'],
  ['Ɗanjuma', 'danjuma'],
  ['Ɓello Ƙasimu Ƴar', 'bello kasimu yar'],
  ['  Aṅụlị \u00A0 OBI ', 'anuli obi'],
])('%j becomes %j', (text, expectedText) => {
  expect(normalizeSearchText(text)).toBe(expectedText);
});
