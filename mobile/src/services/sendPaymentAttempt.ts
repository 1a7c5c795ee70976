import { ApiError, type ErrorCode, type PaymentResult } from '@aljihu/contracts';
import type { Platform } from '../platform/Platform';
import type { ApiClient } from './apiClient';
import {
  deletePaymentAttempt,
  savePaymentAttempt,
  type PaymentAttempt,
} from './paymentAttemptStorage';

interface AttemptDependencies {
  api: Pick<ApiClient, 'callSensitive'>;
  platform: Pick<Platform, 'cacheStorage' | 'crashReporter'>;
}

interface SendOptions {
  promptMessage: string;
  /** Runs after the prompt succeeds, as the request is sent. */
  onSend?: () => void;
}

/** With each of these codes, a Transaction can exist for the attempt's quote. */
const INCONCLUSIVE_ERROR_CODES: ErrorCode[] = [
  'internal',
  'partner_unavailable',
  'request_replayed',
  'quote_used',
  'idempotency_conflict',
];

function isDefiniteRefusal(error: unknown): boolean {
  return error instanceof ApiError && !INCONCLUSIVE_ERROR_CODES.includes(error.code);
}

/**
 * Prompts, stores the attempt and sends it. It rejects only when nothing was paid. It resolves with
 * null when the outcome is unknown, and the attempt then stays stored for resolvePaymentAttempt.
 */
export async function sendPaymentAttempt(
  { api, platform: { cacheStorage, crashReporter } }: AttemptDependencies,
  attempt: PaymentAttempt,
  { promptMessage, onSend }: SendOptions,
): Promise<PaymentResult | null> {
  const { quoteId, idempotencyKey } = attempt;
  let isSent = false;

  async function beforeSend(): Promise<void> {
    await savePaymentAttempt(cacheStorage, attempt);
    isSent = true;
    onSend?.();
  }

  // A storage error must not hide the outcome. The next start looks a leftover attempt up again.
  function deleteAttempt(): Promise<void> {
    return deletePaymentAttempt(cacheStorage, attempt).catch(crashReporter.captureError);
  }

  try {
    const result = await api.callSensitive(
      'confirmPayment',
      { quoteId, idempotencyKey },
      { promptMessage, beforeSend },
    );
    await deleteAttempt();
    return result;
  } catch (error) {
    if (isDefiniteRefusal(error)) {
      await deleteAttempt();
    } else if (isSent) {
      return null;
    }
    throw error;
  }
}
