import type { CardAuthorization } from './cards';
import type { MoneyKind } from './money';

/** An `_updated` event carries no status: it is only a signal to query the partner. */
export type PartnerEvent =
  | { type: 'operation_updated'; kind: MoneyKind; reference: string }
  | { type: 'identity_check_updated'; reference: string }
  // Sent when an authorization is settled, released, or declined by the partner.
  | { type: 'authorization_updated'; authorizationId: string }
  // The HTTP response must carry formatAuthorizationReply's body within 4 s.
  | { type: 'authorization_requested'; authorization: CardAuthorization };

type WebhookParseResult =
  | { status: 'verified'; event: PartnerEvent }
  | { status: 'invalid_signature' }
  // Correctly signed, but not an event of this contract. Acknowledge it, so that it is not resent.
  | { status: 'unsupported' };

export type AuthorizationDecision = { isApproved: true } | { isApproved: false; reason: string };

export interface WebhookCapability {
  /** Verifies the signature over rawBody before parsing it. Header names are in lower case. */
  parseWebhook(request: {
    rawBody: Uint8Array | string;
    headers: Record<string, string | string[] | undefined>;
  }): WebhookParseResult;
  /** Returns the JSON body of the HTTP 200 response to `authorization_requested`. */
  formatAuthorizationReply(decision: AuthorizationDecision): object;
}
