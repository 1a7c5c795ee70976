import type { OperationInput, OperationOutput } from '@aljihu/contracts';
import type { WalletContext } from '../api/context';
import { updateCard } from './updateCard';

export async function renameCard(
  context: WalletContext,
  { cardId, nickname }: OperationInput<'renameCard'>,
): Promise<OperationOutput<'renameCard'>> {
  return { card: await updateCard(context, cardId, () => ({ nickname })) };
}
