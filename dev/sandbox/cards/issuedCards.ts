import { MINUTE_MS } from '@aljihu/contracts';
import type { PartnerCard } from '@aljihu/functions/src/partner/PaymentsPartner';
import type { EndpointReply, EndpointRequest } from '@aljihu/functions/src/partner/wire/endpoints';
import * as z from 'zod';
import { createId, createRandomDigits, deriveId } from '../identifiers';
import { RefusalError, requireFound } from '../RefusalError';
import type { CardGrant, IssuedCard, SandboxState } from '../sandboxState';
import { createCardNumber } from '../testData';
import { createFutureExpiry } from './parseCardEntry';

const PIN_TOKEN_LIFETIME_MS = MINUTE_MS;
const DETAILS_PAGE_LIFETIME_MS = 2 * MINUTE_MS;

/** The phone calls this endpoint directly, with a token in place of the secret key. */
export const PIN_ENDPOINT = {
  path: '/hosted/card-pin',
  request: z.object({ token: z.string() }),
  reply: z.object({ pin: z.string().regex(/^\d{4}$/) }),
};

export function requireIssuedCard(state: SandboxState, cardToken: string): IssuedCard {
  return requireFound(state.issuedCards.get(cardToken), `cardToken ${cardToken}`);
}

function requireUsableCard(state: SandboxState, cardToken: string): IssuedCard {
  const issuedCard = requireIssuedCard(state, cardToken);
  if (issuedCard.status === 'terminated') {
    throw new RefusalError('invalid_request', `cardToken ${cardToken} has status terminated`);
  }
  return issuedCard;
}

export function issueCard(
  state: SandboxState,
  { reference, holderName }: EndpointRequest<'issueCard'>,
): PartnerCard {
  const cardToken = deriveId('card', reference);
  const existingCard = state.issuedCards.get(cardToken);
  if (existingCard) return existingCard.card;

  const cardNumber = createCardNumber('succeeds', { brand: 'verve' });
  const expiry = createFutureExpiry(state.clock.now());
  const card: PartnerCard = { cardToken, last4: cardNumber.slice(-4), brand: 'verve', ...expiry };
  const secrets = { cardNumber, cvv: createRandomDigits(3), pin: createRandomDigits(4) };
  state.issuedCards.set(cardToken, { card, holderName, status: 'active', ...secrets });
  return card;
}

export function createPinToken(
  state: SandboxState,
  cardToken: string,
): EndpointReply<'createPinToken'> {
  const token = createId('pin');
  const expiresAt = state.clock.now() + PIN_TOKEN_LIFETIME_MS;
  state.pinGrants.set(token, { issuedCard: requireUsableCard(state, cardToken), expiresAt });
  return { token, url: state.publicUrl + PIN_ENDPOINT.path, expiresAt };
}

export function createDetailsPage(
  state: SandboxState,
  cardToken: string,
): EndpointReply<'createDetailsPage'> {
  const token = createId('details');
  const expiresAt = state.clock.now() + DETAILS_PAGE_LIFETIME_MS;
  state.detailsGrants.set(token, { issuedCard: requireUsableCard(state, cardToken), expiresAt });
  return { url: `${state.publicUrl}/hosted/card-details/${token}`, expiresAt };
}

export function findGrantedCard(
  state: SandboxState,
  grant: CardGrant | undefined,
): IssuedCard | undefined {
  if (grant === undefined || grant.expiresAt <= state.clock.now()) return undefined;
  return grant.issuedCard.status === 'terminated' ? undefined : grant.issuedCard;
}

export function redeemPinToken(state: SandboxState, token: string): string {
  const issuedCard = findGrantedCard(state, state.pinGrants.get(token));
  state.pinGrants.delete(token);
  return requireFound(issuedCard, `unused, unexpired token ${token}`).pin;
}
