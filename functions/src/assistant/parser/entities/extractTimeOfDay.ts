import type { Tag } from '../text/lexicon';
import type { Message, Span } from '../text/Message';
import { getTextAt, hasTag, hasTagAt } from '../text/phraseQueries';
import { readNumber } from './readNumber';

export interface TimeOfDay {
  hour: number;
  minute: number;
}

const DEFAULT_HOURS: [Tag, number][] = [
  ['morning', 9],
  ['noon', 12],
  ['afternoon', 14],
  ['evening', 18],
  ['night', 20],
];

function readClockTime(message: Message, startIndex: number): (TimeOfDay & Span) | undefined {
  const text = getTextAt(message, startIndex);
  const isMarked =
    hasTagAt(message, startIndex - 1, 'hourPrefix') ||
    hasTagAt(message, startIndex + 1, 'hourSuffix');
  if (!isMarked && !text.includes(':')) {
    return undefined;
  }
  const digits = /^(\d{1,2})(?:[:.]([0-5]\d))?$/.exec(text);
  const hour = digits
    ? { value: Number(digits[1]), endIndex: startIndex + 1 }
    : readNumber(message, startIndex);
  if (hour === undefined || hour.value > 23 || /^[kh]$/.test(getTextAt(message, hour.endIndex))) {
    return undefined;
  }
  const minute = hasTagAt(message, hour.endIndex, 'halfHour') ? 30 : Number(digits?.[2] ?? 0);
  return { startIndex, endIndex: hour.endIndex, hour: hour.value, minute };
}

function convertTo24Hours(
  message: Message,
  { hour, startIndex, endIndex }: TimeOfDay & Span,
): number {
  if (
    hour > 12 ||
    (getTextAt(message, startIndex).startsWith('0') && getTextAt(message, endIndex) !== 'pm')
  ) {
    return hour;
  }
  if (getTextAt(message, endIndex) === 'am' || hasTag(message, 'morning')) {
    return hour % 12;
  }
  // With no part of the day, "at 5" is in the afternoon and "at 8" is in the morning.
  return hasTag(message, 'afternoon', 'evening', 'night') || hour < 6 ? (hour % 12) + 12 : hour;
}

/** Reads "6pm", "18:30", "karfe 8 na safe" or a part of the day, such as "evening". */
export function extractTimeOfDay(message: Message): { time?: TimeOfDay; span?: Span } {
  const [clockTime] = message.tokens.flatMap((_, index) => readClockTime(message, index) ?? []);
  if (clockTime) {
    const time = { hour: convertTo24Hours(message, clockTime), minute: clockTime.minute };
    return { time, span: clockTime };
  }
  const [, hour] = DEFAULT_HOURS.find(([tag]) => hasTag(message, tag)) ?? [];
  return hour === undefined ? {} : { time: { hour, minute: 0 } };
}
