import { OPTIONAL_NOTIFICATION_CATEGORIES } from '@aljihu/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NotificationPermissionNotice } from '../../components/access/NotificationPermissionNotice';
import { NotificationSwitch } from '../../components/access/NotificationSwitch';
import { ListGroup, ListRow, QueryState, Screen } from '../../components/ui';
import { useProfile } from '../../queries/profile';

export function NotificationSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useProfile();
  return (
    <Screen title={t('access.notifications.title')} onRefresh={query.refetch}>
      <NotificationPermissionNotice />
      <QueryState query={query}>
        {({ notificationPreferences }) => (
          <ListGroup>
            {OPTIONAL_NOTIFICATION_CATEGORIES.map((category) => (
              <NotificationSwitch
                key={category}
                category={category}
                isEnabled={notificationPreferences[category]}
              />
            ))}
          </ListGroup>
        )}
      </QueryState>
      <ListGroup>
        <ListRow
          icon="shield-checkmark"
          tone="success"
          title={t('access.notifications.security.title')}
          subtitle={t('access.notifications.security.description')}
        />
      </ListGroup>
    </Screen>
  );
}
