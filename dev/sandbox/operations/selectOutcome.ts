import { DAY_MS } from '@aljihu/contracts';
import type {
  MoneyFailureReason,
  MoneyRequest,
} from '@aljihu/functions/src/partner/PaymentsPartner';
import { isCardExpired } from '../cards/parseCardEntry';
import { getCheckout } from '../checkouts';
import type { Fault } from '../faults';
import { requireFound } from '../RefusalError';
import type { FundingCard, SandboxState } from '../sandboxState';
import {
  getCardOutcome,
  getNumberOutcome,
  OUTCOME_DELAY_MS,
  type CardOutcome,
  type NumberOutcome,
} from '../testData';
import { isCardActivated, listActiveOperations, requireCharge } from './findOperations';

export type Transition =
  | { type: 'succeed' | 'stay_pending' | 'challenge' | 'reverse' | 'deliver_token' }
  | { type: 'fail'; reason?: MoneyFailureReason };

/** The transition of a new operation, and the one that follows after delayMs. */
interface Outcome {
  first: Transition;
  later?: Transition & { delayMs: number };
}

const REFUND_DELAY_MS = 3 * DAY_MS;

function createFailure(reason?: MoneyFailureReason): Outcome {
  return { first: { type: 'fail', reason } };
}

function createDelayedOutcome(type: 'succeed' | 'fail', delayMs: number): Outcome {
  return { first: { type: 'stay_pending' }, later: { type, delayMs } };
}

const SUCCESS: Outcome = { first: { type: 'succeed' } };
const PENDING: Outcome = { first: { type: 'stay_pending' } };
const CHALLENGE: Outcome = { first: { type: 'challenge' } };

const DELIVERY_OUTCOMES: Partial<Record<NumberOutcome, Outcome>> = {
  slow: createDelayedOutcome('succeed', OUTCOME_DELAY_MS),
  pending: PENDING,
  fails: createFailure(),
  failsLate: createDelayedOutcome('fail', OUTCOME_DELAY_MS),
  reversed: { ...SUCCESS, later: { type: 'reverse', delayMs: OUTCOME_DELAY_MS } },
  lateToken: { ...SUCCESS, later: { type: 'deliver_token', delayMs: OUTCOME_DELAY_MS } },
};

const FEE_CHARGE_OUTCOMES: Partial<Record<CardOutcome, Outcome>> = {
  declined: createFailure('card_declined'),
  challenge: CHALLENGE,
};

const ACTIVE_CARD_CHARGE_OUTCOMES: Partial<Record<CardOutcome, Outcome>> = {
  ...FEE_CHARGE_OUTCOMES,
  declinedAfterFee: createFailure('insufficient_funds'),
  notReusable: createFailure('card_declined'),
  challengeAfterFee: CHALLENGE,
  slowAfterFee: createDelayedOutcome('succeed', OUTCOME_DELAY_MS),
  pendingAfterFee: PENDING,
};

function requireFundingCard(state: SandboxState, cardToken: string): FundingCard {
  return requireFound(state.fundingCards.get(cardToken), `cardToken ${cardToken}`);
}

/** Returns the reason why request cannot succeed, whatever its test number or fault. */
function findFailureReason(state: SandboxState, request: MoneyRequest): MoneyFailureReason | null {
  if (request.kind === 'charge' || request.kind === 'card_activation') {
    const { card, isRevoked } = requireFundingCard(state, request.cardToken);
    if (isRevoked) return 'card_declined';
    if (isCardExpired(card, state.clock.now())) return 'card_expired';
  }
  if (request.kind === 'checkout_payment') {
    const { checkoutId, status, amountKobo } = getCheckout(state, request.checkoutId);
    const payments = listActiveOperations(state, checkoutId, 'checkout_payment');
    if (payments.length > 0) return 'checkout_already_paid';
    if (status === 'expired') return 'checkout_expired';
    if (amountKobo !== request.amountKobo) return 'invalid_request';
  }
  return null;
}

function selectDeliveryOutcome(number: string, unavailableReason: MoneyFailureReason): Outcome {
  const outcome = getNumberOutcome(number);
  if (outcome === 'unavailable') return createFailure(unavailableReason);
  return DELIVERY_OUTCOMES[outcome] ?? SUCCESS;
}

function getTokenOutcome(state: SandboxState, cardToken: string): CardOutcome {
  return getCardOutcome(requireFundingCard(state, cardToken).cardNumber);
}

function selectTestNumberOutcome(state: SandboxState, request: MoneyRequest): Outcome {
  switch (request.kind) {
    case 'charge': {
      const isActive = isCardActivated(state, request.cardToken);
      const outcomes = isActive ? ACTIVE_CARD_CHARGE_OUTCOMES : FEE_CHARGE_OUTCOMES;
      return outcomes[getTokenOutcome(state, request.cardToken)] ?? SUCCESS;
    }
    case 'card_activation':
      return getTokenOutcome(state, request.cardToken) === 'activationFails'
        ? createFailure()
        : SUCCESS;
    case 'refund': {
      const { cardToken } = requireCharge(state, request.chargeReference);
      const type = getTokenOutcome(state, cardToken) === 'refundFails' ? 'fail' : 'succeed';
      return createDelayedOutcome(type, REFUND_DELAY_MS);
    }
    case 'transfer':
      return selectDeliveryOutcome(request.accountNumber, 'bank_unavailable');
    case 'bill':
      return selectDeliveryOutcome(request.customerId, 'biller_unavailable');
    case 'checkout_payment':
      return SUCCESS;
  }
}

export function selectOutcome(
  state: SandboxState,
  request: MoneyRequest,
  fault: Fault | null,
): Outcome {
  const failureReason = findFailureReason(state, request);
  if (failureReason !== null) return createFailure(failureReason);
  if (fault?.effect === 'succeed') return SUCCESS;
  if (fault?.effect === 'fail') return createFailure(fault.reason);
  if (fault?.effect === 'stay_pending') return PENDING;
  if (fault?.effect === 'challenge' && request.kind === 'charge') return CHALLENGE;
  return selectTestNumberOutcome(state, request);
}
