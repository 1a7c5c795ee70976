import type { Tag } from './lexicon';

export const PAYMENT_VERBS: Tag[] = [
  'transfer',
  'send',
  'pay',
  'payBill',
  'buy',
  'recharge',
  'subscription',
];

export const PRODUCT_NOUNS: Tag[] = [
  'airtime',
  'data',
  'cable',
  'cableBiller',
  'power',
  'powerBiller',
  'token',
  'network',
  'gigabytes',
  'megabytes',
];

export const MONEY_NOUNS: Tag[] = ['money', 'naira', 'foreignCurrency'];

export const ACCOUNT_NOUNS: Tag[] = ['account', 'rail', 'bank'];
