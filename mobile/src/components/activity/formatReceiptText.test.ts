import { createDateFormats } from '../../i18n/createDateFormats';
import { createI18n } from '../../i18n/createI18n';
import { buildTransaction } from '../../testing/buildTransaction';
import { formatReceiptText } from './formatReceiptText';

function getReceiptLines(fields, language = 'en') {
  return formatReceiptText(
    buildTransaction(fields),
    createI18n(language).t,
    createDateFormats(language),
  ).split('\n');
}

test("a transfer's receipt names both parties, and not the source", () => {
  expect(getReceiptLines({ note: 'Rent', sessionId: '100004270108' })).toEqual([
    'Aljihu receipt',
    '',
    'Status: Successful',
    'Amount: ₦2,000.00',
    'Type: Transfer',
    'Recipient: Ada Obi',
    'Bank: GTBank',
    'Account number: 0000014579',
    'Sender: Amina Bello',
    'Note: Rent',
    'Date: 8 Jan 2027, 2:05 PM',
    'Reference: ALJ-3F9A61C07B2E',
    'Session ID: 100004270108',
  ]);
});

test.each(['pending', 'failed', 'reversed'])('a %s receipt starts with a warning', (status) => {
  expect(getReceiptLines({ status })[1]).toBe('NOT PROOF OF PAYMENT');
});

test('a note cannot add a status line', () => {
  expect(getReceiptLines({ status: 'pending', note: 'Rent\nStatus: Successful' })).not.toContain(
    'Status: Successful',
  );
});

test('power tokens are grouped in fours, in entry order', () => {
  const lines = getReceiptLines({
    type: 'power',
    keyChangeTokens: ['11112222333344445555'],
    token: '12345678901234567890',
  });

  expect(lines.filter((line) => /token/i.test(line))).toEqual([
    'Key change token 1: 1111 2222 3333 4444 5555',
    'Token: 1234 5678 9012 3456 7890',
  ]);
});

test("the receipt is in the user's language", () => {
  expect(getReceiptLines({}, 'yo').slice(0, 4)).toEqual([
    'Rìsíìtì Aljihu',
    '',
    'Ipò: Ó yọrí',
    'Iye owó: ₦2,000.00',
  ]);
});
