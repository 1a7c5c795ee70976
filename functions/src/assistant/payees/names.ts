import { normalizeSearchText } from '@aljihu/contracts';
import { RELATION_SYNONYMS, TITLES } from '../vocabulary/relations';

function splitNormalizedWords(text: string): string[] {
  const words =
    normalizeSearchText(text)
      .replace(/['’ʼ]s?/g, '')
      .match(/[\p{L}\p{N}]+/gu) ?? [];
  return [...words];
}

/** Returns the normalized words of name without its titles, unless it has no other word. */
export function getNameWords(name: string): string[] {
  const words = splitNormalizedWords(name);
  const untitledWords = words.filter((word) => !TITLES.includes(word));
  return untitledWords.length > 0 ? untitledWords : words;
}

function getCanonicalName(name: string): string {
  return splitNormalizedWords(name)
    .map((word) => RELATION_SYNONYMS.find((synonyms) => synonyms.includes(word))?.[0] ?? word)
    .join(' ');
}

export function isSameName(first: string, second: string): boolean {
  return getCanonicalName(first) === getCanonicalName(second);
}

/** True when each word of name is a whole word of fullName: "Ada" is in "OBI ADA", not in "ADAMU". */
export function isPartOfName(name: string, fullName: string): boolean {
  const words = getNameWords(name);
  const fullNameWords = getNameWords(fullName);
  return words.length > 0 && words.every((word) => fullNameWords.includes(word));
}

/** True when the words of name occur together in text. */
export function isMentioned(name: string, text: string): boolean {
  const canonicalName = getCanonicalName(name);
  return canonicalName !== '' && ` ${getCanonicalName(text)} `.includes(` ${canonicalName} `);
}

export function capitalizeName(name: string): string {
  return name.replace(/(?<=^|[\s-])\p{L}/gu, (letter) => letter.toUpperCase()).normalize('NFC');
}
