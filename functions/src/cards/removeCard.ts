import type { OperationInput, OperationOutput } from '@aljihu/contracts';
import type { WalletContext } from '../api/context';
import { assertNoOpenDispute } from './cardRules';
import { terminateIssuedCard } from './terminateIssuedCard';
import { updateCard } from './updateCard';

export async function removeCard(
  context: WalletContext,
  { cardId }: OperationInput<'removeCard'>,
): Promise<OperationOutput<'removeCard'>> {
  const card = await updateCard(context, cardId, (currentCard) => {
    assertNoOpenDispute(currentCard);
    return { status: 'removed', isTerminationPending: currentCard.kind === 'issued' };
  });
  if (card.isTerminationPending) {
    await terminateIssuedCard(context, card);
  }
  return { cardId };
}
