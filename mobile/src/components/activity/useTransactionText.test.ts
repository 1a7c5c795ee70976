import { createI18n } from '../../i18n/createI18n';
import { buildTransaction } from '../../testing/buildTransaction';
import { createTransactionText } from './useTransactionText';

const { describeMoneyLocation, getTitle } = createTransactionText(createI18n('en').t);
const WITH_FEE = { feeKobo: 1000, totalKobo: 201_000 };

test.each([
  ['₦2,000.00 was delivered to Ada Obi.', WITH_FEE],
  ["₦2,000.00 is on its way to Ada Obi. Don't pay again.", { status: 'pending' }],
  ['No money was taken.', { status: 'failed', isFunded: false }],
  [
    '₦2,010.00 is back in your Rail, ready to use.',
    { ...WITH_FEE, status: 'failed', refund: { destination: 'rail', status: 'completed' } },
  ],
  ['₦2,000.00 was added to your Rail.', { type: 'top_up' }],
  ['You paid ₦100.00 to add this card.', { type: 'card_fee', totalKobo: 10_000 }],
  [
    '₦2,000.00 of your Rail is held for Shoprite until the payment settles.',
    { type: 'card_spend', status: 'pending', targetName: 'Shoprite' },
  ],
])('the money is described as "%s"', (expectedSentence, fields) => {
  expect(describeMoneyLocation(buildTransaction(fields))).toBe(expectedSentence);
});

test.each([
  ['0803 123 4567', { type: 'airtime', target: '+2348031234567', targetName: null }],
  ['DStv', { type: 'cable', provider: { id: 'dstv', name: 'DStv' } }],
  ['Card fee', { type: 'card_fee' }],
])('the title is %s', (expectedTitle, fields) => {
  expect(getTitle(buildTransaction(fields))).toBe(expectedTitle);
});
