import { buildReminderSchedule } from './reminderSchedule';

const NOW = Date.parse('2027-02-05T12:00+01:00');

function buildSchedule(...reminders) {
  const items = reminders.map(({ schedule = null, remindAt = null }, index) => ({
    id: `item${index}`,
    schedule,
    payload: { remindAt },
  }));
  return buildReminderSchedule(items, NOW, () => ({ title: 'Reminder', body: 'Airtime' }));
}

test("a weekly reminder repeats at its Lagos time in the phone's time zone", () => {
  const date = new Date('2027-02-05T18:30+01:00');

  expect(buildSchedule({ schedule: '30 18 * * 5' })).toMatchObject([
    {
      url: 'aljihu://reminder/item0',
      trigger: {
        type: 'weekly',
        dayOfWeek: date.getDay(),
        hour: date.getHours(),
        minute: date.getMinutes(),
      },
    },
  ]);
});

test.each([
  ['0 12 * * *', ['daily']],
  ['0 12 * * 1,4', ['weekly', 'weekly']],
  ['0 12 28 * *', ['monthly']],
])('"%s" uses the triggers %j', (schedule, expected) => {
  expect(buildSchedule({ schedule }).map(({ trigger }) => trigger.type)).toEqual(expected);
});

test("the 31st falls on a short month's last day", () => {
  const [february, march] = buildSchedule({ schedule: '0 9 31 * *' });

  expect([february.trigger, march.trigger]).toEqual([
    { type: 'date', triggerAt: Date.parse('2027-02-28T09:00+01:00') },
    { type: 'date', triggerAt: Date.parse('2027-03-31T09:00+01:00') },
  ]);
});

test('a one-time reminder in the past is not scheduled', () => {
  expect(buildSchedule({ remindAt: NOW - 1 })).toEqual([]);
});

test('every reminder stays scheduled within the limit of 64 notifications', () => {
  const schedule = buildSchedule(...Array(20).fill({ schedule: '0 9 31 * *' }));

  expect(schedule).toHaveLength(64);
  expect(new Set(schedule.map(({ url }) => url)).size).toBe(20);
});
