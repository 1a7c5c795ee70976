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

/** A phrase with only these tags hides nothing inside it: in "ti kaadi" (lock card), "kaadi" counts. */
export const TRANSPARENT_TAGS: Tag[] = [
  'freeze',
  'loss',
  'status',
  'spending',
  'possession',
  'remainder',
  'enough',
  'greeting',
  'pastedHint',
  'pastQuestion',
  'pastPayment',
  'toSender',
  'question',
  'hypothetical',
  'self',
  'ownPhone',
  'inquiry',
  'dayPrefix',
  'monthStart',
  'monthEnd',
  'ordinalSuffix',
  'confirmation',
];
