import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { parseCardEntry } from '../cards/parseCardEntry';
import { CARD_EXAMPLES, EXAMPLES_BY_TITLE } from './testDataExamples';

test('docs/partner.md lists every example number', () => {
  const documentation = readFileSync(new URL('../../../docs/partner.md', import.meta.url), 'utf8');
  const examples = Object.values(EXAMPLES_BY_TITLE).flat();

  expect(examples.filter(([number]) => !documentation.includes(`\`${number}\``))).toEqual([]);
});

test.each(CARD_EXAMPLES)('the card form accepts %s', (cardNumber) => {
  expect(parseCardEntry({ cardNumber, expiry: '12/30', cvv: '123' }, 0).ok).toBe(true);
});
