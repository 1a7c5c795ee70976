import type { AuditInput } from './AuditInput';
import { sumBy } from './sumBy';
import { summarizePartnerEntries } from './summarizePartnerEntries';

const CARD_FEE_KOBO = 10_000;
const POINT_VALUE_KOBO = 100;

function filterByUser<Item extends { userId: string }>(items: Item[], userId: string): Item[] {
  return items.filter((item) => item.userId === userId);
}

/** For each user, money in equals money out. The journal, not the engine, says whose an operation is. */
export function* auditConservation(input: AuditInput): Generator<string> {
  const { journal, partnerLedger } = input;
  for (const { userId } of journal.users) {
    const transactions = filterByUser(input.transactions, userId);
    const userTargets = new Set([
      ...filterByUser(journal.fundingCards, userId).map(({ cardNumber }) => cardNumber),
      ...filterByUser(journal.attempts, userId).map(({ deliveryTarget }) => deliveryTarget),
    ]);
    const operations = input.partnerOperations.filter(({ targets }) =>
      targets.some((target) => userTargets.has(target)),
    );
    const { chargedKobo, refundedKobo, deliveredKobo } = summarizePartnerEntries(partnerLedger, [
      ...operations.map(({ reference }) => reference),
      ...transactions
        .filter(({ type }) => type === 'card_spend')
        .flatMap(({ partnerReferences }) => partnerReferences),
    ]);
    // When an agent refunds a payment that stays delivered, the operator pays for the delivery.
    const { deliveredKobo: operatorPaidKobo } = summarizePartnerEntries(
      partnerLedger,
      transactions
        .filter(({ id }) => journal.refundedTransactionIds.includes(id))
        .flatMap(({ partnerReferences }) => partnerReferences),
    );
    const activations = operations.filter(
      ({ kind, status }) => kind === 'card_activation' && status === 'succeeded',
    );
    const redemptions = filterByUser(input.pointsEntries, userId).filter(
      ({ source }) => source === 'redeem',
    );
    const redeemedKobo = sumBy(redemptions, ({ points }) => -points * POINT_VALUE_KOBO);
    const railKobo = sumBy(filterByUser(input.rails, userId), ({ balanceKobo }) => balanceKobo);

    const inflowKobo = chargedKobo + redeemedKobo + operatorPaidKobo;
    const outflowKobo =
      deliveredKobo + activations.length * CARD_FEE_KOBO + refundedKobo + railKobo;
    if (inflowKobo !== outflowKobo) {
      yield `user ${userId} has inflowKobo ${inflowKobo} and outflowKobo ${outflowKobo}`;
    }
  }
}

/** Each Rail and each points total equals the sum of its entries. */
export function* auditTotals(input: AuditInput): Generator<string> {
  for (const { userId } of input.journal.users) {
    const postings = filterByUser(input.ledgerEntries, userId).flatMap((entry) => entry.postings);
    const postedKobo = sumBy(
      postings.filter(({ account }) => account === 'rail'),
      ({ amountKobo }) => amountKobo,
    );
    const balanceKobo = sumBy(filterByUser(input.rails, userId), (rail) => rail.balanceKobo);
    if (balanceKobo !== postedKobo) {
      yield `user ${userId} has balanceKobo ${balanceKobo}, and postings that sum to ${postedKobo}`;
    }
    const entryPoints = sumBy(filterByUser(input.pointsEntries, userId), (entry) => entry.points);
    const points = sumBy(filterByUser(input.pointsAccounts, userId), (account) => account.points);
    if (points !== entryPoints) {
      yield `user ${userId} has ${points} points, and entries that sum to ${entryPoints}`;
    }
  }
}

/** Each entry sums to zero, and no commit leaves a Rail negative. */
export function* auditLedger({ ledgerEntries }: AuditInput): Generator<string> {
  const balancesKobo = new Map<string, number>();
  for (const [
    index,
    { id, userId, postings, railChangeKobo, commitTime },
  ] of ledgerEntries.entries()) {
    const sumKobo = sumBy(postings, ({ amountKobo }) => amountKobo);
    if (sumKobo !== 0) {
      yield `ledger entry ${id} sums to ${sumKobo}`;
    }
    const balanceKobo = (balancesKobo.get(userId) ?? 0) + railChangeKobo;
    balancesKobo.set(userId, balanceKobo);
    if (balanceKobo < 0 && ledgerEntries[index + 1]?.commitTime !== commitTime) {
      yield `ledger entry ${id} leaves balanceKobo ${balanceKobo}`;
    }
  }
}
