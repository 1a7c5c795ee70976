import { parseDeepLink } from './parseDeepLink';

const DOMAIN = 'pay.aljihu.test';

test.each([
  ['aljihu://checkout/chk_1A', 'Checkout', { checkoutId: 'chk_1A' }],
  ['aljihu:///checkout/chk_1A/', 'Checkout', { checkoutId: 'chk_1A' }],
  ['HTTPS://Pay.Aljihu.test/checkout/chk_1A?amount=1#top', 'Checkout', { checkoutId: 'chk_1A' }],
  ['aljihu://checkout', 'Checkout', { checkoutId: null }],
  ['aljihu://checkout/../receipt/1', 'Checkout', { checkoutId: null }],
  ['aljihu://receipt/t1', 'Receipt', { transactionId: 't1' }],
  ['aljihu://case/c1', 'CaseStatus', { caseId: 'c1' }],
  ['aljihu://card/c1', 'CardDetail', { cardId: 'c1' }],
  ['aljihu://reminder/r1', 'Reminder', { itemId: 'r1' }],
  ['aljihu://devices', 'Devices', undefined],
  ['aljihu://points', 'Points', undefined],
  ['aljihu://verification', 'Verification', undefined],
])('%s opens %s with %j', (url, name, params) => {
  expect(parseDeepLink(url, DOMAIN)).toEqual({ name, params });
});

test.each([
  'https://pay.aljihu.test.example.test/checkout/chk_1A',
  'http://pay.aljihu.test/checkout/chk_1A',
  'https://pay.aljihu.test/receipt/t1',
  'aljihu://receipt',
  'aljihu://receipt/a/b',
  'aljihu://card-form?status=done',
  '',
])('"%s" opens nothing', (url) => {
  expect(parseDeepLink(url, DOMAIN)).toBeNull();
});
