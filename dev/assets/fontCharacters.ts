function listCharacters(firstCodePoint: number, lastCodePoint: number): string {
  return Array.from({ length: lastCodePoint - firstCodePoint + 1 }, (_, index) =>
    String.fromCodePoint(firstCodePoint + index),
  ).join('');
}

const BASIC_LATIN = listCharacters(0x20, 0x7e);
const LATIN_1_SUPPLEMENT = listCharacters(0xa0, 0xff);
const HAUSA_LETTERS = 'ƁɓƊɗƘƙƳƴʼ';
const IGBO_AND_YORUBA_LETTERS = 'ẸẹỊịỌọỤụṄṅṢṣ';
const LETTERS_WITH_TONE_MARKS = 'ŃńǸǹḾḿĀāĒēĪīŌōŪūǍǎĚěǏǐǑǒǓǔı';
/** Grave, acute, circumflex, tilde, macron, dot above, caron and dot below. */
const COMBINING_MARKS = '\u0300\u0301\u0302\u0303\u0304\u0307\u030c\u0323';
const SYMBOLS = '₦€‐‑–—‘’“”•…‹›−←→≈✓\u2009\u202f';

/** The bundled fonts hold only these. After a change, run `npm run assets`. */
export const FONT_CHARACTERS = [
  BASIC_LATIN,
  LATIN_1_SUPPLEMENT,
  HAUSA_LETTERS,
  IGBO_AND_YORUBA_LETTERS,
  LETTERS_WITH_TONE_MARKS,
  COMBINING_MARKS,
  SYMBOLS,
].join('');
