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

export const DURATION_UNITS: Tag[] = ['minuteUnit', 'hourUnit', 'dayUnit', 'weekUnit', 'monthUnit'];

export const DAY_PARTS: Tag[] = ['morning', 'noon', 'afternoon', 'evening', 'night'];

/** Words that can precede a command: "ok, please", "every Friday at 6pm". */
export const PREAMBLE_TAGS: Tag[] = [
  'please',
  'filler',
  'conjunction',
  'greeting',
  'confirmation',
  'now',
  'today',
  'tomorrow',
  'dayAfterTomorrow',
  'nextWeek',
  'every',
  'daily',
  'weekly',
  'monthly',
  'otherInterval',
  'workdays',
  'weekday',
  'month',
  'monthStart',
  'monthEnd',
  'dayPrefix',
  'ordinalSuffix',
  'hourPrefix',
  'hourSuffix',
  ...DAY_PARTS,
  'delay',
  ...DURATION_UNITS,
];

/** A phrase with only these tags hides nothing inside it: in "ti kaadi" (lock card), "kaadi" counts. */
export const TRANSPARENT_TAGS: Tag[] = [
  'complaint',
  'correction',
  'forget',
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
  'depleted',
  'requestFrame',
  'focusFrame',
  'owe',
  'tellMe',
  'imperative',
  'conjunction',
  'subordinator',
  'subjectPronoun',
  'purpose',
  'report',
  'addressee',
];
