import {
  listOccurrences,
  parseRecurrence,
  type Recurrence,
  type WatchItem,
} from '@aljihu/contracts';
import type { NotificationTrigger, ScheduledNotification } from '../platform/Platform';

// iOS keeps only this many scheduled notifications.
const MAX_NOTIFICATION_COUNT = 64;
const SHORTEST_MONTH_DAY_COUNT = 28;
const DATED_MONTH_COUNT = 12;

/** Schedules are in Lagos time and repeating triggers in the phone's, so each comes from a real date. */
function listRecurringTriggers(recurrence: Recurrence, now: number): NotificationTrigger[] {
  const { dayOfMonth, daysOfWeek } = recurrence;
  const dates = listOccurrences(recurrence, now, Math.max(1, daysOfWeek.length)).map(
    (timestamp) => new Date(timestamp),
  );

  return dates.flatMap((date): NotificationTrigger[] => {
    const time = { hour: date.getHours(), minute: date.getMinutes() };
    if (daysOfWeek.length > 0) {
      return [{ type: 'weekly', dayOfWeek: date.getDay(), ...time }];
    }
    if (dayOfMonth === null) {
      return [{ type: 'daily', ...time }];
    }
    if (dayOfMonth <= SHORTEST_MONTH_DAY_COUNT && dayOfMonth === date.getDate()) {
      return [{ type: 'monthly', dayOfMonth, ...time }];
    }
    return listOccurrences(recurrence, now, DATED_MONTH_COUNT).map((triggerAt) => ({
      type: 'date',
      triggerAt,
    }));
  });
}

function listTriggers(
  { schedule, payload: { remindAt } }: WatchItem,
  now: number,
): NotificationTrigger[] {
  if (schedule !== null) {
    return listRecurringTriggers(parseRecurrence(schedule), now);
  }
  return remindAt !== null && remindAt > now ? [{ type: 'date', triggerAt: remindAt }] : [];
}

/** Returns the phone's whole schedule. Past the maximum, each reminder keeps its nearest triggers. */
export function buildReminderSchedule(
  reminders: WatchItem[],
  now: number,
  getContent: (reminder: WatchItem) => { title: string; body: string },
): ScheduledNotification[] {
  return reminders
    .flatMap((reminder) =>
      listTriggers(reminder, now).map((trigger, triggerIndex) => ({
        reminder,
        trigger,
        triggerIndex,
      })),
    )
    .sort((first, second) => first.triggerIndex - second.triggerIndex)
    .slice(0, MAX_NOTIFICATION_COUNT)
    .map(({ reminder, trigger, triggerIndex }) => ({
      ...getContent(reminder),
      id: `${reminder.id}_${triggerIndex}`,
      url: `aljihu://reminder/${reminder.id}`,
      trigger,
    }));
}
