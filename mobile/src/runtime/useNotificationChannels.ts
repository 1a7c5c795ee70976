import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../platform/usePlatform';

/** Keeps the names of Android's notification channels in the user's language. */
export function useNotificationChannels(): void {
  const { t } = useTranslation();
  const { crashReporter, notifications } = usePlatform();

  useEffect(() => {
    notifications
      .registerChannels(t('common.channels', { returnObjects: true }))
      .catch(crashReporter.captureError);
  }, [crashReporter, notifications, t]);
}
