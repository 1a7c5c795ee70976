import { createHmac } from 'node:crypto';

export const SIGNATURE_HEADER = 'x-partner-signature';

/** Returns the HMAC-SHA512 of rawBody in lower-case hexadecimal. */
export function signWebhookBody(webhookSecret: string, rawBody: Uint8Array | string): string {
  return createHmac('sha512', webhookSecret).update(rawBody).digest('hex');
}
