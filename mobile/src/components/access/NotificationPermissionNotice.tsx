import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../queries/permissions';
import { Notice, PermissionNotice } from '../ui';

interface NotificationPermissionNoticeProps {
  /** Replaces the general reason for asking. */
  message?: string;
}

/** Shows nothing once notifications are allowed. */
export function NotificationPermissionNotice({
  message,
}: NotificationPermissionNoticeProps): ReactNode {
  const { t } = useTranslation();
  const { status, requestPermission } = usePermission('notifications');

  if (status === 'denied') {
    return <PermissionNotice permission="notifications" />;
  }
  return (
    status === 'undetermined' && (
      <Notice
        icon="notifications"
        message={message ?? t('access.notifications.permissionMessage')}
        action={{ label: t('access.notifications.allow'), onPress: requestPermission }}
      />
    )
  );
}
