import type { SandboxLedgerEntry } from '../../sandbox/sandboxTypes';
import { sumBy } from './sumBy';

interface PartnerTotals {
  chargeCount: number;
  deliveryCount: number;
  /** These three are net of reversals. */
  chargedKobo: number;
  refundedKobo: number;
  deliveredKobo: number;
}

function sumNetKobo(entries: SandboxLedgerEntry[]): number {
  return sumBy(entries, ({ amountKobo, isReversal }) => (isReversal ? -amountKobo : amountKobo));
}

export function summarizePartnerEntries(
  partnerLedger: SandboxLedgerEntry[],
  references: string[],
): PartnerTotals {
  const entries = partnerLedger.filter(({ reference }) => references.includes(reference));
  const charges = entries.filter(({ kind }) => kind === 'charge');
  const deliveries = entries.filter(({ kind }) => kind !== 'charge' && kind !== 'refund');
  return {
    chargeCount: charges.filter(({ isReversal }) => !isReversal).length,
    deliveryCount: deliveries.filter(({ isReversal }) => !isReversal).length,
    chargedKobo: sumNetKobo(charges),
    refundedKobo: sumNetKobo(entries.filter(({ kind }) => kind === 'refund')),
    deliveredKobo: sumNetKobo(deliveries),
  };
}
