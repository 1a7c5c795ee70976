import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HubButton } from '../../components/assistant/HubButton';
import { MessageComposer } from '../../components/assistant/MessageComposer';
import { MessageList } from '../../components/assistant/MessageList';
import { useConversation } from '../../components/assistant/useConversation';
import { useRefetchItemsOnFocus } from '../../components/assistant/useRefetchItemsOnFocus';
import { Screen } from '../../components/ui';

export function AssistantScreen(): ReactNode {
  const { t } = useTranslation();
  const conversation = useConversation();
  useRefetchItemsOnFocus();

  return (
    <Screen
      title={t('common.tabs.Assistant')}
      isScrollable={false}
      headerRight={<HubButton />}
      footer={<MessageComposer conversation={conversation} />}
    >
      <MessageList conversation={conversation} />
    </Screen>
  );
}
