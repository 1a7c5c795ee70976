import type { Payment } from '@aljihu/contracts';

type PaymentFields = Pick<Payment, 'type' | 'target' | 'amountKobo'> &
  Partial<Omit<Payment, 'totalKobo'>>;

/** Completes fields with the defaults: no fee, no points, and the Rail as the source. */
export function buildPayment(fields: PaymentFields): Payment {
  const feeKobo = fields.feeKobo ?? 0;
  return {
    sourceType: 'rail',
    card: null,
    targetName: null,
    provider: null,
    plan: null,
    meter: null,
    note: null,
    senderName: null,
    merchantReference: null,
    cashbackPoints: 0,
    redeemedPoints: 0,
    ...fields,
    feeKobo,
    totalKobo: fields.amountKobo + feeKobo,
  };
}
