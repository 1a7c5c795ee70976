import type { CardSnapshot } from '@aljihu/contracts';
import { normalizeMessage } from '../parser/text/normalizeMessage';
import { findPhrases } from '../parser/text/phraseQueries';
import { isMentioned } from '../payees/names';

function listBankSlugs(text: string): string[] {
  return findPhrases(normalizeMessage(text), 'bank').map(({ value }) => value);
}

/** Returns the cards that text describes best, by last digits, nickname, brand and bank. */
export function findMentionedCards<Card extends CardSnapshot & { bankName: string | null }>(
  cards: Card[],
  text: string,
): Card[] {
  const bankSlugs = listBankSlugs(text);
  const scores = cards.map(({ last4, nickname, brand, bankName }) => {
    const matches = [
      ...[last4, nickname ?? '', brand].map((label) => isMentioned(label, text)),
      listBankSlugs(bankName ?? '').some((slug) => bankSlugs.includes(slug)),
    ];
    return matches.filter(Boolean).length;
  });
  const bestScore = Math.max(1, ...scores);
  return cards.filter((_, index) => scores[index] === bestScore);
}
