import { timingSafeEqual } from 'node:crypto';
import type { WebhookCapability } from '../PaymentsPartner';
import { SIGNATURE_HEADER, signWebhookBody } from '../wire/signWebhookBody';
import { webhookEventSchema, type AuthorizationReply } from '../wire/webhookSchemas';
import { parseJsonBody } from './parseJsonBody';

function isSignatureEqual(signature: unknown, expectedSignature: string): boolean {
  if (typeof signature !== 'string') return false;
  const actual = Buffer.from(signature.toLowerCase());
  const expected = Buffer.from(expectedSignature);
  return actual.length === expected.length && timingSafeEqual(actual, expected);
}

export function createWebhookCapability(webhookSecret: string): WebhookCapability {
  return {
    parseWebhook: ({ rawBody, headers }) => {
      if (!isSignatureEqual(headers[SIGNATURE_HEADER], signWebhookBody(webhookSecret, rawBody))) {
        return { status: 'invalid_signature' };
      }
      const event = parseJsonBody(webhookEventSchema, Buffer.from(rawBody).toString());
      return event === null ? { status: 'unsupported' } : { status: 'verified', event };
    },
    formatAuthorizationReply: (decision): AuthorizationReply =>
      decision.isApproved
        ? { decision: 'approve' }
        : { decision: 'decline', reason: decision.reason },
  };
}
