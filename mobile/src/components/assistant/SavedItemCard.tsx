import type { MemoryItem, WatchItem } from '@aljihu/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAssistantItems } from '../../queries/assistantItems';
import { NotificationPermissionNotice } from '../access/NotificationPermissionNotice';
import { Badge, Row, Surface } from '../ui';
import { ItemSummary } from './ItemSummary';

interface SavedItemCardProps {
  item: MemoryItem | WatchItem;
}

/** Shows in the chat what was saved, until it is forgotten. */
export function SavedItemCard({ item }: SavedItemCardProps): ReactNode {
  const { t } = useTranslation();
  const items = useAssistantItems().data?.items ?? [item];
  if (!items.some(({ id }) => id === item.id)) {
    return (
      <Row>
        <Badge label={t('assistant.hub.forgotten')} icon="trash-outline" />
      </Row>
    );
  }
  return (
    <Surface>
      <ItemSummary item={item} />
      {item.kind === 'watch' && (
        <NotificationPermissionNotice message={t('assistant.reminder.needsNotifications')} />
      )}
    </Surface>
  );
}
