import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../platform/usePlatform';
import { Notice } from './Notice';

interface PermissionNoticeProps {
  permission: 'camera' | 'contacts' | 'notifications';
}

const PERMISSION_ICONS = {
  camera: 'camera',
  contacts: 'people',
  notifications: 'notifications-off',
} as const;

/** Explains a denied permission and links to the system settings. */
export function PermissionNotice({ permission }: PermissionNoticeProps): ReactNode {
  const { t } = useTranslation();
  const { links } = usePlatform();
  return (
    <Notice
      tone="pending"
      icon={PERMISSION_ICONS[permission]}
      title={t(`common.permissions.${permission}.title`)}
      message={t(`common.permissions.${permission}.message`)}
      action={{ label: t('common.permissions.openSettings'), onPress: links.openSystemSettings }}
    />
  );
}
