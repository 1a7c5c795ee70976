import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MessageComposer } from '../../components/assistant/MessageComposer';
import { MessageList } from '../../components/assistant/MessageList';
import { useConversation } from '../../components/assistant/useConversation';
import { useRefetchItemsOnFocus } from '../../components/assistant/useRefetchItemsOnFocus';
import { EmptyState, Screen } from '../../components/ui';
import type { ScreenProps } from '../../navigation/routes';
import { hasErrorCode } from '../../services/hasErrorCode';

/** Opens from a reminder's notification, with a fresh draft or the question that it needs. */
export function ReminderScreen({ navigation, route }: ScreenProps<'Reminder'>): ReactNode {
  const { t } = useTranslation();
  const conversation = useConversation(route.params);
  useRefetchItemsOnFocus();

  if (hasErrorCode(conversation.error, 'not_found')) {
    return (
      <Screen title={t('assistant.reminder.title')}>
        <EmptyState
          icon="alarm-outline"
          tone="neutral"
          title={t('assistant.reminder.missingTitle')}
          message={t('assistant.reminder.missingMessage')}
          action={{
            label: t('common.close'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Assistant' }),
          }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('assistant.reminder.title')}
      isScrollable={false}
      footer={<MessageComposer conversation={conversation} />}
    >
      <MessageList conversation={conversation} />
    </Screen>
  );
}
