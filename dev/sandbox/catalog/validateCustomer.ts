import { DAY_MS, type Customer } from '@aljihu/contracts';
import type { Biller, CustomerValidation } from '@aljihu/functions/src/partner/PaymentsPartner';
import type { SandboxState } from '../sandboxState';
import { getHolderName, getNumberOutcome } from '../testData';
import { findBiller } from './billers';
import { listPlans } from './plans';

const METER_NUMBER = /^\d{11,13}$/;
const SMARTCARD_NUMBER = /^\d{10,11}$/;
const ARREARS_KOBO = 1_250_000;
const MIN_AMOUNT_WITH_ARREARS_KOBO = 500_000;
const TIME_UNTIL_DUE_MS = 5 * DAY_MS;

function findMeter(biller: Biller, customerId: string): Customer | null {
  if (!biller.kinds.includes('power') || !METER_NUMBER.test(customerId)) return null;
  const outcome = getNumberOutcome(customerId);
  return {
    kind: 'meter',
    name: getHolderName(customerId),
    meterType: outcome === 'postpaid' ? 'postpaid' : 'prepaid',
    address: `${Number(customerId.slice(-2)) + 1} Ahmadu Bello Way`,
    minAmountKobo: outcome === 'arrears' ? MIN_AMOUNT_WITH_ARREARS_KOBO : biller.minAmountKobo,
    arrearsKobo: outcome === 'arrears' || outcome === 'postpaid' ? ARREARS_KOBO : 0,
  };
}

function findSmartcard(state: SandboxState, biller: Biller, customerId: string): Customer | null {
  // Every smartcard is on its biller's second bouquet, so that it can move up or down.
  const plan = listPlans(state, biller.slug)[1];
  if (!plan || !biller.kinds.includes('cable') || !SMARTCARD_NUMBER.test(customerId)) return null;
  return {
    kind: 'smartcard',
    name: getHolderName(customerId),
    planId: plan.planId,
    planName: plan.name,
    dueAt: state.clock.now() + TIME_UNTIL_DUE_MS,
    renewalAmountKobo: plan.amountKobo,
  };
}

export function validateCustomer(
  state: SandboxState,
  { billerSlug, customerId }: { billerSlug: string; customerId: string },
): CustomerValidation {
  const biller = findBiller(billerSlug);
  const outcome = getNumberOutcome(customerId);
  if (!biller || outcome === 'notFound') return { status: 'not_found' };
  if (outcome === 'unavailable') return { status: 'biller_unavailable' };
  const customer = findMeter(biller, customerId) ?? findSmartcard(state, biller, customerId);
  return customer ? { status: 'valid', customer } : { status: 'not_found' };
}
