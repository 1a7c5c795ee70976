import type { PartnerEvent } from '@aljihu/functions/src/partner/PaymentsPartner';
import {
  SIGNATURE_HEADER,
  signWebhookBody,
} from '@aljihu/functions/src/partner/wire/signWebhookBody';
import { SANDBOX_WEBHOOK_SECRET } from './credentials';
import type { SandboxState } from './sandboxState';
import type { SandboxWebhook } from './sandboxTypes';

const DELIVERY_TIMEOUT_MS = 30_000;

/** As with real vendors, status is the value at sending time, and can be stale on arrival. */
type WebhookBody = PartnerEvent & { status: string };

export function createWebhook(reference: string, body: WebhookBody): SandboxWebhook {
  // The indentation makes a receiver fail if it verifies re-serialized JSON instead of the raw body.
  const rawBody = JSON.stringify(body, null, 2);
  const headers = {
    'content-type': 'application/json',
    [SIGNATURE_HEADER]: signWebhookBody(SANDBOX_WEBHOOK_SECRET, rawBody),
  };
  return { type: body.type, reference, rawBody, headers };
}

/** Makes one attempt. Returns the response body, or null when the delivery failed. */
export async function postWebhook(
  webhookUrl: string,
  { type, rawBody, headers }: SandboxWebhook,
  timeoutMs: number,
): Promise<string | null> {
  try {
    const signal = AbortSignal.timeout(timeoutMs);
    const response = await fetch(webhookUrl, { method: 'POST', headers, body: rawBody, signal });
    const body = await response.text();
    if (!response.ok) throw new Error(`HTTP status ${response.status}`);
    return body;
  } catch (error) {
    console.warn(`Delivery of webhook ${type} to ${webhookUrl} failed: ${String(error)}`);
    return null;
  }
}

/** Posts webhook after delayMs of real time, or queues it at once when webhookUrl is null. */
export function sendWebhook(state: SandboxState, webhook: SandboxWebhook, delayMs = 0): void {
  if (state.closeSignal.aborted) return;
  if (state.webhookUrl === null) {
    state.queuedWebhooks.push(webhook);
  } else if (delayMs > 0) {
    setTimeout(() => sendWebhook(state, webhook), delayMs).unref();
  } else {
    const delivery = postWebhook(state.webhookUrl, webhook, DELIVERY_TIMEOUT_MS).then(() => {
      state.activeDeliveries.delete(delivery);
    });
    state.activeDeliveries.add(delivery);
  }
}

/**
 * Runs action, then waits for the deliveries that it started synchronously. Waiting for any other
 * delivery could deadlock, because its receiver may be the caller of this request.
 */
export async function runAndAwaitWebhooks<Result>(
  state: SandboxState,
  action: () => Result | Promise<Result>,
): Promise<Result> {
  const earlierDeliveries = new Set(state.activeDeliveries);
  const pendingResult = action();
  const deliveries = [...state.activeDeliveries].filter((item) => !earlierDeliveries.has(item));
  const result = await pendingResult;
  await Promise.all(deliveries);
  return result;
}
