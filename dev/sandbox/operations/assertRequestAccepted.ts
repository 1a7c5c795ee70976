import { SECOND_MS } from '@aljihu/contracts';
import { phoneNumberSchema } from '@aljihu/contracts/schemas';
import type { Biller, MoneyRequest } from '@aljihu/functions/src/partner/PaymentsPartner';
import { resolveAccount } from '../catalog/banks';
import { findBiller } from '../catalog/billers';
import { listPlans } from '../catalog/plans';
import { validateCustomer } from '../catalog/validateCustomer';
import { RefusalError } from '../RefusalError';
import type { SandboxState } from '../sandboxState';
import { getNumberOutcome } from '../testData';
import { listActiveOperations } from './findOperations';

type BillRequest = MoneyRequest & { kind: 'bill' };
type RefundRequest = MoneyRequest & { kind: 'refund' };

const REPEAT_WINDOW_MS = 30 * SECOND_MS;

function assertRefundAccepted(state: SandboxState, request: RefundRequest): void {
  const { chargeReference, amountKobo } = request;
  const charge = state.operations.get(chargeReference);
  if (charge?.kind !== 'charge' || charge.status !== 'succeeded') {
    const message = `chargeReference ${chargeReference} is not a succeeded charge`;
    throw new RefusalError('invalid_request', message);
  }
  const refundableKobo = listActiveOperations(state, chargeReference, 'refund').reduce(
    (remainingKobo, refund) => remainingKobo - refund.amountKobo,
    charge.amountKobo,
  );
  if (amountKobo > refundableKobo) {
    const message = `amountKobo ${amountKobo} exceeds refundableKobo ${refundableKobo}`;
    throw new RefusalError('invalid_request', message);
  }
}

function assertCustomerAccepts(state: SandboxState, biller: Biller, request: BillRequest): void {
  const { customerId, amountKobo } = request;
  const validation = validateCustomer(state, request);
  const isKnownCustomer = biller.kinds.includes('airtime')
    ? phoneNumberSchema.safeParse(customerId).success && getNumberOutcome(customerId) !== 'notFound'
    : validation.status !== 'not_found';
  if (!isKnownCustomer) {
    throw new RefusalError('customer_not_found', `customerId ${customerId} is unknown`);
  }
  const { minAmountKobo } =
    validation.status === 'valid' && validation.customer.kind === 'meter'
      ? validation.customer
      : biller;
  if (amountKobo < minAmountKobo) {
    const message = `amountKobo ${amountKobo} is below minAmountKobo ${minAmountKobo}`;
    throw new RefusalError('amount_below_minimum', message);
  }
}

function assertCurrentPrice(state: SandboxState, biller: Biller, request: BillRequest): void {
  if (request.planId === null && !biller.kinds.includes('cable')) return;
  const plan = listPlans(state, biller.slug).find(({ planId }) => planId === request.planId);
  if (!plan) {
    throw new RefusalError('invalid_request', `planId ${String(request.planId)} is unknown`);
  }
  if (plan.amountKobo !== request.amountKobo) {
    const message = `amountKobo ${request.amountKobo} differs from the price ${plan.amountKobo}`;
    throw new RefusalError('price_changed', message);
  }
}

function assertNotRepeated(state: SandboxState, { customerId }: BillRequest): void {
  if (getNumberOutcome(customerId) !== 'rejectsRepeat') return;
  const previousBill = listActiveOperations(state, customerId, 'bill').at(-1);
  if (previousBill && state.clock.now() - previousBill.createdAt < REPEAT_WINDOW_MS) {
    const message = `customerId ${customerId} has a purchase within ${REPEAT_WINDOW_MS} ms`;
    throw new RefusalError('duplicate_purchase', message);
  }
}

function assertBillAccepted(state: SandboxState, request: BillRequest): void {
  const biller = findBiller(request.billerSlug);
  if (!biller) {
    throw new RefusalError('invalid_request', `billerSlug ${request.billerSlug} is unknown`);
  }
  assertCustomerAccepts(state, biller, request);
  assertCurrentPrice(state, biller, request);
  assertNotRepeated(state, request);
}

/** Throws RefusalError for a request that the partner rejects without recording it. */
export function assertRequestAccepted(state: SandboxState, request: MoneyRequest): void {
  if (state.operations.has(request.reference)) {
    throw new RefusalError('duplicate_reference', `reference ${request.reference} is in use`);
  }
  switch (request.kind) {
    case 'charge':
    case 'card_activation':
      if (state.fundingCards.has(request.cardToken)) return;
      throw new RefusalError('invalid_request', `cardToken ${request.cardToken} is unknown`);
    case 'transfer':
      if (resolveAccount(request.bankCode, request.accountNumber).status !== 'not_found') return;
      throw new RefusalError(
        'account_not_found',
        `accountNumber ${request.accountNumber} is unknown`,
      );
    case 'checkout_payment':
      if (state.checkouts.has(request.checkoutId)) return;
      throw new RefusalError('invalid_request', `checkoutId ${request.checkoutId} is unknown`);
    case 'refund':
      assertRefundAccepted(state, request);
      return;
    case 'bill':
      assertBillAccepted(state, request);
  }
}
