import { DAY_MS, HOUR_MS, MINUTE_MS } from '@aljihu/contracts';
import type { Tag } from '../text/lexicon';
import type { Message, Span } from '../text/Message';
import { findPhrases, getTextAt, hasSequence, hasTag, hasTagAt } from '../text/phraseQueries';
import { DAY_PARTS } from '../text/tagGroups';
import { extractTimeOfDay, type TimeOfDay } from './extractTimeOfDay';
import { maskSpans } from './maskSpans';
import { readNumber } from './readNumber';

/** A future time as the message states it. The parser has no clock, so it is relative. */
export interface StatedTime {
  delayMs?: number;
  dayOffset?: number;
  /** Sunday is 0. */
  dayOfWeek?: number;
  dayOfMonth?: number;
  /** January is 0. */
  monthIndex?: number;
  timeOfDay?: TimeOfDay;
}

export interface Schedule {
  isRecurring: boolean;
  cronExpression?: string;
  statedTime?: StatedTime;
  spans: (Span | undefined)[];
}

export const DEFAULT_TIME_OF_DAY: TimeOfDay = { hour: 9, minute: 0 };

const LAST_DAY_OF_MONTH = 31;
const RECURRING_UNITS: Tag[] = [
  'weekday',
  'workdays',
  'monthStart',
  'monthEnd',
  'ordinalSuffix',
  ...DAY_PARTS,
];
const DAY_OFFSETS: [Tag, number][] = [
  ['dayAfterTomorrow', 2],
  ['tomorrow', 1],
  ['today', 0],
  ['nextWeek', 7],
];
const UNIT_DURATIONS: [Tag, number][] = [
  ['minuteUnit', MINUTE_MS],
  ['hourUnit', HOUR_MS],
  ['dayUnit', DAY_MS],
  ['weekUnit', 7 * DAY_MS],
];

function readDayOfMonth(
  message: Message,
  startIndex: number,
): (Span & { day: number }) | undefined {
  const reading = readNumber(message, startIndex);
  if (reading === undefined || reading.value > LAST_DAY_OF_MONTH) {
    return undefined;
  }
  const isMarked =
    hasTagAt(message, startIndex - 1, 'dayPrefix', 'month') ||
    hasTagAt(message, reading.endIndex, 'ordinalSuffix', 'month');
  return isMarked && !hasTagAt(message, startIndex, 'bank')
    ? { startIndex, endIndex: reading.endIndex, day: reading.value }
    : undefined;
}

/** Reads "in 2 hours", "in an hour" and "bayan kwana uku" (after day three). */
function readDelay(message: Message, startIndex: number): (Span & { delayMs: number }) | undefined {
  const getUnitMs = (index: number): number | undefined =>
    UNIT_DURATIONS.find(([tag]) => hasTagAt(message, index, tag))?.[1];
  const leadingUnitMs = getUnitMs(startIndex);
  const count = /^an?$/.test(getTextAt(message, startIndex))
    ? { value: 1, endIndex: startIndex + 1 }
    : readNumber(message, leadingUnitMs === undefined ? startIndex : startIndex + 1);
  const unitMs = leadingUnitMs ?? (count && getUnitMs(count.endIndex));
  return count && unitMs
    ? { startIndex, endIndex: count.endIndex, delayMs: count.value * unitMs }
    : undefined;
}

/** Reads `25/03`, in which the day comes first. */
function readNumericDate(message: Message): StatedTime {
  const [day = 0, month = 0] =
    message.tokens
      .find(({ kind }) => kind === 'date')
      ?.text.split('/')
      .map(Number) ?? [];
  const isValid = day >= 1 && day <= LAST_DAY_OF_MONTH && month >= 1 && month <= 12;
  return isValid ? { dayOfMonth: day, monthIndex: month - 1 } : {};
}

