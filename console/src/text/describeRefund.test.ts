import { expect, test } from 'vitest';
import { describeRefund, describeRefundRefusal } from './describeRefund';

const railRefund = { destination: 'rail', status: 'completed' };

function buildTransaction(fields) {
  const card = { brand: 'verve', last4: '4081' };
  const payment = { type: 'transfer', sourceType: 'card', card, totalKobo: 200_000 };
  return { ...payment, status: 'success', refund: null, events: [], ...fields };
}

test.each([
  ['a card payment', {}, '₦2,000.00 goes back to Verve •••• 4081'],
  ['an issued card payment', { sourceType: 'rail' }, "goes back to the customer's Rail"],
  ['a top-up', { type: 'top_up' }, "taken from the customer's Rail"],
  ['a returned card payment', { refund: railRefund }, "taken from the customer's Rail"],
  ['a returned Rail payment', { sourceType: 'rail', refund: railRefund }, 'moves no more money'],
])('the refund of %s states where the money goes', (_description, fields, expectedText) => {
  expect(describeRefund(buildTransaction(fields))).toContain(expectedText);
});

test.each([
  [{ status: 'pending' }, 'still pending'],
  [{ type: 'card_fee' }, 'never refunded'],
])('a Transaction with %o cannot be refunded', (fields, expectedText) => {
  expect(describeRefundRefusal(buildTransaction(fields))).toContain(expectedText);
});
