import type { Dependencies } from '../dependencies';
import type { PaymentsPartner } from '../partner/PaymentsPartner';
import { handlePartnerEvent } from '../payments/handlePartnerEvent';

export type PartnerRequest = Parameters<PaymentsPartner['webhooks']['parseWebhook']>[0];

export interface PartnerResponse {
  statusCode: number;
  body: object;
}

/** Serves the partner's webhooks and issued-card authorization requests. */
export async function dispatchPartnerRequest(
  dependencies: Dependencies,
  request: PartnerRequest,
): Promise<PartnerResponse> {
  const { webhooks } = dependencies.partner;
  const webhook = webhooks.parseWebhook(request);
  if (webhook.status === 'invalid_signature') {
    return { statusCode: 401, body: { error: 'the signature does not match the request body' } };
  }
  if (webhook.status === 'unsupported') {
    return { statusCode: 200, body: {} };
  }
  const decision = await handlePartnerEvent(dependencies, webhook.event);
  return { statusCode: 200, body: decision ? webhooks.formatAuthorizationReply(decision) : {} };
}
