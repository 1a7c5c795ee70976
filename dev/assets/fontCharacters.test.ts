import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { LANGUAGES } from '@aljihu/contracts';
import { expect, test } from 'vitest';
import { ROOT_DIRECTORY } from '../environment/directories';
import { FONT_CHARACTERS } from './fontCharacters';

test.each(LANGUAGES)(
  'the font subset covers every character of the %s translations',
  (language) => {
    const directory = join(ROOT_DIRECTORY, 'mobile/src/i18n/locales', language);
    const texts = readdirSync(directory).map((name) => readFileSync(join(directory, name), 'utf8'));
    const characters = new Set(texts.join('').replaceAll('\n', ''));

    expect([...characters].filter((character) => !FONT_CHARACTERS.includes(character))).toEqual([]);
  },
);
