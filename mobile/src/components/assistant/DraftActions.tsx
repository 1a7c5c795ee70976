import type { DraftItem } from '@aljihu/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../navigation/routes';
import { useAssistantItems, useForgetItem } from '../../queries/assistantItems';
import { useFreezeCard } from '../../queries/cards';
import { Button, ErrorNotice, Row } from '../ui';
import { ForgetButton } from './ForgetButton';

interface DraftActionsProps {
  draft: DraftItem;
  isInHub: boolean;
}

/** Confirm opens the normal Review for a payment. A freeze needs no review and no prompt. */
export function DraftActions({ draft, isInHub }: DraftActionsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { refetch } = useAssistantItems();
  const freezeCard = useFreezeCard();
  const discardDraft = useForgetItem();
  const { id: draftId, payload } = draft;

  function confirmDraft(): void {
    if (payload.action === 'payment') {
      navigation.navigate('Review', { request: { ...payload.request, draftId } });
    } else {
      freezeCard.mutate({ cardId: payload.card.id, draftId }, { onSettled: () => void refetch() });
    }
  }

  return (
    <>
      <ErrorNotice error={freezeCard.error ?? discardDraft.error} />
      <Row gap="sm" style={styles.row}>
        {isInHub ? (
          <ForgetButton item={draft} />
        ) : (
          <Button
            label={t('assistant.draft.discard')}
            variant="secondary"
            isCompact
            requiresNetwork
            isLoading={discardDraft.isPending}
            onPress={() => discardDraft.mutate(draftId)}
            style={styles.button}
          />
        )}
        <Button
          label={t('common.confirm')}
          isCompact
          requiresNetwork
          isLoading={freezeCard.isPending}
          isDisabled={discardDraft.isPending || freezeCard.isSuccess}
          onPress={confirmDraft}
          style={styles.button}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap' },
  button: { flexGrow: 1 },
});
