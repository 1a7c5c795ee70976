import type { AssistantItem } from '@aljihu/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { useAppNavigation } from '../../navigation/routes';
import { Button, Divider, Row, Surface } from '../ui';
import { DraftCard } from './DraftCard';
import { ForgetButton } from './ForgetButton';
import { ItemSummary } from './ItemSummary';
import { ReceiptButton } from './ReceiptButton';

interface HubItemProps {
  item: AssistantItem;
}

export function HubItem({ item }: HubItemProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (item.kind === 'needs_confirm') {
    return <DraftCard draft={item} isInHub />;
  }
  return (
    <Surface>
      <ItemSummary item={item} />
      <Divider />
      <Row gap="sm" justify="flex-end" style={styles.actions}>
        {item.kind === 'watch' && item.payload.type !== null && (
          <Button
            label={t('assistant.reminder.draftNow')}
            variant="text"
            isCompact
            requiresNetwork
            onPress={() => navigation.navigate('Reminder', { itemId: item.id })}
          />
        )}
        {item.kind === 'action_done' && item.transactionId !== null && (
          <ReceiptButton transactionId={item.transactionId} />
        )}
        <ForgetButton item={item} />
      </Row>
    </Surface>
  );
}

const styles = StyleSheet.create({
  actions: { flexWrap: 'wrap', margin: -spacing.md },
});
