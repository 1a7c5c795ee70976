import { SECOND_MS } from '@aljihu/contracts';
import { formatCardNumber } from '../cards/parseCardEntry';
import {
  createAccountNumber,
  createBvn,
  createCardNumber,
  createMeterNumber,
  createOutcomePhoneNumber,
  createSmartcardNumber,
  OUTCOME_DELAY_MS,
  type CardOutcome,
  type NumberOutcome,
} from '../testData';

type Example = [number: string, result: string];
type Results = Partial<Record<NumberOutcome, string>>;

const SERIAL = 123_456_789;
const DELAY = `${OUTCOME_DELAY_MS / SECOND_MS} s`;

function createCardExample(
  outcome: CardOutcome,
  result: string,
  brand?: 'mastercard' | 'visa',
): Example {
  return [formatCardNumber(createCardNumber(outcome, { brand, serial: SERIAL })), result];
}

function createExamples(createNumber: typeof createAccountNumber, results: Results): Example[] {
  const entries = Object.entries(results) as [NumberOutcome, string][];
  return entries.map(([outcome, result]) => [
    createNumber(outcome, SERIAL).replace('+234', '0'),
    result,
  ]);
}

export const CARD_EXAMPLES = [
  createCardExample('succeeds', 'Verve that works'),
  createCardExample('succeeds', 'Mastercard that works', 'mastercard'),
  createCardExample('succeeds', 'Visa that works', 'visa'),
  createCardExample('declined', 'Declines the card fee'),
  createCardExample('declinedAfterFee', 'Is added, then has no funds'),
  createCardExample('challenge', 'Always needs 3-D Secure'),
  createCardExample('challengeAfterFee', 'Is added, then needs 3-D Secure'),
  createCardExample('slowAfterFee', `Is added, then charges take ${DELAY}`),
  createCardExample('pendingAfterFee', 'Is added, then charges stay pending'),
  createCardExample('activationFails', 'Pays the fee, then fails to activate'),
  createCardExample('refundFails', 'Refunds to it fail'),
  createCardExample('foreign', 'Issued outside Nigeria'),
  createCardExample('notReusable', 'Cannot be charged again'),
];

/** Shown on the sandbox's first page, and listed in docs/partner.md. */
export const EXAMPLES_BY_TITLE: Record<string, Example[]> = {
  Cards: CARD_EXAMPLES,
  'Account numbers': createExamples(createAccountNumber, {
    succeeds: 'Works at any bank',
    slow: `Succeeds after ${DELAY}`,
    pending: 'Stays pending',
    fails: 'Fails at once',
    failsLate: `Fails after ${DELAY}`,
    reversed: `Is reversed after ${DELAY}`,
    unavailable: 'Bank unavailable',
    notFound: 'Not found',
  }),
  Meters: createExamples(createMeterNumber, {
    succeeds: 'Prepaid',
    postpaid: 'Postpaid',
    lateToken: `Token arrives after ${DELAY}`,
    keyChange: 'Two key-change tokens',
    arrears: 'Arrears, ₦5,000 minimum',
    unavailable: 'Biller unavailable',
    notFound: 'Not found',
  }),
  Smartcards: createExamples(createSmartcardNumber, { succeeds: 'Works', notFound: 'Not found' }),
  'Phone numbers': createExamples(createOutcomePhoneNumber, {
    slow: `Purchases take ${DELAY}`,
    fails: 'Purchases fail',
    rejectsRepeat: 'No repeat within 30 s',
    smsSlow: `SMS takes ${DELAY}`,
    smsFails: 'SMS fails',
  }),
  BVNs: createExamples(createBvn, {
    succeeds: 'Passes',
    slow: `Passes after ${DELAY}`,
    pending: 'Stays pending',
    faceMismatch: 'Face mismatch',
    unavailable: 'Service unavailable',
    notFound: 'Not found',
  }),
};
