import {
  DAY_MS,
  getLagosDay,
  getLagosDayStart,
  getLagosMonth,
  type ActivityFilters,
} from '@aljihu/contracts';
import moment from 'moment';

export type DateRange = Pick<ActivityFilters, 'fromDay' | 'toDay'>;

export const DATE_PRESETS = ['any', 'last7Days', 'thisMonth', 'lastMonth'] as const;

type DatePreset = (typeof DATE_PRESETS)[number];

/** month and the result have the form `YYYY-MM`. */
export function addMonths(month: string, monthCount: number): string {
  return moment.utc(month).add(monthCount, 'months').format('YYYY-MM');
}

export function getPresetRange(preset: DatePreset, now = Date.now()): DateRange {
  const month = getLagosMonth(now);
  switch (preset) {
    case 'any':
      return { fromDay: null, toDay: null };
    case 'last7Days':
      return { fromDay: getLagosDay(now - 6 * DAY_MS), toDay: getLagosDay(now) };
    case 'thisMonth':
      return { fromDay: `${month}-01`, toDay: null };
    case 'lastMonth':
      return {
        fromDay: `${addMonths(month, -1)}-01`,
        toDay: getLagosDay(getLagosDayStart(`${month}-01`) - 1),
      };
  }
}

export function findPreset({ fromDay = null, toDay = null }: DateRange): DatePreset | undefined {
  return DATE_PRESETS.find((preset) => {
    const range = getPresetRange(preset);
    return range.fromDay === fromDay && range.toDay === toDay;
  });
}
