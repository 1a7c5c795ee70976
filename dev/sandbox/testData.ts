// The marker 99 and a two-digit code select a test number's outcome. Every other well-formed number
// succeeds, so tests that share a sandbox can each create numbers of their own.
const OUTCOME_MARKER = '99';

/** How long the outcomes slow, failsLate, reversed, lateToken and smsSlow take. */
export const OUTCOME_DELAY_MS = 20_000;

/** For account, meter, smartcard and phone numbers, and BVNs. */
const NUMBER_OUTCOME_CODES = {
  slow: '01',
  pending: '02',
  fails: '03',
  failsLate: '04',
  reversed: '05',
  unavailable: '06',
  rejectsRepeat: '07',
  postpaid: '10',
  lateToken: '11',
  keyChange: '12',
  arrears: '13',
  faceMismatch: '20',
  smsFails: '30',
  smsSlow: '31',
  notFound: '99',
};

/** An AfterFee outcome starts once the card is activated, so that the card can be added. */
const CARD_OUTCOME_CODES = {
  declined: '01',
  declinedAfterFee: '02',
  challenge: '03',
  challengeAfterFee: '04',
  slowAfterFee: '05',
  pendingAfterFee: '06',
  activationFails: '07',
  refundFails: '08',
  foreign: '09',
  notReusable: '10',
};

const CARD_PREFIXES = { verve: '506099', mastercard: '539983', visa: '408408' };
const CARD_PREFIX_LENGTH = 6;
const OUTCOME_PHONE_PREFIX = '+23491';

export type NumberOutcome = keyof typeof NUMBER_OUTCOME_CODES | 'succeeds';
export type CardOutcome = keyof typeof CARD_OUTCOME_CODES | 'succeeds';

const FIRST_NAMES = 'Adaeze Bola Chidi Danjuma Efe Funke Garba Halima Ifeanyi Kemi Musa'.split(' ');
const LAST_NAMES =
  'Abubakar Adeyemi Balogun Bello Eze Ibrahim Lawal Nwosu Obi Ogunleye Okafor Sani Yusuf'.split(
    ' ',
  );

function createRandomSerial(): number {
  return Math.floor(Math.random() * 1e10);
}

function padWithSerial(prefix: string, serial: number, length: number): string {
  const serialLength = length - prefix.length;
  return prefix + String(serial).padStart(serialLength, '0').slice(-serialLength);
}

function getOutcomePrefix(outcome: NumberOutcome, successPrefix: string): string {
  return outcome === 'succeeds' ? successPrefix : OUTCOME_MARKER + NUMBER_OUTCOME_CODES[outcome];
}

function findOutcome<Outcome extends string>(
  codes: Record<Outcome, string>,
  digits: string,
): Outcome | 'succeeds' {
  const outcomes = Object.keys(codes) as Outcome[];
  return outcomes.find((name) => digits.startsWith(OUTCOME_MARKER + codes[name])) ?? 'succeeds';
}

/** Pass serial for a reproducible number. */
type NumberFactory = (outcome?: NumberOutcome, serial?: number) => string;

function createNumberFactory(successPrefix: string, length: number): NumberFactory {
  return (outcome = 'succeeds', serial = createRandomSerial()) =>
    padWithSerial(getOutcomePrefix(outcome, successPrefix), serial, length);
}

export const createAccountNumber = createNumberFactory('0', 10);
export const createMeterNumber = createNumberFactory('04', 11);
export const createSmartcardNumber = createNumberFactory('2', 10);
export const createBvn = createNumberFactory('22', 11);
const createSubscriberNumber = createNumberFactory('3', 8);

/** An E.164 number that selects the outcome of airtime, data or an SMS. */
export const createOutcomePhoneNumber: NumberFactory = (outcome, serial) =>
  OUTCOME_PHONE_PREFIX + createSubscriberNumber(outcome, serial);

export function getNumberOutcome(number: string): NumberOutcome {
  return findOutcome(NUMBER_OUTCOME_CODES, number.replace(OUTCOME_PHONE_PREFIX, ''));
}

export function computeLuhnCheckDigit(digits: string): string {
  const sum = [...digits]
    .reverse()
    .map((digit, index) => Number(digit) * (index % 2 === 0 ? 2 : 1))
    .reduce((total, value) => total + Math.floor(value / 10) + (value % 10), 0);
  return String((10 - (sum % 10)) % 10);
}

export function createCardNumber(
  outcome: CardOutcome = 'succeeds',
  options: { brand?: keyof typeof CARD_PREFIXES; serial?: number } = {},
): string {
  const { brand = 'verve', serial = createRandomSerial() } = options;
  const outcomeDigits = outcome === 'succeeds' ? '0' : OUTCOME_MARKER + CARD_OUTCOME_CODES[outcome];
  const digits = padWithSerial(CARD_PREFIXES[brand] + outcomeDigits, serial, 15);
  return digits + computeLuhnCheckDigit(digits);
}

export function getCardOutcome(cardNumber: string): CardOutcome {
  return findOutcome(CARD_OUTCOME_CODES, cardNumber.slice(CARD_PREFIX_LENGTH));
}

/** The name that the sandbox returns for an account, meter or smartcard number, or a BVN. */
export function getHolderName(number: string): string {
  const index = Number(number.slice(-6));
  return `${FIRST_NAMES[index % FIRST_NAMES.length]} ${LAST_NAMES[index % LAST_NAMES.length]}`;
}
