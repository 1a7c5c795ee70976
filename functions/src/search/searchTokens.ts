import { normalizeSearchText, parseNairaAmount, parsePhoneNumber } from '@aljihu/contracts';

const MAX_TOKEN_LENGTH = 14;
const MAX_INDEXED_WORD_COUNT = 60;
const GROUPED_DIGITS = /^\+?[\d ()-]*\d[ ()-]*$/;

function splitWords(text: string): string[] {
  const words = normalizeSearchText(text)
    .replace(/['’ʼ]/g, '')
    .match(/[\p{L}\p{N}]+/gu);
  return (words ?? []).map((word) => [...word].slice(0, MAX_TOKEN_LENGTH).join(''));
}

/** It splits at code points, because Firestore refuses a string with half of a surrogate pair. */
function listPrefixes(word: string): string[] {
  return [...word].map((_, index, characters) => characters.slice(0, index + 1).join(''));
}

/** An amount has no prefixes, so that a search for 2000 does not find 20000. */
export function getAmountToken(amountKobo: number): string {
  const kobo = String(amountKobo % 100).padStart(2, '0');
  const naira = String(Math.floor(amountKobo / 100));
  return kobo === '00' ? naira : `${naira}.${kobo}`;
}

/** Returns number, and each way of typing it when it is a phone number or an account that is one. */
export function listNumberForms(number: string): string[] {
  const phoneNumber = parsePhoneNumber(number);
  if (!phoneNumber.ok) {
    return [number];
  }
  const subscriberNumber = phoneNumber.value.replace('+234', '');
  return [number, subscriberNumber, `0${subscriberNumber}`];
}

/** Returns every prefix of every word in texts, without case or diacritics. */
export function buildSearchTokens(texts: (string | null | undefined)[]): string[] {
  const words = texts.flatMap((text) => splitWords(text ?? '')).slice(0, MAX_INDEXED_WORD_COUNT);
  return [...new Set(words.flatMap(listPrefixes))];
}

/**
 * Returns the tokens that a matching document holds. The longest, and so the most selective, is
 * first. A phone number, a grouped number or an amount is one token.
 */
export function getQueryTokens(text: string): string[] {
  const phoneNumber = parsePhoneNumber(text);
  if (phoneNumber.ok) {
    return [phoneNumber.value.replace('+234', '')];
  }
  const normalizedText = normalizeSearchText(text);
  if (GROUPED_DIGITS.test(normalizedText)) {
    return splitWords(normalizedText.replace(/\D/g, ''));
  }
  const amount = parseNairaAmount(text);
  if (amount.ok) {
    return [getAmountToken(amount.value)];
  }
  return [...new Set(splitWords(text))].sort((first, second) => second.length - first.length);
}
