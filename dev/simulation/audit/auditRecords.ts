import { auditConservation, auditLedger, auditTotals } from './auditBalances';
import type { AuditInput } from './AuditInput';
import { auditLimits } from './auditLimits';
import { auditIdempotencyKeys, auditPartnerEntries, auditTransactions } from './auditPayments';

const AUDITS = [
  auditIdempotencyKeys,
  auditTransactions,
  auditPartnerEntries,
  auditConservation,
  auditTotals,
  auditLedger,
  auditLimits,
];

/** Compares the wallet's records with the partner's ledger, and describes each violated invariant. */
export function auditRecords(input: AuditInput): string[] {
  return AUDITS.flatMap((runAudit) => [...runAudit(input)]);
}
