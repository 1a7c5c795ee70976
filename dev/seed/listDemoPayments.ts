import type { PaymentRequest } from '@aljihu/contracts';
import {
  buildAirtimeRequest,
  buildCableRequest,
  buildDataRequest,
  buildPowerRequest,
  buildTransferRequest,
} from '../harness/builders/payments';
import { createAccountNumber } from '../sandbox/testData';
import { DEMO_ACCOUNT } from './demoAccount';

interface RecurringPayment {
  intervalDayCount: number;
  /** The age of the latest occurrence. */
  latestDaysAgo: number;
  request: PaymentRequest;
}

const ACCESS_BANK_CODE = '000014';
const OPAY_CODE = '100004';
const OWN_LINE = { customerId: DEMO_ACCOUNT.phoneNumber };

export const DEMO_METER_NUMBER = '04187265390';

const RECURRING_PAYMENTS: RecurringPayment[] = [
  { intervalDayCount: 14, latestDaysAgo: 3, request: { type: 'top_up', amountKobo: 2_500_000 } },
  {
    intervalDayCount: 6,
    latestDaysAgo: 1,
    request: buildAirtimeRequest({ ...OWN_LINE, amountKobo: 100_000 }),
  },
  { intervalDayCount: 9, latestDaysAgo: 4, request: buildDataRequest(OWN_LINE) },
  {
    intervalDayCount: 30,
    latestDaysAgo: 6,
    request: buildCableRequest({ customerId: '2019483756', planId: 'gotv-jinja' }),
  },
  {
    intervalDayCount: 15,
    latestDaysAgo: 2,
    request: buildPowerRequest({ customerId: DEMO_METER_NUMBER, amountKobo: 500_000 }),
  },
  {
    intervalDayCount: 28,
    latestDaysAgo: 5,
    request: buildTransferRequest({
      accountNumber: '0148273655',
      amountKobo: 1_500_000,
      note: 'School fees',
    }),
  },
  {
    intervalDayCount: 11,
    latestDaysAgo: 1,
    request: buildTransferRequest({
      bankCode: OPAY_CODE,
      accountNumber: '8061742290',
      amountKobo: 350_000,
      note: 'Foodstuff',
    }),
  },
  {
    intervalDayCount: 45,
    latestDaysAgo: 7,
    request: buildTransferRequest({
      bankCode: ACCESS_BANK_CODE,
      accountNumber: createAccountNumber('fails', 418_276),
    }),
  },
];

/** Returns the payments that the demo account made daysAgo days ago. */
export function listDemoPayments(daysAgo: number): PaymentRequest[] {
  return RECURRING_PAYMENTS.filter(
    ({ intervalDayCount, latestDaysAgo }) => daysAgo % intervalDayCount === latestDaysAgo,
  ).map(({ request }) => request);
}
