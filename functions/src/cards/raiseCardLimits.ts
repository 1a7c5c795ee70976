import type { OperationInput, OperationOutput } from '@aljihu/contracts';
import type { WalletContext } from '../api/context';
import { assertValidCardLimits } from './cardLimitRules';
import { loadCardLimitBounds } from './loadCardLimitBounds';
import { updateCard } from './updateCard';

export async function raiseCardLimits(
  context: WalletContext,
  { cardId, limits }: OperationInput<'raiseCardLimits'>,
): Promise<OperationOutput<'raiseCardLimits'>> {
  assertValidCardLimits(limits, await loadCardLimitBounds(context));
  return { card: await updateCard(context, cardId, () => limits) };
}
