import type { StepRequest } from '../database/paymentCollections';
import type { Dependencies } from '../dependencies';
import { PartnerUnavailableError } from '../partner/PartnerUnavailableError';
import type {
  CardAuthorization,
  MoneyOperation,
  MoneyQueryResult,
  MoneyRequest,
  PaymentsPartner,
} from '../partner/PaymentsPartner';
import type { StepReport } from './transitions/applyStepReport';

export function convertAuthorization({
  status,
  amountKobo,
  currency,
}: Pick<CardAuthorization, 'status' | 'amountKobo' | 'currency'>): MoneyOperation {
  switch (status) {
    case 'requested':
    case 'approved':
      return { status: 'pending', amountKobo, currency, challengeUrl: null };
    case 'settled':
      return { status: 'succeeded', amountKobo, currency, sessionId: null, power: null };
    case 'declined':
    case 'released':
      return { status: 'failed', amountKobo, currency, reason: 'processing_failed' };
  }
}

async function queryHold(partner: PaymentsPartner, reference: string): Promise<MoneyQueryResult> {
  try {
    const authorization = await partner.issuedCards.getAuthorization(reference);
    return authorization ? convertAuthorization(authorization) : { status: 'not_found' };
  } catch (error) {
    if (error instanceof PartnerUnavailableError) {
      return { status: 'unknown', retryAfterMs: error.retryAfterMs };
    }
    throw error;
  }
}

export async function queryStep(
  { partner, clock }: Dependencies,
  request: StepRequest,
): Promise<StepReport> {
  const { kind, reference } = request;
  const requestedAt = clock.now();
  const result = await (kind === 'card_authorization'
    ? queryHold(partner, reference)
    : partner.money.getOperation({ kind, reference }));
  return { reference, result, requestedAt };
}

/** Sends request. When the reply is unusable, one immediate query usually finds the outcome. */
export async function sendStep(
  dependencies: Dependencies,
  request: MoneyRequest,
): Promise<StepReport> {
  const requestedAt = dependencies.clock.now();
  const result = await dependencies.partner.money.sendOperation(request);
  const sendReport = { reference: request.reference, result, requestedAt };
  if (result.status !== 'unknown' || result.retryAfterMs !== null) {
    return sendReport;
  }
  const queryReport = await queryStep(dependencies, request);
  // The request may still be in flight, so only a later poll acts on not_found.
  return queryReport.result.status === 'not_found' ? sendReport : queryReport;
}
