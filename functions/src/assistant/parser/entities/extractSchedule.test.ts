import { expect, test } from 'vitest';
import { parseMessage } from '../../parseMessage';

test.each([
  ['load 100 on my line daily at 7:15am', '15 7 * * *'],
  ['remind me every night', '0 20 * * *'],
  ['remind me every day at 12am', '0 0 * * *'],
  ['buy 1gb every Monday and Thursday', '0 9 * * 1,4'],
  ['remind me on weekdays at 17:45', '45 17 * * 1-5'],
  ['send 2k to Sunday every Friday', '0 9 * * 5'],
  ['pay gotv at the end of every month', '0 9 31 * *'],
  ['dey remind me every 2nd make I pay light', '0 9 2 * *'],
  ['tuna min duk ranar 12 ga wata', '0 9 12 * *'],
  ['tuna min kowace Talata ƙarfe huɗu na yamma', '0 16 * * 2'],
  ['chetara m Satọdee ọ bụla', '0 9 * * 6'],
  ['rán mi létí ní ọjọ́ kẹwàá lóṣooṣù', '0 9 10 * *'],
  ['remind me every two weeks', undefined],
  ['remind me on the first Monday of every month', undefined],
])('"%s" is a reminder with cronExpression %s', (text, expected) => {
  const { intent, cronExpression } = parseMessage(text);

  expect({ intent, cronExpression }).toEqual({
    intent: 'create_reminder',
    cronExpression: expected,
  });
});

test.each(['buy the monthly data plan', 'buy 2gb weekly'])(
  '"%s" names a plan, not a schedule',
  (text) => {
    expect(parseMessage(text).intent).toBe('data');
  },
);
