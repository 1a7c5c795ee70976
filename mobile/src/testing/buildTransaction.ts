import type { Transaction } from '@aljihu/contracts';

/** A successful ₦2,000 transfer from a card, made at 14:05 in Lagos on 8 January 2027. */
export function buildTransaction(fields: Partial<Transaction> = {}): Transaction {
  const createdAt = Date.parse('2027-01-08T13:05:00Z');
  return {
    id: 'transaction-1',
    version: 1,
    type: 'transfer',
    status: 'success',
    reference: 'ALJ-3F9A61C07B2E',
    amountKobo: 200_000,
    feeKobo: 0,
    totalKobo: 200_000,
    sourceType: 'card',
    card: { id: 'card-1', brand: 'verve', last4: '4081', nickname: 'Salary' },
    target: '0000014579',
    targetName: 'Ada Obi',
    provider: { id: '000013', name: 'GTBank' },
    plan: null,
    meter: null,
    note: null,
    senderName: 'Amina Bello',
    merchantReference: null,
    cashbackPoints: 0,
    redeemedPoints: 0,
    isFunded: true,
    isDelayed: false,
    challengeUrl: null,
    failureReason: null,
    refund: null,
    sessionId: null,
    token: null,
    keyChangeTokens: [],
    units: null,
    isTokenPending: false,
    events: [],
    disputeId: null,
    draftId: null,
    createdAt,
    completedAt: createdAt,
    ...fields,
  };
}
