import { cleanPastedText } from './cleanPastedText';

const COMBINING_MARKS = /[\u0300-\u036F]/g;

// Hausa's hooked letters have no Unicode decomposition.
const BASE_LETTERS: Record<string, string> = { ɓ: 'b', ɗ: 'd', ƙ: 'k', ƴ: 'y' };

/** Lowercases text, removes its diacritics and collapses its white space. */
export function normalizeSearchText(text: string): string {
  return cleanPastedText(text)
    .toLowerCase()
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .replace(/[ɓɗƙƴ]/g, (letter) => BASE_LETTERS[letter] ?? letter)
    .replace(/\s+/g, ' ')
    .trim();
}
