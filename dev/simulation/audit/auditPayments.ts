import type { AuditInput } from './AuditInput';
import { sumBy } from './sumBy';
import { summarizePartnerEntries } from './summarizePartnerEntries';

/** Each idempotency key has at most one charge and one delivery. */
export function* auditIdempotencyKeys(input: AuditInput): Generator<string> {
  for (const { idempotencyKey, deliveryTarget, isReportedUnpaid } of input.journal.attempts) {
    const transactions = input.transactions.filter(
      (transaction) => transaction.idempotencyKey === idempotencyKey,
    );
    const deliveries = input.partnerOperations.filter(({ targets }) =>
      targets.some((target) => target === deliveryTarget),
    );
    const { chargeCount, deliveryCount } = summarizePartnerEntries(input.partnerLedger, [
      ...transactions.flatMap(({ partnerReferences }) => partnerReferences),
      ...deliveries.map(({ reference }) => reference),
    ]);
    const expectedTransactionCount = isReportedUnpaid ? 0 : 1;
    if (transactions.length !== expectedTransactionCount) {
      yield `idempotencyKey ${idempotencyKey} has ${transactions.length} Transactions, expected ${expectedTransactionCount}`;
    }
    if (chargeCount > 1 || deliveryCount > 1) {
      yield `idempotencyKey ${idempotencyKey} has ${chargeCount} charges and ${deliveryCount} deliveries`;
    }
  }
}

/** Each Transaction is final, and its status agrees with where its money is. */
export function* auditTransactions(input: AuditInput): Generator<string> {
  for (const {
    id,
    type,
    status,
    amountKobo,
    nextPollAt,
    partnerReferences,
  } of input.transactions) {
    const { chargedKobo, refundedKobo, deliveredKobo } = summarizePartnerEntries(
      input.partnerLedger,
      partnerReferences,
    );
    const entries = input.ledgerEntries.filter(({ transactionId }) => transactionId === id);
    const netCostKobo =
      chargedKobo - refundedKobo - sumBy(entries, (entry) => entry.railChangeKobo);
    const hasPayee = !['top_up', 'cashback', 'card_fee'].includes(type);
    const subject = `${type} ${id} has status ${status}`;

    if (status === 'pending' || nextPollAt !== null) {
      yield `${subject} and nextPollAt ${nextPollAt}`;
    } else if (status !== 'success' && netCostKobo > 0) {
      yield `${subject}, and ${netCostKobo} kobo was not returned`;
    } else if (status !== 'success' && netCostKobo < 0) {
      yield `${subject}, and ${-netCostKobo} kobo too much was returned`;
    } else if (status === 'success' && hasPayee && deliveredKobo !== amountKobo) {
      yield `${subject} and amountKobo ${amountKobo}, but deliveredKobo ${deliveredKobo}`;
    } else if (status === 'failed' && deliveredKobo !== 0) {
      yield `${subject}, but deliveredKobo ${deliveredKobo}`;
    }
  }
}

/** Each movement at the partner belongs to a Transaction. */
export function* auditPartnerEntries({
  transactions,
  partnerLedger,
}: AuditInput): Generator<string> {
  const knownReferences = new Set(
    transactions.flatMap(({ partnerReferences }) => partnerReferences),
  );
  for (const { kind, reference } of partnerLedger) {
    if (!knownReferences.has(reference)) {
      yield `partner ${kind} ${reference} belongs to no Transaction`;
    }
  }
}
