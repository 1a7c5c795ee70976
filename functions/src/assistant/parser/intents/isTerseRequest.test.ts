import { expect, test } from 'vitest';
import { parseMessage } from '../../parseMessage';

test.each([
  ['4k to Femi for transport', 'transfer'],
  ['Name: Femi Bello\nAccount: 0123456789\nBank: UBA\nAmount: 4000', 'transfer'],
  ['airtime top up 300', 'airtime'],
  ['data don finish, 2gb abeg', 'data'],
  ['gotv renewal', 'cable'],
])('"%s" has only the details of a %s request', (text, intent) => {
  expect(parseMessage(text).intent).toBe(intent);
});

test.each(['glo gave me 2gb', '4k sent to Femi', '2gb for 900?', 'thanks for the airtime'])(
  '"%s" has more than payment details',
  (text) => {
    expect(parseMessage(text)).toEqual({ intent: 'unknown' });
  },
);
