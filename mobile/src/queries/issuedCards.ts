import { formatCardLabel, type Card } from '@aljihu/contracts';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../platform/usePlatform';
import { useApi } from '../services/useApi';
import { useCardMutation, type CardMutation } from './cards';

/** Retries from one screen share an idempotency key, so they yield one card. */
export function useIssueCard(): CardMutation {
  const api = useApi();
  const { t } = useTranslation();
  const { random } = usePlatform();
  const [idempotencyKey] = useState(random.createUuid);
  return useCardMutation(() =>
    api.callSensitive('issueCard', { idempotencyKey }, { promptMessage: t('cards.prompts.issue') }),
  );
}

/** The PIN comes straight from the partner, and leaves memory when the mutation is reset. */
export function useRevealPin(card: Card): UseMutationResult<string, Error, void> {
  const api = useApi();
  const { t } = useTranslation();
  const { partner } = usePlatform();
  const promptMessage = t('cards.prompts.pin', { card: formatCardLabel(card) });
  return useMutation({
    gcTime: 0,
    mutationFn: async () =>
      partner.fetchCardPin(
        await api.callSensitive('createCardPinToken', { cardId: card.id }, { promptMessage }),
      ),
  });
}

export function useOpenCardDetails(card: Card): UseMutationResult<void, Error, void> {
  const api = useApi();
  const { t } = useTranslation();
  const { browser } = usePlatform();
  const promptMessage = t('cards.prompts.details', { card: formatCardLabel(card) });
  return useMutation({
    async mutationFn() {
      const input = { cardId: card.id };
      const { url } = await api.callSensitive('createCardDetailsPage', input, { promptMessage });
      await browser.openSession(url);
    },
  });
}
