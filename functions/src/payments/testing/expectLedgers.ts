import type { InProcessBackend } from '@aljihu/dev/harness/startInProcessBackend';
import { expect } from 'vitest';
import type { LedgerAccount, Posting } from '../../ledger/LedgerEntry';
import { loadTransactionDocument } from './storedRecords';

type NetAmounts = Partial<Record<LedgerAccount, number>>;

function getNetAmounts(postings: Posting[]): NetAmounts {
  const amounts: NetAmounts = {};
  for (const { account, amountKobo } of postings) {
    amounts[account] = (amounts[account] ?? 0) + amountKobo;
  }
  return Object.fromEntries(Object.entries(amounts).filter(([, amountKobo]) => amountKobo !== 0));
}

function convertSandboxPosting(sandboxAccount: string, amountKobo: number): Posting[] {
  const account = sandboxAccount.startsWith('card:') ? 'cards' : 'payees';
  return sandboxAccount === 'wallet' ? [] : [{ account, amountKobo }];
}

/**
 * Expects the net kobo that a Transaction moved into each of our accounts, and the same for `cards`
 * and `payees` in the sandbox's ledger. Pass expectedAtPartner where the two must differ.
 */
export async function expectLedgers(
  backend: InProcessBackend,
  { id }: { id: string },
  expected: NetAmounts,
  expectedAtPartner: NetAmounts = { cards: expected.cards, payees: expected.payees },
): Promise<void> {
  const [{ partnerReferences }, entries, sandboxEntries] = await Promise.all([
    loadTransactionDocument(backend, { id }),
    backend.database.ledgerEntries.where('transactionId', '==', id).get(),
    backend.sandbox.listLedgerEntries(),
  ]);
  const sandboxPostings = sandboxEntries
    .filter(({ reference }) => partnerReferences.includes(reference))
    .flatMap(({ fromAccount, toAccount, amountKobo }) => [
      ...convertSandboxPosting(fromAccount, -amountKobo),
      ...convertSandboxPosting(toAccount, amountKobo),
    ]);

  expect({
    wallet: getNetAmounts(entries.docs.flatMap((snapshot) => snapshot.data().postings)),
    partner: getNetAmounts(sandboxPostings),
  }).toEqual({ wallet: expected, partner: expectedAtPartner });
}
