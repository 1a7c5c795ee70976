import {
  formatCardLabel,
  formatNaira,
  formatPayeeNumber,
  formatPhoneNumber,
  listOccurrences,
  OWN_LINE_TARGET,
  parseRecurrence,
  type AssistantItem,
  type DraftItem,
  type MemoryItem,
  type WatchItem,
} from '@aljihu/contracts';
import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { DateFormats } from '../../i18n/createDateFormats';
import { useDateFormats } from '../../i18n/useDateFormats';

interface ItemDescription {
  title: string;
  details: string[];
}

interface ItemText {
  describeItem: (item: AssistantItem) => ItemDescription;
  formatSchedule: (cronExpression: string) => string;
  getNotificationContent: (reminder: WatchItem) => { title: string; body: string };
}

const LAST_DAY_OF_MONTH = 31;

function joinParts(...parts: (string | null)[]): string {
  return parts.filter(Boolean).join(' · ');
}

function createItemText(
  t: TFunction,
  { formatDateTime, formatTime, formatWeekday }: DateFormats,
): ItemText {
  function formatSchedule(cronExpression: string): string {
    const recurrence = parseRecurrence(cronExpression);
    const { dayOfMonth, daysOfWeek } = recurrence;
    const [time] = listOccurrences(recurrence, 0, 1).map(formatTime);
    if (dayOfMonth === LAST_DAY_OF_MONTH) {
      return t('assistant.schedule.monthEnd', { time });
    }
    if (dayOfMonth !== null) {
      return t('assistant.schedule.monthly', { day: dayOfMonth, time });
    }
    return daysOfWeek.length === 0
      ? t('assistant.schedule.daily', { time })
      : t('assistant.schedule.weekly', { days: daysOfWeek.map(formatWeekday).join(', '), time });
  }

  function describeMemory({ text, payload: { payee } }: MemoryItem): ItemDescription {
    if (payee === null) {
      return { title: text, details: [] };
    }
    const kind = t(
      `assistant.memory.${payee.type === 'airtime' || payee.type === 'data' ? 'phone' : payee.type}`,
    );
    const number = formatPayeeNumber(payee);
    return payee.name === null
      ? { title: kind, details: [number] }
      : { title: payee.name, details: [kind, number] };
  }

  function describeReminder({ text, schedule, payload }: WatchItem): ItemDescription {
    const { type, amountKobo, target, remindAt } = payload;
    const timing = joinParts(
      schedule && formatSchedule(schedule),
      remindAt === null ? null : formatDateTime(remindAt),
    );
    if (type === null) {
      return { title: text, details: [timing] };
    }
    const title = joinParts(
      t(`activity.types.${type}`),
      amountKobo === null ? null : formatNaira(amountKobo),
      target === OWN_LINE_TARGET
        ? t('assistant.choices.ownLine')
        : (payload.name ?? (target && formatPhoneNumber(target))),
    );
    return { title, details: [timing, `“${text}”`] };
  }

  function describeDraft({ payload, completedAt, createdAt }: DraftItem): ItemDescription {
    const time = formatDateTime(completedAt ?? createdAt);
    if (payload.action === 'freeze') {
      return { title: t('assistant.draft.freeze'), details: [formatCardLabel(payload.card), time] };
    }
    const { payee, amountKobo } = payload;
    return {
      title: joinParts(t(`activity.types.${payee.type}`), formatNaira(amountKobo)),
      details: [joinParts(payee.name, formatPayeeNumber(payee)), time],
    };
  }

  function describeItem(item: AssistantItem): ItemDescription {
    if (item.kind === 'memory') {
      return describeMemory(item);
    }
    return item.kind === 'watch' ? describeReminder(item) : describeDraft(item);
  }

  function getNotificationContent(reminder: WatchItem): { title: string; body: string } {
    const summary = describeReminder(reminder).title;
    const body =
      reminder.payload.type === null ? summary : t('assistant.reminder.notification', { summary });
    return { title: t('assistant.reminder.title'), body };
  }

  return { describeItem, formatSchedule, getNotificationContent };
}

export function useItemText(): ItemText {
  const { t } = useTranslation();
  const dateFormats = useDateFormats();
  return useMemo(() => createItemText(t, dateFormats), [t, dateFormats]);
}
