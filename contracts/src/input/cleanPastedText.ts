// Soft hyphen, zero-width characters, directional marks and isolates, and the byte order mark.
const INVISIBLE_CHARACTERS = /[\u00AD\u061C\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;
const UNICODE_DASHES = /[\u2010-\u2015\u2212]/g;

/** Removes invisible characters, and maps Unicode spaces, dashes and full-width forms to ASCII. */
export function cleanPastedText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(UNICODE_DASHES, '-')
    .trim();
}

/** Removes the punctuation that groups a number's digits, and a chat app's `*bold*` markers. */
export function removeDigitSeparators(text: string): string {
  return cleanPastedText(text)
    .replace(/^\*(.*)\*$/, '$1')
    .replace(/[\s().,-]/g, '');
}
