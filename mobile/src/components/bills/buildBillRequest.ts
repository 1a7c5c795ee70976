import type { BillKind, PaymentRequest, PaymentSource } from '@aljihu/contracts';

interface BillFields {
  billerSlug: string | null;
  customerId: string | null;
  planId: string | null;
  amountKobo: number | null;
  source: PaymentSource | null;
}

export function hasPlans(kind: BillKind): kind is 'data' | 'cable' {
  return kind === 'data' || kind === 'cable';
}

/** Returns null while a field that kind needs is missing. */
export function buildBillRequest(
  kind: BillKind,
  { billerSlug, customerId, planId, amountKobo, source }: BillFields,
): PaymentRequest | null {
  if (!billerSlug || !customerId || !source) {
    return null;
  }
  const bill = { billerSlug, customerId, source };
  if (hasPlans(kind)) {
    return planId === null ? null : { type: kind, ...bill, planId };
  }
  return amountKobo === null ? null : { type: kind, ...bill, amountKobo };
}
