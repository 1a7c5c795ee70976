import { expect, test } from 'vitest';
import { findLikelyBanks } from './findLikelyBanks';

function buildBank(slug: string, checkCode: string | null, usesPhoneNumbers = false) {
  return { bankCode: '000000', slug, name: slug, checkCode, usesPhoneNumbers };
}

const BANKS = [
  buildBank('firstbank', '011'),
  buildBank('moniepoint', '50515'),
  buildBank('opay', null, true),
  buildBank('palmpay', null, true),
  buildBank('paga', null),
];

test.each([
  ['0000014579', ['firstbank']],
  ['0000000220', ['firstbank']],
  ['0000014570', ['moniepoint']],
  ['8012345678', ['opay', 'palmpay']],
  ['0000014571', []],
])('account %s suggests %j', (accountNumber, expected) => {
  expect(findLikelyBanks(BANKS, accountNumber).map(({ slug }) => slug)).toEqual(expected);
});
