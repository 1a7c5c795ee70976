import { SECOND_MS } from '@aljihu/contracts';
import { parseJsonBody } from '@aljihu/functions/src/partner/http/parseJsonBody';
import type { CardAuthorization } from '@aljihu/functions/src/partner/PaymentsPartner';
import {
  authorizationReplySchema,
  type AuthorizationReply,
} from '@aljihu/functions/src/partner/wire/webhookSchemas';
import * as z from 'zod';
import { purchaseSchema } from '../checkouts';
import { createId } from '../identifiers';
import { scheduleJob } from '../jobs';
import { postSettlementEntry } from '../ledger';
import { addRecordVersion } from '../records';
import { RefusalError, requireFound } from '../RefusalError';
import type { IssuedCard, SandboxState } from '../sandboxState';
import { createWebhook, postWebhook, sendWebhook } from '../webhooks';
import { requireIssuedCard } from './issuedCards';

const REPLY_TIMEOUT_MS = 4 * SECOND_MS;

export const spendInputSchema = purchaseSchema.extend({
  cardToken: z.string().optional(),
  /** Selects the latest issued card with these digits, for a caller that has no cardToken. */
  last4: z.string().optional(),
  /** The sandbox discards the reply from webhookUrl, and declines without a webhook. */
  isReplyLost: z.boolean().default(false),
});

export type SpendInput = z.input<typeof spendInputSchema>;
type Spend = z.output<typeof spendInputSchema>;
type Status = CardAuthorization['status'];

function setStatus(state: SandboxState, authorization: CardAuthorization, status: Status): void {
  authorization.status = status;
  const { authorizationId: reference, amountKobo, currency } = authorization;
  const record = { reference, status, amountKobo, currency, updatedAt: state.clock.now() };
  addRecordVersion(state, { kind: 'card_authorization', ...record });
}

function publishStatus(
  state: SandboxState,
  authorization: CardAuthorization,
  status: Status,
): void {
  setStatus(state, authorization, status);
  const { authorizationId } = authorization;
  const body = { type: 'authorization_updated', authorizationId, status } as const;
  sendWebhook(state, createWebhook(authorizationId, body));
}

function requireSpendingCard(state: SandboxState, { cardToken, last4 }: Spend): IssuedCard {
  if (cardToken !== undefined) return requireIssuedCard(state, cardToken);
  const issuedCard = [...state.issuedCards.values()].findLast(({ card }) => card.last4 === last4);
  return requireFound(issuedCard, `last4 ${String(last4)}`);
}

export function requireAuthorization(state: SandboxState, id: string): CardAuthorization {
  return requireFound(state.authorizations.get(id), `authorizationId ${id}`);
}

function requireApprovedAuthorization(state: SandboxState, id: string): CardAuthorization {
  const authorization = requireAuthorization(state, id);
  if (authorization.status !== 'approved') {
    const message = `authorizationId ${id} has status ${authorization.status}, expected approved`;
    throw new RefusalError('invalid_request', message);
  }
  return authorization;
}

/** A null reply is a timeout, which declines. A reply after the decision has no effect. */
export function answerAuthorization(
  state: SandboxState,
  authorizationId: string,
  reply: AuthorizationReply | null,
): CardAuthorization {
  const authorization = requireAuthorization(state, authorizationId);
  if (authorization.status !== 'requested') return authorization;
  if (reply === null) publishStatus(state, authorization, 'declined');
  else setStatus(state, authorization, reply.decision === 'approve' ? 'approved' : 'declined');
  return authorization;
}

export async function spendOnCard(state: SandboxState, spend: Spend): Promise<CardAuthorization> {
  const issuedCard = requireSpendingCard(state, spend);
  const authorizationId = createId('auth');
  const status = issuedCard.status === 'active' ? 'requested' : 'declined';
  const authorization: CardAuthorization = {
    authorizationId,
    status,
    cardToken: issuedCard.card.cardToken,
    merchantName: spend.merchantName,
    amountKobo: spend.amountKobo,
    currency: spend.currency,
  };
  state.authorizations.set(authorizationId, authorization);
  setStatus(state, authorization, status);
  if (status === 'declined') return authorization;

  const body = { type: 'authorization_requested', authorization, status } as const;
  const webhook = createWebhook(authorizationId, body);
  if (state.webhookUrl === null) {
    sendWebhook(state, webhook);
    scheduleJob(state, REPLY_TIMEOUT_MS, () => answerAuthorization(state, authorizationId, null));
    return authorization;
  }

  const replyBody = await postWebhook(state.webhookUrl, webhook, REPLY_TIMEOUT_MS);
  if (spend.isReplyLost) setStatus(state, authorization, 'declined');
  const reply = replyBody === null ? null : parseJsonBody(authorizationReplySchema, replyBody);
  return answerAuthorization(state, authorizationId, reply);
}

/** amountKobo defaults to the amount held. */
export function settleAuthorization(
  state: SandboxState,
  authorizationId: string,
  amountKobo?: number,
): CardAuthorization {
  const authorization = requireApprovedAuthorization(state, authorizationId);
  authorization.amountKobo = amountKobo ?? authorization.amountKobo;
  postSettlementEntry(state, authorization);
  publishStatus(state, authorization, 'settled');
  return authorization;
}

export function releaseAuthorization(
  state: SandboxState,
  authorizationId: string,
): CardAuthorization {
  const authorization = requireApprovedAuthorization(state, authorizationId);
  publishStatus(state, authorization, 'released');
  return authorization;
}
