import { ApiError, isCardExpired } from '@aljihu/contracts';
import type { CardDocument } from '../database/cardCollections';
import type { CardForm, TokenizedCard } from '../partner/PaymentsPartner';
import { assertBelowMaxCardCount } from './cardRules';

const NIGERIA_COUNTRY_CODE = 'NG';

/** Returns the form's card if a user who holds existingCards can add it. */
export function requireAddableCard(
  partnerForm: CardForm | null,
  existingCards: CardDocument[],
  now: number,
): TokenizedCard {
  if (partnerForm?.status !== 'completed') {
    throw new ApiError('card_form_incomplete', `the form's status is ${partnerForm?.status}`);
  }
  const { card } = partnerForm;
  if (card.countryCode !== NIGERIA_COUNTRY_CODE) {
    throw new ApiError('card_foreign', `countryCode is ${card.countryCode}`);
  }
  if (!card.isReusable) {
    throw new ApiError('card_not_reusable', 'isReusable is false');
  }
  if (isCardExpired(card, now)) {
    throw new ApiError('card_past_expiry', `the expiry month ended before now ${now}`);
  }
  const duplicateCard = existingCards.find(({ fingerprint }) => fingerprint === card.fingerprint);
  if (duplicateCard) {
    throw new ApiError('card_already_added', `cardId ${duplicateCard.id} has the same fingerprint`);
  }
  assertBelowMaxCardCount(existingCards, 'funding');
  return card;
}
