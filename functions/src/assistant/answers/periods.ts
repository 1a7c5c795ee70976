import { getLagosDay, LAGOS_UTC_OFFSET_MS, type SpendingPeriod } from '@aljihu/contracts';

/** endAt is exclusive. */
export interface TimeRange {
  startAt: number;
  endAt: number;
}

type DateParts = [year: number, monthIndex: number, day?: number];

// Date.UTC carries a month or day that is out of range into the adjacent year or month.
function createRange(start: DateParts, end: DateParts): TimeRange {
  return {
    startAt: Date.UTC(...start) - LAGOS_UTC_OFFSET_MS,
    endAt: Date.UTC(...end) - LAGOS_UTC_OFFSET_MS,
  };
}

/** Returns the bounds of period in Lagos. A week starts on Monday. */
export function getPeriodRange(period: SpendingPeriod, now: number): TimeRange {
  const today = new Date(getLagosDay(now));
  const [year, month, day] = [today.getUTCFullYear(), today.getUTCMonth(), today.getUTCDate()];
  const monday = day - ((today.getUTCDay() + 6) % 7);
  const createDayRange = (firstDay: number, dayCount: number): TimeRange =>
    createRange([year, month, firstDay], [year, month, firstDay + dayCount]);
  const ranges: Record<SpendingPeriod, TimeRange> = {
    today: createDayRange(day, 1),
    yesterday: createDayRange(day - 1, 1),
    thisWeek: createDayRange(monday, 7),
    lastWeek: createDayRange(monday - 7, 7),
    thisMonth: createRange([year, month], [year, month + 1]),
    lastMonth: createRange([year, month - 1], [year, month]),
    thisYear: createRange([year, 0], [year + 1, 0]),
    lastYear: createRange([year - 1, 0], [year, 0]),
  };
  return ranges[period];
}

/** Returns the bounds of the latest month with monthIndex that has started. January is 0. */
export function getNamedMonthRange(monthIndex: number, now: number): TimeRange {
  const today = new Date(getLagosDay(now));
  const year = today.getUTCFullYear() - (monthIndex > today.getUTCMonth() ? 1 : 0);
  return createRange([year, monthIndex], [year, monthIndex + 1]);
}
