import {
  formatCardLabel,
  type Card,
  type HomeSummary,
  type OperationInput,
  type OperationOutput,
} from '@aljihu/contracts';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { PromptError } from '../services/PromptError';
import { useApi } from '../services/useApi';
import { PAYMENT_OPTIONS_QUERY_KEY } from './paymentOptions';
import { HOME_QUERY_KEY } from './transactionCache';

export type CardList = OperationOutput<'listCards'>;
export type CardMutation<Variables = void> = UseMutationResult<Card, Error, Variables>;

const CARDS_QUERY_KEY = ['cards'];
export const CARD_LIMITS_QUERY_KEY = ['cardLimits'];

/** The server derives these queries from the cards and the tier. */
export function invalidateLimitQueries(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ queryKey: CARD_LIMITS_QUERY_KEY });
  void queryClient.invalidateQueries({ queryKey: PAYMENT_OPTIONS_QUERY_KEY });
}

export function invalidateCardQueries(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ queryKey: CARDS_QUERY_KEY });
  void queryClient.invalidateQueries({ queryKey: HOME_QUERY_KEY });
  invalidateLimitQueries(queryClient);
}

function updateCachedCards(queryClient: QueryClient, updateCards: (cards: Card[]) => Card[]): void {
  // A list that is already in flight predates the change, and would undo it.
  void queryClient.cancelQueries({
    queryKey: CARDS_QUERY_KEY,
    predicate: ({ state }) => state.data !== undefined,
  });
  for (const queryKey of [CARDS_QUERY_KEY, HOME_QUERY_KEY]) {
    queryClient.setQueryData<CardList | HomeSummary>(
      queryKey,
      (data) => data && { ...data, cards: updateCards(data.cards) },
    );
  }
  invalidateLimitQueries(queryClient);
}

export function useStoreCard(): (card: Card) => void {
  const queryClient = useQueryClient();
  return (card) =>
    updateCachedCards(queryClient, (cards) =>
      [...cards.filter(({ id }) => id !== card.id), card].sort(
        (first, second) => first.addedAt - second.addedAt,
      ),
    );
}

/** A refusal can mean that the cache is stale, and a lost response can hide a change. */
function refreshAfterError(queryClient: QueryClient, error: Error): void {
  if (!(error instanceof PromptError)) {
    invalidateCardQueries(queryClient);
  }
}

/** Starts from Home's copy, so that Cards opens at once, also offline. */
export function useCards(): UseQueryResult<CardList> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: CARDS_QUERY_KEY,
    queryFn: () => api.callWallet('listCards', {}),
    initialData() {
      const home = queryClient.getQueryData<HomeSummary>(HOME_QUERY_KEY);
      return home && { cards: home.cards, pendingCards: [], cardFeeKobo: home.cardFeeKobo };
    },
    initialDataUpdatedAt: 0,
  });
}

export function useCardMutation<Variables = void>(
  sendRequest: (variables: Variables) => Promise<{ card: Card }>,
): CardMutation<Variables> {
  const queryClient = useQueryClient();
  const storeCard = useStoreCard();
  return useMutation({
    mutationFn: async (variables: Variables) => (await sendRequest(variables)).card,
    onSuccess: storeCard,
    onError: (error) => refreshAfterError(queryClient, error),
  });
}

export function useFreezeCard(): CardMutation<OperationInput<'freezeCard'>> {
  const api = useApi();
  return useCardMutation((input) => api.callWallet('freezeCard', input));
}

export function useUnfreezeCard(card: Card): CardMutation {
  const api = useApi();
  const { t } = useTranslation();
  const promptMessage = t('cards.prompts.unfreeze', { card: formatCardLabel(card) });
  return useCardMutation(() =>
    api.callSensitive('unfreezeCard', { cardId: card.id }, { promptMessage }),
  );
}

export function useRenameCard(cardId: string): CardMutation<string | null> {
  const api = useApi();
  return useCardMutation((nickname) => api.callWallet('renameCard', { cardId, nickname }));
}

/** onRemoved runs before the card leaves the cache, which unmounts the components that show it. */
export function useRemoveCard(
  card: Card,
  onRemoved: () => void,
): UseMutationResult<OperationOutput<'removeCard'>, Error, void> {
  const api = useApi();
  const queryClient = useQueryClient();
  const { t } = useTranslation();
  const promptMessage = t('cards.prompts.remove', { card: formatCardLabel(card) });
  return useMutation({
    mutationFn: () => api.callSensitive('removeCard', { cardId: card.id }, { promptMessage }),
    onSuccess({ cardId }) {
      onRemoved();
      updateCachedCards(queryClient, (cards) => cards.filter(({ id }) => id !== cardId));
    },
    onError: (error) => refreshAfterError(queryClient, error),
  });
}
