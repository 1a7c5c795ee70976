import {
  ApiError,
  isAnyLimitRaised,
  type OperationInput,
  type OperationOutput,
} from '@aljihu/contracts';
import type { WalletContext } from '../api/context';
import { assertValidCardLimits } from './cardLimitRules';
import { loadCardLimitBounds } from './loadCardLimitBounds';
import { updateCard } from './updateCard';

/** Needs no device signature, so it refuses to raise either limit. */
export async function lowerCardLimits(
  context: WalletContext,
  { cardId, limits }: OperationInput<'lowerCardLimits'>,
): Promise<OperationOutput<'lowerCardLimits'>> {
  assertValidCardLimits(limits, await loadCardLimitBounds(context));
  const card = await updateCard(context, cardId, (currentCard) => {
    if (isAnyLimitRaised(currentCard, limits)) {
      throw new ApiError(
        'limit_not_lowered',
        `limits exceed the current limits of cardId ${cardId}; call raiseCardLimits`,
      );
    }
    return limits;
  });
  return { card };
}
