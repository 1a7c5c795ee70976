import { copyFile, readFile, writeFile } from 'node:fs/promises';
import subsetFont from 'subset-font';
import { FONT_CHARACTERS } from './fontCharacters';

const OUTPUT_DIRECTORY = new URL('../../mobile/assets/fonts/', import.meta.url);

const SOURCE_WEIGHTS = {
  'Inter-Regular': '400Regular',
  'Inter-SemiBold': '600SemiBold',
  'Inter-ExtraBold': '800ExtraBold',
};

const SUBSET_OPTIONS = {
  targetFormat: 'sfnt',
  // Glyph composition, kerning, local forms, mark positioning and tabular figures.
  keepFeatures: ['ccmp', 'kern', 'locl', 'mark', 'mkmk', 'tnum'],
} as const;

function resolveInterFile(path: string): URL {
  return new URL(import.meta.resolve(`@expo-google-fonts/inter/${path}`));
}

for (const [family, weight] of Object.entries(SOURCE_WEIGHTS)) {
  const source = await readFile(resolveInterFile(`${weight}/Inter_${weight}.ttf`));
  const subset = await subsetFont(source, FONT_CHARACTERS, SUBSET_OPTIONS);
  await writeFile(new URL(`${family}.ttf`, OUTPUT_DIRECTORY), subset);
  console.log(`${family}.ttf: ${subset.length} bytes, from ${source.length}`);
}
await copyFile(resolveInterFile('LICENSE_FONT'), new URL('OFL.txt', OUTPUT_DIRECTORY));
