import type { OperationInput, OperationOutput } from '@aljihu/contracts';
import type { WalletContext } from '../api/context';
import { loadRevealableCard } from './loadRevealableCard';

/** The phone exchanges the single-use token with the partner, so the PIN never reaches us. */
export async function createCardPinToken(
  context: WalletContext,
  { cardId }: OperationInput<'createCardPinToken'>,
): Promise<OperationOutput<'createCardPinToken'>> {
  const card = await loadRevealableCard(context, cardId);
  return context.partner.issuedCards.createPinToken(card.partnerToken);
}
