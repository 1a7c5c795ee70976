import type { Payment, PaymentRequest } from '@aljihu/contracts';
import type { KeyValueStorage } from '../platform/Platform';

export const PAYMENT_ATTEMPTS_STORAGE_KEY = 'paymentAttempts';

/** A confirmPayment request. It stays in storage from before it is sent until its outcome is known. */
export interface PaymentAttempt {
  quoteId: string;
  idempotencyKey: string;
  request: PaymentRequest;
  payment: Payment;
}

export async function loadPaymentAttempts(storage: KeyValueStorage): Promise<PaymentAttempt[]> {
  const json = await storage.getItem(PAYMENT_ATTEMPTS_STORAGE_KEY);
  return json === null ? [] : (JSON.parse(json) as PaymentAttempt[]);
}

export function omitPaymentAttempt(
  attempts: PaymentAttempt[],
  { idempotencyKey }: PaymentAttempt,
): PaymentAttempt[] {
  return attempts.filter((attempt) => attempt.idempotencyKey !== idempotencyKey);
}

export async function savePaymentAttempt(
  storage: KeyValueStorage,
  attempt: PaymentAttempt,
): Promise<void> {
  const otherAttempts = omitPaymentAttempt(await loadPaymentAttempts(storage), attempt);
  await storage.setItem(PAYMENT_ATTEMPTS_STORAGE_KEY, JSON.stringify([attempt, ...otherAttempts]));
}

export async function deletePaymentAttempt(
  storage: KeyValueStorage,
  attempt: PaymentAttempt,
): Promise<void> {
  const otherAttempts = omitPaymentAttempt(await loadPaymentAttempts(storage), attempt);
  await storage.setItem(PAYMENT_ATTEMPTS_STORAGE_KEY, JSON.stringify(otherAttempts));
}
