import {
  DAY_MS,
  getLagosDay,
  getLagosDayStart,
  HOUR_MS,
  listOccurrences,
  MINUTE_MS,
} from '@aljihu/contracts';
import { DEFAULT_TIME_OF_DAY, type StatedTime } from '../parser/entities/extractSchedule';

const MAX_DELAY_MS = 366 * DAY_MS;
const MONTH_COUNT = 12;

/** Returns the first future timestamp that statedTime describes, or null if it has none. */
export function resolveStatedTime(statedTime: StatedTime, now: number): number | null {
  const { delayMs, dayOffset, dayOfWeek, dayOfMonth, monthIndex } = statedTime;
  const { hour, minute } = statedTime.timeOfDay ?? DEFAULT_TIME_OF_DAY;
  const getTimeOnDayOf = (timestamp: number): number =>
    getLagosDayStart(getLagosDay(timestamp)) + hour * HOUR_MS + minute * MINUTE_MS;

  if (delayMs !== undefined) {
    if (delayMs > MAX_DELAY_MS) {
      return null;
    }
    return delayMs < DAY_MS ? now + delayMs : getTimeOnDayOf(now + delayMs);
  }
  if (dayOffset !== undefined && dayOfWeek === undefined && dayOfMonth === undefined) {
    const timestamp = getTimeOnDayOf(now + dayOffset * DAY_MS);
    return timestamp > now ? timestamp : null;
  }
  const daysOfWeek = dayOfWeek === undefined ? [] : [dayOfWeek];
  const occurrences = listOccurrences(
    { hour, minute, dayOfMonth: dayOfMonth ?? null, daysOfWeek },
    now,
    MONTH_COUNT,
  );
  const isInStatedMonth = (timestamp: number): boolean =>
    monthIndex === undefined || new Date(getLagosDay(timestamp)).getUTCMonth() === monthIndex;
  return occurrences.find(isInStatedMonth) ?? null;
}
