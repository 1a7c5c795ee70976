import { DAY_MS } from '../time/durations';
import { LAGOS_UTC_OFFSET_MS } from '../time/lagosCalendar';

/** The cron expressions that reminders use: daily, on days of the week, or on a day of the month. */
export const CRON_PATTERN =
  /^[1-5]?\d (1?\d|2[0-3]) (\* \* (\*|1-5|[0-6](,[0-6]){0,6})|([1-9]|[12]\d|3[01]) \* \*)$/;

/** In Lagos time. With no dayOfMonth and no daysOfWeek, it is daily. */
export interface Recurrence {
  hour: number;
  minute: number;
  dayOfMonth: number | null;
  /** Sunday is 0. */
  daysOfWeek: number[];
}

/** Parses an expression that matches CRON_PATTERN. */
export function parseRecurrence(cronExpression: string): Recurrence {
  const [minute, hour, dayOfMonth, , daysOfWeek = '*'] = cronExpression.split(' ');
  return {
    hour: Number(hour),
    minute: Number(minute),
    dayOfMonth: dayOfMonth === '*' ? null : Number(dayOfMonth),
    daysOfWeek:
      daysOfWeek === '*' ? [] : daysOfWeek.replace('1-5', '1,2,3,4,5').split(',').map(Number),
  };
}

/** The UTC fields of lagosDate hold the date in Lagos. */
function occursOnDate({ dayOfMonth, daysOfWeek }: Recurrence, lagosDate: Date): boolean {
  if (dayOfMonth === null) {
    return daysOfWeek.length === 0 || daysOfWeek.includes(lagosDate.getUTCDay());
  }
  const isLastDayOfMonth = new Date(lagosDate.getTime() + DAY_MS).getUTCDate() === 1;
  return isLastDayOfMonth
    ? dayOfMonth >= lagosDate.getUTCDate()
    : dayOfMonth === lagosDate.getUTCDate();
}

/** Returns the first occurrences after now. Unlike in cron, day 31 is a short month's last day. */
export function listOccurrences(recurrence: Recurrence, now: number, count: number): number[] {
  const lagosDate = new Date(now + LAGOS_UTC_OFFSET_MS);
  lagosDate.setUTCHours(recurrence.hour, recurrence.minute, 0, 0);
  const occurrences: number[] = [];
  while (occurrences.length < count) {
    const timestamp = lagosDate.getTime() - LAGOS_UTC_OFFSET_MS;
    if (timestamp > now && occursOnDate(recurrence, lagosDate)) {
      occurrences.push(timestamp);
    }
    lagosDate.setUTCDate(lagosDate.getUTCDate() + 1);
  }
  return occurrences;
}
