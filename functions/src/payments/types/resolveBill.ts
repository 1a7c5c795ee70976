import {
  ApiError,
  type BillKind,
  type Customer,
  type Payment,
  type PaymentRequest,
} from '@aljihu/contracts';
import { loadBillers } from '../../catalog/loadCatalog';
import type { Dependencies } from '../../dependencies';
import { buildPayment } from '../buildPayment';
import { assertMinimumAmount } from '../limits';
import type { ResolvedPayment } from './ResolvedPayment';

type BillRequest<Kind extends BillKind = BillKind> = Extract<PaymentRequest, { type: Kind }>;
type Purchase = Pick<Payment, 'amountKobo'> &
  Partial<Pick<Payment, 'targetName' | 'plan' | 'meter'>>;

export async function fetchCustomer(
  { partner }: Dependencies,
  { billerSlug, customerId }: { billerSlug: string; customerId: string },
): Promise<Customer> {
  const validation = await partner.billers.validateCustomer({ billerSlug, customerId });
  if (validation.status === 'not_found') {
    throw new ApiError('customer_not_found', `billerSlug ${billerSlug} has no such customerId`);
  }
  if (validation.status === 'biller_unavailable') {
    throw new ApiError('biller_unavailable', `billerSlug ${billerSlug} did not answer`);
  }
  return validation.customer;
}

async function resolvePlan(
  { partner }: Dependencies,
  billerSlug: string,
  planId: string | null,
): Promise<Purchase> {
  const plan = (await partner.billers.listPlans(billerSlug)).find((item) => item.planId === planId);
  if (!plan) {
    throw new ApiError('plan_unavailable', `billerSlug ${billerSlug} has no planId ${planId}`);
  }
  return { amountKobo: plan.amountKobo, plan: { id: plan.planId, name: plan.name } };
}

async function resolveCable(
  dependencies: Dependencies,
  request: BillRequest<'cable'>,
): Promise<Purchase> {
  const customer = await fetchCustomer(dependencies, request);
  const planId = request.planId ?? (customer.kind === 'smartcard' ? customer.planId : null);
  const purchase = await resolvePlan(dependencies, request.billerSlug, planId);
  return { ...purchase, targetName: customer.name };
}

async function resolvePower(
  dependencies: Dependencies,
  request: BillRequest<'power'>,
): Promise<Purchase> {
  const customer = await fetchCustomer(dependencies, request);
  if (customer.kind !== 'meter') {
    throw new ApiError('customer_not_found', `customer kind is ${customer.kind}, expected meter`);
  }
  assertMinimumAmount(request.amountKobo, customer.minAmountKobo);
  return {
    amountKobo: request.amountKobo,
    targetName: customer.name,
    meter: { type: customer.meterType, address: customer.address },
  };
}

async function resolvePurchase(
  dependencies: Dependencies,
  request: BillRequest,
): Promise<Purchase> {
  switch (request.type) {
    case 'airtime':
      return { amountKobo: request.amountKobo };
    case 'data':
      return resolvePlan(dependencies, request.billerSlug, request.planId);
    case 'cable':
      return resolveCable(dependencies, request);
    case 'power':
      return resolvePower(dependencies, request);
  }
}

export async function resolveBill(
  dependencies: Dependencies,
  request: BillRequest,
): Promise<ResolvedPayment> {
  const { type, billerSlug, customerId } = request;
  const biller = (await loadBillers(dependencies)).find(({ slug }) => slug === billerSlug);
  if (!biller?.kinds.includes(type)) {
    throw new ApiError('biller_unavailable', `billerSlug ${billerSlug} does not sell ${type}`);
  }
  const payment = buildPayment({
    ...(await resolvePurchase(dependencies, request)),
    type,
    target: customerId,
    provider: { id: billerSlug, name: biller.name },
  });
  assertMinimumAmount(payment.amountKobo, biller.minAmountKobo);

  return {
    payment,
    fulfillmentRequest: {
      kind: 'bill',
      reference: dependencies.partner.money.createReference('bill'),
      amountKobo: payment.amountKobo,
      billerSlug,
      customerId,
      planId: payment.plan?.id ?? null,
    },
  };
}
