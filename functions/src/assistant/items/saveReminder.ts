import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import {
  getLagosDay,
  type AssistantChoice,
  type AssistantReply,
  type AssistantRequest,
  type WatchItem,
} from '@aljihu/contracts';
import type { AssistantContext } from '../AssistantContext';
import { askQuestion, createStatement } from '../conversation/replies';
import { resolveStatedTime } from '../conversation/resolveStatedTime';
import { DEFAULT_TIME_OF_DAY } from '../parser/entities/extractSchedule';
import { loadRememberedPayees } from '../payees/loadKnownPayees';
import { findMentionedPayees, matchPayees, servesType } from '../payees/matchPayees';
import { capitalizeName } from '../payees/names';
import { loadItems, MAX_ITEM_COUNTS } from './loadItems';
import { DUE_REMINDER_RETENTION_MS } from './retention';
import { storeItem } from './storeItem';

/** Tomorrow, every day, and every week or month on today's day. */
function listTimeChoices(now: number): AssistantChoice[] {
  const today = new Date(getLagosDay(now));
  const { hour, minute } = DEFAULT_TIME_OF_DAY;
  const cronDays = ['* * *', `* * ${today.getUTCDay()}`, `${today.getUTCDate()} * *`];
  return [
    { remindAt: resolveStatedTime({ dayOffset: 1 }, now) },
    ...cronDays.map((days) => ({ schedule: `${minute} ${hour} ${days}` })),
  ].map((changes) => ({ label: null, changes }));
}

/** Stores a watch item. Names stay unresolved until its notification is tapped, and nothing is paid. */
export async function saveReminder(
  context: AssistantContext,
  request: AssistantRequest,
): Promise<AssistantReply> {
  const now = context.clock.now();
  const { text, schedule, target, providerSlug, amountKobo, dataMegabytes } = request;
  const name = request.name && capitalizeName(request.name);
  const remindAt = schedule === null ? request.remindAt : null;
  if (schedule === null && (remindAt === null || remindAt <= now)) {
    return askQuestion(request, { key: 'askTime', choices: listTimeChoices(now) });
  }

  const [reminders, payees] = await Promise.all([
    loadItems(context, 'watch'),
    loadRememberedPayees(context),
  ]);
  const type =
    request.type ??
    (amountKobo === null ? null : (findMentionedPayees(payees, text)[0]?.type ?? null));
  const payload = { type, name, target, providerSlug, amountKobo, dataMegabytes, remindAt };
  // A message that is sent again after a lost response must not create a second reminder.
  const duplicate = reminders.find(
    (reminder) =>
      reminder.text === text &&
      reminder.schedule === schedule &&
      isDeepStrictEqual(reminder.payload, payload),
  );
  if (!duplicate && reminders.length >= MAX_ITEM_COUNTS.watch) {
    return createStatement('tooManyReminders', { parameters: { maxCount: MAX_ITEM_COUNTS.watch } });
  }

  const item: WatchItem = {
    id: duplicate?.id ?? randomUUID(),
    kind: 'watch',
    text,
    payload,
    schedule,
    createdAt: now,
  };
  const usablePayees = payees.filter((payee) => type !== null && servesType(payee, type));
  await storeItem(context, item, {
    sourceItemIds:
      target === null ? matchPayees(usablePayees, request).map(({ memoryId }) => memoryId) : [],
    deleteAt: remindAt === null ? null : remindAt + DUE_REMINDER_RETENTION_MS,
  });
  return createStatement('reminderSet', { item });
}
