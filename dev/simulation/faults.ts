import type { MoneyKind } from '@aljihu/functions/src/partner/PaymentsPartner';
import type { Random } from './createRandom';
import type { Simulation } from './Simulation';

const FAULT_PERCENT = 50;

const CLIENT_FAULTS = ['interruption', 'client_retry'] as const;
const REPLY_FAULTS = [
  'timeout_before',
  'timeout_after',
  'reset_before',
  'reset_after',
  'server_error',
  'server_error_after',
  'rate_limited',
  'malformed',
] as const;
const REFUSAL_FAULTS = ['fail', 'reject'] as const;
/** The operation stays pending first, so that its result depends on a later webhook or poll. */
const PENDING_FAULTS = [
  'late_failure',
  'webhook_duplicated',
  'webhook_reordered',
  'webhook_dropped',
  'task_lost',
] as const;
const QUERY_FAULTS = ['reset_before', 'server_error', 'rate_limited', 'malformed'] as const;
const PARTNER_FAULTS = [...REPLY_FAULTS, ...REFUSAL_FAULTS, ...PENDING_FAULTS];

export type Fault =
  (typeof CLIENT_FAULTS)[number] | (typeof PARTNER_FAULTS)[number] | 'late_reversal';

/** A request that a payment makes to the partner, and the sandbox target that selects it. */
export interface PartnerCall {
  call: MoneyKind;
  target: string;
}

function isOneOf<Member extends Fault>(faults: readonly Member[], fault: Fault): fault is Member {
  return faults.some((member) => member === fault);
}

function listPartnerFaults({ call }: PartnerCall): Fault[] {
  const isDelivery = call !== 'charge' && call !== 'card_activation';
  return isDelivery ? [...PARTNER_FAULTS, 'late_reversal'] : PARTNER_FAULTS;
}

/** Draws at most one fault for a payment that makes partnerCalls, and prepares the sandbox for it. */
export async function injectRandomFault(
  { backend: { sandbox }, delayedFaults }: Simulation,
  random: Random,
  partnerCalls: PartnerCall[],
): Promise<Fault | null> {
  if (!random.drawBoolean(FAULT_PERCENT)) {
    return null;
  }
  if (partnerCalls.length === 0 || random.drawBoolean(25)) {
    return random.drawItem(CLIENT_FAULTS);
  }

  const partnerCall = random.drawItem(partnerCalls);
  const fault = random.drawItem(listPartnerFaults(partnerCall));
  if (isOneOf(REPLY_FAULTS, fault) || isOneOf(REFUSAL_FAULTS, fault)) {
    await sandbox.injectFault({ ...partnerCall, effect: fault });
  } else {
    delayedFaults.set(partnerCall.target, fault);
  }
  if (isOneOf(PENDING_FAULTS, fault)) {
    await sandbox.injectFault({ ...partnerCall, effect: 'stay_pending' });
  }
  // An outage usually outlasts one request, so the queries that follow can fail too.
  if (isOneOf(REPLY_FAULTS, fault) && random.drawBoolean(50)) {
    const effect = random.drawItem(QUERY_FAULTS);
    await sandbox.injectFault({
      ...partnerCall,
      call: 'getOperation',
      effect,
      count: random.drawInteger(1, 3),
    });
  }
  return fault;
}
