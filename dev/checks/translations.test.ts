import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { LANGUAGES } from '@aljihu/contracts';
import { PERMISSION_TEXTS } from '@aljihu/mobile/config/permissionTexts';
import { describe, expect, test } from 'vitest';
import { FONT_CHARACTERS } from '../assets/fontCharacters';
import { ROOT_DIRECTORY } from '../environment/directories';
import { readTranslations } from './readTranslations';

const TRANSLATED_LANGUAGES = LANGUAGES.filter((language) => language !== 'en');
const CATALOGS = {
  app: (language) => readTranslations('mobile', language),
  server: (language) => readTranslations('functions', language),
  permission: (language) => PERMISSION_TEXTS[language],
};

function listKeysWhere(texts, predicate) {
  return Object.keys(texts).filter((key) => predicate(texts[key], key));
}

function formatPlaceholders(text = '') {
  return [...new Set(text.match(/{{.*?}}/g))].sort().join();
}

function containsPhrase(text) {
  return /[a-z]{2,} [a-z]{2,}/.test(text);
}

function readGlossary() {
  const markdown = readFileSync(join(ROOT_DIRECTORY, 'docs/glossary.md'), 'utf8');
  const rows = [...markdown.matchAll(/^\| (.+?) +\| (.+?) +\| (.+?) +\| (.+?) +\|$/gm)];
  return new Map(rows.map(([, en, ha, ig, yo]) => [en, { ha, ig, yo }]));
}

describe.each(Object.entries(CATALOGS))('%s texts', (_name, readTexts) => {
  const englishTexts = readTexts('en');

  test.each(TRANSLATED_LANGUAGES)('%s has exactly the English keys', (language) => {
    expect(Object.keys(readTexts(language)).sort()).toEqual(Object.keys(englishTexts).sort());
  });

  test.each(TRANSLATED_LANGUAGES)('%s has the English placeholders', (language) => {
    const hasOtherPlaceholders = (text, key) =>
      formatPlaceholders(text) !== formatPlaceholders(englishTexts[key]);

    expect(listKeysWhere(readTexts(language), hasOtherPlaceholders)).toEqual([]);
  });

  test.each(TRANSLATED_LANGUAGES)('%s leaves no phrase in English', (language) => {
    const isEnglishPhrase = (text, key) => text === englishTexts[key] && containsPhrase(text);

    expect(listKeysWhere(readTexts(language), isEnglishPhrase)).toEqual([]);
  });

  test.each(LANGUAGES)('%s has no empty text', (language) => {
    expect(listKeysWhere(readTexts(language), (text) => text.trim() === '')).toEqual([]);
  });

  test.each(LANGUAGES)('%s is NFC', (language) => {
    const isDenormalized = (text) => text !== text.normalize('NFC');

    expect(listKeysWhere(readTexts(language), isDenormalized)).toEqual([]);
  });
});

// Hermes has no Intl.PluralRules, so i18next applies the English rule to every language.
test('every plural has both forms', () => {
  const keys = Object.keys(CATALOGS.app('en'));
  const listStems = (suffix) =>
    keys.filter((key) => key.endsWith(suffix)).map((key) => key.slice(0, -suffix.length));

  expect(listStems('_one')).toEqual(listStems('_other'));
});

test.each(LANGUAGES)("the bundled fonts hold every character of the app's %s texts", (language) => {
  const characters = new Set(Object.values(CATALOGS.app(language)).join('').replaceAll('\n', ''));

  expect([...characters].filter((character) => !FONT_CHARACTERS.includes(character))).toEqual([]);
});

// A push and its receipt must say where the money is in the same words. Labels are exempt, because
// their grammar depends on their context.
test.each(TRANSLATED_LANGUAGES)('an English sentence has one %s translation', (language) => {
  const translationsBySentence = new Map();
  for (const readTexts of Object.values(CATALOGS)) {
    const [englishTexts, texts] = [readTexts('en'), readTexts(language)];
    for (const key of listKeysWhere(englishTexts, (text) => text.endsWith('.'))) {
      const translations = translationsBySentence.get(englishTexts[key]) ?? new Set();
      translationsBySentence.set(englishTexts[key], translations.add(texts[key]));
    }
  }

  expect([...translationsBySentence].filter(([, { size }]) => size > 1)).toEqual([]);
});

test.each(TRANSLATED_LANGUAGES)('a label that is a glossary term has its %s form', (language) => {
  const glossary = readGlossary();
  expect.hasAssertions();

  for (const readTexts of Object.values(CATALOGS)) {
    const [englishTexts, texts] = [readTexts('en'), readTexts(language)];
    for (const key of listKeysWhere(englishTexts, (text) => glossary.has(text))) {
      expect.soft(texts[key], key).toBe(glossary.get(englishTexts[key])[language]);
    }
  }
});
