import type { LedgerAccount, Posting } from './LedgerEntry';

/** Returns the two postings that move amountKobo, which can be negative, or none for zero. */
export function moveAmount(amountKobo: number, from: LedgerAccount, to: LedgerAccount): Posting[] {
  if (amountKobo === 0) {
    return [];
  }
  return [
    { account: from, amountKobo: -amountKobo },
    { account: to, amountKobo },
  ];
}

export function negatePostings(postings: Posting[]): Posting[] {
  return postings.map(({ account, amountKobo }) => ({ account, amountKobo: -amountKobo }));
}

export function sumPostings(postings: Posting[]): number {
  return postings.reduce((sumKobo, posting) => sumKobo + posting.amountKobo, 0);
}
