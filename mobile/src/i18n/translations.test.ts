import { ACCOUNT_REASONS, AMOUNT_REASONS, ERROR_CODES, PHONE_REASONS } from '@aljihu/contracts';
import { translations } from './translations';

test('exactly one area translates each error code', () => {
  const countTranslations = (code) =>
    Object.values(translations.en).filter(({ errors = {} }) => code in errors).length;

  expect(ERROR_CODES.filter((code) => countTranslations(code) !== 1)).toEqual([]);
});

test('every parser reason is translated', () => {
  expect(Object.keys(translations.en.common.reasons)).toEqual(
    expect.arrayContaining([...ACCOUNT_REASONS, ...AMOUNT_REASONS, ...PHONE_REASONS]),
  );
});
