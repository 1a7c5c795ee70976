import type { OptionalNotificationCategory } from '@aljihu/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUpdateProfile } from '../../queries/profile';
import { SwitchRow, useToast } from '../ui';

interface NotificationSwitchProps {
  category: OptionalNotificationCategory;
  isEnabled: boolean;
}

/** It moves at once, and moves back if the save fails. */
export function NotificationSwitch({ category, isEnabled }: NotificationSwitchProps): ReactNode {
  const { t } = useTranslation();
  const { showError } = useToast();
  const { mutate: updateProfile, isPending, variables } = useUpdateProfile();
  const pendingValue = isPending ? variables.notificationPreferences?.[category] : undefined;

  return (
    <SwitchRow
      title={t(`access.notifications.${category}.title`)}
      subtitle={t(`access.notifications.${category}.description`)}
      value={pendingValue ?? isEnabled}
      requiresNetwork
      onValueChange={(value) =>
        updateProfile({ notificationPreferences: { [category]: value } }, { onError: showError })
      }
    />
  );
}
