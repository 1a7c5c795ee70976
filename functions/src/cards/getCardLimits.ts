import { getLagosDay, type OperationInput, type OperationOutput } from '@aljihu/contracts';
import type { WalletContext } from '../api/context';
import { loadDocuments } from '../database/loadDocuments';
import { getDailyUsageReference } from '../payments/loadWallet';
import { requireActiveCard } from './cardRules';
import { loadCardLimitBounds } from './loadCardLimitBounds';

export async function getCardLimits(
  context: WalletContext,
  { cardId }: OperationInput<'getCardLimits'>,
): Promise<OperationOutput<'getCardLimits'>> {
  const { database, clock, userId } = context;
  const [[card, usage], bounds] = await Promise.all([
    loadDocuments(
      database.firestore,
      database.cards.doc(cardId),
      getDailyUsageReference(database, userId, getLagosDay(clock.now())),
    ),
    loadCardLimitBounds(context),
  ]);
  return {
    card: requireActiveCard(card, userId),
    bounds,
    cardUsageKobo: usage?.chargedKoboByCardId?.[cardId] ?? 0,
    walletUsageKobo: usage?.spentKobo ?? 0,
  };
}
