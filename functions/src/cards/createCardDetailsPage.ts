import type { OperationInput, OperationOutput } from '@aljihu/contracts';
import type { WalletContext } from '../api/context';
import { loadRevealableCard } from './loadRevealableCard';

export async function createCardDetailsPage(
  context: WalletContext,
  { cardId }: OperationInput<'createCardDetailsPage'>,
): Promise<OperationOutput<'createCardDetailsPage'>> {
  const card = await loadRevealableCard(context, cardId);
  return context.partner.issuedCards.createDetailsPage(card.partnerToken);
}
