import type { PaymentRequest } from '@aljihu/contracts';
import type { WalletContext } from '../../api/context';
import { assertRedeemable } from '../../points/pointsRules';
import { buildPayment } from '../buildPayment';
import type { Payer } from '../loadWallet';
import { resolveBill } from './resolveBill';
import { resolveCheckout } from './resolveCheckout';
import type { ResolvedPayment } from './ResolvedPayment';
import { resolveTransfer } from './resolveTransfer';

const RAIL_TARGET = 'rail';

function resolveTopUp(amountKobo: number): ResolvedPayment {
  const payment = buildPayment({ type: 'top_up', target: RAIL_TARGET, amountKobo });
  return { payment, fulfillmentRequest: null };
}

function resolveRedemption(payer: Payer, redeemedPoints: number): ResolvedPayment {
  assertRedeemable(payer, redeemedPoints);
  const payment = buildPayment({
    type: 'cashback',
    target: RAIL_TARGET,
    amountKobo: redeemedPoints * payer.settings.pointValueKobo,
    sourceType: 'points',
    redeemedPoints,
  });
  return { payment, fulfillmentRequest: null };
}

/** Validates request by its type's rules, and takes its names and price from the partner. */
export async function resolvePayment(
  context: WalletContext,
  payer: Payer,
  request: PaymentRequest,
): Promise<ResolvedPayment> {
  switch (request.type) {
    case 'transfer':
      return resolveTransfer(context, payer, request);
    case 'airtime':
    case 'data':
    case 'cable':
    case 'power':
      return resolveBill(context, request);
    case 'checkout':
      return resolveCheckout(context, request.checkoutId);
    case 'top_up':
      return resolveTopUp(request.amountKobo);
    case 'cashback':
      return resolveRedemption(payer, request.points);
  }
}
