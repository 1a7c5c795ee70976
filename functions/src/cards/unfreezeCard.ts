import type { OperationInput, OperationOutput } from '@aljihu/contracts';
import type { WalletContext } from '../api/context';
import { assertNoOpenDispute } from './cardRules';
import { updateCard } from './updateCard';

export async function unfreezeCard(
  context: WalletContext,
  { cardId }: OperationInput<'unfreezeCard'>,
): Promise<OperationOutput<'unfreezeCard'>> {
  const card = await updateCard(context, cardId, (currentCard) => {
    assertNoOpenDispute(currentCard);
    return { frozen: false };
  });
  return { card };
}
