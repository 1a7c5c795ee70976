import { copyFile, readFile, writeFile } from 'node:fs/promises';
import subsetFont from 'subset-font';

const OUTPUT_DIRECTORY = new URL('../../mobile/assets/fonts/', import.meta.url);

const SOURCE_WEIGHTS = {
  'Inter-Regular': '400Regular',
  'Inter-SemiBold': '600SemiBold',
  'Inter-ExtraBold': '800ExtraBold',
};

const BASIC_LATIN = listCharacters(0x20, 0x7e);
const LATIN_1_SUPPLEMENT = listCharacters(0xa0, 0xff);
const HAUSA_LETTERS = 'ƁɓƊɗƘƙƳƴʼ';
const IGBO_AND_YORUBA_LETTERS = 'ẸẹỊịỌọỤụṄṅṢṣ';
const LETTERS_WITH_TONE_MARKS = 'ŃńǸǹḾḿĀāĒēĪīŌōŪūǍǎĚěǏǐǑǒǓǔı';
/** Grave, acute, circumflex, tilde, macron, dot above, caron and dot below. */
const COMBINING_MARKS = '\u0300\u0301\u0302\u0303\u0304\u0307\u030c\u0323';
const SYMBOLS = '₦€‐‑–—‘’“”•…‹›−←→≈✓\u2009\u202f';

const CHARACTERS = [
  BASIC_LATIN,
  LATIN_1_SUPPLEMENT,
  HAUSA_LETTERS,
  IGBO_AND_YORUBA_LETTERS,
  LETTERS_WITH_TONE_MARKS,
  COMBINING_MARKS,
  SYMBOLS,
].join('');

const SUBSET_OPTIONS = {
  targetFormat: 'sfnt',
  // Glyph composition, kerning, local forms, mark positioning and tabular figures.
  keepFeatures: ['ccmp', 'kern', 'locl', 'mark', 'mkmk', 'tnum'],
} as const;

function listCharacters(firstCodePoint: number, lastCodePoint: number): string {
  return Array.from({ length: lastCodePoint - firstCodePoint + 1 }, (_, index) =>
    String.fromCodePoint(firstCodePoint + index),
  ).join('');
}

function resolveInterFile(path: string): URL {
  return new URL(import.meta.resolve(`@expo-google-fonts/inter/${path}`));
}

for (const [family, weight] of Object.entries(SOURCE_WEIGHTS)) {
  const source = await readFile(resolveInterFile(`${weight}/Inter_${weight}.ttf`));
  const subset = await subsetFont(source, CHARACTERS, SUBSET_OPTIONS);
  await writeFile(new URL(`${family}.ttf`, OUTPUT_DIRECTORY), subset);
  console.log(`${family}.ttf: ${subset.length} bytes, from ${source.length}`);
}
await copyFile(resolveInterFile('LICENSE_FONT'), new URL('OFL.txt', OUTPUT_DIRECTORY));
