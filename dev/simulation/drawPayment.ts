import type { PaymentRequest, PaymentType } from '@aljihu/contracts';
import {
  buildAirtimeRequest,
  buildCableRequest,
  buildDataRequest,
  buildPowerRequest,
  buildTransferRequest,
  createCheckoutRequest,
} from '../harness/builders/payments';
import {
  createAccountNumber,
  createMeterNumber,
  createOutcomePhoneNumber,
  createSmartcardNumber,
} from '../sandbox/testData';
import type { Random } from './createRandom';
import type { PartnerCall } from './faults';
import type { Simulation } from './Simulation';

interface DrawnPayment {
  request: PaymentRequest;
  /** Null when the fulfillment is a Rail credit. */
  delivery: PartnerCall | null;
}

const WEIGHTED_TYPES: PaymentType[] = [
  'transfer',
  'transfer',
  'top_up',
  'top_up',
  'airtime',
  'data',
  'cable',
  'power',
  'checkout',
  'cashback',
];

function describeBill(request: PaymentRequest & { customerId: string }): DrawnPayment {
  return { request, delivery: { call: 'bill', target: request.customerId } };
}

/** One amount in ten is large, so that users reach their daily limits. */
export function drawAmountKobo(random: Random): number {
  return random.drawInteger(50_000, random.drawBoolean(10) ? 4_000_000 : 600_000);
}

/** serial gives each payment its own target, by which the auditor finds its deliveries. */
export async function drawPayment(
  { backend }: Simulation,
  random: Random,
  serial: number,
): Promise<DrawnPayment> {
  const amountKobo = drawAmountKobo(random);
  const type = random.drawItem(WEIGHTED_TYPES);
  const phoneNumber = createOutcomePhoneNumber('succeeds', serial);
  switch (type) {
    case 'transfer': {
      const accountNumber = createAccountNumber('succeeds', serial);
      return {
        request: buildTransferRequest({ accountNumber, amountKobo }),
        delivery: { call: 'transfer', target: accountNumber },
      };
    }
    case 'airtime':
      return describeBill(buildAirtimeRequest({ customerId: phoneNumber, amountKobo }));
    case 'data':
      return describeBill(buildDataRequest({ customerId: phoneNumber }));
    case 'cable':
      return describeBill(
        buildCableRequest({ customerId: createSmartcardNumber('succeeds', serial) }),
      );
    case 'power': {
      const outcome = random.drawItem(['succeeds', 'postpaid', 'lateToken', 'keyChange'] as const);
      return describeBill(
        buildPowerRequest({ customerId: createMeterNumber(outcome, serial), amountKobo }),
      );
    }
    case 'checkout': {
      const request = await createCheckoutRequest(backend, amountKobo);
      return { request, delivery: { call: 'checkout_payment', target: request.checkoutId } };
    }
    case 'top_up':
      return { request: { type, amountKobo }, delivery: null };
    case 'cashback':
      return { request: { type, points: random.drawInteger(50, 80) }, delivery: null };
  }
}
