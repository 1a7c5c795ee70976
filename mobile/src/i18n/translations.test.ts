import {
  ACCOUNT_REASONS,
  AMOUNT_REASONS,
  ERROR_CODES,
  LANGUAGES,
  PHONE_REASONS,
} from '@aljihu/contracts';
import { translations } from './translations';

function listEntries(node, path = []) {
  if (typeof node === 'string') {
    return [[path.join('.'), node]];
  }
  return Object.entries(node).flatMap(([name, child]) => listEntries(child, [...path, name]));
}

function listKeys(language, predicate = (_key, _text) => true) {
  return listEntries(translations[language])
    .filter(([key, text]) => predicate(key, text))
    .map(([key]) => key)
    .sort();
}

function listPlaceholders(text) {
  return [...new Set(text.match(/{{.*?}}/g))].sort().join();
}

const englishTexts = Object.fromEntries(listEntries(translations.en));
const englishKeys = listKeys('en');

describe.each(['ha', 'ig', 'yo'])('%s', (language) => {
  test('has exactly the English keys', () => {
    expect(listKeys(language)).toEqual(englishKeys);
  });

  test('has the English placeholders in every text', () => {
    expect(
      listKeys(
        language,
        (key, text) => listPlaceholders(text) !== listPlaceholders(englishTexts[key]),
      ),
    ).toEqual([]);
  });

  test('leaves no phrase in English', () => {
    const containsPhrase = (text) => /[a-z]{2,} [a-z]{2,}/.test(text);

    expect(
      listKeys(language, (key, text) => text === englishTexts[key] && containsPhrase(text)),
    ).toEqual([]);
  });
});

test.each(LANGUAGES)('every %s text is non-empty NFC', (language) => {
  expect(listKeys(language, (_key, text) => text === '' || text !== text.normalize('NFC'))).toEqual(
    [],
  );
});

// Hermes has no Intl.PluralRules, so i18next applies the English rule to every language.
test('every plural has both forms', () => {
  const listStems = (suffix) =>
    englishKeys.filter((key) => key.endsWith(suffix)).map((key) => key.slice(0, -suffix.length));

  expect(listStems('_one')).toEqual(listStems('_other'));
});

test('exactly one area translates each error code', () => {
  const countTranslations = (code) =>
    Object.keys(translations.en).filter((area) => `${area}.errors.${code}` in englishTexts).length;

  expect(ERROR_CODES.filter((code) => countTranslations(code) !== 1)).toEqual([]);
});

test('every parser reason is translated', () => {
  expect(Object.keys(translations.en.common.reasons)).toEqual(
    expect.arrayContaining([...ACCOUNT_REASONS, ...AMOUNT_REASONS, ...PHONE_REASONS]),
  );
});
