import { useEffect } from 'react';
import { usePlatform } from '../../platform/usePlatform';
import { useAssistantItems } from '../../queries/assistantItems';
import { usePermission } from '../../queries/permissions';
import { buildReminderSchedule } from '../../services/reminderSchedule';
import { useItemText } from './useItemText';

/**
 * Rebuilds the phone's notification schedule from the watch items, at start and on each change. So
 * reminders survive a reinstall, and follow a Forget on another device or a change of language.
 */
export function AssistantEffects(): null {
  const { crashReporter, notifications } = usePlatform();
  const items = useAssistantItems().data?.items;
  const { status } = usePermission('notifications');
  const { getNotificationContent } = useItemText();

  useEffect(() => {
    if (items === undefined || status !== 'granted') {
      return;
    }
    const reminders = items.filter((item) => item.kind === 'watch');
    notifications
      .replaceSchedule(buildReminderSchedule(reminders, Date.now(), getNotificationContent))
      .catch(crashReporter.captureError);
  }, [crashReporter, getNotificationContent, items, notifications, status]);

  return null;
}
