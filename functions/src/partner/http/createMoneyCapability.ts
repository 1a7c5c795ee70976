import { randomBytes } from 'node:crypto';
import { CHALLENGE_RETURN_URL } from '../capabilities/money';
import { PartnerUnavailableError } from '../PartnerUnavailableError';
import type {
  MoneyCapability,
  MoneyKind,
  MoneyOperation,
  MoneyQueryResult,
  MoneyRequest,
  MoneySendResult,
  UnknownResult,
} from '../PaymentsPartner';
import type { EndpointRequest } from '../wire/endpoints';
import type { WireMoneyRequest, WireOperation } from '../wire/moneySchemas';
import type { RefusalCode } from '../wire/refusals';
import { callEndpoint, type PartnerConnection } from './callEndpoint';
import { normalizePowerDelivery } from './normalizePowerDelivery';

type MoneyEndpointName = 'sendOperation' | 'getOperation' | 'cancelChallenge';
type MoneyResponse = MoneyOperation | UnknownResult | { status: 'refused'; code: RefusalCode };

const REFERENCE_PREFIXES: Record<MoneyKind, string> = {
  charge: 'chg',
  refund: 'rfd',
  transfer: 'trf',
  bill: 'bil',
  checkout_payment: 'pay',
  card_activation: 'act',
};

const UNKNOWN_RESULT: UnknownResult = { status: 'unknown', retryAfterMs: null };

export function createMoneyCapability(connection: PartnerConnection): MoneyCapability {
  return {
    createReference: (kind) => `${REFERENCE_PREFIXES[kind]}_${randomBytes(12).toString('hex')}`,
    sendOperation: async (request) =>
      toSendResult(await callMoneyEndpoint(connection, 'sendOperation', toWireRequest(request))),
    getOperation: async ({ kind, reference }) =>
      toQueryResult(await callMoneyEndpoint(connection, 'getOperation', { kind, reference })),
    cancelChallenge: async (reference) =>
      toQueryResult(await callMoneyEndpoint(connection, 'cancelChallenge', { reference })),
  };
}

async function callMoneyEndpoint(
  connection: PartnerConnection,
  name: MoneyEndpointName,
  request: EndpointRequest<MoneyEndpointName>,
): Promise<MoneyResponse> {
  try {
    const result = await callEndpoint(connection, name, request);
    if (!result.ok) return { status: 'refused', code: result.code };
    if (result.reply.reference !== request.reference) return UNKNOWN_RESULT;
    return toMoneyOperation(result.reply);
  } catch (error) {
    if (!(error instanceof PartnerUnavailableError)) throw error;
    return { status: 'unknown', retryAfterMs: error.retryAfterMs };
  }
}

function toWireRequest(request: MoneyRequest): WireMoneyRequest {
  return request.kind === 'charge' ? { ...request, returnUrl: CHALLENGE_RETURN_URL } : request;
}

function toSendResult(response: MoneyResponse): MoneySendResult {
  if (response.status !== 'refused') return response;
  const { code } = response;
  // A duplicate reference means that an earlier send arrived, and only a query gives its result.
  if (code === 'duplicate_reference' || code === 'not_found') return UNKNOWN_RESULT;
  return { status: 'rejected', reason: code };
}

function toQueryResult(response: MoneyResponse): MoneyQueryResult {
  if (response.status !== 'refused') return response;
  return response.code === 'not_found' ? { status: 'not_found' } : UNKNOWN_RESULT;
}

function toMoneyOperation(reply: WireOperation): MoneyOperation {
  const amount = { amountKobo: reply.amountKobo, currency: reply.currency };
  switch (reply.status) {
    case 'pending':
      return { ...amount, status: 'pending', challengeUrl: reply.challengeUrl };
    case 'succeeded': {
      const power = reply.power && normalizePowerDelivery(reply.power);
      return { ...amount, status: 'succeeded', sessionId: reply.sessionId, power };
    }
    case 'failed':
      return { ...amount, status: 'failed', reason: reply.reason };
    case 'reversed':
      return { ...amount, status: 'reversed' };
  }
}
