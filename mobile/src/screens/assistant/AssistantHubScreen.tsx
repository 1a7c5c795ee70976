import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HubItem } from '../../components/assistant/HubItem';
import { HubTabBar } from '../../components/assistant/HubTabBar';
import { HUB_TAB_ICONS, listTabItems, type HubTab } from '../../components/assistant/hubTabs';
import { useRefetchItemsOnFocus } from '../../components/assistant/useRefetchItemsOnFocus';
import { NotificationPermissionNotice } from '../../components/access/NotificationPermissionNotice';
import { EmptyState, QueryState, Screen, Text } from '../../components/ui';
import { useAssistantItems } from '../../queries/assistantItems';

const EXAMPLE_KEYS = {
  remembers: 'memory',
  watching: 'reminder',
  done: 'airtime',
  needsYou: 'transfer',
} as const;

export function AssistantHubScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useAssistantItems();
  const items = query.data?.items ?? [];
  const [tab, setTab] = useState<HubTab>(
    listTabItems(items, 'needsYou').length > 0 ? 'needsYou' : 'remembers',
  );
  const tabItems = listTabItems(items, tab);
  useRefetchItemsOnFocus();

  return (
    <Screen title={t('assistant.hub.title')} onRefresh={query.refetch}>
      <HubTabBar items={items} selectedTab={tab} onSelectTab={setTab} />
      <QueryState query={query}>
        {() =>
          tabItems.length === 0 ? (
            <EmptyState
              icon={`${HUB_TAB_ICONS[tab]}-outline`}
              title={t(`assistant.hub.empty.${tab}`)}
              message={t('assistant.hub.emptyHint', {
                example: t(`assistant.examples.${EXAMPLE_KEYS[tab]}`),
              })}
            />
          ) : (
            <>
              {tab === 'watching' && (
                <NotificationPermissionNotice
                  message={t('assistant.reminder.needsNotifications')}
                />
              )}
              {tabItems.map((item) => (
                <HubItem key={item.id} item={item} />
              ))}
              {tab === 'remembers' && (
                <Text variant="caption" color="textSecondary" align="center">
                  {t('assistant.hub.forgetHint')}
                </Text>
              )}
            </>
          )
        }
      </QueryState>
    </Screen>
  );
}
