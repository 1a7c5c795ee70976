import { MINUTE_MS, type CardBrand } from '@aljihu/contracts';
import type { CardForm } from '@aljihu/functions/src/partner/PaymentsPartner';
import type { EndpointReply } from '@aljihu/functions/src/partner/wire/endpoints';
import { createId, deriveId } from '../identifiers';
import { isCardActivated } from '../operations/findOperations';
import { requireFound } from '../RefusalError';
import type { FundingCard, SandboxState, StoredCardForm } from '../sandboxState';
import { getCardOutcome } from '../testData';
import {
  parseCardEntry,
  type CardEntry,
  type CardEntryErrors,
  type EnteredCard,
} from './parseCardEntry';

const FORM_LIFETIME_MS = 30 * MINUTE_MS;

const BANK_NAMES: Record<CardBrand, string> = {
  verve: 'First Bank',
  mastercard: 'GTBank',
  visa: 'Access Bank',
};

function tokenizeCard({ cardNumber, ...details }: EnteredCard): FundingCard {
  const outcome = getCardOutcome(cardNumber);
  const card = {
    ...details,
    cardToken: createId('tok'),
    last4: cardNumber.slice(-4),
    bankName: outcome === 'foreign' ? 'Overseas Bank' : BANK_NAMES[details.brand],
    countryCode: outcome === 'foreign' ? 'GB' : 'NG',
    isReusable: outcome !== 'notReusable',
    fingerprint: deriveId('fpr', cardNumber),
  };
  return { card, cardNumber, isRevoked: false };
}

export function requireCardForm(state: SandboxState, formId: string): StoredCardForm {
  return requireFound(state.cardForms.get(formId), `formId ${formId}`);
}

export function createCardForm(
  state: SandboxState,
  returnUrl: string,
): EndpointReply<'createForm'> {
  const formId = createId('form');
  const expiresAt = state.clock.now() + FORM_LIFETIME_MS;
  state.cardForms.set(formId, { returnUrl, expiresAt, isCancelled: false, fundingCard: null });
  return { formId, formUrl: `${state.publicUrl}/hosted/card-forms/${formId}`, expiresAt };
}

export function getCardForm(state: SandboxState, formId: string): CardForm {
  const { isCancelled, fundingCard, expiresAt } = requireCardForm(state, formId);
  if (isCancelled) return { status: 'cancelled' };
  if (fundingCard) return { status: 'completed', card: fundingCard.card };
  return { status: expiresAt <= state.clock.now() ? 'expired' : 'open' };
}

/** Returns the field errors, if any. A form that is not open ignores the submission. */
export function submitCardForm(
  state: SandboxState,
  formId: string,
  entry: CardEntry,
): CardEntryErrors | null {
  if (getCardForm(state, formId).status !== 'open') return null;
  const result = parseCardEntry(entry, state.clock.now());
  if (!result.ok) return result.errors;

  const fundingCard = tokenizeCard(result.card);
  state.fundingCards.set(fundingCard.card.cardToken, fundingCard);
  requireCardForm(state, formId).fundingCard = fundingCard;
  return null;
}

export function cancelCardForm(state: SandboxState, formId: string): void {
  const form = requireCardForm(state, formId);
  if (form.fundingCard) {
    if (isCardActivated(state, form.fundingCard.card.cardToken)) return;
    form.fundingCard.isRevoked = true;
  }
  form.isCancelled = true;
}
