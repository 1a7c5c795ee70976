import {
  formatCardLabel,
  isAnyLimitRaised,
  type Card,
  type CardLimits,
  type OperationOutput,
} from '@aljihu/contracts';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useApi } from '../services/useApi';
import { CARD_LIMITS_QUERY_KEY, useCardMutation, type CardMutation } from './cards';

export type CardLimitsSummary = OperationOutput<'getCardLimits'>;

/** It is never cached, because the form copies its limits and every payment changes its usage. */
export function useCardLimits(cardId: string): UseQueryResult<CardLimitsSummary> {
  const api = useApi();
  return useQuery({
    queryKey: [...CARD_LIMITS_QUERY_KEY, cardId],
    queryFn: () => api.callWallet('getCardLimits', { cardId }),
    gcTime: 0,
  });
}

/** Only raising a limit shows the biometric prompt. */
export function useSaveCardLimits(card: Card): CardMutation<CardLimits> {
  const api = useApi();
  const { t } = useTranslation();
  const promptMessage = t('cards.prompts.raiseLimits', { card: formatCardLabel(card) });
  return useCardMutation((limits) => {
    const input = { cardId: card.id, limits };
    return isAnyLimitRaised(card, limits)
      ? api.callSensitive('raiseCardLimits', input, { promptMessage })
      : api.callWallet('lowerCardLimits', input);
  });
}
