import { isSameHash } from '../../auth/hashes';
import type { WebhookCapability } from '../PaymentsPartner';
import { SIGNATURE_HEADER, signWebhookBody } from '../wire/signWebhookBody';
import { webhookEventSchema, type AuthorizationReply } from '../wire/webhookSchemas';
import { parseJsonBody } from './parseJsonBody';

export function createWebhookCapability(webhookSecret: string): WebhookCapability {
  return {
    parseWebhook: ({ rawBody, headers }) => {
      const signature = headers[SIGNATURE_HEADER];
      const expectedSignature = signWebhookBody(webhookSecret, rawBody);
      if (
        typeof signature !== 'string' ||
        !isSameHash(signature.toLowerCase(), expectedSignature)
      ) {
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
