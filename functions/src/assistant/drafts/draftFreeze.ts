import {
  ApiError,
  formatCardLabel,
  type AssistantChoice,
  type AssistantReply,
  type AssistantRequest,
  type Card,
} from '@aljihu/contracts';
import type { AssistantContext } from '../AssistantContext';
import { askQuestion, createStatement } from '../conversation/replies';
import { findMentionedCards } from './findMentionedCards';
import { storeDraft } from './storeDraft';

function createCardChoice(card: Card): AssistantChoice {
  const label =
    card.nickname === null ? formatCardLabel(card) : `${card.nickname} · ${formatCardLabel(card)}`;
  return { label, changes: { cardId: card.id } };
}

function listRequestedCards(cards: Card[], { cardId, text }: AssistantRequest): Card[] {
  if (cardId === null) {
    const mentionedCards = findMentionedCards(cards, text);
    return mentionedCards.length > 0 ? mentionedCards : cards;
  }
  const card = cards.find(({ id }) => id === cardId);
  if (!card) {
    throw new ApiError('not_found', `cardId ${cardId} is not an active card of the user`);
  }
  return [card];
}

export async function draftFreeze(
  context: AssistantContext,
  request: AssistantRequest,
): Promise<AssistantReply> {
  const requestedCards = listRequestedCards(await context.loadCards(), request);
  const unfrozenCards = requestedCards.filter(({ frozen }) => !frozen);
  const [card] = unfrozenCards;
  if (!card) {
    return createStatement(requestedCards.length === 0 ? 'noCards' : 'alreadyFrozen');
  }
  if (unfrozenCards.length > 1) {
    return askQuestion(request, { key: 'askCard', choices: unfrozenCards.map(createCardChoice) });
  }

  const { id, brand, last4, nickname } = card;
  const item = await storeDraft(context, {
    text: request.text,
    payload: { action: 'freeze', card: { id, brand, last4, nickname } },
  });
  return createStatement('freezeDrafted', { item });
}
