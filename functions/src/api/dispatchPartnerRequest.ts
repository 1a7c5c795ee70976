import { authorizeCardSpend } from '../cards/authorizeCardSpend';
import type { Dependencies } from '../dependencies';
import type { PartnerEvent, PaymentsPartner } from '../partner/PaymentsPartner';
import { advanceByReference } from '../payments/advanceByReference';
import { handleIdentityCheckUpdate } from '../verification/handleIdentityCheckUpdate';

export type PartnerRequest = Parameters<PaymentsPartner['webhooks']['parseWebhook']>[0];

export interface PartnerResponse {
  statusCode: number;
  body: object;
}

/** Returns the response body, which only an authorization request uses. */
async function routeEvent(dependencies: Dependencies, event: PartnerEvent): Promise<object> {
  switch (event.type) {
    case 'authorization_requested': {
      const decision = await authorizeCardSpend(dependencies, event.authorization);
      return dependencies.partner.webhooks.formatAuthorizationReply(decision);
    }
    case 'authorization_updated':
      await advanceByReference(dependencies, event.authorizationId);
      return {};
    case 'operation_updated':
      await advanceByReference(dependencies, event.reference);
      return {};
    case 'identity_check_updated':
      await handleIdentityCheckUpdate(dependencies, event.reference);
      return {};
  }
}

/** Serves the partner's webhooks and issued-card authorization requests. */
export async function dispatchPartnerRequest(
  dependencies: Dependencies,
  request: PartnerRequest,
): Promise<PartnerResponse> {
  const webhook = dependencies.partner.webhooks.parseWebhook(request);
  if (webhook.status === 'invalid_signature') {
    return { statusCode: 401, body: { error: 'the signature does not match the request body' } };
  }
  if (webhook.status === 'unsupported') {
    return { statusCode: 200, body: {} };
  }
  return { statusCode: 200, body: await routeEvent(dependencies, webhook.event) };
}