function getNamedDayOfMonth(message: Message): number | undefined {
  if (hasTag(message, 'weekly', 'weekUnit', 'daily')) {
    return undefined;
  }
  if (hasTag(message, 'monthEnd')) {
    return LAST_DAY_OF_MONTH;
  }
  return hasTag(message, 'monthStart') ? 1 : undefined;
}

/** Returns the cron fields for day of month, month and day of week. */
function formatCronDays(
  message: Message,
  dayOfMonth: number | undefined,
  daysOfWeek: number[],
): string {
  if (daysOfWeek.length > 0) {
    return `* * ${daysOfWeek.join(',')}`;
  }
  if (hasTag(message, 'workdays')) {
    return '* * 1-5';
  }
  if (dayOfMonth !== undefined || hasTag(message, 'monthly')) {
    return `${dayOfMonth ?? 1} * *`;
  }
  return hasTag(message, 'weekly') ? '* * 1' : '* * *';
}

function hasRecurrence(message: Message): boolean {
  // In "monthly data plan" and "2gb weekly" the interval describes the product.
  const hasInterval = findPhrases(message, 'daily', 'weekly', 'monthly', 'otherInterval').some(
    ({ startIndex, endIndex }) =>
      !hasTagAt(message, startIndex, 'intervalAdjective') ||
      hasTag(message, 'remind') ||
      !(
        hasTagAt(
          message,
          endIndex,
          'data',
          'subscription',
          'plan',
          'bill',
          'payBill',
          'cableBiller',
          'network',
        ) || hasTagAt(message, startIndex - 1, 'gigabytes', 'megabytes', 'determiner', 'network')
      ),
  );
  return (
    hasInterval ||
    hasSequence(message, ['every'], RECURRING_UNITS, 3) ||
    hasSequence(message, ['weekday'], ['every'], 1) ||
    findPhrases(message, 'weekday', 'workdays').some(({ startIndex }) =>
      getTextAt(message, startIndex).endsWith('days'),
    )
  );
}

export function extractSchedule(fullMessage: Message): Schedule {
  const { time: timeOfDay, span: timeSpan } = extractTimeOfDay(fullMessage);
  const message = maskSpans(fullMessage, [timeSpan]);
  const [delay] = findPhrases(message, 'delay').flatMap(
    ({ endIndex }) => readDelay(message, endIndex) ?? [],
  );
  const [numberedDay] = delay
    ? []
    : message.tokens.flatMap((_, index) => readDayOfMonth(message, index) ?? []);
  const dayOfMonth = numberedDay?.day ?? getNamedDayOfMonth(message);
  const daysOfWeek = [
    ...new Set(findPhrases(message, 'weekday').map(({ value }) => Number(value))),
  ].sort();
  const spans = [timeSpan, delay, numberedDay];

  if (hasRecurrence(message)) {
    const { hour, minute } = timeOfDay ?? DEFAULT_TIME_OF_DAY;
    const cronExpression = `${minute} ${hour} ${formatCronDays(message, dayOfMonth, daysOfWeek)}`;
    // Cron cannot state "every two weeks" or "the first Monday of every month".
    const isExpressible =
      !hasTag(message, 'otherInterval') && !(daysOfWeek.length > 0 && hasTag(message, 'monthly'));
    return { isRecurring: true, cronExpression: isExpressible ? cronExpression : undefined, spans };
  }

  const [month] = numberedDay ? findPhrases(message, 'month') : [];
  const statedTime: StatedTime = {
    delayMs: delay?.delayMs,
    dayOffset: DAY_OFFSETS.find(([tag]) => hasTag(message, tag))?.[1],
    dayOfWeek: daysOfWeek[0],
    dayOfMonth,
    monthIndex: month && Number(month.value),
    timeOfDay,
    ...readNumericDate(message),
  };
  const isStated = Object.values(statedTime).some((value) => value !== undefined);
  return { isRecurring: false, statedTime: isStated ? statedTime : undefined, spans };
}
