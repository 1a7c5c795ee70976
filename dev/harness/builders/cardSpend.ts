import type { Card } from '@aljihu/contracts';
import type { CardAuthorization } from '@aljihu/functions/src/partner/PaymentsPartner';
import type { SpendInput } from '../../sandbox/cards/authorizations';
import type { SandboxWebhook } from '../../sandbox/sandboxTypes';
import type { InProcessBackend } from '../startInProcessBackend';

type Purchase = Pick<SpendInput, 'amountKobo' | 'merchantName' | 'currency'>;

/** Returns the purchase's undelivered authorization request, and delivers the other queued webhooks. */
export async function createAuthorizationRequest(
  backend: InProcessBackend,
  card: Card,
  purchase: Purchase,
): Promise<SandboxWebhook> {
  await backend.deliverWebhooks();
  const cardToken = (await backend.database.cards.doc(card.id).get()).data()?.partnerToken;
  const { status } = await backend.sandbox.spendOnCard({ cardToken, ...purchase });
  const [request] = await backend.sandbox.takeWebhooks();
  if (!request) {
    throw new Error(`the sandbox queued no request for an authorization with status ${status}`);
  }
  return request;
}

/** Delivers request, and passes the reply to the sandbox. */
export async function answerAuthorizationRequest(
  backend: InProcessBackend,
  request: SandboxWebhook,
): Promise<CardAuthorization> {
  const { body } = await backend.deliverWebhook(request);
  return backend.sandbox.answerAuthorization(request.reference, body);
}

/** Against the Functions emulator, call sandbox.spendOnCard instead: it delivers the request. */
export async function spendOnCard(
  backend: InProcessBackend,
  card: Card,
  purchase: Purchase,
): Promise<CardAuthorization> {
  const request = await createAuthorizationRequest(backend, card, purchase);
  return answerAuthorizationRequest(backend, request);
}
