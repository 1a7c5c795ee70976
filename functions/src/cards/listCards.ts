import type { OperationOutput } from '@aljihu/contracts';
import type { WalletContext } from '../api/context';
import { loadSettings } from '../settings/loadSettings';
import { loadUnremovedCards } from './loadCards';

export async function listCards({
  database,
  userId,
}: WalletContext): Promise<OperationOutput<'listCards'>> {
  const [cards, { cardFeeKobo }] = await Promise.all([
    loadUnremovedCards(database, userId),
    loadSettings(database),
  ]);
  return {
    cards: cards.filter((card) => card.status === 'active'),
    pendingCards: cards.flatMap(({ feeTransactionId, ...card }) =>
      card.status === 'pending' && feeTransactionId ? { ...card, feeTransactionId } : [],
    ),
    cardFeeKobo,
  };
}
