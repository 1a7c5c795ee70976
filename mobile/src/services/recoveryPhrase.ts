import { cleanPastedText, RECOVERY_PHRASE_WORD_COUNT } from '@aljihu/contracts';
import { entropyToMnemonic, validateMnemonic } from '@scure/bip39';
import { wordlist } from '@scure/bip39/wordlists/english.js';
import type { Random } from '../platform/Platform';

const ENTROPY_BYTE_COUNT = 16;
const CHECKED_WORD_COUNT = 3;
const WORDS_PER_CHECK = RECOVERY_PHRASE_WORD_COUNT / CHECKED_WORD_COUNT;

export interface NewRecoveryPhrase {
  words: string[];
  /** The indexes of the words that the user must repeat: one from each third of the phrase. */
  checkedIndexes: number[];
}

type PhraseParseResult =
  | { ok: true; value: string }
  | {
      ok: false;
      reason: 'wrongWordCount' | 'unknownWord' | 'wrongChecksum';
      parameters: { wordCount?: number; position?: number; word?: string };
    };

export function generateRecoveryPhrase(random: Random): NewRecoveryPhrase {
  return {
    words: entropyToMnemonic(random.createBytes(ENTROPY_BYTE_COUNT), wordlist).split(' '),
    checkedIndexes: Array.from(
      random.createBytes(CHECKED_WORD_COUNT),
      (byte, index) => index * WORDS_PER_CHECK + (byte % WORDS_PER_CHECK),
    ),
  };
}

/** Returns the lowercase words of text, without list numbers and punctuation. */
export function splitPhraseWords(text: string): string[] {
  return (
    cleanPastedText(text)
      .toLowerCase()
      .match(/[a-z]+/g) ?? []
  );
}

export function parseRecoveryPhrase(text: string): PhraseParseResult {
  const words = splitPhraseWords(text);
  if (words.length !== RECOVERY_PHRASE_WORD_COUNT) {
    return { ok: false, reason: 'wrongWordCount', parameters: { wordCount: words.length } };
  }

  const unknownIndex = words.findIndex((word) => !wordlist.includes(word));
  if (unknownIndex !== -1) {
    const parameters = { position: unknownIndex + 1, word: words[unknownIndex] };
    return { ok: false, reason: 'unknownWord', parameters };
  }

  const phrase = words.join(' ');
  return validateMnemonic(phrase, wordlist)
    ? { ok: true, value: phrase }
    : { ok: false, reason: 'wrongChecksum', parameters: {} };
}
